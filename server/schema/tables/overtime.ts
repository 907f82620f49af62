import type {OvertimeEntry} from '../../../contract/overtime.ts';

interface OvertimeRow extends Omit<
  OvertimeEntry,
  'steps' | 'minutes_by_day_type'
> {
  org_id: string;
  /** The person's week when it was entered, so that a new week does not change past pay. */
  work_days: number[];
}

export interface OvertimeTables {
  overtime_entries: OvertimeRow;
}
