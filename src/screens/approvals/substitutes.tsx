import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  substitutionApi,
  type Substitution,
} from '../../../contract/approvals.ts';
import type {Colleague} from '../../../contract/members.ts';
import {IconButton} from '../../components/button';
import {Card} from '../../components/card';
import {
  DateField,
  FormDialog,
  MemberField,
  useEndpointForm,
} from '../../components/form';
import {List} from '../../components/list';
import {Screen} from '../../components/screen';
import {useAction} from '../../components/use-action';
import {useFormat} from '../../components/use-format';
import {useConfirm} from '../../context/feedback';
import {useRead, useWrite} from '../../store/api';
import {useDirectory, useMembership} from '../../store/session';

function SubstituteDialog({onDismiss}: {onDismiss: () => void}): ReactNode {
  const {t} = useTranslation();
  const me = useMembership().id;
  const isOther = useCallback(({id}: Colleague) => id !== me, [me]);
  const [send] = useWrite(substitutionApi.create);
  const form = useEndpointForm(substitutionApi.create, {
    substitute_id: '',
    start: useFormat().today(),
    end: '',
  });
  const {control} = form;
  return (
    <FormDialog
      form={form}
      title={t('approvals.substitute.add')}
      onSubmit={values => send(values)}
      onDismiss={onDismiss}>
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
    </FormDialog>
  );
}

function SubstitutionCard({item}: {item: Substitution}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const isGiven = useMembership().id === item.member_id;
  const name = useDirectory().nameOf(
    isGiven ? item.substitute_id : item.member_id,
  );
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
      title={name}
      subtitle={format.range(item.start, item.end)}
      right={
        isGiven && (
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
        items={[
          ...all.filter(item => item.member_id === me),
          ...all.filter(item => item.member_id !== me),
        ]}
        keyOf={item => item.id}
        sectionOf={item =>
          t(`approvals.substitute.${item.member_id === me ? 'given' : 'held'}`)
        }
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
