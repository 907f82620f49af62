import type {Attachment} from '../../../contract/attachments.ts';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {Page} from '../../../contract/fields.ts';
import {inEachLanguage} from '../../../contract/language.ts';
import type {
  ChatEvents,
  Message,
  messageApi,
  ReadMarks,
} from '../../../contract/messages.ts';
import type {
  MemberReading,
  MemberWriting,
  Writing,
} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {found, invalidField} from '../../platform/http/refusal.ts';
import {chosenMember, loadMemberRow} from '../members/members.queries.ts';
import {markNotificationsRead} from '../notifications/inbox.ts';
import {notify} from '../notifications/notify.ts';
import {emitTo, rooms} from '../../platform/realtime/realtime.ts';
import {claimFiles, filesOf, idInUse} from './message-files.ts';
import {
  advanceSide,
  countUnread,
  findMessage,
  findMessagesBefore,
  findSide,
  forgetThreadNotice,
  insertMessage,
  pairOf,
  readUpTo,
} from './messages.queries.ts';
import type {MessageRow} from '../../schema/tables/messages.ts';

type Input<Name extends keyof typeof messageApi> = ParsedInputOf<
  (typeof messageApi)[Name]
>;

const previewLength = 140;
const beyondEveryPosition = 2 ** 31 - 1;
const onlyFiles = {en: 'Sent a file', tr: 'Dosya gönderdi'};

function previewOf(body: string): string {
  const letters = [...body.replace(/\s+/g, ' ')];
  const start = letters.slice(0, previewLength).join('');
  return letters.length > previewLength ? `${start}…` : start;
}

function present(
  row: MessageRow,
  readerId: string,
  files: Map<string, Attachment[]>,
): Message {
  const {id, position, sender_id, recipient_id, body, created_at} = row;
  const threadId = readerId === sender_id ? recipient_id : sender_id;
  const attachments = files.get(id) ?? [];
  return {id, threadId, position, sender_id, body, attachments, created_at};
}

function tell<Event extends keyof ChatEvents>(
  tx: Writing,
  memberId: string,
  event: Event,
  payload: ChatEvents[Event],
): void {
  emitTo(tx, [rooms.member(memberId)], event, payload);
}

async function storeMessage(
  tx: MemberWriting,
  {id, threadId, body, attachmentIds}: Required<Input<'send'>>,
): Promise<MessageRow> {
  const {org_id, id: sender_id} = tx.caller;
  if (threadId === sender_id) {
    throw invalidField('threadId', {
      en: 'You cannot write to yourself.',
      tr: 'Kendinize mesaj gönderemezsiniz.',
    });
  }
  await chosenMember(tx, threadId, 'threadId');
  await claimFiles(tx, id, attachmentIds);
  const created_at = tx.now.toISOString();
  const latest = {
    org_id,
    last_sender_id: sender_id,
    last_at: created_at,
    preview: previewOf(body),
  };
  const mine = {membership_id: sender_id, peer_id: threadId, unread: 0};
  const theirs = {membership_id: threadId, peer_id: sender_id, unread: 1};
  await advanceSide(tx.db, {...latest, ...mine});
  const [side] = await advanceSide(tx.db, {...latest, ...theirs});
  const row: MessageRow = {
    id,
    org_id,
    pair: pairOf(sender_id, threadId),
    position: found(side).last_position,
    sender_id,
    recipient_id: threadId,
    body,
    has_attachments: attachmentIds.length > 0,
    created_at,
  };
  await insertMessage(tx.db, row);
  return row;
}

async function tellOfMessage(
  tx: MemberWriting,
  row: MessageRow,
  files: Map<string, Attachment[]>,
): Promise<void> {
  const {org_id, sender_id, recipient_id} = row;
  for (const id of [recipient_id, sender_id]) {
    tell(tx, id, 'message:new', present(row, id, files));
  }
  tell(tx, recipient_id, 'unread:count', await countUnread(tx, recipient_id));
  const preview = previewOf(row.body);
  await forgetThreadNotice(tx.db, row);
  await notify(tx, [recipient_id], {
    org_id,
    type: 'message',
    subject_type: 'thread',
    subject_id: sender_id,
    title: inEachLanguage(() => tx.caller.display_name),
    body: inEachLanguage(language => preview || onlyFiles[language]),
  });
}

/** Behind both the socket and the route. A repeated id gives the first message. */
export async function sendMessage(
  tx: MemberWriting,
  {id = newId(), ...input}: Input<'send'>,
): Promise<Message> {
  const {caller} = tx;
  await tx.lock(`thread:${pairOf(caller.id, input.threadId)}`);
  const [earlier] = await findMessage(tx.db, {id});
  if (
    earlier &&
    (earlier.sender_id !== caller.id || earlier.recipient_id !== input.threadId)
  ) {
    throw idInUse();
  }
  const row = earlier ?? (await storeMessage(tx, {id, ...input}));
  const files = await filesOf(tx, caller.org_id, [row]);
  if (!earlier) {
    await tellOfMessage(tx, row, files);
  }
  return present(row, caller.id, files);
}

export async function listMessages(
  context: MemberReading,
  {id, limit, cursor: before = beyondEveryPosition}: Input<'list'>,
): Promise<Page<Message>> {
  const {db, caller} = context;
  await loadMemberRow(context, caller.org_id, id);
  const pair = pairOf(caller.id, id);
  const rows = await findMessagesBefore(db, {pair, before, limit});
  const files = await filesOf(context, caller.org_id, rows);
  const oldest = rows.at(-1)?.position ?? 1;
  return {
    items: rows.map(row => present(row, caller.id, files)),
    next_cursor: oldest > 1 ? String(oldest) : null,
  };
}

export async function loadReadMarks(
  context: MemberReading,
  {id}: Input<'readMarks'>,
): Promise<ReadMarks> {
  const {db, caller} = context;
  await loadMemberRow(context, caller.org_id, id);
  const [mine] = await findSide(db, {membership_id: caller.id, peer_id: id});
  const [theirs] = await findSide(db, {membership_id: id, peer_id: caller.id});
  return {
    mine: mine?.read_position ?? 0,
    theirs: theirs?.read_position ?? 0,
    last: mine?.last_position ?? 0,
  };
}

export async function markThreadRead(
  tx: MemberWriting,
  {id, position: upTo = beyondEveryPosition}: Input<'markRead'>,
): Promise<Record<string, never>> {
  const {org_id, id: readerId} = tx.caller;
  await loadMemberRow(tx, org_id, id);
  await tx.lock(`thread:${pairOf(readerId, id)}`);
  const key = {membership_id: readerId, peer_id: id};
  const [side] = await findSide(tx.db, key);
  const position = Math.min(upTo, side?.last_position ?? 0);
  if (!side || position <= side.read_position) {
    return {};
  }
  await readUpTo(tx.db, key, position);
  tell(tx, id, 'message:read', {threadId: readerId, readerId, position});
  tell(tx, readerId, 'message:read', {threadId: id, readerId, position});
  tell(tx, readerId, 'unread:count', await countUnread(tx, readerId));
  return position === side.last_position
    ? markNotificationsRead(tx, {subject_id: id})
    : {};
}
