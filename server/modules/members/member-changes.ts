import {dayFirst} from '../../../contract/dates.ts';
import {fieldLabels} from '../../../contract/field-labels.ts';
import {
  inEachLanguage,
  type Language,
  type Phrase,
} from '../../../contract/language.ts';
import {
  memberChanges,
  memberLabels,
  roleNames,
  type MemberChanges,
} from '../../../contract/members.ts';
import {audit} from '../audit/audit.ts';
import type {MemberWriting} from '../../platform/context.ts';
import type {Revision} from '../../platform/module.ts';
import type {MemberRow} from '../../schema/tables/members.ts';

type MemberField = keyof MemberChanges;

const labels = {...fieldLabels, ...memberLabels};
const fields = memberChanges.keyof().options;

export function changedFields(
  before: MemberRow,
  after: MemberRow,
): MemberField[] {
  return fields.filter(field => String(before[field]) !== String(after[field]));
}

function rolesOf(member: MemberRow, language: Language): string {
  return member.roles.map(role => roleNames[role][language]).join(', ');
}

function dateOf({leaving_date}: MemberRow): string {
  return leaving_date ? dayFirst(leaving_date) : '–';
}

/** Rights are spelled out. Personal details are only named. */
function describeField(
  field: MemberField,
  before: MemberRow,
  after: MemberRow,
): Phrase {
  switch (field) {
    case 'active':
      return after.active
        ? {en: 'reactivated', tr: 'yeniden etkinleştirildi'}
        : {en: 'deactivated', tr: 'pasife alındı'};
    case 'leaving_date':
      return inEachLanguage(
        language =>
          `${labels.leaving_date[language]} ${dateOf(before)} → ${dateOf(after)}`,
      );
    case 'roles':
      return inEachLanguage(
        language =>
          `${labels.roles[language]} ${rolesOf(before, language)} → ${rolesOf(after, language)}`,
      );
    default:
      return labels[field];
  }
}

function describe({before, after}: Revision<MemberRow>): Phrase | undefined {
  const name = after.display_name;
  if (!before) {
    return {
      en: `Added ${name} (${rolesOf(after, 'en')})`,
      tr: `${name} eklendi (${rolesOf(after, 'tr')})`,
    };
  }
  const changes = changedFields(before, after).map(field =>
    describeField(field, before, after),
  );
  const list = inEachLanguage(language =>
    changes.map(change => change[language]).join('; '),
  );
  return changes.length > 0
    ? {
        en: `Changed ${name}: ${list.en}`,
        tr: `${name} kaydı değişti: ${list.tr}`,
      }
    : undefined;
}

export function auditMembers(
  tx: MemberWriting,
  revisions: Revision<MemberRow>[],
): Promise<void> {
  return audit(
    tx,
    revisions.flatMap(revision => {
      const summary = describe(revision);
      return summary
        ? {area: 'people', subject_id: revision.after.id, summary}
        : [];
    }),
  );
}
