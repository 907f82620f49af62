import {isSameValue} from '../../../contract/edits.ts';
import {termsIn} from '../../../contract/leave-entitlement.ts';
import {
  yearlyTerms,
  type DatedTerms,
  type LeaveType,
  type TypeChanges,
  type YearlyTerms,
} from '../../../contract/leave-types.ts';
import {newId} from '../../platform/db/ids.ts';
import {invalidField} from '../../platform/http/refusal.ts';
import type {LeaveTypeRow} from '../../schema/tables/leave.ts';

export const noTerms: YearlyTerms = {
  annual_days: 0,
  grant_on: 'new_year',
  pro_rata: false,
  carry_cap: null,
  follows_law: false,
};

export type NewType = Partial<LeaveTypeRow> & Pick<LeaveTypeRow, 'names'>;

export function newType(org_id: string, fields: NewType): LeaveTypeRow {
  return {
    id: newId(),
    org_id,
    unit: 'days',
    limit: fields.event_days ? 'per_event' : 'unlimited',
    terms: [],
    event_days: null,
    needs_document: false,
    health: false,
    counts_as_service: true,
    road_leave: false,
    active: true,
    ...fields,
  };
}

function termsOf({terms}: LeaveTypeRow, year: number): YearlyTerms {
  return yearlyTerms.parse(termsIn(terms, year) ?? noTerms);
}

export function presentType(row: LeaveTypeRow, year: number): LeaveType {
  const {id, names, unit, limit, event_days, needs_document, health} = row;
  const {counts_as_service, road_leave, active} = row;
  return {
    id,
    names,
    unit,
    limit,
    event_days,
    needs_document,
    health,
    counts_as_service,
    road_leave,
    active,
    ...termsOf(row, year),
    next_terms: row.terms.find(({from_year}) => from_year > year) ?? null,
  };
}

/** Earlier years keep their terms, and so does a later year that has its own. */
function termsAfter(
  row: LeaveTypeRow,
  changes: Partial<YearlyTerms>,
  from_year: number,
): DatedTerms[] {
  const changed = yearlyTerms.parse({...termsOf(row, from_year), ...changes});
  return [
    ...row.terms.filter(terms => terms.from_year < from_year),
    {...changed, from_year},
    ...row.terms.filter(terms => terms.from_year > from_year),
  ].filter(
    (terms, index, all) =>
      !isSameValue({...all[index - 1], from_year: terms.from_year}, terms),
  );
}

/** The type as an edit would leave it. Nothing is stored. */
export function changedType(
  before: LeaveTypeRow,
  changes: Omit<TypeChanges, 'id'>,
  thisYear: number,
): LeaveTypeRow {
  const {from_year = thisYear} = changes;
  if (from_year !== thisYear && from_year !== thisYear + 1) {
    throw invalidField('from_year', {
      en: `Terms can be set from ${thisYear} or ${thisYear + 1}.`,
      tr: `Koşullar ${thisYear} ya da ${thisYear + 1} yılından başlatılabilir.`,
    });
  }
  const {names, event_days, needs_document, health, counts_as_service, active} =
    {...before, ...changes};
  if (before.limit === 'per_event' && event_days === null) {
    throw invalidField('event_days', {
      en: 'Enter how many days one event may take.',
      tr: 'Bir olay için verilecek gün sayısını girin.',
    });
  }
  return {
    ...before,
    names,
    needs_document,
    health,
    counts_as_service,
    active,
    event_days: before.limit === 'per_event' ? event_days : null,
    terms:
      before.limit === 'yearly' ? termsAfter(before, changes, from_year) : [],
  };
}

/** Whether a year's grants follow other rules afterwards. A cap concerns the year after. */
export function changesGrants(
  before: LeaveTypeRow,
  after: LeaveTypeRow,
  year: number,
): boolean {
  return !isSameValue(
    {...termsOf(before, year), carry_cap: null},
    {...termsOf(after, year), carry_cap: null},
  );
}
