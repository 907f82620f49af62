import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  apiTokenApi,
  tokenLimits,
  type ApiToken,
} from '../../../contract/api-tokens.ts';
import {Button} from '../../components/button';
import {Card} from '../../components/card';
import {
  ChipsField,
  FormDialog,
  SwitchField,
  TextField,
  useEndpointForm,
} from '../../components/form';
import {List} from '../../components/list';
import {Fact} from '../../components/rows';
import {Screen} from '../../components/screen';
import {ShownOnce} from '../../components/settings/shown-once';
import {StatusChip} from '../../components/status-chip';
import {useConfirm, useToast} from '../../context/feedback';
import {useAction} from '../../hooks/use-action';
import {useFormat} from '../../hooks/use-format';
import {useReadPages, useWrite} from '../../store/api';

const lifetimes = [30, 90, tokenLimits.days];

interface NewTokenProps {
  onMade: (made: {name: string; token: string}) => void;
  onDismiss: () => void;
}

function NewTokenDialog({onMade, onDismiss}: NewTokenProps): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const [create] = useWrite(apiTokenApi.create);
  const form = useEndpointForm(apiTokenApi.create, {
    name: '',
    read_only: true,
    expires_in_days: 90,
  });
  const {control} = form;
  return (
    <FormDialog
      form={form}
      title={t('security.tokens.new')}
      submitLabel={t('security.tokens.make')}
      onDismiss={onDismiss}
      onSubmit={async values => onMade(await create(values))}>
      <TextField
        control={control}
        name="name"
        label={t('security.tokens.name')}
        hint={t('security.tokens.nameHint')}
      />
      <ChipsField
        control={control}
        name="expires_in_days"
        label={t('security.tokens.validFor')}
        options={lifetimes.map(value => ({value, label: format.days(value)}))}
      />
      <SwitchField
        control={control}
        name="read_only"
        label={t('security.tokens.readOnly')}
        hint={t('security.tokens.readOnlyHint')}
      />
    </FormDialog>
  );
}

function TokenCard({token}: {token: ApiToken}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const [send] = useWrite(apiTokenApi.revoke);
  const {id, name, read_only, expires_at, last_used_at} = token;
  const expiry = format.dateOf(expires_at);
  const [revoke] = useAction(async () => {
    const sure = await confirm({
      title: t('security.tokens.revokeTitle', {name}),
      message: t('security.tokens.revokeMessage'),
      confirmLabel: t('security.tokens.revoke'),
      danger: true,
    });
    if (sure) {
      await send({id});
      toast.show(t('security.tokens.revoked', {name}));
    }
  });
  return (
    <Card
      title={name}
      subtitle={token.owner_name}
      right={
        expiry < format.today() ? (
          <StatusChip tone="danger" label={t('security.tokens.expired')} />
        ) : (
          <StatusChip
            tone={read_only ? 'neutral' : 'warning'}
            label={t(
              read_only ? 'security.tokens.readOnly' : 'security.tokens.writes',
            )}
          />
        )
      }
      actions={
        <Button danger onPress={() => revoke()}>
          {t('security.tokens.revoke')}
        </Button>
      }>
      <Fact label={t('security.tokens.expires')}>{format.date(expiry)}</Fact>
      <Fact label={t('security.tokens.lastUsed')}>
        {last_used_at ? format.ago(last_used_at) : t('security.tokens.never')}
      </Fact>
    </Card>
  );
}

export default function ApiTokens(): ReactNode {
  const {t} = useTranslation();
  const read = useReadPages(apiTokenApi.list, {});
  const [adding, setAdding] = useState(false);
  const [made, setMade] = useState<{name: string; token: string}>();
  return (
    <Screen
      scroll={Boolean(made)}
      fab={
        !made && {
          icon: 'plus',
          label: t('security.tokens.new'),
          onPress: () => setAdding(true),
        }
      }>
      {made ? (
        <ShownOnce
          title={made.name}
          hint={t('security.tokens.shownOnce')}
          secret={made.token}
          onDone={() => setMade(undefined)}
        />
      ) : (
        <List
          items={read.items}
          read={read}
          keyOf={({id}) => id}
          renderItem={token => <TokenCard token={token} />}
          empty={{
            icon: 'api',
            title: t('security.tokens.none'),
            hint: t('security.tokens.noneHint'),
          }}
        />
      )}
      {adding ? (
        <NewTokenDialog onMade={setMade} onDismiss={() => setAdding(false)} />
      ) : null}
    </Screen>
  );
}
