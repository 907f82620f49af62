import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setImmediate} from 'node:timers/promises';
import fc from 'fast-check';
import {fairQueue} from '../../server/platform/fair-queue.ts';

const maxWaitMs = 60_000;

test("one person's fifty jobs keep a colleague waiting for one", async () => {
  const queue = fairQueue({atOnce: 1, maxWaitMs});
  const order: string[] = [];
  await Promise.all(
    [...Array(50).fill('busy'), 'colleague'].map(id =>
      queue({id}, async () => order.push(id)),
    ),
  );
  assert.equal(order.indexOf('colleague'), 1);
});

test('work whose caller has left is dropped', async () => {
  const queue = fairQueue({atOnce: 1, maxWaitMs});
  let left = false;
  const first = queue({id: 'a'}, async () => (left = true));
  await assert.rejects(
    queue({id: 'b', hasLeft: () => left}, async () => assert.fail('It ran')),
    {code: 'unavailable'},
  );
  await first;
});

test('a wait past the deadline is refused, and the queue goes on', async () => {
  const queue = fairQueue({atOnce: 1, maxWaitMs: 5});
  await queue({id: 'a'}, () =>
    assert.rejects(
      queue({id: 'b'}, async () => 1),
      {status: 503},
    ),
  );
  assert.equal(await queue({id: 'b'}, async () => 2), 2);
});

test('every job runs, within the limits, whatever fails', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.constantFrom(...'abcde'), fc.nat(3), fc.boolean()), {
        size: 'medium',
      }),
      async jobs => {
        const queue = fairQueue({atOnce: 4, reserved: 2, maxWaitMs});
        const running: string[] = [];
        let within = true;
        const outcomes = await Promise.allSettled(
          jobs.map(([id, turns, fails]) =>
            queue({id}, async () => {
              running.push(id);
              const own = running.filter(other => other === id).length;
              within &&= running.length <= 4 && own <= 2;
              for (let turn = 0; turn < turns; turn++) {
                await setImmediate();
              }
              running.splice(running.indexOf(id), 1);
              assert.equal(fails, false);
            }),
          ),
        );
        assert.equal(within, true);
        assert.deepEqual(
          outcomes.map(({status}) => status === 'rejected'),
          jobs.map(([, , fails]) => fails),
        );
      },
    ),
    {seed: 1},
  ));
