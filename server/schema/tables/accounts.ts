import type {Language} from '../../../contract/language.ts';

/** What the app asks of the hosted page. */
export type SignInRequest = {
  redirect_uri: string;
  state: string;
  code_challenge: string;
  code_challenge_method?: 'S256';
  shared_computer?: 'yes';
  lang?: Language;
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
  /** Set by an administrator or the operator, for someone who may have lost their authenticator app. */
  ends_second_factor: boolean;
  expires_at: string;
}

/** Who has signed in, and how. */
export interface Grant extends Sealed {
  user_id: string;
  /** By an organisation's identity provider, not by a password. */
  via_provider: boolean;
}

export interface SecondFactorRow {
  user_id: string;
  /** In base 32, as the authenticator app has it. */
  secret: string;
  /** The 30-second period of the last accepted code, so that none works twice. */
  last_period: number;
  recovery_hashes: string[];
  /** Wrong codes since the last right one. */
  failures: number;
  /** An instant, or empty. */
  locked_until: string;
}

/** Someone who has proved who they are, and has not yet been sent to the app. */
export interface PendingSignIn extends Grant {
  token_hash: string;
  /** What it waits for: the app's request, a second factor, or a press on Continue. */
  step: 'joined' | 'second_factor' | 'passed';
  /** Complete from the second step on. */
  request: Partial<SignInRequest>;
  /** The key that is offered if they must first set a second factor up. */
  new_secret: string;
  expires_at: string;
}

export interface ApiTokenRow {
  id: string;
  org_id: string;
  /** The member whose rights the token has. */
  membership_id: string;
  name: string;
  token_hash: string;
  read_only: boolean;
  created_at: string;
  expires_at: string;
  last_used_at: string | null;
}

export interface AccountsTables {
  api_tokens: ApiTokenRow;
  second_factors: SecondFactorRow;
  /** The organisations that require a second factor of their administrators. */
  second_factor_rules: {org_id: string};
  pending_sign_ins: PendingSignIn;
  users: UserRow;
  account_links: LinkRow;
  sign_in_codes: Grant & {
    code_hash: string;
    shared_computer: boolean;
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
    shared_computer: boolean;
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
