/** The parts of a work report, already in words, from top to bottom. */
export type Block =
  | {kind: 'title' | 'heading' | 'text' | 'note'; text: string}
  | {kind: 'fact'; label: string; text: string}
  | {kind: 'box'; ticked: boolean; text: string; note: string}
  | {kind: 'photos'; jpegs: Uint8Array[]}
  | {kind: 'signature'; drawing: string; text: string; note: string};

export interface Report {
  title: string;
  /** At the foot of every page, before its number. */
  footer: string;
  blocks: Block[];
}
