import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type QuickTaskDefaults as Defaults,
  taskApi,
} from '../../../contract/tasks.ts';
import {
  ChipsField,
  Form,
  MemberField,
  NumberField,
  SelectField,
  useEndpointForm,
} from '../../components/form';
import {Loaded} from '../../components/loaded';
import {Screen} from '../../components/screen';
import {useTaskValueText} from '../../components/tasks/detail/use-field-text';
import {
  usePriorityOptions,
  useProjectOptions,
} from '../../components/tasks/task-options';
import {useToast} from '../../context/feedback';
import {useGo} from '../../navigation/go';
import {useEdit} from '../../hooks/use-edit';
import {useRead} from '../../store/api';

function DefaultsForm({defaults}: {defaults: Defaults}): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const toast = useToast();
  const send = useEdit(taskApi.saveQuickDefaults, useTaskValueText());
  const form = useEndpointForm(taskApi.saveQuickDefaults, defaults);
  const {control} = form;
  return (
    <Form
      form={form}
      onSubmit={async (values, began) => {
        await send(values, began);
        toast.show(t('common.saved'));
        go.back();
      }}>
      <MemberField
        optional
        control={control}
        name="assignee_id"
        label={t('tasks.assignee')}
        hint={t('tasks.quick.assigneeHint')}
      />
      <SelectField
        optional
        control={control}
        name="project_id"
        label={t('tasks.fields.project_id')}
        options={useProjectOptions()}
      />
      <NumberField
        control={control}
        name="due_offset_days"
        keyboardType="number-pad"
        label={t('tasks.quick.days')}
        hint={t('tasks.quick.daysHint')}
      />
      <ChipsField
        control={control}
        name="priority"
        label={t('tasks.fields.priority')}
        options={usePriorityOptions()}
      />
    </Form>
  );
}

export default function QuickTaskDefaults(): ReactNode {
  const read = useRead(taskApi.quickDefaults, {});
  return (
    <Screen>
      <Loaded read={read}>
        {defaults => <DefaultsForm defaults={defaults} />}
      </Loaded>
    </Screen>
  );
}
