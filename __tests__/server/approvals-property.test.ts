import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {approvalApi, linkKinds} from '../../contract/approvals.ts';
import {addDays} from '../../contract/dates.ts';
import {memberApi} from '../../contract/members.ts';
import {overtimeApi} from '../../contract/overtime.ts';
import {
  vehicleApi,
  vehicleRequestApi,
  type VehicleRequest,
} from '../../contract/vehicles.ts';
import {approvalOffice, standIn} from '../support/approvals.ts';
import type {Client} from '../support/client.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer({now: '2027-02-01T09:00:00Z'});
after(() => server.stop());

const office = await approvalOffice(server);
const {admin, manager, director, employee, colleague} = office;
const secondAdmin = await office.join({roles: ['admin']});
const everyone = [admin, secondAdmin, manager, director, employee, colleague];
await standIn(manager, colleague);
await standIn(director, manager);

const someone = fc.nat(everyone.length - 1);
const person = (index: number) => everyone[index] ?? admin;
const clock = (hour: number) => `${String(hour % 24).padStart(2, '0')}:00`;
const pairsOf = <Item>(items: Item[]) =>
  items.flatMap((a, index) => items.slice(index + 1).map(b => [a, b] as const));

const trips = fc.array(
  fc.record({
    by: someone,
    from: fc.nat(8),
    hours: fc.integer({min: 1, max: 4}),
    fate: fc.constantFrom('approved', 'approved', 'contested', 'withdrawn'),
  }),
  {minLength: 3, maxLength: 6},
);

const chains = fc.array(fc.constantFrom(...linkKinds), {
  minLength: 1,
  maxLength: 3,
});

/** Everyone decides the waiting step at once. Gives how many got through. */
async function rush(request: VehicleRequest, fate: string, owner: Client) {
  const id = request.steps.find(step => step.state === 'waiting')?.id;
  const decisions = [...everyone, ...everyone].map((caller, index) =>
    caller.attempt(approvalApi.decide, {
      id,
      decision: fate === 'contested' && index % 2 ? 'rejected' : 'approved',
      reason: 'Test',
    }),
  );
  if (fate === 'withdrawn') {
    await owner.attempt(vehicleRequestApi.cancel, request);
  }
  const statuses = (await Promise.all(decisions)).map(reply => reply.status);
  assert.ok(statuses.every(status => status < 500));
  return statuses.filter(status => status === 200).length;
}

function assertSound(request: VehicleRequest, accepted: number) {
  const {steps, status, membership_id} = request;
  const deciders = steps.flatMap(step => step.decided_by ?? []);
  assert.equal(deciders.length, accepted, 'nothing is decided twice');
  assert.equal(new Set(deciders).size, deciders.length);
  assert.ok(!deciders.includes(membership_id));
  const waiting = steps.filter(step => step.state === 'waiting');
  assert.equal(waiting.length, status === 'pending' ? 1 : 0);
  if (status !== 'cancelled') {
    const decisions = steps.map(step => step.decision);
    const allApproved = decisions.every(decision => decision === 'approved');
    assert.equal(status === 'approved', allApproved);
    assert.equal(status === 'rejected', decisions.includes('rejected'));
  }
}

test('under simultaneous decisions no vehicle is double-booked and no step decided twice', async () => {
  const outcomes = new Set<string>();
  const property = fc.asyncProperty(chains, trips, async (chain, drafts) => {
    await office.setChain(
      chain.map(kind => (kind === 'member' ? director : kind)),
      'vehicle',
    );
    const plate = randomUUID().slice(0, 8);
    const van = await admin.call(vehicleApi.create, {name: 'Van', plate});
    const journeys = drafts.map(async ({by, from, hours, fate}) => {
      const made = await person(by).attempt(vehicleRequestApi.create, {
        vehicle_id: van.id,
        from_at: `2027-03-01T${clock(from)}:00Z`,
        to_at: `2027-03-01T${clock(from + hours)}:00Z`,
        destination: 'Test',
        purpose: 'Test',
      });
      if (made.status === 409) {
        return [];
      }
      let request: VehicleRequest = made.body;
      let accepted = 0;
      for (let step = 0; step < 3 && request.status === 'pending'; step++) {
        accepted += await rush(request, fate, person(by));
        request = await admin.call(vehicleRequestApi.get, {id: request.id});
      }
      assertSound(request, accepted);
      outcomes.add(request.status);
      return request.status === 'approved' ? [request] : [];
    });
    const [bookings] = await Promise.all([
      Promise.all(journeys),
      admin.call(memberApi.update, {
        id: employee.id,
        manager_id: (drafts.length % 2 ? director : manager).id,
      }),
    ]);
    for (const [a, b] of pairsOf(bookings.flat())) {
      assert.ok(a.to_at <= b.from_at || b.to_at <= a.from_at);
    }
  });
  await fc.assert(property, {seed: 4857, numRuns: 15});
  assert.ok(outcomes.has('approved') && outcomes.has('pending'));
});

test('simultaneous overtime entries never overlap, and only clashes are refused', async () => {
  let date = '2027-01-01';
  const shifts = fc.array(fc.tuple(fc.nat(47), fc.integer({min: 1, max: 12})), {
    minLength: 2,
    maxLength: 8,
  });
  const property = fc.asyncProperty(shifts, async spans => {
    date = addDays(date, 4);
    const drafts = spans.map(([hour, hours]) => ({
      date: addDays(date, Math.floor(hour / 24)),
      start: clock(hour),
      end: clock(hour + hours),
      ends_next_day: (hour % 24) + hours >= 24,
      reason: 'Test',
    }));
    const replies = await Promise.all(
      drafts.map(draft => employee.attempt(overtimeApi.create, draft)),
    );
    const having = (status: number) =>
      spans.filter((_, index) => replies[index]?.status === status);
    const overlap = (
      [a, aHours]: [number, number],
      [b, bHours]: [number, number],
    ) => a < b + bHours && b < a + aHours;
    const [saved, refused] = [having(200), having(409)];
    assert.equal(saved.length + refused.length, spans.length);
    assert.ok(pairsOf(saved).every(([a, b]) => !overlap(a, b)));
    assert.ok(refused.every(a => saved.some(b => overlap(a, b))));
  });
  await fc.assert(property, {seed: 4857, numRuns: 25});
});
