export interface Mail {
  recipient: string;
  subject: string;
  /** Plain text. */
  body: string;
}

export interface MailTables {
  outgoing_mail: Mail & {id: string; attempts: number; send_at: string};
}
