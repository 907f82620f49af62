export type StoreFault = 'duplicate' | 'reference' | 'full' | 'unreachable';

// The five-character codes are PostgreSQL's, and those with E are the system's.
const faultsByCode: [RegExp, StoreFault][] = [
  [/^(SQLITE_CONSTRAINT_(1555|2067)|23505)$/, 'duplicate'],
  [/^(SQLITE_CONSTRAINT_787|23503)$/, 'reference'],
  [/^(SQLITE_FULL_13|53100|ENOSPC|EDQUOT)$/, 'full'],
  [
    /^(SQLITE_(BUSY|IOERR)\w*|08\w{3}|25P03|40P01|55P03|57014|57P0\d|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|S3_UNAVAILABLE)$/,
    'unreachable',
  ],
];

// pg gives these errors no code.
const lostConnection =
  /^Connection terminated|is not queryable|timeout exceeded|^Query read timeout/;

export function faultCode(error: unknown): string {
  if (
    error instanceof Error &&
    'sqliteCodeName' in error &&
    'errcode' in error
  ) {
    // The name is only the family. The number tells one constraint from another.
    return `${error.sqliteCodeName}_${error.errcode}`;
  }
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

/** What went wrong in the database or on the disk, whichever the engine. */
export function storeFault(error: unknown): StoreFault | undefined {
  if (error instanceof Error && lostConnection.test(error.message)) {
    return 'unreachable';
  }
  const code = faultCode(error);
  return faultsByCode.find(([pattern]) => pattern.test(code))?.[1];
}
