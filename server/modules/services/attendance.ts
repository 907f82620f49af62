import type {Phrase} from '../../../contract/language.ts';
import {isAhead, maxParticipants} from '../../../contract/services.ts';
import type {MemberWriting} from '../../platform/context.ts';
import {clash} from '../../platform/http/refusal.ts';
import type {GatheringRow} from '../../schema/tables/services.ts';
import {notifierFor, withdrawNotices} from '../resources/notices.ts';
import {meetings, trainings} from './gatherings.ts';

type Handler = (
  tx: MemberWriting,
  input: {id: string},
) => Promise<Record<string, never>>;

/** A participant's own choice, of which the organiser is told. A repeat changes nothing. */
function attendance(
  subject: 'training' | 'meeting',
  attends: boolean,
  titleOf: (name: string) => Phrase,
): Handler {
  const records = {training: trainings, meeting: meetings}[subject];
  const tell = notifierFor<GatheringRow>(subject, row => row.title);
  return async (tx, {id}) => {
    const {caller} = tx;
    const before = await records.load(tx, id);
    const others = before.assignee_ids.filter(each => each !== caller.id);
    if (attends === before.assignee_ids.includes(caller.id)) {
      return {};
    }
    if (!isAhead(before, tx.now)) {
      throw clash('not_ahead', {
        en: 'This is over or was cancelled.',
        tr: 'Bu kayıt sona erdi ya da iptal edildi.',
      });
    }
    if (attends && others.length >= maxParticipants) {
      throw clash('full', {
        en: 'There is no place left.',
        tr: 'Boş yer kalmadı.',
      });
    }
    const after = {
      ...before,
      assignee_ids: attends ? [...others, caller.id] : others,
    };
    await records.store(tx, {before, after});
    await withdrawNotices(
      tx,
      id,
      caller.id === after.organiser_id ? [] : [caller.id],
    );
    await tell(tx, after, [after.organiser_id], titleOf(caller.display_name));
    return {};
  };
}

export const joinTraining = attendance('training', true, name => ({
  en: `${name} joined a training`,
  tr: `${name} eğitime kaydoldu`,
}));

export const leaveTraining = attendance('training', false, name => ({
  en: `${name} left a training`,
  tr: `${name} eğitimden kaydını sildi`,
}));

export const declineMeeting = attendance('meeting', false, name => ({
  en: `${name} declined a meeting`,
  tr: `${name} toplantıya katılmayacak`,
}));
