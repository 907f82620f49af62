export interface MessageRow {
  id: string;
  org_id: string;
  /** The two people, in an order that does not depend on who wrote. */
  pair: string;
  position: number;
  sender_id: string;
  recipient_id: string;
  body: string;
  has_attachments: boolean;
  created_at: string;
}

/** One person's side of a thread. */
export interface ConversationRow {
  org_id: string;
  membership_id: string;
  peer_id: string;
  last_position: number;
  last_sender_id: string;
  last_at: string;
  preview: string;
  read_position: number;
  unread: number;
}

export interface MessagesTables {
  messages: MessageRow;
  conversations: ConversationRow;
}
