import {pathToTop, type Department} from '../../../contract/departments.ts';
import {sortKey} from '../../../contract/text.ts';
import type {Reading} from '../../platform/context.ts';
import type {Transaction} from '../../platform/db/database.ts';
import {insertRows} from '../../platform/db/insert-rows.ts';

/** An organisation's departments by id, in name order. */
export type Departments = Map<string, Department>;

export async function loadDepartments(
  {db}: Pick<Reading, 'db'>,
  orgId: string,
): Promise<Departments> {
  const rows = await db
    .selectFrom('departments')
    .select(['id', 'name', 'parent_id', 'head_id'])
    .where('org_id', '=', orgId)
    .execute();
  const keyOf = ({name, id}: Department): string => sortKey(name) + id;
  rows.sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
  return new Map(rows.map(row => [row.id, row]));
}

export async function writeDepartment(
  {db}: Transaction,
  org_id: string,
  {id, ...fields}: Department,
): Promise<void> {
  await db
    .insertInto('departments')
    .values({id, org_id, ...fields})
    .onConflict(conflict => conflict.column('id').doUpdateSet(fields))
    .execute();
}

export async function writeTree(
  {db}: Transaction,
  org_id: string,
  departments: Departments,
): Promise<void> {
  await db.deleteFrom('department_tree').where('org_id', '=', org_id).execute();
  const rows = [...departments.keys()].flatMap(department_id =>
    pathToTop(departments, department_id).map(({id}) => ({
      above_id: id,
      department_id,
      org_id,
    })),
  );
  await insertRows(db, 'department_tree', rows);
}

export async function rebuildTrees(tx: Transaction): Promise<void> {
  const organisations = tx.db.selectFrom('organisations').select('id');
  for (const {id} of await organisations.execute()) {
    await writeTree(tx, id, await loadDepartments(tx, id));
  }
}

/** Leavers count, since their records and reports still name the department. */
export async function hasPeople({db}: Reading, id: string): Promise<boolean> {
  const member = await db
    .selectFrom('memberships')
    .select('id')
    .where('department_id', '=', id)
    .limit(1)
    .executeTakeFirst();
  return member !== undefined;
}

export async function deleteDepartment(
  {db}: Transaction,
  id: string,
): Promise<void> {
  await db
    .deleteFrom('department_tree')
    .where('department_id', '=', id)
    .execute();
  await db.deleteFrom('departments').where('id', '=', id).execute();
}
