import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {Page} from '../../../contract/fields.ts';
import type {Phrase} from '../../../contract/language.ts';
import {spanPhrase} from '../../../contract/leave-spans.ts';
import type {
  EnteredGap,
  leaveRecordApi,
} from '../../../contract/leave-records.ts';
import type {MemberReading, MemberWriting} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {insertRows} from '../../platform/db/insert-rows.ts';
import {wholeList} from '../../platform/db/paging.ts';
import {clash, found} from '../../platform/http/refusal.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {audit} from '../audit/audit.ts';
import {outsideEmployment} from '../members/employment.ts';
import {loadMemberRow} from '../members/members.queries.ts';
import {tellBalances} from './balances.ts';
import {deleteGap, gapsOf} from './service-gaps.queries.ts';

const datesOf = ({start, end}: {start: string; end: string}): Phrase =>
  spanPhrase({start, end, half: null});

export async function listGaps(
  context: MemberReading,
  {membership_id}: {membership_id: string},
): Promise<Page<EnteredGap>> {
  const {org_id} = context.caller;
  const member = await loadMemberRow(context, org_id, membership_id);
  return wholeList(await gapsOf(context, member));
}

async function logGap(
  tx: MemberWriting,
  {id}: MemberRow,
  summary: Phrase,
): Promise<void> {
  await audit(tx, {area: 'leave', subject_id: id, summary});
  await tellBalances(tx, [id]);
}

export async function addGap(
  tx: MemberWriting,
  {membership_id, ...fields}: ParsedInputOf<typeof leaveRecordApi.addGap>,
): Promise<EnteredGap> {
  const {org_id} = tx.caller;
  const member = await loadMemberRow(tx, org_id, membership_id);
  const outside = outsideEmployment(member, fields.start, fields.end);
  if (outside) {
    throw outside;
  }
  const other = (await gapsOf(tx, member)).find(
    ({start, end}) => start <= fields.end && fields.start <= end,
  );
  if (other) {
    throw clash('gap_overlap', {
      en: `${datesOf(other).en} is already entered.`,
      tr: `${datesOf(other).tr} zaten girilmiş.`,
    });
  }
  const gap = {id: newId(), ...fields};
  await insertRows(tx.db, 'service_gaps', [{...gap, org_id, membership_id}]);
  await logGap(tx, member, {
    en: `${member.display_name}: ${datesOf(gap).en} does not count as service`,
    tr: `${member.display_name}: ${datesOf(gap).tr} izin kıdemine sayılmayacak`,
  });
  return gap;
}

export async function removeGap(
  tx: MemberWriting,
  {id}: {id: string},
): Promise<Record<string, never>> {
  const gap = found(await deleteGap(tx, tx.caller.org_id, id));
  const member = await loadMemberRow(tx, gap.org_id, gap.membership_id);
  await logGap(tx, member, {
    en: `${member.display_name}: ${datesOf(gap).en} counts as service again`,
    tr: `${member.display_name}: ${datesOf(gap).tr} yeniden izin kıdemine sayılıyor`,
  });
  return {};
}
