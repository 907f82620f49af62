import {faultCode} from './db/faults.ts';

/** A reason to stop that the operator can act on. It is printed as one line. */
export class CommandError extends Error {}

const adviceByCode: [RegExp, string][] = [
  [
    /^42501$/,
    'The user in DATABASE_URL must own the database. In psql, run ALTER DATABASE name OWNER TO user;',
  ],
  [/^3D000$/, 'Create it with: createdb --owner=user name'],
  [
    /^28(P01|000)$/,
    'Check the user and password in DATABASE_URL, and percent-encode any signs in them.',
  ],
  [
    /SELF_SIGNED|^UNABLE_TO_(VERIFY|GET_ISSUER)/,
    'Its certificate is from an authority that is not known here. Set NODE_EXTRA_CA_CERTS to a file with the certificate of that authority.',
  ],
  [
    /^ERR_TLS_CERT_ALTNAME_INVALID$/,
    'Use the host name that is on its certificate.',
  ],
];

/** For `catch`: stops the command with what failed, why, and what to change. */
export function stopWith(what: string): (error: unknown) => never {
  return error => {
    const reason =
      (error instanceof Error && error.message) || faultCode(error);
    const code = faultCode((error instanceof Error && error.cause) || error);
    const advice = adviceByCode.find(([pattern]) => pattern.test(code))?.[1];
    throw new CommandError(`${what}: ${reason}${advice ? `. ${advice}` : ''}`);
  };
}
