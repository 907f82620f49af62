import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {Member} from '../../../contract/members.ts';
import {ownRecordApi} from '../../../contract/own-record.ts';
import type {MemberReading, MemberWriting} from '../../platform/context.ts';
import {edit, read} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {auditMembers} from '../members/member-changes.ts';
import {presentMember} from '../members/member-rows.ts';
import {loadMemberRow} from '../members/members.queries.ts';
import {saveMember} from '../members/save-member.ts';
import {ownRecordFile} from './own-record.sheets.ts';

function ownRow(context: MemberReading): Promise<MemberRow> {
  return loadMemberRow(context, context.caller.org_id, context.caller.id);
}

async function changeOwnPhone(
  tx: MemberWriting,
  changes: Omit<ParsedInputOf<typeof ownRecordApi.update>, 'base'>,
): Promise<Member> {
  const before = await ownRow(tx);
  const revision = {before, after: {...before, ...changes}};
  await saveMember(tx, revision);
  await auditMembers(tx, [revision]);
  return presentMember(revision.after);
}

export const ownRecordModule: Module = {
  routes: [
    read(ownRecordApi.get, async context =>
      presentMember(await ownRow(context)),
    ),
    edit(ownRecordApi.update, {current: ownRow, save: changeOwnPhone}),
    read(ownRecordApi.file, async context =>
      ownRecordFile(context, await ownRow(context)),
    ),
  ],
};
