import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {approvalApi} from '../../contract/approvals.ts';
import {collectiveLeaveApi} from '../../contract/collective-leave.ts';
import {addDays, eachDate, weekdayOf} from '../../contract/dates.ts';
import {isEmployed} from '../../contract/employment.ts';
import {leaveBalanceApi} from '../../contract/leave-balances.ts';
import {sumDays} from '../../contract/leave-count.ts';
import {leaveTypeApi} from '../../contract/leave-types.ts';
import {leaveApi, type LeaveRequest} from '../../contract/leave.ts';
import {memberApi} from '../../contract/members.ts';
import {leaveOffice} from '../support/leave.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer();
after(() => server.stop());

const hire_date = '2026-12-10';
const years = [2027, 2028, 2029, 2030];

// Leave crowds round an anniversary and New Year, so that it collides and crosses both.
const event = fc.record({
  kind: fc.constantFrom(
    ...(['annual', 'annual', 'sick', 'sick', 'unpaid', 'hours'] as const),
    ...(['approve', 'approve', 'cancel', 'advance', 'wait'] as const),
    ...(['collective', 'undo', 'leave', 'rehire', 'carry on'] as const),
  ),
  start: fc.nat(45).map(offset => addDays('2027-11-29', offset)),
  length: fc.nat(8),
  pick: fc.nat(999),
});

type Event = typeof event extends fc.Arbitrary<infer Value> ? Value : never;

async function workingLife() {
  let today = '2027-11-15';
  server.setClock(`${today}T09:00:00Z`);
  // With no country there are no holidays, so the test can count days by itself.
  const office = await leaveOffice(server, {country: null});
  const {admin, manager, typeId, leave_type_id} = office;
  const {id} = office.employee;
  const whose = {membership_id: id, leave_type_id};
  const reason = 'Test';
  await admin.call(leaveTypeApi.update, {
    id: leave_type_id,
    grant_on: 'anniversary',
  });
  const hourly = await admin.call(leaveTypeApi.create, {
    names: {tr: 'Doktor', en: 'Doctor'},
    unit: 'hours',
    limit: 'yearly',
    annual_days: 4,
  });
  const change = (fields: object) =>
    admin.attempt(memberApi.update, {id, ...fields});
  await change({hire_date});
  const requests = async () =>
    (await admin.call(leaveApi.list, {membership_id: id, limit: 500})).items;

  async function happen({kind, start, length, pick}: Event) {
    const dates = {start, end: addDays(start, length)};
    const file = (fields: object) =>
      admin.attempt(leaveApi.create, {
        ...whose,
        ...dates,
        approved: pick % 3 > 0,
        ...fields,
      });
    const one = <Item>(items: Item[]) => items[pick % items.length];
    const known = await requests();
    const steps = known.flatMap(request => request.steps);
    const shutdowns = (await admin.call(collectiveLeaveApi.list)).items;
    const reply = await {
      annual: () => file({}),
      sick: () => file({leave_type_id: typeId('Sick')}),
      unpaid: () => file({leave_type_id: typeId('Unpaid')}),
      hours: () =>
        file({
          leave_type_id: hourly.id,
          end: start,
          from_time: '10:00',
          to_time: `${11 + (length % 3)}:15`,
        }),
      approve: () => {
        const step = one(steps.filter(({state}) => state === 'waiting'));
        const verdict = {id: step?.id, decision: 'approved'};
        return step && manager.attempt(approvalApi.decide, verdict);
      },
      cancel: () =>
        one(known) &&
        admin.attempt(leaveApi.cancel, {id: one(known)?.id, reason}),
      advance: () =>
        admin.attempt(leaveBalanceApi.advance, {
          ...whose,
          days: length + 1,
          reason,
        }),
      collective: () =>
        admin.attempt(collectiveLeaveApi.book, {
          ...dates,
          leave_type_id,
          membership_ids: [id],
        }),
      undo: () =>
        one(shutdowns) &&
        admin.attempt(collectiveLeaveApi.undo, {
          id: one(shutdowns)?.id,
          reason,
        }),
      leave: () => change({leaving_date: addDays(today, length - 4)}),
      rehire: () => change({active: true}),
      'carry on': () => change({leaving_date: null}),
      wait() {
        today = addDays(today, 3 * length);
        server.setClock(`${today}T09:00:00Z`);
      },
    }[kind]();
    assert.ok(
      [200, 409, 422].includes(reply?.status ?? 200),
      `${kind}: ${reply?.body.message}`,
    );
  }

  const ledgers = (typeOf: string) =>
    Promise.all(
      years.map(year =>
        admin.call(leaveBalanceApi.ledger, {
          membership_id: id,
          leave_type_id: typeOf,
          year,
        }),
      ),
    );
  const member = () => admin.call(memberApi.get, {id});
  return {...office, happen, requests, ledgers, member, hourly};
}

