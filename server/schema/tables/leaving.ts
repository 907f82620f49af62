import type {Phrase} from '../../../contract/language.ts';
import type {PlanKind, Takers} from '../../../contract/leaving.ts';

/** Waits for the day on which the member is deactivated. */
export interface HandOverRow {
  membership_id: string;
  org_id: string;
  planned_by: string;
  takers: Takers;
}

/** What a leaving cancelled, kept so that it can be undone. */
export interface CancellationRow {
  id: string;
  org_id: string;
  membership_id: string;
  kind: PlanKind;
  title: Phrase;
  saved: unknown;
}

export interface LeavingTables {
  hand_overs: HandOverRow;
  leaving_cancellations: CancellationRow;
}
