import {useTranslation} from 'react-i18next';
import {taskApi, type TaskFilters} from '../../../contract/tasks.ts';
import type {Action} from '../action-menu';
import {useSaveReply} from '../files/use-save-reply';

/** A menu item that saves the matching tasks and their logged time as XLSX. */
export function useExport(filters: TaskFilters): Action {
  const {t} = useTranslation();
  const [save, disabled] = useSaveReply(taskApi.export);
  return {
    icon: 'file-excel-outline',
    label: t('tasks.export'),
    disabled,
    onPress: () => save(filters),
  };
}
