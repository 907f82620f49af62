import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import fc from 'fast-check';
import {mergeEdit} from '../../contract/edits.ts';
import {organisationApi} from '../../contract/organisations.ts';
import {qualityAuditApi} from '../../contract/quality.ts';
import {taskApi} from '../../contract/tasks.ts';

/** What becomes of one field, or "clash". */
function merged(endpoint, name: string, base, mine, theirs) {
  const input = {[name]: mine, base: {[name]: base}};
  const {changes, clashes} = mergeEdit(endpoint, input, {[name]: theirs});
  return name in clashes ? 'clash' : changes[name];
}

test("each side's additions to a list and removals from it hold", () => {
  const ids = Array.from({length: 6}, () => randomUUID());
  const list = fc.shuffledSubarray(ids);
  fc.assert(
    fc.property(list, list, list, (base, mine, theirs) => {
      const result = merged(taskApi.update, 'assignee_ids', base, mine, theirs);
      const expected = ids.filter(id =>
        mine.includes(id) === base.includes(id)
          ? theirs.includes(id)
          : mine.includes(id),
      );
      assert.deepEqual(result.toSorted(), expected.toSorted());
    }),
    {seed: 14, numRuns: 500},
  );
});

test('findings with the same words stay apart, and one that both reworded is kept twice', () => {
  const of = (words: string) =>
    [...words].map(text => ({text, severity: 'minor'}));
  const merge = (...lists: string[]) =>
    merged(qualityAuditApi.update, 'findings', ...lists.map(of));
  assert.deepEqual(merge('aa', 'aab', 'aac'), of('aacb'));
  assert.deepEqual(merge('a', 'b', 'c'), of('cb'));
  assert.deepEqual(merge('ab', 'ba', 'abc'), of('bac'));
});

test('two lists that together break a rule clash', () => {
  assert.equal(
    merged(organisationApi.update, 'work_days', [1, 2], [1], [2]),
    'clash',
  );
});

test('a status follows its own rule', () => {
  for (const [base, mine, theirs, expected] of [
    ['todo', 'in_progress', 'cancelled', 'clash'],
    ['todo', 'in_progress', 'done', 'clash'],
    ['todo', 'in_progress', 'awaiting_approval', 'clash'],
    ['todo', 'done', 'cancelled', 'clash'],
    ['todo', 'cancelled', 'in_progress', 'clash'],
    ['awaiting_approval', 'in_progress', 'done', 'clash'],
    ['todo', 'todo', 'in_progress', 'todo'],
    ['done', 'in_progress', 'todo', 'in_progress'],
    ['todo', 'done', 'in_progress', 'done'],
    ['todo', 'done', 'awaiting_approval', 'awaiting_approval'],
  ]) {
    assert.equal(
      merged(taskApi.update, 'status', base, mine, theirs),
      expected,
      `${base}, ${mine}, ${theirs}`,
    );
  }
});

test('an instant in another zone is the same instant', () => {
  const [seen, stored] = ['2027-02-01T12:00:00+03:00', '2027-02-01T09:00:00Z'];
  assert.equal(merged(taskApi.update, 'due_at', seen, null, stored), null);
});
