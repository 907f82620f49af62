import type {MemberWriting} from '../../platform/context.ts';
import {storeFault} from '../../platform/db/faults.ts';
import {clash} from '../../platform/http/refusal.ts';
import {tellOrganisation} from '../../platform/realtime/realtime.ts';
import {audit} from '../audit/audit.ts';
import {loadMemberRow} from '../members/members.queries.ts';
import {deleteRecord, isNamedElsewhere} from './remove-record.queries.ts';

/** Undoes a record that was entered by mistake, such as a second one for the same person. */
export async function removeRecord(
  tx: MemberWriting,
  {id}: {id: string},
): Promise<Record<string, never>> {
  const {org_id} = tx.caller;
  const {
    display_name: name,
    login,
    user_id,
  } = await loadMemberRow(tx, org_id, id);
  const hasHistory = clash('has_history', {
    en: `${name} cannot be removed: they have signed in, or leave, tasks, payslips, reports or other records refer to them. Deactivate them instead.`,
    tr: `${name} silinemez: giriş yapmış ya da adına izin, görev, bordro, bağlı çalışan gibi kayıtlar var. Bunun yerine pasife alın.`,
  });
  if (user_id || (await isNamedElsewhere(tx, id))) {
    throw hasHistory;
  }
  await deleteRecord(tx, id).catch((error: unknown) => {
    throw storeFault(error) === 'reference' ? hasHistory : error;
  });
  await audit(tx, {
    area: 'people',
    subject_id: id,
    summary: {
      en: `Removed the record of ${name} (${login})`,
      tr: `${name} (${login}) kaydı silindi`,
    },
  });
  tellOrganisation(tx, org_id, {topics: ['members']});
  return {};
}
