import {useTranslation} from 'react-i18next';
import {announcementApi} from '../../../contract/announcements.ts';
import {useGo} from '../../navigation/go';
import {useMayCall} from '../../store/session';
import type {Action} from '../action-menu';

/** For the floating button over the list. False for those who may not write. */
export function useWriteAnnouncement(): Action | false {
  const {t} = useTranslation();
  const go = useGo();
  return (
    useMayCall(announcementApi.create) && {
      icon: 'pencil-outline',
      label: t('announcements.write'),
      onPress: () => go.to('AnnouncementForm'),
    }
  );
}
