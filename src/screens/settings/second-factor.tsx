import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {
  secondFactorApi,
  type SecondFactorKey,
  type SecondFactorStatus,
} from '../../../contract/second-factor.ts';
import {Button} from '../../components/button';
import {Card} from '../../components/card';
import {SwitchRow} from '../../components/form';
import {Loaded} from '../../components/loaded';
import {Screen} from '../../components/screen';
import {
  CodeDialog,
  TurnOnDialog,
} from '../../components/settings/second-factor-dialogs';
import {ShownOnce} from '../../components/settings/shown-once';
import {StatusChip} from '../../components/status-chip';
import {Muted} from '../../components/text';
import {useConfirm} from '../../context/feedback';
import {useAction} from '../../hooks/use-action';
import {useRead, useWrite} from '../../store/api';
import {useMembership} from '../../store/session';

interface Props {
  status: SecondFactorStatus;
  onRecoveryCodes: (codes: string[]) => void;
}

function TurnedOff({status, onRecoveryCodes}: Props): ReactNode {
  const {t} = useTranslation();
  const [offered, setOffered] = useState<SecondFactorKey>();
  const [newKey] = useWrite(secondFactorApi.newKey);
  const [begin, busy] = useAction(async () => setOffered(await newKey({})));
  return (
    <Card
      title={t('security.factor.title')}
      right={<StatusChip tone="neutral" label={t('security.factor.off')} />}
      actions={
        <Button mode="contained" busy={busy} onPress={() => begin()}>
          {t('security.factor.setUp')}
        </Button>
      }>
      <Muted variant="bodyMedium">{t('security.factor.offText')}</Muted>
      {offered ? (
        <TurnOnDialog
          offered={offered}
          hasPassword={status.has_password}
          onTurnedOn={onRecoveryCodes}
          onDismiss={() => setOffered(undefined)}
        />
      ) : null}
    </Card>
  );
}

function TurnedOn({status, onRecoveryCodes}: Props): ReactNode {
  const {t} = useTranslation();
  const [asking, setAsking] = useState<'renew' | 'turnOff'>();
  const [renew] = useWrite(secondFactorApi.renewRecoveryCodes);
  const [turnOff] = useWrite(secondFactorApi.turnOff);
  return (
    <Card
      title={t('security.factor.title')}
      right={
        <StatusChip
          tone="success"
          icon="check"
          label={t('security.factor.on')}
        />
      }
      actions={
        <>
          {status.required ? null : (
            <Button danger onPress={() => setAsking('turnOff')}>
              {t('security.factor.turnOff')}
            </Button>
          )}
          <Button onPress={() => setAsking('renew')}>
            {t('security.factor.renew')}
          </Button>
        </>
      }>
      <Muted variant="bodyMedium">
        {t(
          status.required
            ? 'security.factor.requiredText'
            : 'security.factor.onText',
        )}{' '}
        {t('security.factor.codesLeft', {count: status.recovery_codes_left})}
      </Muted>
      {asking ? (
        <CodeDialog
          action={t(`security.factor.${asking}`)}
          onSubmit={async input =>
            asking === 'turnOff'
              ? turnOff(input)
              : onRecoveryCodes((await renew(input)).recovery_codes)
          }
          onDismiss={() => setAsking(undefined)}
        />
      ) : null}
    </Card>
  );
}

function OrganisationRule({hasOwn}: {hasOwn: boolean}): ReactNode {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {data: rule} = useRead(secondFactorApi.rule, {});
  const [setRule] = useWrite(secondFactorApi.setRule);
  const [change, busy] = useAction(async (required: boolean) => {
    const names = required ? rule?.without.join(', ') : '';
    const sure =
      !names ||
      (await confirm({
        title: t('security.rule.label'),
        message: t('security.rule.signsOut', {names}),
        confirmLabel: t('security.rule.confirm'),
      }));
    if (sure) {
      await setRule({required});
    }
  });
  return rule ? (
    <Card title={t('security.rule.title')}>
      <SwitchRow
        label={t('security.rule.label')}
        hint={t(hasOwn ? 'security.rule.hint' : 'security.rule.ownFirst')}
        disabled={busy || !hasOwn}
        value={rule.required}
        onChange={required => change(required)}
      />
    </Card>
  ) : null;
}

export default function SecondFactor(): ReactNode {
  const {t} = useTranslation();
  const read = useRead(secondFactorApi.status, {});
  const administers =
    useMembership().roles.includes('admin') && Platform.OS === 'web';
  const [codes, setCodes] = useState<string[]>();
  if (codes) {
    return (
      <Screen>
        <ShownOnce
          title={t('security.factor.codesTitle')}
          hint={t('security.factor.codesHint')}
          secret={codes.join('\n')}
          onDone={() => setCodes(undefined)}
        />
      </Screen>
    );
  }
  return (
    <Screen read={read}>
      <Loaded read={read}>
        {status => {
          const Own = status.on ? TurnedOn : TurnedOff;
          return (
            <>
              <Own status={status} onRecoveryCodes={setCodes} />
              {administers ? <OrganisationRule hasOwn={status.on} /> : null}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
