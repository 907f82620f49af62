import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AnnouncementList} from '../../components/announcements/announcement-list';
import {useWriteAnnouncement} from '../../components/announcements/use-write-announcement';
import {portalArea} from '../../components/portal/portal-area';
import {AreaTabs} from '../../components/resources/area';

export default function Portal({
  tab,
  day,
}: {
  tab?: string;
  day?: string;
}): ReactNode {
  const {t} = useTranslation();
  const announcements = {
    label: t('portal.announcements'),
    content: <AnnouncementList />,
    fab: useWriteAnnouncement(),
  };
  return (
    <AreaTabs area={portalArea} tab={tab} day={day} first={announcements} />
  );
}
