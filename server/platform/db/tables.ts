export interface Mail {
  recipient: string;
  subject: string;
  /** Plain text. */
  body: string;
}

/** The platform's own tables. `schema/tables` adds the product's. */
export interface Tables {
  migrations: {name: string};
  idempotency_keys: {
    user_id: string;
    key: string;
    request_hash: string;
    reply: unknown;
    created_at: string;
  };
  outgoing_mail: Mail & {id: string; attempts: number; send_at: string};
  stored_files: {
    storage_path: string;
    /** Null while a record uses the file. */
    discard_at: string | null;
  };
}
