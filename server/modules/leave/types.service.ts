import {nameKey} from '../../../contract/departments.ts';
import {isSameValue} from '../../../contract/edits.ts';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import {
  formatNumber,
  inEachLanguage,
  languages,
  type Language,
} from '../../../contract/language.ts';
import {amountPhrase} from '../../../contract/leave-count.ts';
import type {
  LeaveType,
  leaveTypeApi,
  TypeChanges,
} from '../../../contract/leave-types.ts';
import {audit} from '../audit/audit.ts';
import type {MemberReading, MemberWriting} from '../../platform/context.ts';
import {clash, found} from '../../platform/http/refusal.ts';
import {tellOrganisation} from '../../platform/realtime/realtime.ts';
import type {LeaveTypeRow} from '../../schema/tables/leave.ts';
import {thisYear} from '../../platform/today.ts';
import {releaseGrants} from './kept-grants.ts';
import {renameInApprovals} from './renamed-types.ts';
import {changedType, changesGrants, newType, presentType} from './type-rows.ts';
import {loadLeaveTypes, storeType} from './types.queries.ts';

const maxTypes = 100;

function describeRules(type: LeaveType, language: Language): string {
  const cap = formatNumber(type.carry_cap ?? 0, language);
  const yearly = amountPhrase(type.annual_days, type.unit);
  const perEvent = amountPhrase(type.event_days ?? 0, type.unit);
  const isYearly = type.limit === 'yearly';
  return [
    isYearly && {en: `${yearly.en} a year`, tr: `yılda ${yearly.tr}`},
    type.follows_law && {en: 'legal minimum', tr: 'yasal alt sınır'},
    type.grant_on === 'anniversary' && {
      en: 'on the hire anniversary',
      tr: 'işe giriş yıl dönümünde',
    },
    type.pro_rata && {en: 'pro rata', tr: 'orantılı'},
    type.carry_cap !== null && {en: `cap ${cap}`, tr: `devir sınırı ${cap}`},
    type.limit === 'per_event' && {
      en: `${perEvent.en} per event`,
      tr: `olay başına ${perEvent.tr}`,
    },
    type.limit === 'unlimited' && {en: 'no limit', tr: 'sınırsız'},
    type.needs_document && {en: 'asks for a document', tr: 'belge ister'},
    type.health && {en: 'health data', tr: 'sağlık verisi'},
    !type.counts_as_service && {en: 'not service', tr: 'kıdeme sayılmaz'},
    !type.active && {en: 'retired', tr: 'kullanım dışı'},
  ]
    .flatMap(rule => (rule ? [rule[language]] : []))
    .join(', ');
}

/** The language in which another type has the same name, if any. */
export function sharedName(
  type: LeaveTypeRow,
  others: LeaveTypeRow[],
): Language | undefined {
  return languages.find(language =>
    others.some(
      ({id, names}) =>
        id !== type.id &&
        nameKey(names[language]) === nameKey(type.names[language]),
    ),
  );
}

function checkName(type: LeaveTypeRow, others: LeaveTypeRow[]): void {
  const language = sharedName(type, others);
  if (language) {
    const name = type.names[language];
    const phrase = {
      en: `There is already a leave type called ${name}, in use or retired.`,
      tr: `${name} adında (kullanımda ya da kullanım dışı) bir izin türü zaten var.`,
    };
    throw clash('name_taken', phrase, `names.${language}`);
  }
}

/** Stores a new or changed type, with all that follows from it. */
export async function saveType(
  tx: MemberWriting,
  before: LeaveTypeRow | undefined,
  after: LeaveTypeRow,
): Promise<LeaveType> {
  const {id, org_id, names} = after;
  const year = thisYear(tx);
  const isRenamed = !isSameValue(before?.names, names);
  if (isRenamed) {
    checkName(after, await loadLeaveTypes(tx, org_id));
  }
  await storeType(tx, after);
  if (before && isRenamed) {
    await renameInApprovals(tx, after);
  }
  if (before && changesGrants(before, after, year)) {
    await releaseGrants(tx, org_id, year, {leave_type_id: id});
  }
  const type = presentType(after, year);
  const rules = inEachLanguage(language => {
    const now = describeRules(type, language);
    const next = type.next_terms;
    return next
      ? `${now}; ${next.from_year}: ${describeRules({...type, ...next}, language)}`
      : now;
  });
  await audit(tx, {
    area: 'leave',
    subject_id: id,
    summary: {
      en: `Set the leave type ${names.en}: ${rules.en}`,
      tr: `${names.tr} türü kaydedildi: ${rules.tr}`,
    },
  });
  tellOrganisation(tx, org_id, {topics: ['leave', 'attachments', 'approvals']});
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
  const blank = newType(tx.caller.org_id, {
    names: fields.names,
    limit: fields.limit,
    unit: fields.unit,
  });
  return saveType(tx, undefined, changedType(blank, fields, thisYear(tx)));
}

export async function loadType(
  context: MemberReading,
  id: string,
): Promise<LeaveTypeRow> {
  const types = await loadLeaveTypes(context, context.caller.org_id);
  return found(types.find(type => type.id === id));
}

/** The type with the terms of the year that an edit is for. */
export async function showType(
  tx: MemberWriting,
  {id, from_year = thisYear(tx)}: TypeChanges,
): Promise<LeaveType & {from_year: number}> {
  return {...presentType(await loadType(tx, id), from_year), from_year};
}

export async function changeType(
  tx: MemberWriting,
  changes: TypeChanges,
): Promise<LeaveType> {
  const before = await loadType(tx, changes.id);
  return saveType(tx, before, changedType(before, changes, thisYear(tx)));
}
