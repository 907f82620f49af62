import type {Language} from '../../contract/language.ts';

export interface UserRow {
  id: string;
  login: string;
  display_name: string;
  language: Language;
  password_hash: string;
  is_operator: boolean;
  created_at: string;
}

export interface LinkRow {
  token_hash: string;
  kind: 'setup' | 'invite' | 'reset';
  /** For a reset, the membership whose administrator or address vouches. */
  membership_id: string | null;
  user_id: string | null;
  expires_at: string;
}

export interface AccountsTables {
  users: UserRow;
  account_links: LinkRow;
  sign_in_codes: {
    code_hash: string;
    user_id: string;
    code_challenge: string;
    via_provider: boolean;
    expires_at: string;
  };
  sign_in_failures: {
    login_hash: string;
    source_hash: string;
    failures: number;
    expires_at: string;
  };
  sessions: {
    id: string;
    user_id: string;
    device_name: string;
    storage_key: string;
    /** Opened by an organisation's identity provider, not by a password. */
    via_provider: boolean;
    last_seen: string;
  };
  session_tokens: {
    access_hash: string;
    refresh_hash: string;
    /** The refresh token that this pair was issued for. */
    parent_hash: string | null;
    session_id: string;
    /** Of the access token. */
    expires_at: string;
  };
}
