import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {leavingApi, planKinds} from '../../../contract/leaving.ts';
import {date} from '../../../contract/fields.ts';
import {
  memberApi,
  memberChanges,
  type Member,
} from '../../../contract/members.ts';
import {useConfirm, useToast} from '../../context/feedback';
import {useAction} from '../../hooks/use-action';
import {useFormat} from '../../hooks/use-format';
import {useGo} from '../../navigation/go';
import {useRead, useWrite} from '../../store/api';
import {Avatar} from '../avatar';
import {Button} from '../button';
import {Card} from '../card';
import {Divider} from '../divider';
import {DateField, FormDialog, useEndpointForm} from '../form';
import {EmploymentFacts, PersonalFacts} from '../people/record-facts';
import {LeftItems} from './left-items';
import {extraRoles, RolesField} from './roles-field';

interface Props {
  person: Member;
}

const rehire = memberChanges.pick({roles: true}).extend({hire_date: date});

function RehireDialog({
  person: {id, roles},
  onDismiss,
}: Props & {onDismiss: () => void}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const [update] = useWrite(memberApi.update);
  const form = useEndpointForm(rehire, {
    hire_date: format.today(),
    roles: extraRoles.filter(role => roles.includes(role)),
  });
  return (
    <FormDialog
      title={t('leaving.rehire')}
      submitLabel={t('leaving.rehire')}
      form={form}
      onSubmit={values => update({...values, id, active: true})}
      onDismiss={onDismiss}>
      <DateField
        control={form.control}
        name="hire_date"
        label={t('leaving.rehireDate')}
        hint={t('leaving.rehireHint')}
      />
      <RolesField control={form.control} name="roles" />
    </FormDialog>
  );
}

/** After an undo, whatever is still noted as cancelled did not fit any more. */
function NotRestored({id}: {id: string}): ReactNode {
  const {t} = useTranslation();
  const cancelled = useRead(leavingApi.preview, {id}).data?.cancelled ?? [];
  return cancelled.length === 0 ? null : (
    <Card title={t('leaving.notRestored')}>
      {planKinds.map(kind => (
        <LeftItems key={kind} kind={kind} among={cancelled} />
      ))}
    </Card>
  );
}

/** The person's record, with the ways to end or restart their employment. */
export function EmploymentCard({person}: Props): ReactNode {
  const {id, display_name: name, active, leaving_date} = person;
  const {t} = useTranslation();
  const format = useFormat();
  const go = useGo();
  const confirm = useConfirm();
  const toast = useToast();
  const [update, {busy}] = useWrite(memberApi.update);
  const [rehiring, setRehiring] = useState(false);
  const [undone, setUndone] = useState(false);
  const [undo] = useAction(async () => {
    const title = t('leaving.undo');
    if (
      await confirm({
        title,
        message: t('leaving.undoText', {name}),
        confirmLabel: title,
      })
    ) {
      await update({id, leaving_date: null, base: {leaving_date}});
      setUndone(true);
      toast.show(t('leaving.undone', {name}));
    }
  });
  return (
    <>
      <Card
        title={name}
        subtitle={
          leaving_date
            ? t(active ? 'leaving.due' : 'leaving.left', {
                date: format.date(leaving_date),
              })
            : undefined
        }
        left={<Avatar name={name} />}
        actions={
          <>
            {leaving_date ? (
              <Button busy={busy} onPress={() => undo()}>
                {t('leaving.undo')}
              </Button>
            ) : null}
            {active ? null : (
              <Button onPress={() => setRehiring(true)}>
                {t('leaving.rehire')}
              </Button>
            )}
            <Button
              danger={!leaving_date}
              onPress={() => go.to('AdminLeaving', {id})}>
              {t(leaving_date ? 'leaving.open' : 'leaving.start')}
            </Button>
            <Button
              icon="pencil-outline"
              onPress={() => go.to('AdminEditPerson', {id})}>
              {t('common.edit')}
            </Button>
          </>
        }>
        <EmploymentFacts person={person} />
        <Divider />
        <PersonalFacts person={person} />
      </Card>
      {undone && !leaving_date ? <NotRestored id={id} /> : null}
      {rehiring ? (
        <RehireDialog person={person} onDismiss={() => setRehiring(false)} />
      ) : null}
    </>
  );
}
