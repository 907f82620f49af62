import {useTranslation} from 'react-i18next';
import type {Activity, Signature} from '../../../../contract/tasks-log.ts';
import type {Task} from '../../../../contract/tasks.ts';
import {useConfirm} from '../../../context/feedback';
import {useAppDispatch} from '../../../store';
import {deleteEntry} from '../../../store/tasks';

/** Asks first, and resolves to whether the entry was deleted. */
export function useDeleteEntry(
  task: Task,
): (entry: Activity | Signature) => Promise<boolean> {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  return async ({id, kind}) => {
    const isSure = await confirm({
      title: t(`tasks.log.deleteTitle.${kind}`),
      message: t(`tasks.log.deleteMessage.${kind}`),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (isSure) {
      dispatch(deleteEntry(task, id));
    }
    return isSure;
  };
}
