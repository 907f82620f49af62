import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {departmentApi, type Department} from '../../../contract/departments.ts';
import {useConfirm} from '../../context/feedback';
import {useAction} from '../../hooks/use-action';
import {useEdit} from '../../hooks/use-edit';
import {useWrite} from '../../store/api';
import {Button} from '../button';
import {FormDialog, MemberField, TextField, useEndpointForm} from '../form';
import {DepartmentField} from './workplace-fields';

interface Props {
  /** Without an id, it is a new one. */
  department: Partial<Department>;
  onDismiss: () => void;
}

export function DepartmentDialog({department, onDismiss}: Props): ReactNode {
  const {id, name = '', parent_id = null, head_id = null} = department;
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [create] = useWrite(departmentApi.create);
  const [sendRemoval] = useWrite(departmentApi.remove);
  const update = useEdit(departmentApi.update);
  const form = useEndpointForm(departmentApi.create, {
    name,
    parent_id,
    head_id,
  });
  const {control} = form;
  const [remove, removing] = useAction(async () => {
    const question = {
      title: t('departments.removeTitle', {name}),
      confirmLabel: t('departments.remove'),
      danger: true,
    };
    if (id && (await confirm(question))) {
      await sendRemoval({id});
      onDismiss();
    }
  });
  return (
    <FormDialog
      form={form}
      title={id ? name : t('departments.add')}
      onSubmit={(values, began) =>
        id ? update({...values, id}, began) : create(values)
      }
      onDismiss={onDismiss}>
      <TextField
        control={control}
        name="name"
        label={t('departments.fields.name')}
      />
      <DepartmentField
        control={control}
        name="parent_id"
        label={t('departments.fields.parent_id')}
      />
      <MemberField
        optional
        control={control}
        name="head_id"
        label={t('departments.fields.head_id')}
        hint={t('departments.headHint')}
      />
      {id ? (
        <Button danger busy={removing} onPress={remove}>
          {t('departments.remove')}
        </Button>
      ) : null}
    </FormDialog>
  );
}
