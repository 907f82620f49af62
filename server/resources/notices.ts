import {inEachLanguage, type Phrase} from '../../contract/language.ts';
import type {NotificationSubject} from '../../contract/notifications.ts';
import {statusNames, type Status} from '../../contract/resources.ts';
import type {MemberWriting} from '../context.ts';
import type {Revision} from '../module.ts';
import {notify} from '../notifications/notify.ts';
import type {Stored} from './resources.tables.ts';

type Notifier<Row> = (
  tx: MemberWriting,
  row: Row,
  memberIds: (string | null)[],
  title: Phrase,
) => Promise<void>;

/** Notifies people about a record, but never of what they did themselves. */
export function notifierFor<Row extends Stored>(
  subject_type: NotificationSubject,
  nameOf: (row: Row) => string,
): Notifier<Row> {
  return (tx, row, memberIds, title) =>
    notify(
      tx,
      memberIds.filter(id => id !== null).filter(id => id !== tx.caller.id),
      {
        org_id: row.org_id,
        type: 'other',
        subject_type,
        subject_id: row.id,
        title,
        body: inEachLanguage(() => nameOf(row)),
      },
    );
}

/** "Your idea: Accepted", if the change moved the status or wrote a reply. */
export function answerTitle(
  noun: Phrase,
  {before, after}: Revision<{status: Status; response: string}>,
): Phrase | undefined {
  if (before && before.status !== after.status) {
    const status = statusNames[after.status];
    return inEachLanguage(language => `${noun[language]}: ${status[language]}`);
  }
  return after.response && after.response !== before?.response
    ? {en: `${noun.en}: New reply`, tr: `${noun.tr}: Yeni yanıt`}
    : undefined;
}
