import * as z from 'zod';
import {asOneValue, isSameValue, type MergeRule} from './edits.ts';
import {requiredText, saying} from './fields.ts';

export const maxChecklistLines = 100;

export const maxLineLength = 200;

export const checklistLine = z.object({
  /** Unique within its checklist. */
  id: z.string(),
  text: z.string(),
  done: z.boolean(),
});

export type ChecklistLine = z.output<typeof checklistLine>;

export const checklist = z
  .array(
    z.object({
      id: requiredText(40),
      text: requiredText(maxLineLength),
      done: z.boolean(),
    }),
  )
  .max(maxChecklistLines)
  .refine(
    lines => new Set(lines.map(line => line.id)).size === lines.length,
    saying({
      en: 'Each line needs an id of its own.',
      tr: 'Her maddenin kimliği farklı olmalı.',
    }),
  );

export function unticked(lines: ChecklistLine[]): ChecklistLine[] {
  return lines.map(line => ({...line, done: false}));
}

/** What lists in documents, e-mails and chats put before each line. */
const bullet = /^(?:[-–•*·]\s+|\d{1,3}[.)]\s+|[☐☑✓✔]\s*)?(?:\[[ xX]?\]\s*)?/;

/**
 * Reads typed or pasted text, one line each. A line that `before` already has
 * keeps its id and its tick.
 */
export function checklistFrom(
  typed: string,
  before: ChecklistLine[],
  newId: () => string,
): ChecklistLine[] {
  const unused = [...before];
  const take = (text: string): ChecklistLine | undefined => {
    const place = unused.findIndex(line => line.text === text);
    return place < 0 ? undefined : unused.splice(place, 1)[0];
  };
  return typed.split(/[\r\n]+/).flatMap(raw => {
    const text = raw.trim().replace(bullet, '');
    return text
      ? (take(raw.trim()) ?? take(text) ?? {id: newId(), text, done: false})
      : [];
  });
}

const byId = (lines: unknown): Map<string, ChecklistLine> =>
  new Map((checklist.safeParse(lines).data ?? []).map(line => [line.id, line]));

/**
 * Each side's additions, removals and ticks hold. Only a line that both have
 * reworded is a clash. My order holds if I changed it, or put a line in.
 */
export const mergeChecklist: MergeRule = versions => {
  const base = byId(versions.base);
  const mine = byId(versions.mine);
  const theirs = byId(versions.theirs);
  const keepsOrder = isSameValue(
    [...mine.keys()],
    [...base.keys()].filter(id => mine.has(id)),
  );
  const merged: ChecklistLine[] = [];
  for (const [id, line] of new Map(
    keepsOrder ? theirs : [...mine, ...theirs],
  )) {
    const [seen, my, their] = [base.get(id), mine.get(id), theirs.get(id)];
    if (!seen) {
      merged.push(line);
    } else if (my && their) {
      const texts = {base: seen.text, mine: my.text, theirs: their.text};
      const text = [seen.text, my.text].includes(their.text)
        ? my.text
        : asOneValue(texts);
      if (typeof text !== 'string') {
        return undefined;
      }
      merged.push({id, text, done: (my.done === seen.done ? their : my).done});
    }
  }
  return merged;
};

/** The lines of one version that the other lacks, or has differently. */
export function differingLines(
  lines: ChecklistLine[],
  other: ChecklistLine[],
): ChecklistLine[] {
  const others = new Map(other.map(line => [line.id, line]));
  return lines.filter(line => !isSameValue(line, others.get(line.id)));
}

export const lineEvents = [
  'added',
  'removed',
  'reworded',
  'ticked',
  'unticked',
] as const;

export interface LineChange {
  event: (typeof lineEvents)[number];
  line: ChecklistLine;
}

/** What an entry of the log did to the checklist. */
export function lineChanges(
  from: ChecklistLine[] = [],
  to: ChecklistLine[] = [],
): LineChange[] {
  const changes: LineChange[] = from
    .filter(line => !to.some(({id}) => id === line.id))
    .map(line => ({event: 'removed', line}));
  for (const line of to) {
    const before = from.find(({id}) => id === line.id);
    if (before?.text !== line.text) {
      changes.push({event: before ? 'reworded' : 'added', line});
    }
    if (line.done !== (before?.done ?? false)) {
      changes.push({event: line.done ? 'ticked' : 'unticked', line});
    }
  }
  return changes;
}
