import type {Reading} from '../../platform/context.ts';
import type {UserRow} from '../../schema/tables/accounts.ts';
import type {MemberRow} from '../../schema/tables/members.ts';

export function findUser(
  {db}: Reading,
  login: string,
): Promise<UserRow | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('login', '=', login)
    .executeTakeFirst();
}

/** The user with this login, and those with a user name whose recorded address it is. */
export function usersKnownAs({db}: Reading, typed: string): Promise<UserRow[]> {
  const withAddress = db
    .selectFrom('memberships')
    .select('login')
    .where('email', '=', typed)
    .where('login', 'not like', '%@%')
    .where('user_id', 'is not', null)
    .where('active', '=', true);
  return db
    .selectFrom('users')
    .selectAll()
    .where(eb =>
      eb.or([eb('login', '=', typed), eb('login', 'in', withAddress)]),
    )
    .orderBy('login')
    .execute();
}

export function findOperator({db}: Reading): Promise<UserRow | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('is_operator', '=', true)
    .executeTakeFirst();
}

export function membershipsOf(
  {db}: Reading,
  userId: string,
): Promise<MemberRow[]> {
  return db
    .selectFrom('memberships')
    .selectAll()
    .where('user_id', '=', userId)
    .execute();
}
