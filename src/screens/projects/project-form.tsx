import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {changedFields} from '../../../contract/edits.ts';
import {
  newProject,
  projectApi,
  type NewProject,
} from '../../../contract/projects.ts';
import {
  DateField,
  Form,
  MemberField,
  TextField,
  useEndpointForm,
} from '../../components/form';
import {Loaded} from '../../components/loaded';
import {Screen} from '../../components/screen';
import {useFormat} from '../../hooks/use-format';
import {useGo} from '../../navigation/go';
import {useEdit} from '../../hooks/use-edit';
import {useRead, useWrite} from '../../store/api';
import {useMembership} from '../../store/session';

interface FieldsProps {
  project: NewProject;
  onSubmit: (values: NewProject, began: NewProject) => Promise<void>;
}

function Fields({project, onSubmit}: FieldsProps): ReactNode {
  const {t} = useTranslation();
  const {name, description, owner_id, member_ids = [], start, end} = project;
  const form = useEndpointForm(newProject, {
    name,
    description,
    owner_id,
    member_ids,
    start,
    end,
  });
  const {control} = form;
  return (
    <Form form={form} onSubmit={onSubmit}>
      <TextField control={control} name="name" label={t('projects.name')} />
      <TextField
        control={control}
        name="description"
        label={t('tasks.fields.description')}
        multiline
      />
      <MemberField
        control={control}
        name="owner_id"
        label={t('projects.owner')}
        hint={t('projects.ownerHint')}
      />
      <MemberField
        multiple
        control={control}
        name="member_ids"
        label={t('projects.members')}
        hint={t('projects.membersHint')}
      />
      <DateField control={control} name="start" label={t('projects.start')} />
      <DateField
        control={control}
        name="end"
        label={t('projects.end')}
        optional
      />
    </Form>
  );
}

function StartProject(): ReactNode {
  const go = useGo();
  const [send] = useWrite(projectApi.create);
  const project = {
    name: '',
    description: '',
    owner_id: useMembership().id,
    start: useFormat().today(),
    end: null,
  };
  return (
    <Screen>
      <Fields
        project={project}
        onSubmit={async values =>
          go.replace('ProjectDetail', {id: (await send(values)).id})
        }
      />
    </Screen>
  );
}

function EditProject({id}: {id: string}): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const read = useRead(projectApi.get, {id});
  const update = useEdit(projectApi.update);
  const save: FieldsProps['onSubmit'] = async (values, began) => {
    await update({...changedFields(began, values), id}, began);
    go.back();
  };
  return (
    <Screen title={t('projects.editTitle')}>
      <Loaded read={read}>
        {project => <Fields project={project} onSubmit={save} />}
      </Loaded>
    </Screen>
  );
}

export default function ProjectForm({id}: {id?: string}): ReactNode {
  return id ? <EditProject id={id} /> : <StartProject />;
}
