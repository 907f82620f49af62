import type {Reading} from '../../platform/context.ts';
import type {UserRow} from '../../schema/tables/accounts.ts';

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
