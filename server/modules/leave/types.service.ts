import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import {formatNumber, type Language} from '../../../contract/language.ts';
import {daysPhrase} from '../../../contract/leave-count.ts';
import type {
  LeaveType,
  leaveTypeApi,
  YearlyTerms,
} from '../../../contract/leave-types.ts';
import {audit} from '../audit/audit.ts';
import type {MemberWriting} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {clash, found, invalidField} from '../../platform/http/refusal.ts';
import {tellOrganisation} from '../../platform/realtime/realtime.ts';
import type {LeaveTypeRow} from '../../schema/tables/leave.ts';
import {thisYear} from '../../platform/today.ts';
import {loadLeaveTypes} from './types.queries.ts';

const maxTypes = 100;

const noTerms: YearlyTerms = {
  annual_days: 0,
  grant_on: 'new_year',
  carry_cap: null,
  follows_law: false,
};

export function presentType(row: LeaveTypeRow): LeaveType {
  const {id, names, limit, event_days, needs_document, health, active} = row;
  const {annual_days, grant_on, carry_cap, follows_law} =
    row.terms.at(-1) ?? noTerms;
  const terms = {annual_days, grant_on, carry_cap, follows_law};
  return {
    id,
    names,
    limit,
    event_days,
    needs_document,
    health,
    active,
    ...terms,
  };
}

function describeRules(type: LeaveType, language: Language): string {
  const cap = formatNumber(type.carry_cap ?? 0, language);
  const yearly = daysPhrase(type.annual_days);
  const perEvent = daysPhrase(type.event_days ?? 0);
  const isYearly = type.limit === 'yearly';
  return [
    isYearly && {en: `${yearly.en} a year`, tr: `yılda ${yearly.tr}`},
    type.follows_law && {en: 'legal minimum', tr: 'yasal alt sınır'},
    type.grant_on === 'anniversary' && {
      en: 'on the hire anniversary',
      tr: 'işe giriş yıl dönümünde',
    },
    type.carry_cap !== null && {en: `cap ${cap}`, tr: `devir sınırı ${cap}`},
    type.limit === 'per_event' && {
      en: `${perEvent.en} per event`,
      tr: `olay başına ${perEvent.tr}`,
    },
    type.limit === 'unlimited' && {en: 'no limit', tr: 'sınırsız'},
    type.needs_document && {en: 'asks for a document', tr: 'belge ister'},
    type.health && {en: 'health data', tr: 'sağlık verisi'},
    !type.active && {en: 'retired', tr: 'kullanım dışı'},
  ]
    .flatMap(rule => (rule ? [rule[language]] : []))
    .join(', ');
}

async function saveType(
  tx: MemberWriting,
  before: LeaveTypeRow,
  changes: Partial<LeaveType>,
): Promise<LeaveType> {
  const {
    id,
    names,
    limit,
    event_days,
    needs_document,
    health,
    active,
    ...terms
  } = {
    ...presentType(before),
    ...changes,
  };
  if (limit === 'per_event' && event_days === null) {
    throw invalidField('event_days', {
      en: 'Enter how many days one event may take.',
      tr: 'Bir olay için verilecek gün sayısını girin.',
    });
  }
  const from_year = thisYear(tx);
  const earlier = before.terms.filter(past => past.from_year < from_year);
  const columns = {
    names,
    needs_document,
    health,
    active,
    event_days: limit === 'per_event' ? event_days : null,
    terms: limit === 'yearly' ? [...earlier, {...terms, from_year}] : [],
  };
  await tx.db
    .insertInto('leave_types')
    .values({...before, ...columns})
    .onConflict(conflict => conflict.column('id').doUpdateSet(columns))
    .execute();
  const type = presentType({...before, ...columns});
  await audit(tx, {
    area: 'leave',
    subject_id: id,
    summary: {
      en: `Set the leave type ${names.en}: ${describeRules(type, 'en')}`,
      tr: `${names.tr} türü kaydedildi: ${describeRules(type, 'tr')}`,
    },
  });
  tellOrganisation(tx, before.org_id, {topics: ['leave', 'attachments']});
  return type;
}

export async function createType(
  tx: MemberWriting,
  fields: ParsedInputOf<typeof leaveTypeApi.create>,
): Promise<LeaveType> {
  if ((await loadLeaveTypes(tx, tx.caller.org_id)).length >= maxTypes) {
    throw clash('too_many_types', {
      en: `An organisation can have at most ${maxTypes} leave types.`,
      tr: `Bir kurumda en fazla ${maxTypes} izin türü olabilir.`,
    });
  }
  const blank: LeaveTypeRow = {
    id: newId(),
    org_id: tx.caller.org_id,
    names: fields.names,
    limit: fields.limit,
    terms: [],
    event_days: null,
    needs_document: false,
    health: false,
    active: true,
  };
  return saveType(tx, blank, fields);
}

async function loadType(tx: MemberWriting, id: string): Promise<LeaveTypeRow> {
  const types = await loadLeaveTypes(tx, tx.caller.org_id);
  return found(types.find(type => type.id === id));
}

export async function showType(
  tx: MemberWriting,
  id: string,
): Promise<LeaveType> {
  return presentType(await loadType(tx, id));
}

export async function changeType(
  tx: MemberWriting,
  changes: ParsedInputOf<typeof leaveTypeApi.update>,
): Promise<LeaveType> {
  return saveType(tx, await loadType(tx, changes.id), changes);
}
