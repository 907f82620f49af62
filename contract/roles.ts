export const roles = ['employee', 'manager', 'quality', 'admin'] as const;

export type Role = (typeof roles)[number];

/**
 * Who may call an endpoint: anyone, any signed-in account, the server's
 * operator, any member of the organisation, or members with one of the roles.
 * Which rows they then reach is each query's business.
 */
export type Access =
  'public' | 'account' | 'operator' | 'member' | readonly Role[];

export function rolesAllow(access: Access, held: readonly Role[]): boolean {
  return typeof access === 'string' || access.some(role => held.includes(role));
}
