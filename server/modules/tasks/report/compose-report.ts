import type {Attachment} from '../../../../contract/attachments.ts';
import {dayFirst, wallClock} from '../../../../contract/dates.ts';
import type {Language} from '../../../../contract/language.ts';
import {lineChanges} from '../../../../contract/tasks-checklist.ts';
import type {LogEntry} from '../../../../contract/tasks-log.ts';
import {
  numberText,
  priorityNames,
  statusNames,
} from '../../../../contract/tasks-names.ts';
import {taskLabels, type Task} from '../../../../contract/tasks.ts';
import type {Block, Report} from './blocks.ts';
import {reportWords} from './words.ts';

export interface ReportFacts {
  language: Language;
  timeZone: string;
  now: string;
  organisation: string;
  task: Task;
  project: string | undefined;
  subtasks: Task[];
  /** Oldest first. */
  entries: LogEntry[];
  files: Attachment[];
  /** By attachment id. Other files are listed by name. */
  photos: Map<string, Uint8Array>;
  names: Map<string, string>;
}

const joined = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

const section = (text: string, blocks: Block[]): Block[] =>
  blocks.length > 0 ? [{kind: 'heading', text}, ...blocks] : [];

const textBlock = (text: string): Block[] =>
  text ? [{kind: 'text', text}] : [];

const factBlock = (label: string, text?: string | null): Block[] =>
  text ? [{kind: 'fact', label, text}] : [];

/** Puts a task into words. A section with nothing in it is left out. */
export function composeReport(facts: ReportFacts): Report {
  const {language, task, entries, photos} = facts;
  const words = reportWords[language];
  const nameOf = (id: string): string => facts.names.get(id) ?? '';

  function timeOf(instant: string): string {
    const {date, time} = wallClock(instant, facts.timeZone);
    return `${dayFirst(date)} ${time}`;
  }

  function lengthOf(minutes: number): string {
    const hours = minutes >= 60 && `${Math.floor(minutes / 60)} ${words.hours}`;
    const rest = minutes % 60 > 0 && `${minutes % 60} ${words.minutes}`;
    return [hours, rest].filter(Boolean).join(' ');
  }

  function fileBlocks(files: Attachment[]): Block[] {
    const others = files.filter(file => !photos.has(file.id));
    const jpegs = files.flatMap(file => photos.get(file.id) ?? []);
    return [
      ...textBlock(others.map(file => `• ${file.name}`).join('\n')),
      ...(jpegs.length > 0 ? [{kind: 'photos', jpegs} as const] : []),
    ];
  }

  /** Of the edits, only the changes of status matter to whoever reads the report. */
  function entryBlocks(entry: LogEntry): Block[] {
    const author = nameOf(entry.author_id);
    if (entry.kind === 'activity') {
      const text = joined(
        dayFirst(entry.worked_on),
        author,
        lengthOf(entry.minutes ?? 0),
        entry.edited_at && words.edited,
      );
      return [
        {kind: 'note', text},
        ...textBlock(entry.body),
        ...fileBlocks(entry.attachments),
      ];
    }
    if (entry.kind === 'deletion') {
      const what = words.deleted[entry.was];
      return [
        {kind: 'note', text: joined(timeOf(entry.deleted_at), author, what)},
      ];
    }
    if (entry.kind === 'edit' && entry.to.status) {
      const status = `${words.status}: ${statusNames[entry.to.status][language]}`;
      return [
        {kind: 'note', text: joined(timeOf(entry.created_at), author, status)},
        ...textBlock(entry.body),
      ];
    }
    return [];
  }

  const tickedBy = new Map<string, string>();
  const minutesBy = new Map<string, number>();
  const signatures: Block[] = [];
  for (const entry of entries) {
    const {author_id, created_at} = entry;
    if (entry.kind === 'edit') {
      lineChanges(entry.from.checklist, entry.to.checklist)
        .filter(({event}) => event === 'ticked')
        .forEach(({line}) => tickedBy.set(line.id, nameOf(author_id)));
    } else if (entry.kind === 'activity' && entry.minutes) {
      minutesBy.set(author_id, (minutesBy.get(author_id) ?? 0) + entry.minutes);
    } else if (entry.kind === 'signature') {
      signatures.push({
        kind: 'signature',
        drawing: entry.drawing,
        text: entry.signer_name,
        note: joined(
          timeOf(created_at),
          `${words.takenBy} ${nameOf(author_id)}`,
        ),
      });
    }
  }

  const label = (field: keyof typeof taskLabels): string =>
    taskLabels[field][language];
  const blocks: Block[] = [
    {
      kind: 'note',
      text: joined(facts.organisation, words.report, numberText(task.number)),
    },
    {kind: 'title', text: task.title},
    ...factBlock(words.status, statusNames[task.status][language]),
    ...factBlock(
      label('assignee_ids'),
      task.assignee_ids.map(nameOf).join(', '),
    ),
    ...factBlock(label('due_at'), task.due_at && timeOf(task.due_at)),
    ...factBlock(label('priority'), priorityNames[task.priority]?.[language]),
    ...factBlock(label('project_id'), facts.project),
    ...factBlock(label('labels'), task.labels.join(', ')),
    ...section(words.description, textBlock(task.description)),
    ...section(
      label('checklist'),
      task.checklist.map(({id, text, done}) => ({
        kind: 'box',
        ticked: done,
        text,
        note: joined(done && tickedBy.get(id)),
      })),
    ),
    ...section(
      words.subtasks,
      facts.subtasks.map(({title, status}) => ({
        kind: 'box',
        ticked: status === 'done',
        text: title,
        note: statusNames[status][language],
      })),
    ),
    ...section(words.log, entries.flatMap(entryBlocks)),
    ...section(words.time, [
      ...[...minutesBy].flatMap(([id, minutes]) =>
        textBlock(`${nameOf(id)}: ${lengthOf(minutes)}`),
      ),
      ...textBlock(
        minutesBy.size > 1
          ? `${words.total}: ${lengthOf(task.total_minutes)}`
          : '',
      ),
    ]),
    ...section(words.files, fileBlocks(facts.files)),
    ...section(words.signature, signatures),
  ];
  return {
    title: `${words.report} - ${task.title}`,
    footer: `${words.made} ${timeOf(facts.now)}`,
    blocks,
  };
}
