import type {Phrase} from '../../../contract/language.ts';

export type ReportProgress = (fraction: number) => void;

/** What a worker can do, by name. Inputs and results must survive cloning. */
export type Tasks = Record<
  string,
  (input: never, report: ReportProgress) => Promise<unknown>
>;

export interface Request {
  task: string;
  input: unknown;
}

export type Answer =
  | {kind: 'progress'; fraction: number}
  | {kind: 'result'; result: unknown}
  | {kind: 'refusal'; status: number; code: string; phrase: Phrase};
