import type {OvertimeEntry} from '../../../contract/overtime.ts';

export interface OvertimeTables {
  overtime_entries: Omit<OvertimeEntry, 'steps'> & {org_id: string};
}
