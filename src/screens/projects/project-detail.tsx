import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {projectApi, type ProjectOverview} from '../../../contract/projects.ts';
import type {Action} from '../../components/action-menu';
import {Loaded} from '../../components/loaded';
import {ProjectCard} from '../../components/projects/project-card';
import {Screen} from '../../components/screen';
import {AddSheet} from '../../components/tasks/add-sheet';
import {ListView} from '../../components/tasks/list-view';
import {currentWork} from '../../components/tasks/task-selection';
import {useExport} from '../../components/tasks/use-export';
import {useAction} from '../../hooks/use-action';
import {useFormat} from '../../hooks/use-format';
import {useConfirm, useToast} from '../../context/feedback';
import {useGo} from '../../navigation/go';
import {useRead, useWrite} from '../../store/api';
import {useTaskList} from '../../store/tasks';

function useCloseOrReopen(id: string, project?: ProjectOverview): Action {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const [send] = useWrite(projectApi.update);
  const closing = project?.status === 'active';
  const [onPress, disabled] = useAction(async () => {
    const question = {
      title: t('projects.closeTitle'),
      message: t('projects.closeMessage'),
      confirmLabel: t('projects.close'),
    };
    if (!closing || (await confirm(question))) {
      await send({id, status: closing ? 'closed' : 'active'});
      toast.show(t(closing ? 'projects.closed' : 'projects.reopened'));
    }
  });
  return closing
    ? {icon: 'archive-outline', label: t('projects.close'), onPress, disabled}
    : {icon: 'restore', label: t('projects.reopen'), onPress, disabled};
}

export default function ProjectDetail({id}: {id: string}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const go = useGo();
  const [adding, setAdding] = useState(false);
  const read = useRead(projectApi.get, {id});
  const filters = {project_id: id};
  const isClosed = read.data?.status === 'closed';
  // A closed project is opened for its history, so nothing is left out.
  const list = useTaskList(
    isClosed ? [filters] : currentWork(filters, format.today(), format.zone),
  );
  const closeOrReopen = useCloseOrReopen(id, read.data);
  const exportTasks = useExport(filters);
  const mayEdit = read.data?.can_edit ?? false;
  const show = (icon: string, label: string, params: object): Action => ({
    icon,
    label,
    onPress: () => go.to('Tasks', {...filters, ...params}),
  });
  return (
    <Screen
      scroll={false}
      actions={[
        mayEdit && {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: () => go.to('ProjectForm', {id}),
        },
      ]}
      menu={[
        show('view-column-outline', t('projects.showBoard'), {view: 'kanban'}),
        show('file-tree-outline', t('projects.showTree'), {view: 'tree'}),
        show('check-all', t('projects.showDone'), {status: 'done'}),
        exportTasks,
        mayEdit && closeOrReopen,
      ]}
      fab={
        read.data?.status === 'active' && {
          icon: 'plus',
          label: t('tasks.add.title'),
          onPress: () => setAdding(true),
        }
      }>
      <Loaded read={read}>
        {project => (
          <ListView
            list={list}
            projectCard={<ProjectCard project={project} />}
            empty={{
              icon: 'checkbox-marked-circle-outline',
              title: t('projects.noTasks'),
              hint: t('projects.noTasksHint'),
            }}
          />
        )}
      </Loaded>
      {adding ? (
        <AddSheet prefill={filters} onDismiss={() => setAdding(false)} />
      ) : null}
    </Screen>
  );
}
