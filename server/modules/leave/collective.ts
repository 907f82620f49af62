import {setImmediate as otherRequestsTurn} from 'node:timers/promises';
import type {
  CollectiveBooking,
  NewCollectiveLeave,
} from '../../../contract/collective-leave.ts';
import {inEachLanguage, type Phrase} from '../../../contract/language.ts';
import {daysPhrase} from '../../../contract/leave-count.ts';
import {spanPhrase} from '../../../contract/leave-spans.ts';
import type {MemberReading, MemberWriting} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import {newId} from '../../platform/db/ids.ts';
import {insertRows} from '../../platform/db/insert-rows.ts';
import {clash, found} from '../../platform/http/refusal.ts';
import {indexBy} from '../../platform/index-by.ts';
import {tellOrganisation} from '../../platform/realtime/realtime.ts';
import type {LeaveRow} from '../../schema/tables/leave.ts';
import {withdrawApprovals} from '../approvals/engine.ts';
import {joinLines} from '../approvals/wording.ts';
import {audit} from '../audit/audit.ts';
import {notify} from '../notifications/notify.ts';
import {bookApproved, newLeave} from './book.ts';
import {withChange} from './changes.ts';
import {planCollectiveLeave} from './collective-plan.ts';
import {
  findCollectiveLeave,
  markUndone,
  standingRequestsOf,
  writeCancelled,
} from './collective.queries.ts';
import {addEntries, entriesFor} from './entries.ts';

const rowsAtATime = 200;

interface Told {
  id: string;
  start: string;
  end: string;
  title: Phrase;
  /** The note or the reason. */
  text: string;
}

/** One line in the log, and one notification for each person. Gives how many people they are. */
async function auditAndNotify(
  tx: MemberWriting,
  {id, title, text, ...dates}: Told,
  rows: LeaveRow[],
): Promise<number> {
  const {org_id} = tx.caller;
  const byOwner = indexBy(rows, row => row.membership_id);
  const people = {
    en: `${byOwner.size} ${byOwner.size === 1 ? 'person' : 'people'}`,
    tr: `${byOwner.size} kişi`,
  };
  const parts = [title, spanPhrase({...dates, half: null}), people];
  await audit(tx, {
    area: 'leave',
    subject_id: id,
    summary: inEachLanguage(language =>
      [...parts.map(part => part[language]), text].filter(Boolean).join(' · '),
    ),
  });
  const describe = (own: LeaveRow[]): Phrase =>
    inEachLanguage(language =>
      own
        .map(
          row =>
            `${spanPhrase(row)[language]}, ${daysPhrase(row.days)[language]}`,
        )
        .join('\n'),
    );
  await notify(tx, [...byOwner.keys()], {
    org_id,
    type: 'leave',
    subject_type: 'leave',
    subject_id: memberId => found(byOwner.get(memberId)?.[0]).id,
    title,
    body: memberId => joinLines(describe(found(byOwner.get(memberId))), text),
  });
  tellOrganisation(tx, org_id, {topics: ['leave', 'absences', 'approvals']});
  return byOwner.size;
}

export async function previewCollectiveLeave(
  context: MemberReading,
  draft: NewCollectiveLeave,
): Promise<CollectiveBooking> {
  const {plans} = await planCollectiveLeave(context, draft);
  return {id: null, people: plans.map(plan => plan.participant)};
}

/** Nobody's balance stands in the way: what it does not cover is their advance. */
export async function bookCollectiveLeave(
  tx: MemberWriting,
  draft: NewCollectiveLeave,
): Promise<CollectiveBooking> {
  const {org_id, id: filed_by} = tx.caller;
  const {type, plans} = await planCollectiveLeave(tx, draft);
  const [id, note, {start, end}] = [newId(), draft.note ?? '', draft];
  const shared = {org_id, leave_type_id: type.id, note};
  const rows = plans.flatMap(({participant: {membership_id}, parts}) =>
    parts.map(({span, count}) =>
      newLeave(
        {
          ...shared,
          membership_id,
          status: 'approved',
          filed_by,
          collective_id: id,
        },
        span,
        count,
        tx.now,
      ),
    ),
  );
  if (rows.length === 0) {
    throw clash('nothing_to_book', {
      en: 'There is nothing to book: none of these people has a working day free in these dates.',
      tr: 'Kaydedilecek izin yok: seçilen kişilerin bu tarihlerde boş iş günü bulunmuyor.',
    });
  }
  for (const batch of batches(rows, rowsAtATime)) {
    await bookApproved(tx, org_id, batch);
    await otherRequestsTurn();
  }
  const title = {
    en: `Collective leave: ${type.names.en}`,
    tr: `Toplu izin: ${type.names.tr}`,
  };
  const people = await auditAndNotify(
    tx,
    {id, start, end, title, text: note},
    rows,
  );
  await insertRows(tx.db, 'collective_leaves', [
    {
      ...shared,
      id,
      start,
      end,
      people,
      created_by: filed_by,
      created_at: tx.now.toISOString(),
      undone_at: null,
    },
  ]);
  return {id, people: plans.map(plan => plan.participant)};
}

export async function undoCollectiveLeave(
  tx: MemberWriting,
  {id, reason}: {id: string; reason: string},
): Promise<{people: number}> {
  const {start, end, undone_at} = found(await findCollectiveLeave(tx, id));
  if (undone_at) {
    throw clash('already_undone', {
      en: 'This collective leave has already been undone.',
      tr: 'Bu toplu izin zaten geri alınmış.',
    });
  }
  const cause = {reason, actor_id: tx.caller.id};
  const rows = await standingRequestsOf(tx, id);
  for (const batch of batches(rows, rowsAtATime)) {
    await writeCancelled(
      tx,
      batch.map(row =>
        withChange(
          row,
          {...row, status: 'cancelled'},
          {...cause, kind: 'cancelled'},
          tx.now,
        ),
      ),
    );
    await addEntries(
      tx,
      batch.flatMap(row =>
        entriesFor(row, row.breakdown, [], {...cause, kind: 'refund'}),
      ),
    );
    await withdrawApprovals(
      tx,
      batch.map(row => row.id),
    );
    await otherRequestsTurn();
  }
  await markUndone(tx, id);
  const title = {
    en: 'Collective leave cancelled',
    tr: 'Toplu izin iptal edildi',
  };
  return {
    people: await auditAndNotify(
      tx,
      {id, start, end, title, text: reason},
      rows,
    ),
  };
}
