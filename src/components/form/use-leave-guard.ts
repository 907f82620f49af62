import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../context/feedback';
import {page} from '../../context/page';

/** Asks whether typed text may be thrown away. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.form.leaveTitle'),
      message: t('common.form.leaveMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.form.keepEditing'),
      danger: true,
    });
}

/** Asks before the screen closes on unsaved input, unless a save closes it. */
export function useLeaveGuard(
  unsaved: boolean,
  saving?: RefObject<boolean>,
): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(unsaved, async ({data}) => {
    if (saving?.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });
  useEffect(() => (unsaved ? page.warnBeforeUnload?.() : undefined), [unsaved]);
}
