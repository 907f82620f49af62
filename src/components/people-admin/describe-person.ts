import type {Member} from '../../../contract/members.ts';

/** Details that tell two people with the same name apart. */
export function describePerson({staff_no, position, login}: Member): string {
  return [staff_no, position ?? login].filter(Boolean).join(' · ');
}
