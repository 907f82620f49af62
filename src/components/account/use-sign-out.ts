import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../context/feedback';
import {useAppDispatch, useAppSelector} from '../../store';
import {selectUnsent} from '../../store/outbox';
import {signOut} from '../../store/session';

/** Signs out after asking, and says so when that would lose unsent entries. */
export function useSignOut(): () => Promise<void> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const count = useAppSelector(state => selectUnsent(state).length);
  return async () => {
    const sure = await confirm({
      title: t('account.signOut.title'),
      message:
        count > 0
          ? t('account.signOut.unsent', {count})
          : t('account.signOut.message'),
      confirmLabel: t('account.signOut.action'),
      danger: count > 0,
    });
    if (sure) {
      await dispatch(signOut());
    }
  };
}
