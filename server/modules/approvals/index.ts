import {chainApi} from '../../../contract/approval-chains.ts';
import {approvalApi} from '../../../contract/approvals.ts';
import {substitutionApi} from '../../../contract/substitutions.ts';
import {edit, read, write} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {chainOf, listChains, setChain} from './chains.ts';
import {decide, decideMany, showApproval} from './decisions.ts';
import {followMembers} from './follow-members.ts';
import {countPending, listDecisions, listPending} from './inbox.ts';
import {reminders} from './reminders.ts';
import {rerouting} from './reroute.ts';
import {
  endSubstitution,
  listSubstitutions,
  nameSubstitute,
} from './substitutions.ts';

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
  ],
  jobs: [rerouting, reminders],
  membersChanged: followMembers,
};
