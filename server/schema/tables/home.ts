import type {QuickActionKey} from '../../../contract/home.ts';

export interface HomeTables {
  quick_actions: {
    membership_id: string;
    org_id: string;
    action_keys: QuickActionKey[];
  };
}
