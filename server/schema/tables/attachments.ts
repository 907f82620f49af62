import type {Attachment} from '../../../contract/attachments.ts';

export interface AttachmentRow extends Attachment {
  org_id: string;
  storage_path: string;
  thumbnail_path: string | null;
}

export interface AttachmentsTables {
  attachments: AttachmentRow;
}
