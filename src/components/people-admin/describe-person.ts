import type {Member} from '../../../contract/members.ts';

/** Enough to tell namesakes apart. */
export function describePerson({staff_no, position, login}: Member): string {
  return [staff_no, position ?? login].filter(Boolean).join(' · ');
}
