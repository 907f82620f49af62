import {collectiveLeaveApi} from '../../../contract/collective-leave.ts';
import {addMonths} from '../../../contract/dates.ts';
import {leaveBalanceApi} from '../../../contract/leave-balances.ts';
import {leaveCalendarApi} from '../../../contract/leave-calendar.ts';
import {leaveEffectApi} from '../../../contract/leave-effects.ts';
import {leaveRecordApi} from '../../../contract/leave-records.ts';
import {leaveTypeApi} from '../../../contract/leave-types.ts';
import {leaveApi} from '../../../contract/leave.ts';
import {pageOfList, wholeList} from '../../platform/db/paging.ts';
import {
  edit,
  heavyRead,
  read,
  staged,
  write,
} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {adjustBalance, allowAdvance} from './adjustments.ts';
import {askToCancel, withdrawAsk} from './ask-to-cancel.ts';
import {previewLeave} from './assess.ts';
import {absencesBetween} from './away.ts';
import {
  leaveBalances,
  listEveryonesBalances,
  readableMemberId,
  readLedger,
} from './balances.ts';
import {listCollectiveLeave} from './collective.queries.ts';
import {
  bookCollectiveLeave,
  previewCollectiveLeave,
  undoCollectiveLeave,
} from './collective.ts';
import {leaveAttachments, readDetail} from './detail.ts';
import {previewEffect} from './effects.ts';
import {followMembers, followOrganisation} from './follow-changes.ts';
import {cancelLeave, shortenLeave} from './give-back.ts';
import {printLeaversStatement} from './papers/leavers-statement.ts';
import {printRegister} from './papers/register.ts';
import {payOut} from './pay-out.ts';
import {leaveOutlooks} from './outlooks.ts';
import {printLeaveForm} from './printed-form.ts';
import {recountLeave} from './recount.ts';
import {listRequests} from './requests.queries.ts';
import {
  lockLeaveOf,
  obstacleToApproving,
  requestLeave,
  settleLeave,
} from './requests.service.ts';
import {addGap, listGaps, removeGap} from './service-gaps.ts';
import {readMonth} from './team-calendar.ts';
import {thisYear, todayOf} from '../../platform/today.ts';
import {answerOffer} from './terms-offer.ts';
import {presentType} from './type-rows.ts';
import {hasOffer, loadLeaveTypes} from './types.queries.ts';
import {changeType, createType, showType} from './types.service.ts';
import {leaversLeave} from './leavers.ts';

export const leaveModule: Module = {
  routes: [
    read(leaveApi.list, listRequests),
    read(leaveApi.get, readDetail),
    read(leaveApi.form, printLeaveForm),
    read(leaveApi.preview, previewLeave),
    write(leaveApi.create, requestLeave, {concurrent: true}),
    write(leaveApi.cancel, cancelLeave),
    write(leaveApi.shorten, shortenLeave),
    write(leaveApi.askToCancel, askToCancel),
    write(leaveApi.withdrawAsk, withdrawAsk),
    read(collectiveLeaveApi.list, listCollectiveLeave),
    staged(collectiveLeaveApi.book, (context, draft) =>
      draft.dry_run
        ? previewCollectiveLeave(context, draft)
        : context.commit(tx => bookCollectiveLeave(tx, draft)),
    ),
    write(collectiveLeaveApi.undo, undoCollectiveLeave),
    read(leaveBalanceApi.list, async (context, input) => {
      const memberId = await readableMemberId(context, input.membership_id);
      const balances = await leaveBalances(context, memberId, input.year);
      return pageOfList(balances, input, each => each.leave_type_id);
    }),
    read(leaveBalanceApi.ledger, readLedger),
    read(leaveBalanceApi.everyone, listEveryonesBalances),
    write(leaveBalanceApi.adjust, adjustBalance),
    write(leaveBalanceApi.advance, allowAdvance),
    write(leaveBalanceApi.payOut, payOut),
    heavyRead(leaveRecordApi.register, printRegister),
    read(leaveRecordApi.statement, printLeaversStatement),
    read(leaveRecordApi.gaps, listGaps),
    write(leaveRecordApi.addGap, addGap),
    write(leaveRecordApi.removeGap, removeGap),
    read(leaveTypeApi.list, async context => {
      const types = await loadLeaveTypes(context, context.caller.org_id);
      return wholeList(types.map(type => presentType(type, thisYear(context))));
    }),
    read(leaveEffectApi.preview, previewEffect),
    read(leaveEffectApi.offer, async context => ({
      is_open: await hasOffer(context, context.caller.org_id),
    })),
    write(leaveEffectApi.answerOffer, answerOffer),
    write(leaveTypeApi.create, createType),
    edit(leaveTypeApi.update, {
      current: showType,
      save: changeType,
    }),
    read(leaveCalendarApi.away, async (context, {from = todayOf(context)}) => {
      const {org_id} = context.caller;
      const to = addMonths(from, 12);
      return wholeList(await absencesBetween(context, org_id, from, to));
    }),
    read(leaveCalendarApi.month, readMonth),
  ],
  approvalSubjects: {
    leave: {
      lock: (tx, {requester_id}) => lockLeaveOf(tx, requester_id),
      obstacle: obstacleToApproving,
      outlooks: leaveOutlooks,
      settled: settleLeave,
    },
  },
  attachmentOwners: {leave: leaveAttachments},
  organisationChanged: followOrganisation,
  membersChanged: followMembers,
  holidayChanged: recountLeave,
  leaving: {leave: leaversLeave},
};
