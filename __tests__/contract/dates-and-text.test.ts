import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  addDays,
  addMonths,
  instantAt,
  wallClock,
} from '../../contract/dates.ts';
import {compareNames, fold, searchMatcher} from '../../contract/text.ts';

const seeded = {seed: 1, numRuns: 500};

test('a wall-clock time survives the trip through an instant in any zone', () => {
  const zone = fc.constantFrom(
    'Europe/Istanbul',
    'America/Los_Angeles',
    'Pacific/Kiritimati',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
  );
  const minute = fc.integer({min: 0, max: 3 * 365 * 24 * 60});
  fc.assert(
    fc.property(zone, minute, (timeZone, minutes) => {
      const shown = wallClock(
        new Date(Date.UTC(2026, 0, 1, 0, minutes)),
        timeZone,
      );
      assert.deepEqual(
        wallClock(instantAt(shown.date, shown.time, timeZone), timeZone),
        shown,
      );
    }),
    seeded,
  );
});

test('a time that the clocks skip moves forwards', () => {
  assert.equal(
    instantAt('2027-03-28', '02:30', 'Europe/Berlin'),
    '2027-03-28T01:30:00.000Z',
  );
});

test('date arithmetic keeps to the ends of months and years', () => {
  assert.deepEqual(
    [
      addMonths('2027-01-31', 1),
      addMonths('2028-01-31', 1),
      addMonths('2027-01-15', -2),
      addDays('2027-12-31', 1),
    ],
    ['2027-02-28', '2028-02-29', '2026-11-15', '2028-01-01'],
  );
});

test('names sort as Turkish dictionaries sort them', () => {
  const name = fc.string({
    unit: fc.constantFrom(...'abcçgğhıijoöpsştuüzCÇIİŞ '),
    maxLength: 6,
  });
  const dictionary = new Intl.Collator('tr', {sensitivity: 'base'});
  fc.assert(
    fc.property(name, name, (a, b) => {
      assert.equal(compareNames(a, b), dictionary.compare(a, b));
    }),
    seeded,
  );
});

test('a search needs every word, in any order, case or marks', () => {
  const hits = ['YILDIZ çağ', 'cagri yildiz', 'ÇAĞRI', 'cagri kaya'].map(
    query => searchMatcher(query)(fold('Çağrı Yıldız')),
  );
  assert.deepEqual(hits, [true, true, true, false]);
});
