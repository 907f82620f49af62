import type {Language} from '../../../contract/language.ts';

/** What the app asks of the hosted page. */
export type SignInRequest = {
  redirect_uri: string;
  state: string;
  code_challenge: string;
  code_challenge_method?: 'S256';
};

/**
 * A way into an account that an administrator arranged does not open the
 * payslips that were published by then. A link passes its seal on to the
 * password that it sets, and a password or provider to its sessions.
 */
export interface Sealed {
  /** An instant, or empty for no seal. */
  sealed_until: string;
}

export interface UserRow extends Sealed {
  id: string;
  login: string;
  display_name: string;
  language: Language;
  password_hash: string;
  is_operator: boolean;
  created_at: string;
  /** When an administrator last changed each, or empty. */
  login_changed_at: string;
  email_changed_at: string;
  /** When it last joined an organisation or stopped administering one. */
  witness_since: string;
}

export interface LinkRow extends Sealed {
  token_hash: string;
  kind: 'setup' | 'invite' | 'reset';
  /** For a reset, the membership whose administrator issued it or whose address got it. */
  membership_id: string | null;
  user_id: string | null;
  expires_at: string;
}

/** Who has signed in, and how. */
export interface Grant extends Sealed {
  user_id: string;
  /** By an organisation's identity provider, not by a password. */
  via_provider: boolean;
}

export interface AccountsTables {
  users: UserRow;
  account_links: LinkRow;
  sign_in_codes: Grant & {
    code_hash: string;
    code_challenge: string;
    expires_at: string;
  };
  sign_in_failures: {
    login_hash: string;
    source_hash: string;
    failures: number;
    expires_at: string;
  };
  sessions: Grant & {
    id: string;
    device_name: string;
    storage_key: string;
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
