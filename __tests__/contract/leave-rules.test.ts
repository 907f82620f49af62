import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {addDays, eachDate, yearOf} from '../../contract/dates.ts';
import {
  addWorkingDays,
  countLeave,
  workCalendar,
} from '../../contract/leave-count.ts';
import {grantsFor, type Earner} from '../../contract/leave-entitlement.ts';
import {
  chargesFor,
  noTotals,
  statementOf,
  type BalanceRecord,
} from '../../contract/leave-ledger.ts';
import {serviceYears} from '../../contract/leave-service.ts';
import {grantDays, type DatedTerms} from '../../contract/leave-types.ts';

const seeded = {seed: 4857, numRuns: 300};
const names = {tr: 'Test', en: 'Test'};
const dateFrom = (first: string, days: number) =>
  fc.nat(days).map(offset => addDays(first, offset));

const lawful = {
  from_year: 0,
  annual_days: 14,
  grant_on: 'anniversary',
  pro_rata: false,
  carry_cap: null,
  follows_law: true,
} as const;

const hiredOn = (hire_date: string | null, more: Partial<Earner> = {}) => ({
  spells: [{hire_date, leaving_date: null}],
  gaps: [],
  birth_date: null,
  week_share: 1,
  ...more,
});

function grantIn(
  year: number,
  person: Earner,
  terms: Partial<DatedTerms> = {},
) {
  const grant = grantsFor([{...lawful, ...terms}], person, year, year).get(
    year,
  );
  return grant && `${grant.days} on ${grant.date}`;
}

test('the legal minimum goes by service and age on the day it is earned', () => {
  const cases = [
    [null, null, '14 on 2027-01-01'],
    ['2027-03-01', null, undefined],
    ['2022-01-01', null, '14 on 2027-01-01'],
    ['2021-12-31', null, '20 on 2027-12-31'],
    ['2013-01-01', null, '20 on 2027-01-01'],
    ['2012-12-31', null, '26 on 2027-12-31'],
    ['2026-06-01', '2008-06-02', '20 on 2027-06-01'],
    ['2026-06-01', '2008-06-01', '14 on 2027-06-01'],
    ['2026-06-01', '1977-06-02', '14 on 2027-06-01'],
    ['2026-06-01', '1977-06-01', '20 on 2027-06-01'],
    ['2000-01-01', '1970-01-01', '26 on 2027-01-01'],
  ] as const;
  for (const [hire_date, birth_date, grant] of cases) {
    assert.equal(grantIn(2027, hiredOn(hire_date, {birth_date})), grant);
  }
});

test('a first anniversary comes a year on, and 29 February has one every year', () => {
  const person = hiredOn('2028-02-29');
  assert.equal(grantIn(2028, person), undefined);
  assert.equal(grantIn(2029, person, {annual_days: 16}), '16 on 2029-02-28');
  assert.equal(grantIn(2036, person, {annual_days: 16}), '20 on 2036-02-29');
});

test('a pro rata grant counts whole months and the days worked a week', () => {
  const terms = {
    grant_on: 'new_year',
    pro_rata: true,
    follows_law: false,
  } as const;
  const left = {spells: [{hire_date: null, leaving_date: '2027-07-30'}]};
  for (const [person, days] of [
    [hiredOn('2027-11-01'), 2.5],
    [hiredOn('2027-11-02'), 1.5],
    [hiredOn('2027-12-20'), 0],
    [hiredOn('2020-05-05', {week_share: 2 / 5}), 6],
    [hiredOn(null, left), 7],
  ] as const) {
    assert.equal(grantIn(2027, person, terms), `${days} on 2027-01-01`);
  }
});

test('an entitlement date comes after exactly a year of days that count', () => {
  const gap = fc
    .tuple(dateFrom('2020-01-01', 3000), fc.nat(400))
    .map(([start, days]) => ({
      start,
      end: addDays(start, days),
      cause: 'absence' as const,
    }));
  fc.assert(
    fc.property(
      dateFrom('2020-03-01', 1000),
      fc.array(gap, {maxLength: 5}),
      (hire_date, gaps) => {
        const years = serviceYears(hiredOn(hire_date, {gaps}), 2034);
        assert.ok(years.length > 0);
        for (const {from, date, uncounted} of years) {
          const dates = eachDate(from, addDays(date, -1));
          const away = dates.filter(day =>
            gaps.some(({start, end}) => start <= day && day <= end),
          );
          assert.equal(uncounted.absence ?? 0, away.length);
          assert.ok([365, 366].includes(dates.length - away.length));
          assert.ok(yearOf(from) < yearOf(date));
        }
      },
    ),
    {...seeded, numRuns: 40},
  );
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
function staysCovered({terms, earner, booked}: BalanceRecord) {
  const cap = terms[0]?.carry_cap ?? Infinity;
  const grants = [...grantsFor(terms, earner, 2027, 2029).values()];
  const events = [
    ...grants.map(grant => ({...grant, order: 0})),
    ...booked.map(day => ({...day, legal_days: 0, order: 1})),
  ].sort((a, b) => a.date.localeCompare(b.date) || a.order - b.order);
  let [held, legal] = [0, 0];
  return events.every(({days, legal_days, order}) => {
    [held, legal] =
      order === 0
        ? [Math.min(held, Math.max(cap, legal)) + days, legal + legal_days]
        : [held - days, Math.max(0, legal - days)];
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
        annual_days: fc.nat(30),
        grant_on: fc.constantFrom(...grantDays),
        pro_rata: fc.boolean(),
        carry_cap: fc.option(fc.nat(10)),
        follows_law: fc.boolean(),
      }),
      dateFrom('2010-01-01', 6400),
      fc.array(booking, {minLength: 8, maxLength: 20}),
      (terms, hire_date, bookings) => {
        const record: BalanceRecord = {
          earner: hiredOn(hire_date),
          begins: '2027-01-01',
          brought_in: false,
          terms: [{...terms, from_year: 0}],
          kept: [],
          advances: [],
          paid_out: [],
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
