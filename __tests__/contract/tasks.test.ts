import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  addDays,
  dateIn,
  daysBetween,
  instantAt,
  wallClock,
} from '../../contract/dates.ts';
import {dueGrouper, dueOn} from '../../contract/tasks-dates.ts';
import {nextOccurrence, noSeries} from '../../contract/tasks-series.ts';
import {blankTask, quickTaskFields} from '../../contract/tasks-rules.ts';
import {taskTree, treeRows} from '../../contract/tasks-tree.ts';
import {
  initialQuickTaskDefaults,
  repeats,
  type Task,
} from '../../contract/tasks.ts';

const istanbul = 'Europe/Istanbul';

function task(id: string, fields: Partial<Task> = {}): Task {
  return {...blankTask(id, 'me', '2027-01-01T00:00:00.000Z'), ...fields};
}

test('the organisation’s date decides what is overdue, today and later', () => {
  const groupOf = dueGrouper('2027-02-10', istanbul);
  const dues = [
    '2027-02-09T20:59:59.999Z',
    '2027-02-09T21:00:00.000Z',
    '2027-02-10T20:59:59.999Z',
    '2027-02-10T21:00:00.000Z',
    null,
  ];
  assert.deepEqual(
    dues.map(due_at => groupOf({status: 'todo', due_at})),
    ['overdue', 'today', 'today', 'later', 'undated'],
  );
  assert.equal(
    groupOf({status: 'awaiting_approval', due_at: '2020-01-01T00:00:00.000Z'}),
    'finished',
  );
});

test('moving a task keeps its time of day, also across a clock change', () => {
  assert.equal(
    dueOn('2027-03-29', '2027-03-26T08:30:00.000Z', 'Europe/Berlin'),
    '2027-03-29T07:30:00.000Z',
  );
});

test('a series keeps its time and rhythm, and skips only dates that are past', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...repeats),
      fc.constantFrom(istanbul, 'Europe/Berlin', 'America/New_York'),
      fc.nat(800),
      fc.array(fc.integer({min: -5, max: 70}), {maxLength: 8}),
      (repeat, zone, offset, delays) => {
        const first = addDays('2027-01-01', offset);
        const repeat_from = instantAt(first, '08:30', zone);
        const step = {daily: 1, weekly: 7, monthly: 31}[repeat];
        let due_at = repeat_from;
        for (const delay of delays) {
          const previous = dateIn(due_at, zone);
          const today = addDays(previous, delay);
          due_at =
            nextOccurrence(
              {...noSeries, repeat, repeat_from},
              due_at,
              today,
              zone,
            ) ?? '';
          const {date, time} = wallClock(due_at, zone);
          assert.equal(time, '08:30');
          assert.ok(date > previous && date >= today);
          assert.ok(
            daysBetween(previous, date) <= Math.max(0, delay - 1) + step,
          );
          if (repeat === 'monthly') {
            const endsShortMonth =
              addDays(date, 1).endsWith('01') && date.slice(8) < first.slice(8);
            assert.ok(date.slice(8) === first.slice(8) || endsShortMonth);
          } else {
            assert.equal(daysBetween(first, date) % step, 0);
          }
        }
      },
    ),
    {seed: 11, numRuns: 200},
  );
});

test('a branch’s progress covers every level, and subtasks that are not at hand', () => {
  const [root] = taskTree([
    task('root', {subtask_count: 2}),
    task('done', {parent_id: 'root', status: 'done'}),
    task('dropped', {parent_id: 'root', status: 'cancelled', subtask_count: 9}),
    task('open', {parent_id: 'root', subtask_count: 3, subtasks_done: 2}),
  ]);
  assert.deepEqual(root?.progress, {done: 3, total: 5});
  assert.equal(treeRows([root], id => id === 'root').length, 1);
});

test('a tree shows every task once, whatever the parents say', () => {
  fc.assert(
    fc.property(fc.array(fc.option(fc.nat(14)), {maxLength: 12}), parents => {
      const tasks = parents.map((parent, index) =>
        task(String(index), {
          parent_id: parent === null ? null : String(parent),
        }),
      );
      const rows = treeRows(taskTree(tasks));
      assert.deepEqual(
        rows.map(row => row.task.id).sort(),
        tasks.map(({id}) => id).sort(),
      );
      for (const {task: parent, children, depth} of rows) {
        assert.ok(
          children.every(
            child =>
              child.task.parent_id === parent.id && child.depth === depth + 1,
          ),
        );
      }
    }),
    {seed: 5},
  );
});

test('a quick task is mine unless my defaults say otherwise', () => {
  const me = {id: 'me', time_zone: istanbul};
  assert.deepEqual(
    quickTaskFields(
      {...initialQuickTaskDefaults, due_offset_days: 1},
      me,
      '2027-02-28',
    ),
    {
      project_id: null,
      assignee_ids: ['me'],
      priority: 3,
      due_at: '2027-03-01T15:00:00.000Z',
    },
  );
});
