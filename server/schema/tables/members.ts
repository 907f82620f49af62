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
}
