import type {Sealed, SignInRequest} from './accounts.ts';

export interface ProviderRow {
  org_id: string;
  label: string;
  issuer: string;
  client_id: string;
  client_secret: string;
  /** The claim that holds a person's login. */
  login_claim: string;
  accept_unverified: boolean;
  /** When an administrator last chose the issuer or how people are matched. */
  chosen_at: string;
}

/** Ties an account to the one person at the provider who may open it. */
export interface SubjectRow extends Sealed {
  user_id: string;
  org_id: string;
  issuer: string;
  subject: string;
  /** The next sign-in is matched by login again, and may bring a new subject. */
  released: boolean;
}

export interface IdentityProvidersTables {
  identity_providers: ProviderRow;
  provider_subjects: SubjectRow;
  /** A sign-in that has gone to the provider and not yet come back. */
  provider_sign_ins: {
    state_hash: string;
    org_id: string;
    verifier: string;
    /** An administrator's test has no app to return to. */
    request: SignInRequest | {test: true};
    expires_at: string;
  };
}
