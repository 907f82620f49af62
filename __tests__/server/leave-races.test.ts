import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {approvalApi} from '../../contract/approvals.ts';
import {addDays, eachDate, yearOf} from '../../contract/dates.ts';
import {holidayApi} from '../../contract/holidays.ts';
import {leaveBalanceApi} from '../../contract/leave-balances.ts';
import {sumDays} from '../../contract/leave-count.ts';
import {halves} from '../../contract/leave-spans.ts';
import {leaveTypeApi} from '../../contract/leave-types.ts';
import {leaveApi, type LeaveRequest} from '../../contract/leave.ts';
import {leaveOffice, type LeaveOffice} from '../support/leave.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer();
after(() => server.stop());

// The dates crowd round New Year, so that they collide and cross it.
const action = fc.record({
  kind: fc.constantFrom(
    ...(['ask', 'ask', 'ask', 'approve', 'approve', 'reject'] as const),
    ...(['withdraw', 'cancel', 'shorten', 'deduct', 'holiday'] as const),
  ),
  start: fc.nat(70).map(offset => addDays('2027-11-29', offset)),
  length: fc.nat(12),
  half: fc.constantFrom(null, ...halves),
  pick: fc.nat(),
});

type Action = typeof action extends fc.Arbitrary<infer Value> ? Value : never;

function perform(office: LeaveOffice, known: LeaveRequest[], given: Action) {
  const {employee, manager, admin, leave_type_id} = office;
  const {kind, start, length, half, pick} = given;
  const target = known[pick % known.length];
  const reason = 'Test';
  if (kind === 'holiday') {
    return admin.attempt(holidayApi.save, {
      date: start,
      name: reason,
      half_day: true,
      replace: true,
    });
  }
  if (kind === 'deduct') {
    const whose = {membership_id: employee.id, leave_type_id};
    const days = -(length + 1) / 2;
    return admin.attempt(leaveBalanceApi.adjust, {
      ...whose,
      year: yearOf(start),
      days,
      reason,
    });
  }
  if (kind === 'ask' || !target) {
    const draft = office.draft(start, addDays(start, length), {half});
    return employee.attempt(leaveApi.create, draft);
  }
  const {id} = target;
  const step = {id: target.steps[0]?.id, reason};
  const shorter = {id, reason, half, start: target.start, end: target.start};
  return {
    approve: () =>
      manager.attempt(approvalApi.decide, {...step, decision: 'approved'}),
    reject: () =>
      manager.attempt(approvalApi.decide, {...step, decision: 'rejected'}),
    withdraw: () => employee.attempt(leaveApi.cancel, {id}),
    cancel: () => admin.attempt(leaveApi.cancel, {id, reason}),
    shorten: () => admin.attempt(leaveApi.shorten, shorter),
  }[kind]();
}

async function checkBooks({employee, figures, lines}: LeaveOffice) {
  const {items} = await employee.call(leaveApi.list, {limit: 500});
  const live = await Promise.all(
    items
      .filter(({status}) => status === 'pending' || status === 'approved')
      .map(({id}) => employee.call(leaveApi.get, {id})),
  );
  const slots = live.flatMap(({start, end, half}) =>
    eachDate(start, end).flatMap(date =>
      (date === end && half ? [half] : halves).map(part => date + part),
    ),
  );
  assert.equal(new Set(slots).size, slots.length, 'a day is booked twice');
  for (const year of [2027, 2028]) {
    const booked = (status: string) =>
      sumDays(
        live
          .filter(request => request.status === status)
          .flatMap(({breakdown}) => breakdown)
          .filter(({date}) => yearOf(date) === year),
      );
    const [, used, pending, remaining] = await figures(year);
    assert.deepEqual([used, pending], [booked('approved'), booked('pending')]);
    assert.ok(remaining >= 0);
    // An advance would hide an overdraft, and nothing here may cause one.
    assert.doesNotMatch((await lines(year)).join(), /advance/);
  }
  return items;
}

test('simultaneous requests, decisions and cancellations keep the books right', async () => {
  const wave = fc.array(action, {minLength: 6, maxLength: 10});
  await fc.assert(
    fc.asyncProperty(
      fc.array(wave, {minLength: 4, maxLength: 4}),
      fc.constantFrom(null, 0, 4),
      async (waves, carry_cap) => {
        server.setClock('2027-11-15T09:00:00Z');
        const office = await leaveOffice(server);
        const id = office.leave_type_id;
        await office.admin.call(leaveTypeApi.update, {
          id,
          carry_cap,
          annual_days: 9,
        });
        let known: LeaveRequest[] = [];
        for (const [index, actions] of waves.entries()) {
          server.setClock(`${addDays('2027-11-15', 25 * index)}T09:00:00Z`);
          const replies = await Promise.all(
            actions.map(next => perform(office, known, next)),
          );
          for (const {status, body} of replies) {
            assert.ok([200, 409, 422].includes(status), body.message);
          }
          known = await checkBooks(office);
        }
      },
    ),
    {seed: 2027, numRuns: 12, endOnFailure: true},
  );
});

test('of twenty requests that a person and HR send at once, only as many pass as there are days', async () => {
  server.setClock('2027-02-01T09:00:00Z');
  const {employee, admin, draft, figures} = await leaveOffice(server);
  const replies = await Promise.all(
    Array.from({length: 20}, (_, week) =>
      (week % 2 ? admin : employee).attempt(leaveApi.create, {
        ...draft(addDays('2027-06-01', 7 * week)),
        membership_id: week % 2 ? employee.id : undefined,
      }),
    ),
  );
  assert.equal(replies.filter(({status}) => status === 200).length, 14);
  assert.deepEqual(await figures(2027), [14, 0, 14, 0]);
});
