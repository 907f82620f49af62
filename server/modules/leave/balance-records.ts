import {sql, type Compilable, type Expression} from 'kysely';
import {dateIn, yearOf} from '../../../contract/dates.ts';
import {
  noTotals,
  type BalanceRecord,
  type YearTotals,
} from '../../../contract/leave-ledger.ts';
import type {MemberReading} from '../../platform/context.ts';
import type {Db} from '../../platform/db/database.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import type {EntryRow, LeaveTypeRow} from '../../schema/tables/leave.ts';

/** One person's record for one yearly type. */
export interface MemberBalanceRecord extends BalanceRecord {
  membership_id: string;
  type: Pick<LeaveTypeRow, 'id' | 'names' | 'active'>;
}

const totalOf: Record<EntryRow['kind'], [keyof YearTotals, sign: number]> = {
  opening: ['adjusted', 1],
  adjustment: ['adjusted', 1],
  pending: ['pending', -1],
  taken: ['used', -1],
  refund: ['used', -1],
  recount: ['used', -1],
};

interface Members {
  org_id: string;
  ids: string[];
}

// Most calls are for one person. Only that query has fixed SQL, so only it is prepared.
function forMembers<Row>(
  build: (
    db: Db,
    members: {
      org_id: string | Expression<string>;
      ids: (string | Expression<string>)[];
    },
  ) => Compilable<Row> & {execute(): Promise<Row[]>},
): (db: Db, members: Members) => Promise<Row[]> {
  const forOne = prepared((db, param: Params<{org_id: string; id: string}>) =>
    build(db, {org_id: param('org_id'), ids: [param('id')]}),
  );
  return (db, {org_id, ids}) =>
    ids.length === 1 && ids[0]
      ? forOne(db, {org_id, id: ids[0]})
      : build(db, {org_id, ids}).execute();
}

const findMembers = forMembers((db, {org_id, ids}) =>
  db
    .selectFrom('memberships as m')
    .innerJoin('leave_types as t', 't.org_id', 'm.org_id')
    .leftJoin('service_breaks as b', 'b.membership_id', 'm.id')
    .select(['m.id as membership_id', 'm.hire_date', 'm.birth_date'])
    .select([
      'm.earlier_spells',
      'm.created_at',
      'b.breaks',
      't.id',
      't.names',
      't.terms',
    ])
    .select('t.active')
    .where('m.org_id', '=', org_id)
    .where('m.id', 'in', ids)
    .where('t.limit', '=', 'yearly')
    .orderBy('t.id'),
);

const findSums = forMembers((db, {org_id, ids}) =>
  db
    .selectFrom('leave_entries')
    .select(['membership_id', 'leave_type_id', 'year', 'kind'])
    .select(sql<number>`sum(days)`.as('days'))
    .where('org_id', '=', org_id)
    .where('membership_id', 'in', ids)
    .groupBy(['membership_id', 'leave_type_id', 'year', 'kind']),
);

const findBookings = forMembers((db, {org_id, ids}) =>
  db
    .selectFrom('leave_requests')
    .select(['membership_id', 'leave_type_id', 'breakdown'])
    .where('org_id', '=', org_id)
    .where('membership_id', 'in', ids)
    .where('status', 'in', ['pending', 'approved']),
);

/** The records of up to a page of people, annual leave first. */
export async function loadBalanceRecords(
  {db, caller}: MemberReading,
  ids: string[],
): Promise<MemberBalanceRecord[]> {
  const members = {org_id: caller.org_id, ids};
  const records = new Map<string, MemberBalanceRecord>();
  const [rows, sums] = await Promise.all([
    findMembers(db, members),
    findSums(db, members),
  ]);
  for (const row of rows) {
    const {membership_id, id, names, active, birth_date} = row;
    const {hire_date} = row.earlier_spells[0] ?? row;
    const first_year = yearOf(dateIn(row.created_at, caller.time_zone));
    records.set(membership_id + id, {
      membership_id,
      type: {id, names, active},
      employment: {hire_date, birth_date, first_year, breaks: row.breaks ?? []},
      terms: row.terms,
      totals: new Map(),
      booked: [],
    });
  }
  for (const sum of sums) {
    const years = records.get(sum.membership_id + sum.leave_type_id)?.totals;
    const totals = {...(years?.get(sum.year) ?? noTotals)};
    const [field, sign] = totalOf[sum.kind];
    totals[field] += sign * sum.days;
    years?.set(sum.year, totals);
  }
  const all = [...records.values()];
  if (all.some(({terms}) => terms.some(t => t.grant_on === 'anniversary'))) {
    for (const request of await findBookings(db, members)) {
      records
        .get(request.membership_id + request.leave_type_id)
        ?.booked.push(...request.breakdown);
    }
  }
  return all;
}

/** Undefined for a type that has no balance. */
export async function loadBalanceRecord(
  context: MemberReading,
  memberId: string,
  typeId: string,
): Promise<MemberBalanceRecord | undefined> {
  const records = await loadBalanceRecords(context, [memberId]);
  return records.find(({type}) => type.id === typeId);
}
