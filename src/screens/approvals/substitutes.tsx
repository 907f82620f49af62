import {useCallback, useState, type ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  substitutionApi,
  type Substitution,
} from '../../../contract/substitutions.ts';
import {leaveCalendarApi} from '../../../contract/leave-calendar.ts';
import type {Colleague} from '../../../contract/members.ts';
import {IconButton} from '../../components/button';
import {Card} from '../../components/card';
import {
  DateField,
  FormDialog,
  MemberField,
  useEndpointForm,
} from '../../components/form';
import {useSpanText} from '../../components/leave/use-span-text';
import {List} from '../../components/list';
import {Notice} from '../../components/notice';
import {Screen} from '../../components/screen';
import {useAction} from '../../hooks/use-action';
import {useFormat} from '../../hooks/use-format';
import {useConfirm} from '../../context/feedback';
import {useRead, useWrite} from '../../store/api';
import {useDirectory, useMembership} from '../../store/session';

function AwayWarning({
  substitute_id,
  start = '',
  end,
}: Partial<Substitution>): ReactNode {
  const {t} = useTranslation();
  const spanText = useSpanText();
  const {nameOf} = useDirectory();
  const absences = useRead(leaveCalendarApi.away, {}).data?.items ?? [];
  const during = absences.filter(
    absence =>
      absence.membership_id === substitute_id &&
      absence.end >= start &&
      absence.start <= (end || start),
  );
  return during.length > 0 ? (
    <Notice
      tone="warning"
      text={t('approvals.substitute.isAway', {
        name: nameOf(substitute_id),
        dates: during.map(spanText).join('; '),
      })}
    />
  ) : null;
}

function SubstituteDialog({onDismiss}: {onDismiss: () => void}): ReactNode {
  const {t} = useTranslation();
  const {id: me, roles} = useMembership();
  const [send] = useWrite(substitutionApi.create);
  const form = useEndpointForm(substitutionApi.create, {
    member_id: me,
    substitute_id: '',
    start: useFormat().today(),
    end: '',
  });
  const {control} = form;
  const draft = useWatch({control});
  const away = draft.member_id;
  const isOther = useCallback(({id}: Colleague) => id !== away, [away]);
  return (
    <FormDialog
      form={form}
      title={t('approvals.substitute.add')}
      onSubmit={values => send(values)}
      onDismiss={onDismiss}>
      {roles.includes('admin') && (
        <MemberField
          control={control}
          name="member_id"
          label={t('approvals.substitute.away')}
        />
      )}
      <MemberField
        control={control}
        name="substitute_id"
        label={t('approvals.substitute.person')}
        only={isOther}
      />
      <DateField
        control={control}
        name="start"
        label={t('approvals.substitute.start')}
      />
      <DateField
        control={control}
        name="end"
        label={t('approvals.substitute.end')}
      />
      <AwayWarning {...draft} />
    </FormDialog>
  );
}

const sides = ['given', 'received', 'others'] as const;

function sideOf(item: Substitution, me: string): (typeof sides)[number] {
  if (item.member_id === me) {
    return 'given';
  }
  return item.substitute_id === me ? 'received' : 'others';
}

function SubstitutionCard({item}: {item: Substitution}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const me = useMembership();
  const {nameOf} = useDirectory();
  const [name, principal] = [
    nameOf(item.substitute_id),
    nameOf(item.member_id),
  ];
  const side = sideOf(item, me.id);
  const titles = {
    given: name,
    received: principal,
    others: t('approvals.substitute.pair', {name, principal}),
  };
  const label = t('approvals.substitute.remove', {name});
  const [send] = useWrite(substitutionApi.remove);
  const [remove, busy] = useAction(async () => {
    const sure = await confirm({
      title: label,
      message: t('approvals.substitute.removeMessage'),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (sure) {
      await send({id: item.id});
    }
  });
  return (
    <Card
      title={titles[side]}
      subtitle={format.range(item.start, item.end)}
      right={
        (side === 'given' || me.roles.includes('admin')) && (
          <IconButton
            icon="delete-outline"
            label={label}
            disabled={busy}
            onPress={() => remove()}
          />
        )
      }
    />
  );
}

export default function Substitutes(): ReactNode {
  const {t} = useTranslation();
  const me = useMembership().id;
  const read = useRead(substitutionApi.list, {});
  const [adding, setAdding] = useState(false);
  const all = read.data?.items ?? [];
  const add = {
    label: t('approvals.substitute.add'),
    onPress: () => setAdding(true),
  };
  return (
    <Screen scroll={false} fab={all.length > 0 && {icon: 'plus', ...add}}>
      <List
        read={read}
        items={sides.flatMap(side =>
          all.filter(item => sideOf(item, me) === side),
        )}
        keyOf={item => item.id}
        sectionOf={item => t(`approvals.substitute.${sideOf(item, me)}`)}
        renderItem={item => <SubstitutionCard item={item} />}
        empty={{
          icon: 'account-switch-outline',
          title: t('approvals.substitute.empty'),
          hint: t('approvals.substitute.emptyHint'),
          action: add,
        }}
      />
      {adding ? <SubstituteDialog onDismiss={() => setAdding(false)} /> : null}
    </Screen>
  );
}
