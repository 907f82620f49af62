import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AnnouncementList,
  useWriteAnnouncement,
} from '../../components/announcements/announcement-list';
import {portalArea} from '../../components/portal/portal-area';
import {AreaTabs} from '../../components/resources/area';

export default function Portal({tab}: {tab?: string}): ReactNode {
  const {t} = useTranslation();
  const announcements = {
    label: t('portal.announcements'),
    content: <AnnouncementList />,
    fab: useWriteAnnouncement(),
  };
  return <AreaTabs area={portalArea} tab={tab} first={announcements} />;
}
