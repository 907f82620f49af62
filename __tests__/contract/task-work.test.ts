import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  addDays,
  daysBetween,
  eachDate,
  weekdayOf,
} from '../../contract/dates.ts';
import {readDuration} from '../../contract/duration.ts';
import {checklistFrom, mergeChecklist} from '../../contract/tasks-checklist.ts';
import {nextOccurrence} from '../../contract/tasks-series.ts';

test('time is read as people type it, and a doubtful one is not guessed', () => {
  for (const typed of [
    '1:30',
    '1,5',
    '1.5',
    '90',
    ' 1 sa 30 dk',
    '1h30',
    '1,50',
  ]) {
    assert.equal(readDuration(typed), 90, typed);
  }
  assert.deepEqual(['2 saat', ',25', '0,75'].map(readDuration), [120, 15, 45]);
  for (const typed of ['1.30', '2,15', '1:75', '-5', 'soon', '', '1,2,3']) {
    assert.equal(readDuration(typed), undefined, typed);
  }
});

test('a pasted list loses its bullets, and lines that stay keep their ticks', () => {
  const oil = {id: 'oil', text: 'Oil', done: true};
  const lines = checklistFrom(
    '1. Belt\r\n\r\n - [ ] Oil \n• Oil\n3.5 bar test\n-5 °C check',
    [oil],
    randomUUID,
  );
  assert.deepEqual(
    lines.map(({text, done}) => [text, done]),
    [
      ['Belt', false],
      ['Oil', true],
      ['Oil', false],
      ['3.5 bar test', false],
      ['-5 °C check', false],
    ],
  );
});

test('merging checklists loses neither side’s ticks, additions or removals', () => {
  const act = fc.constantFrom('keep', 'flip', 'remove');
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.boolean(), act, act)), rows => {
      const base = rows.map(([done], at) => ({id: `${at}`, text: 'A', done}));
      const side = (column: 1 | 2) => [
        ...base.flatMap((line, at) =>
          rows[at][column] === 'remove'
            ? []
            : {...line, done: line.done !== (rows[at][column] === 'flip')},
        ),
        {id: `new ${column}`, text: 'B', done: false},
      ];
      const merged = mergeChecklist({base, mine: side(1), theirs: side(2)});
      assert.deepEqual(
        new Map((merged as typeof base).map(({id, done}) => [id, done])),
        new Map([
          ...rows.flatMap(([done, ...acts], at): [string, boolean][] =>
            acts.includes('remove')
              ? []
              : [[`${at}`, done !== acts.includes('flip')]],
          ),
          ['new 1', false],
          ['new 2', false],
        ]),
      );
    }),
    {seed: 3},
  );
});

test('a line that both reworded is a clash', () => {
  const [base, mine, theirs] = ['A', 'B', 'C'].map(text => [
    {id: '1', text, done: false},
  ]);
  assert.equal(mergeChecklist({base, mine, theirs}), undefined);
});

test('a series on chosen weekdays misses none of them', () => {
  fc.assert(
    fc.property(
      fc.subarray([1, 2, 3, 4, 5, 6, 7], {minLength: 1}),
      fc.integer({min: 1, max: 4}),
      fc.nat(6),
      fc.nat(60),
      (repeat_weekdays, repeat_every, start, later) => {
        const monday = '2027-02-01';
        const first = addDays(monday, start);
        const planned = addDays(first, later);
        const expected = eachDate(
          addDays(planned, 1),
          addDays(planned, 40),
        ).find(
          date =>
            repeat_weekdays.includes(weekdayOf(date)) &&
            Math.floor(daysBetween(monday, date) / 7) % repeat_every === 0,
        );
        const series = {
          repeat: 'weekly' as const,
          repeat_every,
          repeat_weekdays,
          repeat_until: null,
          repeat_from: `${first}T08:00:00.000Z`,
        };
        assert.equal(
          nextOccurrence(series, `${planned}T08:00:00.000Z`, monday, 'UTC'),
          `${expected}T08:00:00.000Z`,
        );
      },
    ),
    {seed: 5},
  );
});
