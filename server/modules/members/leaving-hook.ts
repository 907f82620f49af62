import type {AliasedExpression} from 'kysely';
import type {Phrase} from '../../../contract/language.ts';
import type {PlanKind, WorkKind} from '../../../contract/leaving.ts';
import type {MemberReading, MemberWriting} from '../../platform/context.ts';
import type {MemberRow} from '../../schema/tables/members.ts';

/** A subquery to join, so that one query serves one leaver or all of them. */
export type Leavers = AliasedExpression<
  {id: string; leaving_date: string},
  'leaver'
>;

export type LeavingMember = MemberRow & {leaving_date: string};

export interface LeftRecord {
  id: string;
  leaver_id: string;
  title: Phrase;
}

export interface LeftBehind {
  find(context: MemberReading, leavers: Leavers): Promise<LeftRecord[]>;
}

/** Records that lie after the leaving date. */
export interface LeaverPlans<Saved = unknown> extends LeftBehind {
  /** Cancels the record, or ends it on that date. Gives JSON for `restore`. */
  cancel(
    tx: MemberWriting,
    leaver: LeavingMember,
    id: string,
    reason: string,
  ): Promise<Saved>;
  /** Puts it back if it still fits, and says whether it did. */
  restore(tx: MemberWriting, member: MemberRow, saved: Saved): Promise<boolean>;
}

/** Records that someone else must take over. */
export interface LeaverWork extends LeftBehind {
  /** Must not refuse, because it runs as the leaver is deactivated. */
  handOver(
    tx: MemberWriting,
    ids: string[],
    people: {leaver: MemberRow; taker: MemberRow},
  ): Promise<void>;
}

export type LeavingParts = Record<PlanKind, LeaverPlans> &
  Record<WorkKind, LeaverWork> & {inventory: LeftBehind};

declare module '../../platform/module.ts' {
  interface Module {
    /** What a leaver leaves behind in this module. */
    leaving?: Partial<LeavingParts>;
  }
}

/** For records whose title is their users' own text. */
export function titled(
  rows: {id: string; leaver_id: string; title: string}[],
): LeftRecord[] {
  return rows.map(row => ({...row, title: {en: row.title, tr: row.title}}));
}
