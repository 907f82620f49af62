import type {Department} from '../../../contract/departments.ts';
import type {Member} from '../../../contract/members.ts';

export interface MemberRow extends Omit<Member, 'joined'> {
  org_id: string;
  /** Null until the invitation is redeemed. */
  user_id: string | null;
  search_text: string;
  sort_name: string;
  created_at: string;
}

export interface MembersTables {
  memberships: MemberRow;
  departments: Department & {org_id: string};
  /** Derived: each department with itself and with every department above it. */
  department_tree: {above_id: string; department_id: string; org_id: string};
}
