import {sql, type Expression, type RawBuilder, type SqlBool} from 'kysely';
import type {TaskViewer} from '../../../contract/tasks-rules.ts';
import type {Reading} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import {
  paramList,
  prepared,
  preparedByShape,
  type Params,
} from '../../platform/db/prepared.ts';
import type {MemberRow} from '../../schema/tables/members.ts';

// Someone leads a person as their manager, or as the head of their department or of one above it.

type Id = string | Expression<string>;

/** The departments that someone heads, with all those below them. */
export function headedBy(headId: Id): RawBuilder<string> {
  return sql`select below.department_id from departments headed
    join department_tree below on below.above_id = headed.id
    where headed.head_id = ${headId}`;
}

/** The ids of everyone whom someone leads. To test one row, `isLedBy` is quicker. */
export function ledBy(leaderId: Id): RawBuilder<string> {
  return sql`select id from memberships where manager_id = ${leaderId}
    union all select id from memberships where department_id in (${headedBy(leaderId)})`;
}

export function isLedBy(
  leaderId: Id,
  memberIdColumn: string,
): RawBuilder<SqlBool> {
  return sql`exists (select 1 from memberships led where led.id = ${sql.ref(memberIdColumn)}
    and (led.manager_id = ${leaderId} or led.department_id in (${headedBy(leaderId)})))`;
}

export type Position = Pick<MemberRow, 'manager_id' | 'department_id'>;

const selectPeople = preparedByShape(
  (db, count: number, param: Params<string[]>) =>
    db
      .selectFrom('memberships')
      .select(['id', 'manager_id', 'department_id'])
      .where('id', 'in', paramList(param, count)),
);

export async function positionsOf(
  {db}: Pick<Reading, 'db'>,
  memberIds: string[],
): Promise<Map<string, Position>> {
  const positions = new Map<string, Position>();
  for (const ids of batches([...new Set(memberIds)], 50)) {
    for (const person of await selectPeople(db, ids.length, ids)) {
      positions.set(person.id, person);
    }
  }
  return positions;
}

const selectHeads = prepared((db, param: Params<{id: string}>) =>
  db
    .selectFrom('department_tree as tree')
    .innerJoin('departments as above', 'above.id', 'tree.above_id')
    .select('above.head_id')
    .where('tree.department_id', '=', param('id')),
);

/** The heads of those departments and of all above them. */
export async function headsOver(
  {db}: Reading,
  departmentIds: (string | null | undefined)[],
): Promise<string[]> {
  const heads: string[] = [];
  for (const id of new Set(departmentIds)) {
    const rows = id ? await selectHeads(db, {id}) : [];
    heads.push(...rows.flatMap(row => row.head_id ?? []));
  }
  return heads;
}

/** Everyone who leads any of those people. */
export async function leadersOf(
  context: Reading,
  memberIds: string[],
): Promise<string[]> {
  const positions = [...(await positionsOf(context, memberIds)).values()];
  return [
    ...positions.flatMap(each => each.manager_id ?? []),
    ...(await headsOver(
      context,
      positions.map(each => each.department_id),
    )),
  ];
}

/** Someone as the contract's rules need them: knowing which of those people they lead. */
export async function asLeader(
  context: Reading,
  id: string,
  people: (string | null)[],
): Promise<TaskViewer> {
  const led = new Set<string>();
  for (const person of new Set(people)) {
    if (person && (await leadersOf(context, [person])).includes(id)) {
      led.add(person);
    }
  }
  return {id, leads: memberId => led.has(memberId)};
}
