import type {SignInRequest} from './accounts.ts';

export interface ProviderRow {
  org_id: string;
  label: string;
  issuer: string;
  client_id: string;
  client_secret: string;
  /** When an administrator chose this issuer: the seal on its sessions. */
  chosen_at: string;
}

export interface IdentityProvidersTables {
  identity_providers: ProviderRow;
  /** A sign-in that has gone to the provider and not yet come back. */
  provider_sign_ins: {
    state_hash: string;
    org_id: string;
    verifier: string;
    request: SignInRequest;
    expires_at: string;
  };
}
