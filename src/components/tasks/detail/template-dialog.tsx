import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {rolesAllow} from '../../../../contract/roles.ts';
import {
  taskTemplateApi,
  templateSharers,
} from '../../../../contract/tasks-templates.ts';
import {useToast} from '../../../context/feedback';
import {useRead, useWrite} from '../../../store/api';
import {useMembership} from '../../../store/session';
import type {ShownTask} from '../../../store/tasks';
import {FormDialog, SwitchField, TextField, useEndpointForm} from '../../form';
import {Notice} from '../../notice';

export function TemplateDialog({
  task,
  onDismiss,
}: {
  task: ShownTask;
  onDismiss: () => void;
}): ReactNode {
  const {t} = useTranslation();
  const toast = useToast();
  const me = useMembership();
  const [save] = useWrite(taskTemplateApi.save);
  const templates = useRead(taskTemplateApi.list, {}).data?.items;
  const form = useEndpointForm(taskTemplateApi.save, {
    task_id: task.id,
    name: task.title,
    shared: false,
  });
  const {control} = form;
  const name = useWatch({control, name: 'name'}).trim();
  const replaces = templates?.some(
    each => each.author_id === me.id && each.name === name,
  );
  return (
    <FormDialog
      {...{form, onDismiss}}
      title={t('tasks.templates.save')}
      submitLabel={replaces ? t('tasks.templates.replace') : undefined}
      disabled={task.sync === 'pending'}
      onSubmit={async values => {
        await save(values);
        toast.show(t('tasks.templates.saved', {name}));
      }}>
      <TextField
        control={control}
        name="name"
        label={t('tasks.templates.name')}
        hint={t(replaces ? 'tasks.templates.exists' : 'tasks.templates.holds')}
      />
      {rolesAllow(templateSharers, me.roles) ? (
        <SwitchField
          control={control}
          name="shared"
          label={t('tasks.templates.share')}
          hint={t('tasks.templates.shareHint')}
        />
      ) : null}
      {task.sync === 'pending' ? (
        <Notice tone="warning" text={t('tasks.templates.unsent')} />
      ) : null}
    </FormDialog>
  );
}
