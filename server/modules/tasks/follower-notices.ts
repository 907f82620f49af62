import {dayFirst, wallClock} from '../../../contract/dates.ts';
import {inEachLanguage, type Phrase} from '../../../contract/language.ts';
import {workingStatuses} from '../../../contract/tasks.ts';
import type {MemberWriting, Writing} from '../../platform/context.ts';
import type {EntryRow, TaskRow} from '../../schema/tables/tasks.ts';
import {loadMemberRow} from '../members/members.queries.ts';
import {notify} from '../notifications/notify.ts';
import {
  notifyOfChange,
  requoteEntry,
} from '../notifications/running-notices.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';
import {addFollower} from './followers.queries.ts';
import {followersOf, thoseWhoSee} from './followers.ts';

const deeds = {
  commented: {en: 'commented', tr: 'yorum yazdı'},
  mentioned: {en: 'mentioned you', tr: 'sizden bahsetti'},
  done: {en: 'finished', tr: 'görevi tamamladı'},
  awaiting_approval: {en: 'sent for approval', tr: 'görevi onaya gönderdi'},
  approved: {en: 'approved', tr: 'görevi onayladı'},
  cancelled: {en: 'cancelled', tr: 'görevi iptal etti'},
  reopened: {en: 'reopened', tr: 'görevi yeniden açtı'},
  redated: {en: 'changed the due date', tr: 'son tarihi değiştirdi'},
  reassigned: {en: 'changed the assignees', tr: 'sorumluları değiştirdi'},
};

type Deed = keyof typeof deeds;

interface Author {
  id: string;
  display_name: string;
}

interface Edit {
  before: TaskRow;
  after: TaskRow;
}

const quotedLength = 200;

function quote(text: string): Phrase {
  const characters = [...text];
  const start = characters.slice(0, quotedLength).join('');
  return inEachLanguage(() =>
    characters.length > quotedLength ? `${start}…` : start,
  );
}

function noticeOf(
  {org_id, id, title}: TaskRow,
  author: Author,
  deed: Deed,
  details: {entry_id: string; body: Phrase},
): Parameters<typeof notifyOfChange>[2] {
  return {
    org_id,
    type: 'task',
    subject_type: 'task',
    subject_id: id,
    title: inEachLanguage(
      language => `${author.display_name} ${deeds[deed][language]}: ${title}`,
    ),
    ...details,
  };
}

/** Starting work on a task, or pausing it, is no news. */
function statusDeed({before, after}: Edit): Deed | undefined {
  const {status} = after;
  if (status === before.status) {
    return undefined;
  }
  if (status === 'todo' || status === 'in_progress') {
    return workingStatuses.includes(before.status) ? undefined : 'reopened';
  }
  const isApproval = before.status === 'awaiting_approval' && status === 'done';
  return isApproval && after.needs_approval ? 'approved' : status;
}

const isRedated = ({before, after}: Edit): boolean =>
  before.due_at !== after.due_at;

const isReassigned = ({before, after}: Edit): boolean =>
  [...before.assignee_ids].sort().join() !==
  [...after.assignee_ids].sort().join();

async function dueLine(tx: Writing, {before, after}: Edit): Promise<Phrase> {
  const {time_zone} = await loadOrganisation(tx, after.org_id);
  if (!after.due_at) {
    return {en: 'No due date', tr: 'Son tarih yok'};
  }
  const times = [before, after]
    .flatMap(({due_at}) => (due_at ? wallClock(due_at, time_zone) : []))
    .map(({date, time}) => `${dayFirst(date)} ${time}`)
    .join(' → ');
  return {en: `Due: ${times}`, tr: `Son tarih: ${times}`};
}

async function assigneeLine(tx: Writing, {after}: Edit): Promise<Phrase> {
  const names: string[] = [];
  for (const id of after.assignee_ids) {
    names.push((await loadMemberRow(tx, after.org_id, id)).display_name);
  }
  const list = names.join(', ') || '–';
  return {en: `Assignees: ${list}`, tr: `Sorumlular: ${list}`};
}

/** `alreadyTold` are those who get a notice of their own for the same change. */
export async function tellOfEdit(
  tx: Writing,
  edit: Edit,
  {
    author,
    entry_id,
    alreadyTold,
  }: {author: Author; entry_id: string; alreadyTold: string[]},
): Promise<void> {
  const {before, after} = edit;
  const deed =
    statusDeed(edit) ??
    (isRedated(edit) ? 'redated' : isReassigned(edit) && 'reassigned');
  if (!deed) {
    return;
  }
  const asked = deed === 'awaiting_approval' ? after.approver_ids : [];
  const skipped = [author.id, ...alreadyTold, ...asked];
  const followers = await followersOf(tx, after, before.assignee_ids);
  const others = followers.filter(id => !skipped.includes(id));
  const recipients = await thoseWhoSee(tx, after, others);
  if (recipients.length === 0) {
    return;
  }
  const lines = [
    ...(isRedated(edit) ? [await dueLine(tx, edit)] : []),
    ...(isReassigned(edit) ? [await assigneeLine(tx, edit)] : []),
  ];
  const body = inEachLanguage(language =>
    lines.map(line => line[language]).join('\n'),
  );
  const notice = noticeOf(after, author, deed, {entry_id, body});
  await notifyOfChange(tx, recipients, notice);
}

/** A mention is a notice of its own, so that no later change buries it. */
export async function tellOfComment(
  tx: MemberWriting,
  task: TaskRow,
  entry: EntryRow,
): Promise<void> {
  const {caller} = tx;
  const mentioned = entry.mention_ids ?? [];
  const followers = await followersOf(tx, task);
  const taking = [caller.id, ...mentioned];
  for (const id of taking.filter(each => !followers.includes(each))) {
    await addFollower(tx, task, id);
  }
  const details = {entry_id: entry.id, body: quote(entry.body)};
  await notify(tx, mentioned, noticeOf(task, caller, 'mentioned', details));
  const others = followers.filter(id => !taking.includes(id));
  await notifyOfChange(
    tx,
    await thoseWhoSee(tx, task, others),
    noticeOf(task, caller, 'commented', details),
  );
}

/** Takes back what notices quoted. The new words are not sent, since a reader may have lost sight of the task. */
export function withdrawQuotes(tx: Writing, entry: EntryRow): Promise<void> {
  return requoteEntry(
    tx,
    entry.id,
    entry.kind === 'deletion'
      ? {en: 'The entry was deleted.', tr: 'Kayıt silindi.'}
      : {en: 'The entry was corrected.', tr: 'Kayıt düzeltildi.'},
  );
}
