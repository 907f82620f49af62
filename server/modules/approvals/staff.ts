import {sql, type SqlBool} from 'kysely';
import type {Reading} from '../../platform/context.ts';
import type {Db} from '../../platform/db/database.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import {loadDepartments} from '../departments/departments.queries.ts';
import {hasRole} from '../members/members.queries.ts';
import type {RequestRow} from '../../schema/tables/approvals.ts';
import {headAbove, type Person, type Staff} from './plan.ts';

const personColumns = [
  'id',
  'display_name',
  'manager_id',
  'department_id',
  'active',
  'user_id',
] as const;

/** The person, their manager and that one's manager. */
const findLine = prepared((db, param: Params<{org_id: string; id: string}>) =>
  db
    .selectFrom('memberships as own')
    .leftJoin('memberships as head', 'head.id', 'own.manager_id')
    .innerJoin('memberships as m', join =>
      join.on(sql<SqlBool>`m.id in (own.id, head.id, head.manager_id)`),
    )
    .select(personColumns.map(column => `m.${column}` as const))
    .where('own.org_id', '=', param('org_id'))
    .where('own.id', '=', param('id')),
);

const findAdministrators = prepared((db, param: Params<{org_id: string}>) =>
  db
    .selectFrom('memberships')
    .select(personColumns)
    .where('org_id', '=', param('org_id'))
    .where(hasRole('admin')),
);

async function loadAdministrators(db: Db, org_id: string): Promise<Person[]> {
  const administrators = await findAdministrators(db, {org_id});
  return administrators.sort((a, b) => (a.id < b.id ? -1 : 1));
}

function byId(people: Person[]): Staff['people'] {
  return new Map(people.map(person => [person.id, person]));
}

/** Only the people around one request. */
export async function staffFor(
  {db}: Reading,
  {org_id, requester_id, chain}: RequestRow,
): Promise<Staff> {
  const ids = [requester_id, ...chain.flatMap(link => link.member_id ?? [])];
  const [administrators, ...lines] = await Promise.all([
    loadAdministrators(db, org_id),
    ...ids.map(id => findLine(db, {org_id, id})),
  ]);
  const people = byId(lines.flat());
  if (chain.every(({kind}) => kind !== 'department_head')) {
    return {people, administrators, departments: new Map()};
  }
  const departments = await loadDepartments({db}, org_id);
  const id = headAbove(departments, people.get(requester_id));
  const heads = id ? await findLine(db, {org_id, id}) : [];
  return {
    people: byId([...lines.flat(), ...heads]),
    administrators,
    departments,
  };
}

export async function wholeStaff({db}: Reading, orgId: string): Promise<Staff> {
  const people = await db
    .selectFrom('memberships')
    .select(personColumns)
    .where('org_id', '=', orgId)
    .execute();
  return {
    people: byId(people),
    administrators: await loadAdministrators(db, orgId),
    departments: await loadDepartments({db}, orgId),
  };
}
