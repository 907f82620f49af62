import type {DayType, OvertimeEntry} from '../../../contract/overtime.ts';
import type {LeaveRow} from './leave.ts';

export interface Amounts {
  days: number;
  /** Days off included, as social security counts sick and unpaid leave. */
  calendar_days: number;
  /** Of overtime, or of leave in hours. */
  minutes: number;
}

export interface LeaveLine extends Pick<
  LeaveRow,
  | 'membership_id'
  | 'leave_type_id'
  | 'start'
  | 'end'
  | 'days'
  | 'from_time'
  | 'to_time'
> {
  /** Its dates in the month. */
  dates: (Amounts & {date: string})[];
}

export type OvertimeLine = Pick<
  OvertimeEntry,
  | 'membership_id'
  | 'date'
  | 'start'
  | 'end'
  | 'minutes'
  | 'minutes_by_day_type'
  | 'reason'
>;

/** What one person has on one date, of one type of leave or one type of overtime. */
export interface Figure extends Amounts {
  membership_id: string;
  date: string;
  leave_type_id?: string;
  day_type?: DayType;
}

export interface MonthLines {
  leave: LeaveLine[];
  overtime: OvertimeLine[];
}

export interface SentMonthRow {
  org_id: string;
  period: string;
  sent_at: string;
  sent_by: string;
  lines: MonthLines;
  /** The differences from earlier months that went with this one. */
  corrections: Figure[];
}

export interface MonthEndTables {
  sent_months: SentMonthRow;
}
