import type {AnnouncementSummary} from '../../../contract/announcements.ts';

export interface AnnouncementRow extends Omit<
  AnnouncementSummary,
  'read_at' | 'confirmed_at'
> {
  org_id: string;
  body: string;
  search_text: string;
  edited_at: string | null;
  /** Whether the members were told. Who sees it depends on the time alone. */
  notified: boolean;
}

export interface AnnouncementsTables {
  announcements: AnnouncementRow;
  announcement_receipts: {
    announcement_id: string;
    membership_id: string;
    org_id: string;
    read_at: string;
    confirmed_at: string | null;
  };
}
