import type {Phrase} from '../../../contract/language.ts';
import {changesAddress} from '../accounts/payslip-seals.ts';
import type {MemberWriting} from '../../platform/context.ts';
import {queueMail} from '../../platform/mail/queue-mail.ts';
import type {Revision} from '../../platform/module.ts';
import {notify} from '../notifications/notify.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';
import {addressChangeMail} from './access-mails.ts';
import type {MemberRow} from '../../schema/tables/members.ts';

/** Tells people that someone else changed how they sign in. */
export function tellOfAccess(
  tx: MemberWriting,
  memberIds: string[],
  title: Phrase,
): Promise<void> {
  return notify(tx, memberIds, {
    org_id: tx.caller.org_id,
    type: 'other',
    subject_type: 'account',
    subject_id: memberId => memberId,
    title,
  });
}

/** The former address hears of it too, whatever the notification settings say. */
export async function tellOfAddressChanges(
  tx: MemberWriting,
  revisions: Revision<MemberRow>[],
): Promise<void> {
  const {id, org_id, display_name} = tx.caller;
  const people = revisions
    .filter(changesAddress)
    .flatMap(({before}) => (before?.user_id && before.id !== id ? before : []));
  const organisation = await loadOrganisation(tx, org_id);
  await queueMail(
    tx,
    people
      .filter(({email}) => email)
      .map(person => addressChangeMail(organisation, person, display_name)),
  );
  await tellOfAccess(
    tx,
    people.map(person => person.id),
    {
      en: `${display_name} changed your login or e-mail address`,
      tr: `${display_name} giriş adınızı ya da e-posta adresinizi değiştirdi`,
    },
  );
}
