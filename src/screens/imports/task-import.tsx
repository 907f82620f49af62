import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  taskHeadings,
  taskImportApi,
  type ImportedTask,
  type TaskImportReport,
} from '../../../contract/task-import.ts';
import {priorityNames, statusNames} from '../../../contract/tasks-names.ts';
import {EmptyState} from '../../components/empty-state';
import {PreviewTable} from '../../components/sheet-import/preview-table';
import {SheetImport} from '../../components/sheet-import/sheet-import';
import type {Column} from '../../components/table';
import {useLanguage} from '../../context/language';
import {useFormat} from '../../hooks/use-format';
import {useGo} from '../../navigation/go';

function Preview({tasks, added}: TaskImportReport): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const title = (heading: keyof typeof taskHeadings): string =>
    taskHeadings[heading][language];
  const columns: Column<ImportedTask>[] = [
    {title: title('title'), width: 280, cell: task => task.title},
    {
      title: title('assignees'),
      width: 170,
      cell: task => task.assignees.join(', ') || null,
    },
    {
      title: title('due'),
      width: 160,
      cell: ({due_at}) => due_at && format.dateTime(due_at),
    },
    {title: title('project'), width: 150, cell: task => task.project},
    {
      title: title('status'),
      width: 120,
      cell: task => statusNames[task.status][language],
    },
    {
      title: title('priority'),
      width: 90,
      cell: task => priorityNames[task.priority]?.[language],
    },
    {
      title: title('labels'),
      width: 140,
      cell: task => task.labels.join(', ') || null,
    },
  ];
  return (
    <PreviewTable
      label={t('tasks.screens.Tasks.title')}
      columns={columns}
      items={tasks}
      total={added}
    />
  );
}

export default function TaskImport(): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  return (
    <SheetImport
      endpoint={taskImportApi.import}
      headings={taskHeadings}
      title={t('sheetImport.tasks.dropTitle')}
      hint={t('sheetImport.tasks.dropHint')}
      confirmLabel={count => t('sheetImport.tasks.confirm', {count})}
      renderPreview={report => <Preview {...report} />}
      renderDone={({added}) => (
        <EmptyState
          icon="checkbox-marked-circle-outline"
          title={t('sheetImport.tasks.imported', {count: added})}
          action={{label: t('common.done'), onPress: () => go.back()}}
        />
      )}
    />
  );
}
