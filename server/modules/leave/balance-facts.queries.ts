import type {
  AliasableExpression,
  Compilable,
  Expression,
  SqlBool,
} from 'kysely';
import type {WorkplaceFilter} from '../../../contract/departments.ts';
import type {Reading} from '../../platform/context.ts';
import type {Db} from '../../platform/db/database.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import {together} from '../../platform/db/together.ts';
import {indexBy} from '../../platform/index-by.ts';
import type {
  EntryRow,
  KeptGrantRow,
  LeaveRow,
  LeaveTypeRow,
  ServiceGapRow,
} from '../../schema/tables/leave.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {worksIn} from '../members/workplace.queries.ts';
import {loadLeaveTypes} from './types.queries.ts';

const memberColumns = [
  'id',
  'display_name',
  'staff_no',
  'national_id',
  'hire_date',
  'leaving_date',
  'earlier_spells',
  'birth_date',
  'work_days',
  'created_at',
] as const;

const requestColumns = [
  'id',
  'membership_id',
  'leave_type_id',
  'start',
  'end',
  'days',
  'status',
  'breakdown',
] as const;

export type Booking = Pick<LeaveRow, (typeof requestColumns)[number]>;

/** Everything stored that one person's balances follow from. */
export interface BalanceFacts {
  member: Pick<MemberRow, (typeof memberColumns)[number]>;
  time_zone: string;
  organisation_week: number[];
  types: LeaveTypeRow[];
  /** Oldest first. */
  entries: EntryRow[];
  /** Pending and approved leave of every type. */
  bookings: Booking[];
  gaps: ServiceGapRow[];
  kept: KeptGrantRow[];
}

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
    .innerJoin('organisations as o', 'o.id', 'm.org_id')
    .select(memberColumns.map(name => `m.${name}` as const))
    .select(['o.time_zone', 'o.work_days as organisation_week'])
    .select(eb => {
      const hasRowsIn = (
        table: 'service_gaps' | 'kept_grants',
      ): AliasableExpression<SqlBool> =>
        eb.exists(
          eb
            .selectFrom(table)
            .select('membership_id')
            .whereRef('org_id', '=', 'm.org_id')
            .whereRef('membership_id', '=', 'm.id'),
        );
      return [
        hasRowsIn('service_gaps').as('has_gaps'),
        hasRowsIn('kept_grants').as('has_kept'),
      ];
    })
    .where('m.org_id', '=', org_id)
    .where('m.id', 'in', ids),
);

const findEntries = forMembers((db, {org_id, ids}) =>
  db
    .selectFrom('leave_entries')
    .selectAll()
    .where('org_id', '=', org_id)
    .where('membership_id', 'in', ids),
);

const findBookings = forMembers((db, {org_id, ids}) =>
  db
    .selectFrom('leave_requests')
    .select(requestColumns)
    .where('org_id', '=', org_id)
    .where('membership_id', 'in', ids)
    .where('status', 'not in', ['rejected', 'cancelled']),
);

const findGaps = forMembers((db, {org_id, ids}) =>
  db
    .selectFrom('service_gaps')
    .selectAll()
    .where('org_id', '=', org_id)
    .where('membership_id', 'in', ids),
);

const findKept = forMembers((db, {org_id, ids}) =>
  db
    .selectFrom('kept_grants')
    .selectAll()
    .where('org_id', '=', org_id)
    .where('membership_id', 'in', ids),
);

const byMember = <Row extends {membership_id: string}>(
  rows: Row[],
): Map<string, Row[]> => indexBy(rows, row => row.membership_id);

/** For up to a page of people, in the order of `ids`. */
export async function loadBalanceFacts(
  context: Reading,
  org_id: string,
  ids: string[],
): Promise<BalanceFacts[]> {
  if (ids.length === 0) {
    return [];
  }
  const {db} = context;
  const who = {org_id, ids};
  const {people, types, entries, bookings} = await together({
    people: findMembers(db, who),
    types: loadLeaveTypes(context, org_id),
    entries: findEntries(db, who).then(byMember),
    bookings: findBookings(db, who).then(byMember),
  });
  // Most people have neither, and Home reads a balance every time.
  const gaps = byMember(
    people.some(row => row.has_gaps) ? await findGaps(db, who) : [],
  );
  const kept = byMember(
    people.some(row => row.has_kept) ? await findKept(db, who) : [],
  );
  const members = indexBy(people, row => row.id);
  return ids
    .flatMap(id => members.get(id) ?? [])
    .map(
      ({
        time_zone,
        organisation_week,
        has_gaps: _gaps,
        has_kept: _kept,
        ...member
      }) => ({
        member,
        time_zone,
        organisation_week,
        types,
        entries: (entries.get(member.id) ?? []).sort((a, b) =>
          a.id < b.id ? -1 : 1,
        ),
        bookings: bookings.get(member.id) ?? [],
        gaps: gaps.get(member.id) ?? [],
        kept: kept.get(member.id) ?? [],
      }),
    );
}

/** Everyone in the organisation or a part of it, leavers included, by name. */
export async function everyMemberId(
  {db}: Reading,
  orgId: string,
  workplace: WorkplaceFilter = {},
): Promise<string[]> {
  const rows = await db
    .selectFrom('memberships')
    .select('id')
    .where('org_id', '=', orgId)
    .where(worksIn('memberships', workplace))
    .orderBy('sort_name')
    .execute();
  return rows.map(({id}) => id);
}
