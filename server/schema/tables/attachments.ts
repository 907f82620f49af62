import type {Attachment} from '../../../contract/attachments.ts';

export interface AttachmentRow extends Attachment {
  org_id: string;
  storage_path: string;
  thumbnail_path: string | null;
  /** Of the bytes as they were uploaded. Older and generated files have none. */
  sha256?: string | null;
}

export interface AttachmentsTables {
  attachments: AttachmentRow;
}
