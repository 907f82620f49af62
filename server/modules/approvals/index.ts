import {chainApi, leaveChainApi} from '../../../contract/approval-chains.ts';
import {approvalApi} from '../../../contract/approvals.ts';
import {substitutionApi} from '../../../contract/substitutions.ts';
import {wholeList} from '../../platform/db/paging.ts';
import {edit, read, write} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {chainOf, loadLeaveChains} from './chains.queries.ts';
import {
  listChains,
  removeLeaveChain,
  setChain,
  setLeaveChain,
} from './chains.ts';
import {decide, decideMany, showApproval} from './decisions.ts';
import {followMembers} from './follow-members.ts';
import {countPending, listDecisions, listPending} from './inbox.ts';
import {reminders} from './reminders.ts';
import {followDepartments, rerouting} from './reroute.ts';
import {
  endSubstitution,
  listSubstitutions,
  nameSubstitute,
} from './substitutions.ts';
import {leaversApprovals} from './leavers-approvals.ts';
import {leaversSubstitutions} from './leavers-substitutions.ts';

export const approvalsModule: Module = {
  routes: [
    read(approvalApi.pending, listPending),
    read(approvalApi.count, async context => ({
      count: await countPending(context),
    })),
    read(approvalApi.history, listDecisions),
    read(approvalApi.get, showApproval),
    write(approvalApi.decide, decide, {concurrent: true}),
    write(approvalApi.decideMany, decideMany),
    read(substitutionApi.list, listSubstitutions),
    write(substitutionApi.create, nameSubstitute),
    write(substitutionApi.remove, endSubstitution),
    read(chainApi.list, listChains),
    edit(chainApi.set, {
      current: async (tx, {subject_type}) => ({
        subject_type,
        steps: await chainOf(tx, tx.caller.org_id, subject_type),
      }),
      save: setChain,
    }),
    read(leaveChainApi.list, async context =>
      wholeList(await loadLeaveChains(context)),
    ),
    edit(leaveChainApi.set, {
      current: async (tx, {leave_type_id}) => ({
        leave_type_id,
        steps: await chainOf(tx, tx.caller.org_id, 'leave', leave_type_id),
      }),
      save: setLeaveChain,
    }),
    write(leaveChainApi.remove, removeLeaveChain),
  ],
  jobs: [rerouting, reminders],
  membersChanged: followMembers,
  departmentsChanged: followDepartments,
  leaving: {approvals: leaversApprovals, substitutions: leaversSubstitutions},
};
