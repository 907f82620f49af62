import type {Language} from '../../../contract/language.ts';
import {roleNames} from '../../../contract/members.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {weekdayNames} from './person-cells.ts';

/** The fields that are stored as codes, in the words that a sheet has for them. */
export function valuesInWords(
  {roles, work_days, active}: MemberRow,
  language: Language,
): {roles: string; work_days: string | null; active: string} {
  const [yes, no] = language === 'tr' ? ['Evet', 'Hayır'] : ['Yes', 'No'];
  return {
    roles: roles.map(role => roleNames[role][language]).join(', '),
    work_days:
      work_days?.map(day => weekdayNames[language][day - 1]).join(', ') ?? null,
    active: active ? yes : no,
  };
}
