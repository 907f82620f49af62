import type {Phrase} from '../../../contract/language.ts';
import type {Writing} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import type {OrganisationRow} from '../../schema/tables/organisations.ts';
import type {LeaveTypeRow} from '../../schema/tables/leave.ts';

const medical = {needs_document: true, health: true};

/** From secondary sources on Turkish law; HR confirms and edits them. */
const otherTypes: (Partial<LeaveTypeRow> & {names: Phrase})[] = [
  {names: {tr: 'Hastalık izni', en: 'Sick leave'}, ...medical},
  {names: {tr: 'Ücretsiz izin', en: 'Unpaid leave'}},
  {names: {tr: 'Evlilik izni', en: 'Marriage leave'}, event_days: 3},
  {names: {tr: 'Ölüm izni', en: 'Bereavement leave'}, event_days: 3},
  {names: {tr: 'Babalık izni', en: 'Paternity leave'}, event_days: 10},
  {names: {tr: 'Doğum izni', en: 'Maternity leave'}, ...medical},
];

export async function addDefaultTypes(
  {db}: Writing,
  organisation: OrganisationRow,
): Promise<void> {
  const annual: (typeof otherTypes)[number] = {
    names: {tr: 'Yıllık izin', en: 'Annual leave'},
    limit: 'yearly',
    terms: [
      {
        from_year: 0,
        annual_days: 14,
        grant_on: 'new_year',
        carry_cap: null,
        follows_law: organisation.country === 'TR',
      },
    ],
  };
  const rows = [annual, ...otherTypes].map((type): LeaveTypeRow => ({
    id: newId(),
    org_id: organisation.id,
    limit: type.event_days ? 'per_event' : 'unlimited',
    terms: [],
    event_days: null,
    needs_document: false,
    health: false,
    active: true,
    ...type,
  }));
  await db.insertInto('leave_types').values(rows).execute();
}
