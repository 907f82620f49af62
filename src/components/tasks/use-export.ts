import {useTranslation} from 'react-i18next';
import {taskApi, type TaskFilters} from '../../../contract/tasks.ts';
import {fileSharing} from '../../services/share-file';
import {useDownload} from '../../store/api';
import type {Action} from '../action-menu';
import {useAction} from '../use-action';

/** A menu item that saves the matching tasks and their logged time as XLSX. */
export function useExport(filters: TaskFilters): Action {
  const {t} = useTranslation();
  const download = useDownload();
  const [onPress, disabled] = useAction(async () =>
    fileSharing.save(await download(taskApi.export, filters)),
  );
  return {
    icon: 'file-excel-outline',
    label: t('tasks.export'),
    disabled,
    onPress,
  };
}
