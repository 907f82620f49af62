import {yearOf} from '../../../contract/dates.ts';
import {isSameValue} from '../../../contract/edits.ts';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {
  BalanceChange,
  LeaveEffect,
  leaveEffectApi,
  Standing,
} from '../../../contract/leave-effects.ts';
import type {MemberReading} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {found} from '../../platform/http/refusal.ts';
import {indexBy} from '../../platform/index-by.ts';
import {thisYear, todayOf} from '../../platform/today.ts';
import type {LeaveTypeRow} from '../../schema/tables/leave.ts';
import {holidaysBetween} from '../holidays/holidays.queries.ts';
import {loadMemberRow} from '../members/members.queries.ts';
import {everyMemberId, type BalanceFacts} from './balance-facts.queries.ts';
import {
  eachPersonsFacts,
  recordsOf,
  type MemberBalanceRecord,
} from './balance-records.ts';
import {balanceOf} from './balances.ts';
import {entriesFor} from './entries.ts';
import {pastGrantsToKeep} from './kept-grants.ts';
import {plannedRecounts, type Recount} from './recount.ts';
import {withDefaultTerms} from './terms-offer.ts';
import {changedType, changesGrants} from './type-rows.ts';
import {loadType} from './types.service.ts';

type Change = ParsedInputOf<typeof leaveEffectApi.preview>;

async function changedTypes(
  context: MemberReading,
  {type, default_terms}: Change,
): Promise<LeaveTypeRow[]> {
  if (type) {
    const before = await loadType(context, type.id);
    return [changedType(before, type, thisYear(context))];
  }
  return default_terms
    ? (await withDefaultTerms(context, default_terms.from_year)).map(
        ({after}) => after,
      )
    : [];
}

function recountsFor(
  context: MemberReading,
  {holiday, removed_holiday, work_days, own_week}: Change,
): Promise<Recount[]> | Recount[] {
  const date = (holiday ?? removed_holiday)?.date;
  if (!date && !work_days && !own_week) {
    return [];
  }
  const names = {tr: holiday?.name ?? '', en: holiday?.name ?? ''};
  return plannedRecounts(
    context,
    context.caller.org_id,
    {
      date,
      giveBack: holiday?.give_back,
      memberIds: own_week && [own_week.membership_id],
    },
    (calendar, ownDays) => ({
      work_days:
        (own_week ? own_week.work_days : ownDays) ??
        work_days ??
        calendar.work_days,
      holidays: [
        ...calendar.holidays.filter(day => day.date !== date),
        ...(holiday ? [{...holiday, names}] : []),
      ],
    }),
  );
}

/** The facts as saving would leave them. */
function supposing(
  facts: BalanceFacts,
  year: number,
  {work_days, own_week}: Change,
  types: LeaveTypeRow[],
  recounts: Recount[],
): BalanceFacts {
  const changed = (type: LeaveTypeRow): LeaveTypeRow =>
    types.find(({id}) => id === type.id) ?? type;
  const released = facts.types
    .filter(type => changesGrants(type, changed(type), year))
    .map(({id}) => id);
  return {
    ...facts,
    member: {...facts.member, ...(own_week && {work_days: own_week.work_days})},
    organisation_week: work_days ?? facts.organisation_week,
    types: facts.types.map(changed),
    kept: [
      ...facts.kept.filter(
        kept => kept.year !== year || !released.includes(kept.leave_type_id),
      ),
      ...((work_days ?? own_week) ? pastGrantsToKeep(facts, year) : []),
    ],
    bookings: facts.bookings.map(
      booking =>
        recounts.find(({after}) => after.id === booking.id)?.after ?? booking,
    ),
    entries: [
      ...facts.entries,
      ...recounts
        .flatMap(({before, after}) =>
          entriesFor(after, before.breakdown, after.breakdown, {
            kind: after.status === 'pending' ? 'pending' : 'recount',
          }),
        )
        .map(entry => ({...entry, id: newId()})),
    ],
  };
}

function standingOf(
  record: MemberBalanceRecord,
  today: string,
  year: number,
): Standing {
  const {remaining, advance, next_grant} = balanceOf(record, today, year);
  return {remaining, advance, next_grant};
}

function differences(
  now: BalanceFacts,
  then: BalanceFacts,
  today: string,
): BalanceChange[] {
  const changed = recordsOf(then);
  const {id: membership_id, display_name} = now.member;
  return recordsOf(now).flatMap((record, index) => {
    const {names: type_names, unit} = record.type;
    for (const year of [yearOf(today), yearOf(today) + 1]) {
      const before = standingOf(record, today, year);
      const after = standingOf(found(changed[index]), today, year);
      if (!isSameValue(before, after)) {
        const whose = {membership_id, display_name, type_names, unit};
        return [{...whose, year, before, after}];
      }
    }
    return [];
  });
}

export async function previewEffect(
  context: MemberReading,
  change: Change,
): Promise<LeaveEffect> {
  const {org_id} = context.caller;
  const today = todayOf(context);
  const one = change.own_week?.membership_id;
  const people = one
    ? [(await loadMemberRow(context, org_id, one)).id]
    : await everyMemberId(context, org_id);
  const types = await changedTypes(context, change);
  const recounts = await recountsFor(context, change);
  const byOwner = indexBy(recounts, ({after}) => after.membership_id);
  const affected =
    types.length > 0 || change.work_days || one
      ? people
      : people.filter(id => byOwner.has(id));
  const changes: BalanceChange[] = [];
  for await (const facts of eachPersonsFacts(context, org_id, affected)) {
    const own = byOwner.get(facts.member.id) ?? [];
    const after = supposing(facts, yearOf(today), change, types, own);
    changes.push(...differences(facts, after, today));
  }
  const date = change.holiday?.date;
  const [replaces = null] = date
    ? await holidaysBetween(context, org_id, date, date)
    : [];
  const moved = recounts.filter(
    ({before, after}) => before.changes !== after.changes,
  );
  return {changes, recounted: moved.length, replaces};
}
