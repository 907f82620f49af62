import type {MailPurpose} from '../../../contract/mail.ts';

export interface Mail {
  /** The organisation whose administrators are shown a failure, if there is one. */
  org_id: string | null;
  purpose: MailPurpose;
  recipient: string;
  subject: string;
  /** Plain text. */
  body: string;
}

/** A mail is deleted once it is sent. It is waiting until it has a `failed_at`. */
export interface QueuedMail extends Mail {
  id: string;
  queued_at: string;
  attempts: number;
  send_at: string;
  /** Why the last attempt failed. */
  last_error: string | null;
  /** When the server stopped trying. */
  failed_at: string | null;
  /** Whether administrators have been told that it is not getting through. */
  reported: boolean;
}

/** The platform's own tables. `schema/tables` adds the product's. */
export interface Tables {
  migrations: {name: string};
  counters: {name: string; last: number};
  idempotency_keys: {
    user_id: string;
    key: string;
    request_hash: string;
    reply: unknown;
    created_at: string;
  };
  outgoing_mail: QueuedMail;
  uploaded_bytes: {user_id: string; day: string; route: string; bytes: number};
  stored_files: {
    storage_path: string;
    /** Null while a record uses the file. */
    discard_at: string | null;
  };
}
