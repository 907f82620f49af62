import {sql, type SqlBool} from 'kysely';
import type {Reading} from '../context.ts';
import type {Db} from '../db/database.ts';
import {prepared} from '../db/prepared.ts';
import type {RequestRow} from './approvals.tables.ts';
import type {Person, Staff} from './plan.ts';

const personColumns = [
  'id',
  'display_name',
  'manager_id',
  'active',
  'user_id',
] as const;

const findPerson = prepared((db, key: {org_id: string; id: string}) =>
  db
    .selectFrom('memberships')
    .select(personColumns)
    .where('org_id', '=', key.org_id)
    .where('id', '=', key.id),
);

// Spelt exactly as in the partial index, so that no other member is read.
const findAdministrators = prepared((db, {org_id}: {org_id: string}) =>
  db
    .selectFrom('memberships')
    .select(personColumns)
    .where('org_id', '=', org_id)
    .where(sql<SqlBool>`cast(roles as varchar) like '%"admin"%'`),
);

async function loadAdministrators(db: Db, org_id: string): Promise<Person[]> {
  const administrators = await findAdministrators(db, {org_id});
  return administrators.sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** Only the people that one request can reach. */
export async function staffFor(
  {db}: Reading,
  {org_id, requester_id, chain}: RequestRow,
): Promise<Staff> {
  const people = new Map<string, Person>();
  async function add(id?: string | null): Promise<Person | undefined> {
    const [person] = id ? await findPerson(db, {org_id, id}) : [];
    if (person) {
      people.set(person.id, person);
    }
    return person;
  }
  const manager = await add((await add(requester_id))?.manager_id);
  for (const {kind, member_id} of chain) {
    await add(kind === 'managers_manager' ? manager?.manager_id : member_id);
  }
  return {people, administrators: await loadAdministrators(db, org_id)};
}

export async function wholeStaff({db}: Reading, orgId: string): Promise<Staff> {
  const people = await db
    .selectFrom('memberships')
    .select(personColumns)
    .where('org_id', '=', orgId)
    .execute();
  return {
    people: new Map(people.map(person => [person.id, person])),
    administrators: await loadAdministrators(db, orgId),
  };
}
