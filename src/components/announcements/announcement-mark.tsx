import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  awaitsConfirmation,
  type AnnouncementSummary,
} from '../../../contract/announcements.ts';
import {StatusChip} from '../status-chip';

/** Marks an announcement that is unread or still has to be acknowledged. */
export function AnnouncementMark({
  item,
}: {
  item: AnnouncementSummary;
}): ReactNode {
  const {t} = useTranslation();
  if (awaitsConfirmation(item)) {
    return <StatusChip tone="warning" label={t('announcements.toConfirm')} />;
  }
  return item.read_at ? null : (
    <StatusChip tone="info" label={t('announcements.unread')} />
  );
}
