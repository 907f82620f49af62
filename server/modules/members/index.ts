import {memberApi} from '../../../contract/members.ts';
import {edit, read, staged, write} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {
  invitationSheet,
  mailInvitations,
  resetAccess,
} from './access.service.ts';
import {changedMemberRow, presentMember} from './member-rows.ts';
import {
  listColleagues,
  listContacts,
  listMembers,
  loadMemberRow,
} from './members.queries.ts';
import {addMember, changeMember} from './members.service.ts';
import {describeSetUp} from './set-up.queries.ts';
import {recomputeColumns} from '../../platform/db/every-row.ts';
import {leaversReports} from './leavers.ts';

export const membersModule: Module = {
  routes: [
    read(memberApi.directory, listColleagues),
    read(memberApi.addressBook, listContacts),
    read(memberApi.list, listMembers),
    read(memberApi.get, async (context, {id}) =>
      presentMember(await loadMemberRow(context, context.caller.org_id, id)),
    ),
    write(memberApi.create, addMember),
    edit(memberApi.update, {
      current: (tx, {id}) => loadMemberRow(tx, tx.caller.org_id, id),
      save: changeMember,
    }),
    staged(memberApi.resetAccess, resetAccess),
    write(memberApi.mailInvitations, mailInvitations),
    staged(memberApi.invitationSheet, invitationSheet),
    read(memberApi.setUp, describeSetUp),
  ],
  rebuildDerived: ({db}) =>
    recomputeColumns(db, 'memberships', row => {
      const {search_text, sort_name} = changedMemberRow(row, {});
      return {search_text, sort_name};
    }),
  leaving: {reports: leaversReports},
};
