import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {addDays, yearOf} from '../../contract/dates.ts';
import {
  addWorkingDays,
  countLeave,
  workCalendar,
} from '../../contract/leave-count.ts';
import {grantFor, statutoryDays} from '../../contract/leave-entitlement.ts';
import {
  chargesFor,
  noTotals,
  statementOf,
  type BalanceRecord,
} from '../../contract/leave-ledger.ts';
import {grantDays} from '../../contract/leave-types.ts';

const seeded = {seed: 4857, numRuns: 300};
const names = {tr: 'Test', en: 'Test'};
const dateFrom = (first: string, days: number) =>
  fc.nat(days).map(offset => addDays(first, offset));

test('the legal minimum for 2027, by service and age', () => {
  const cases = [
    [null, null, 0],
    ['2027-03-01', null, 14],
    ['2022-01-01', null, 14],
    ['2021-12-31', null, 20],
    ['2013-01-01', null, 20],
    ['2012-12-31', null, 26],
    [null, '2009-06-01', 20],
    [null, '2008-06-01', 14],
    [null, '1978-06-01', 14],
    ['2026-01-01', '1977-12-31', 20],
    ['2000-01-01', '1970-01-01', 26],
  ] as const;
  for (const [hire_date, birth_date, days] of cases) {
    assert.equal(
      statutoryDays({hire_date, birth_date}, 2027),
      days,
      `${hire_date} ${birth_date}`,
    );
  }
});

test('a first anniversary comes a year on, and 29 February has one every year', () => {
  const terms = {
    annual_days: 16,
    grant_on: 'anniversary',
    carry_cap: null,
    follows_law: true,
  } as const;
  const person = {hire_date: '2028-02-29', birth_date: null};
  assert.equal(grantFor(terms, person, 2028).days, 0);
  assert.deepEqual(grantFor(terms, person, 2029), {
    date: '2029-02-28',
    days: 16,
  });
  assert.deepEqual(grantFor(terms, person, 2036), {
    date: '2036-02-29',
    days: 20,
  });
});

test('two working days skip the weekend and a holiday', () => {
  const calendar = workCalendar(
    [1, 2, 3, 4, 5],
    [{date: '2027-04-23', names, half_day: false}],
  );
  assert.equal(addWorkingDays('2027-04-22', 2, calendar), '2027-04-27');
});

test('splitting leave at any noon costs the same as taking it whole', () => {
  const holiday = fc.record({
    date: dateFrom('2027-12-10', 50),
    half_day: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.subarray([1, 2, 3, 4, 5, 6, 7], {minLength: 1}),
      fc.array(holiday),
      dateFrom('2027-12-10', 20),
      fc.nat(15),
      fc.nat(15),
      (week, holidays, start, before, beyond) => {
        const calendar = workCalendar(
          week,
          holidays.map(day => ({...day, names})),
        );
        const noon = addDays(start, before);
        const end = addDays(noon, beyond);
        const parts = [
          {start, end: noon, half: 'morning'},
          {start: noon, end: noon, half: 'afternoon'},
          {start: addDays(noon, 1), end, half: null},
        ] as const;
        assert.equal(
          parts.reduce((sum, part) => sum + countLeave(part, calendar).days, 0),
          countLeave({start, end, half: null}, calendar).days,
        );
      },
    ),
    seeded,
  );
});

/** Lives through the years a date at a time, as a clerk with a card would. */
function staysCovered({terms: [terms], employment, booked}: BalanceRecord) {
  assert.ok(terms);
  const grants = [2027, 2028, 2029].map(year =>
    grantFor(terms, employment, year),
  );
  const events = [
    ...grants.map(grant => ({...grant, order: 0})),
    ...booked.map(day => ({...day, order: 1})),
  ].sort((a, b) => a.date.localeCompare(b.date) || a.order - b.order);
  let held = 0;
  return events.every(({days, order}) => {
    held =
      order === 0
        ? Math.min(held, terms.carry_cap ?? held) + days
        : held - days;
    return held >= 0;
  });
}

test('a booking fits exactly when living through the years never runs short', () => {
  const booking = fc.record({
    date: dateFrom('2027-01-01', 1090),
    days: fc.integer({min: 1, max: 30}).map(count => count / 2),
  });
  fc.assert(
    fc.property(
      fc.record({
        annual_days: fc.nat(20),
        grant_on: fc.constantFrom(...grantDays),
        carry_cap: fc.option(fc.nat(10)),
        follows_law: fc.boolean(),
      }),
      dateFrom('2010-01-01', 6400),
      fc.array(booking, {minLength: 8, maxLength: 20}),
      (terms, hire_date, bookings) => {
        const record: BalanceRecord = {
          employment: {
            hire_date,
            birth_date: null,
            first_year: 2027,
            breaks: [],
          },
          terms: [{...terms, from_year: 0}],
          totals: new Map(),
          booked: [],
        };
        for (const day of bookings) {
          const fits = chargesFor(record, [day]).every(
            ({days, left}) => days <= left,
          );
          assert.equal(
            fits,
            staysCovered({...record, booked: [...record.booked, day]}),
          );
          if (fits) {
            const year = yearOf(day.date);
            const used = (record.totals.get(year)?.used ?? 0) + day.days;
            record.totals.set(year, {...noTotals, used});
            record.booked.push(day);
          }
        }
        for (const year of [2027, 2028, 2029]) {
          assert.equal(
            statementOf(record, year, '2030-01-01').figures.advance,
            0,
          );
        }
      },
    ),
    seeded,
  );
});
