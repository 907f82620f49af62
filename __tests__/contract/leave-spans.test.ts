import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {addDays} from '../../contract/dates.ts';
import {countLeave, workCalendar} from '../../contract/leave-count.ts';
import {spanAround, spanOf, spansOverlap} from '../../contract/leave-spans.ts';

const calendar = workCalendar(
  [1, 2, 3, 4, 5],
  [{date: '2027-10-28', names: {en: 'Eve', tr: 'Arife'}, half_day: true}],
);

const spans = fc
  .record({
    first: fc.nat(12),
    length: fc.nat(6),
    from_noon: fc.boolean(),
    half_day: fc.boolean(),
  })
  .map(({first, length, ...parts}) =>
    spanOf({
      start: addDays('2027-10-20', first),
      end: addDays('2027-10-20', first + length),
      ...parts,
    }),
  );

test('leave and the sickness that overlaps it cost each half day once', () => {
  fc.assert(
    fc.property(spans, spans, (annual, sick) => {
      const left = countLeave({...annual, covered_by: [sick]}, calendar).days;
      if (spansOverlap(annual, sick)) {
        const together = countLeave(spanAround(annual, sick), calendar).days;
        assert.equal(left + countLeave(sick, calendar).days, together);
      } else {
        assert.equal(left, countLeave(annual, calendar).days);
      }
    }),
    {seed: 1, numRuns: 500},
  );
});
