import type {MemberReading, MemberWriting} from '../../platform/context.ts';
import {found} from '../../platform/http/refusal.ts';
import {tellOrganisation} from '../../platform/realtime/realtime.ts';
import {thisYear} from '../../platform/today.ts';
import type {LeaveTypeRow} from '../../schema/tables/leave.ts';
import {audit} from '../audit/audit.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';
import {countryTypes, defaultGrants} from './default-types.ts';
import {changedType, newType} from './type-rows.ts';
import {closeOffer, loadLeaveTypes} from './types.queries.ts';
import {sharedName, saveType} from './types.service.ts';

/** Annual and unpaid leave, as they are and as a new organisation would have them. */
export async function withDefaultTerms(
  context: MemberReading,
  from_year: number,
): Promise<{before: LeaveTypeRow; after: LeaveTypeRow}[]> {
  const {org_id} = context.caller;
  const {country} = await loadOrganisation(context, org_id);
  // They were made first and third, whatever their names are now.
  const [annual, , unpaid] = await loadLeaveTypes(context, org_id);
  return [
    {before: found(annual), changes: {...defaultGrants(country), from_year}},
    {before: found(unpaid), changes: {counts_as_service: false}},
  ].map(({before, changes}) => ({
    before,
    after: changedType(before, changes, thisYear(context)),
  }));
}

async function adoptDefaults(tx: MemberWriting, year: number): Promise<void> {
  const {org_id} = tx.caller;
  for (const {before, after} of await withDefaultTerms(tx, year)) {
    await saveType(tx, before, after);
  }
  const {country} = await loadOrganisation(tx, org_id);
  const types = await loadLeaveTypes(tx, org_id);
  for (const preset of countryTypes(country)) {
    const type = newType(org_id, preset);
    if (!sharedName(type, types)) {
      const terms = type.terms.map(each => ({...each, from_year: year}));
      await saveType(tx, undefined, {...type, terms});
    }
  }
}

export async function answerOffer(
  tx: MemberWriting,
  {from_year}: {from_year: number | null},
): Promise<Record<string, never>> {
  const {org_id} = tx.caller;
  await closeOffer(tx, org_id);
  if (from_year) {
    await adoptDefaults(tx, from_year);
  } else {
    await audit(tx, {
      area: 'leave',
      subject_id: org_id,
      summary: {
        en: 'Kept the present leave terms',
        tr: 'Mevcut izin koşulları korundu',
      },
    });
    tellOrganisation(tx, org_id, {topics: ['leave']});
  }
  return {};
}