type Life = Awaited<ReturnType<typeof workingLife>>;

const datesOf = (requests: LeaveRequest[]) =>
  requests.flatMap(({start, end}) => eachDate(start, end));

async function checkBooks(life: Life) {
  const all = await life.requests();
  const ofType = (id: string, ...statuses: string[]) =>
    all.filter(
      leave => leave.leave_type_id === id && statuses.includes(leave.status),
    );
  const sick = datesOf(ofType(life.typeId('Sick'), 'approved'));
  const annual = datesOf(ofType(life.leave_type_id, 'approved', 'pending'));
  assert.equal(new Set(annual).size, annual.length, 'a day is booked twice');
  const owed = annual.filter(
    date => weekdayOf(date) < 6 && !sick.includes(date),
  );

  const ledgers = await life.ledgers(life.leave_type_id);
  for (const {balance, lines} of ledgers) {
    const {year, entitled, used, pending, remaining} = balance;
    const own = owed.filter(date => date.startsWith(String(year)));
    assert.equal(used + pending, own.length);
    assert.equal(entitled - used - pending, remaining);
    assert.equal(sumDays(lines), remaining);
    assert.ok(remaining >= 0);
  }

  const hours = await life.ledgers(life.hourly.id);
  assert.equal(
    hours.reduce((sum, {balance}) => sum + balance.used + balance.pending, 0),
    ofType(life.hourly.id, 'approved', 'pending').reduce(
      (sum, {minutes}) => sum + minutes / 60,
      0,
    ),
  );
  return {owed, unpaid: datesOf(ofType(life.typeId('Unpaid'), 'approved'))};
}

/** Long afterwards, all that was earned is used, paid out or still there. */
async function checkWholeLife(life: Life) {
  server.setClock('2031-02-01T09:00:00Z');
  const {owed, unpaid} = await checkBooks(life);
  const member = await life.member();
  const ledgers = await life.ledgers(life.leave_type_id);
  const linesOf = (kind: string) =>
    ledgers.flatMap(({lines}) => lines.filter(line => line.kind === kind));
  const servedBefore = (date: string) =>
    eachDate(hire_date, addDays(date, -1)).filter(
      day => isEmployed(member, day) && !unpaid.includes(day),
    ).length;
  const grants = linesOf('grant');
  grants.forEach(({date}, index) =>
    assert.ok([0, 1].includes(servedBefore(date) - 365 * (index + 1)), date),
  );
  assert.ok(servedBefore('2030-12-31') <= 365 * (grants.length + 1));
  const {remaining, advance} = ledgers.at(-1)?.balance ?? assert.fail();
  assert.equal(
    remaining - advance,
    14 * grants.length + sumDays(linesOf('paid_out')) - owed.length,
  );
}

test('no order of events makes a day vanish or count twice', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(event, {minLength: 24, maxLength: 24}),
      async events => {
        const life = await workingLife();
        for (const [index, next] of events.entries()) {
          await life.happen(next);
          if (index % 4 === 3) {
            await checkBooks(life);
          }
        }
        await checkWholeLife(life);
      },
    ),
    {seed: 4857, numRuns: 12, endOnFailure: true},
  );
});
