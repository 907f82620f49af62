import {
  sql,
  type Expression,
  type Kysely,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type {Page, Paging} from '../../../contract/fields.ts';
import {roles} from '../../../contract/roles.ts';
import type {MemberReading, Reading, Writing} from '../../platform/context.ts';
import type {Transaction} from '../../platform/db/database.ts';
import {everyRow} from '../../platform/db/every-row.ts';
import {paged} from '../../platform/db/paging.ts';
import type {Tables} from '../../platform/db/tables.ts';
import {indexBy} from '../../platform/index-by.ts';
import {activeMembersWithRole} from '../members/members.queries.ts';
import type {Revision} from '../../platform/module.ts';
import type {Stored} from '../../schema/tables/resources.ts';
import type {Placement} from './rules.ts';
import {leadersOf, ledBy} from '../members/managers.queries.ts';

type AnyTables = Record<string, Stored>;

/** Kysely cannot type a query whose table is a parameter. */
function anyTables({db}: Pick<Reading, 'db'>): Kysely<AnyTables> {
  return db as unknown as Kysely<AnyTables>;
}

function rowsOf<Row>(
  context: Reading,
  orgId: string,
  {table}: Placement<Row>,
): SelectQueryBuilder<AnyTables, string, Row> {
  return anyTables(context)
    .selectFrom<string>(table)
    .selectAll()
    .where('org_id', '=', orgId)
    .$castTo<Row>();
}

/** The one condition of who sees a row, for lists, details and files. */
function seenIds<Row>(
  {db, caller}: MemberReading,
  {table, andTheirManagers}: Placement<Row>,
): SelectQueryBuilder<Tables, 'resource_viewers', {record_id: string}> {
  const own = [caller.id, 'everyone', ...caller.roles];
  const team = db
    .selectFrom('memberships')
    .select('id')
    .where(
      sql<SqlBool>`id in (select id from memberships where id = ${caller.id} union all ${ledBy(caller.id)})`,
    );
  return db
    .selectFrom('resource_viewers')
    .select('record_id')
    .where(eb => eb.and({org_id: caller.org_id, resource: table}))
    .where('viewer', 'in', andTheirManagers ? team : own);
}

/** With no check of who is asking. */
export async function findRow<Row>(
  context: Reading,
  orgId: string,
  placement: Placement<Row>,
  id: string,
): Promise<Row | undefined> {
  const query = rowsOf(context, orgId, placement).where('id', '=', id);
  return (await query.executeTakeFirst()) as Row | undefined;
}

export async function findSeenRow<Row>(
  context: MemberReading,
  placement: Placement<Row>,
  id: string,
): Promise<Row | undefined> {
  const isSeen =
    !placement.viewers ||
    (await seenIds(context, placement)
      .where('record_id', '=', id)
      .executeTakeFirst());
  return isSeen
    ? findRow(context, context.caller.org_id, placement, id)
    : undefined;
}

export async function pageOfSeenRows<Row extends Stored>(
  context: MemberReading,
  placement: Placement<Row>,
  paging: Paging,
  filters: Expression<SqlBool>[],
): Promise<Page<Row>> {
  const rows = rowsOf(context, context.caller.org_id, placement).where(eb =>
    eb.and(filters),
  );
  const direction = placement.ascending ? 'asc' : 'desc';
  if (!placement.viewers) {
    return paged(rows, paging, ['sort_key', 'id'], direction);
  }
  // The viewers' index finds the page, so others' records cost nothing.
  const seen = seenIds(context, placement)
    .distinct()
    .$if(filters.length > 0, all =>
      all.where(
        'record_id',
        'in',
        rows.clearSelect().select('id').$castTo<{id: string}>(),
      ),
    );
  const page = await paged(seen, paging, ['sort_key', 'record_id'], direction);
  const ids = page.items.map(item => item.record_id);
  const loaded =
    ids.length > 0 ? await rows.where('id', 'in', ids).execute() : [];
  const byId = indexBy(loaded as Row[], row => row.id);
  return {...page, items: ids.flatMap(id => byId.get(id) ?? [])};
}

function viewersOf<Row>({viewers}: Placement<Row>, rows: Row[]): string[] {
  const all = rows.flatMap(row => viewers?.(row) ?? ['everyone']);
  return [...new Set(all)].filter(viewer => viewer !== null);
}

export function formerViewers<Row>(
  placement: Placement<Row>,
  {before, after}: Revision<Row>,
): string[] {
  const staying = new Set(viewersOf(placement, [after]));
  return viewersOf(placement, before ? [before] : []).filter(
    viewer => !staying.has(viewer),
  );
}

async function forgetViewers({db}: Transaction, id: string): Promise<void> {
  await db.deleteFrom('resource_viewers').where('record_id', '=', id).execute();
}

export async function storeRow<Row extends Stored>(
  tx: Transaction,
  placement: Placement<Row>,
  row: Row,
): Promise<void> {
  const {table, sortKey} = placement;
  const stored: Stored = {...row, sort_key: sortKey?.(row) ?? row.created_at};
  await anyTables(tx)
    .insertInto<string>(table)
    .values(stored)
    .onConflict(conflict => conflict.column('id').doUpdateSet(stored))
    .execute();
  if (placement.viewers) {
    const key = {
      record_id: row.id,
      org_id: row.org_id,
      resource: table,
      sort_key: stored.sort_key,
    };
    const viewers = viewersOf(placement, [row]);
    await forgetViewers(tx, row.id);
    await tx.db
      .insertInto('resource_viewers')
      .values(viewers.map(viewer => ({...key, viewer})))
      .execute();
  }
}

/** Stores every row again, and with it its sort key and its viewers. */
export async function rebuildResources(
  tx: Transaction,
  resources: {rules: Placement<never>}[],
): Promise<void> {
  for (const {rules} of resources) {
    for await (const rows of everyRow<never>(tx.db, rules.table)) {
      for (const row of rows) {
        await storeRow(tx, rules, row);
      }
    }
  }
}

export async function deleteRow(
  tx: Writing,
  table: string,
  id: string,
): Promise<void> {
  await forgetViewers(tx, id);
  await anyTables(tx).deleteFrom(table).where('id', '=', id).execute();
}

export async function activeAmong(
  {db}: Reading,
  orgId: string,
  ids: string[],
): Promise<{id: string}[]> {
  return ids.length === 0
    ? []
    : db
        .selectFrom('memberships')
        .select('id')
        .where('org_id', '=', orgId)
        .where('active', '=', true)
        .where('id', 'in', ids)
        .execute();
}

/** The members who see any of the rows. */
export async function audienceOf<Row>(
  context: Reading,
  orgId: string,
  placement: Placement<Row>,
  rows: Row[],
): Promise<(string | null)[] | 'everyone'> {
  const viewers = viewersOf(placement, rows);
  if (viewers.includes('everyone')) {
    return 'everyone';
  }
  const people = await activeAmong(context, orgId, viewers);
  for (const role of roles.filter(each => viewers.includes(each))) {
    people.push(...(await activeMembersWithRole(context, orgId, role)));
  }
  const ids = people.map(({id}) => id);
  return placement.andTheirManagers
    ? [...ids, ...(await leadersOf(context, ids))]
    : ids;
}
