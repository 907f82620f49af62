import * as z from 'zod';
import {addDays} from '../../../contract/dates.ts';
import {date, text} from '../../../contract/fields.ts';
import {
  leaveHeadings,
  type LeaveHeading,
} from '../../../contract/leave-import.ts';
import {halfDays} from '../../../contract/leave-types.ts';
import {fold} from '../../../contract/text.ts';
import {checkInput} from '../../../contract/validation.ts';
import {readDays, readText} from '../../platform/sheets/reading/cells.ts';
import {readDate} from '../../platform/sheets/reading/dates.ts';
import {columnKinds} from '../../platform/sheets/reading/headers.ts';
import {
  readSheet,
  type Reading,
  type SheetKind,
  type SheetRequest,
  type Values,
} from '../../platform/sheets/reading/read-sheet.ts';
import {fullName, personColumns} from '../sheet-import/person-columns.ts';

/** The person, the type and the status are still as they were written. */
const leaveFields = z.object({
  display_name: text(250).optional(),
  staff_no: text(40).optional(),
  national_id: text(20)
    .overwrite(value => value.replace(/\s/g, ''))
    .optional(),
  email: text(254).overwrite(fold).optional(),
  type: text(120).default(''),
  status: text(120).optional(),
  start: date,
  end: date,
  days: halfDays.optional(),
  note: text(1000).optional(),
});

export type LeaveFields = z.output<typeof leaveFields>;

/** The day of return is not a day of leave. Only a day or less needs no end. */
function lastDay({start, end, back, days}: Values<LeaveHeading>): unknown {
  if (!end && typeof back === 'string') {
    return back === start ? start : addDays(back, -1);
  }
  return end ?? (Number(days) <= 1 ? start : undefined);
}

const leaveSheet: SheetKind<LeaveHeading, LeaveFields> = {
  columns: columnKinds(leaveHeadings, {
    ...personColumns,
    type: {
      synonyms: 'time off type|absence type|izin tipi|izin cinsi|izin adi',
      vague: 'type|tur|turu|tip',
      read: readText,
    },
    start: {
      synonyms:
        'start|start date|from|from date|leave start|baslangic tarihi|baslama tarihi|izin baslangic|izin baslangici|izin baslangic tarihi|izin baslama tarihi|izne baslama tarihi|izne cikis tarihi',
      vague: 'date|tarih|izin tarihi',
      read: readDate,
      isDate: true,
    },
    end: {
      synonyms:
        'end|end date|to|to date|until|leave end|bitis tarihi|izin bitis|izin bitisi|izin bitis tarihi',
      read: readDate,
      isDate: true,
    },
    back: {
      synonyms:
        'return date|donus tarihi|ise donus tarihi|izinden donus tarihi|isbasi tarihi',
      read: readDate,
      isDate: true,
    },
    days: {
      synonyms:
        'number of days|total leave days|leave days|gun sayisi|izin gunu|izin gun sayisi|izin suresi',
      vague: 'duration|sure|kullanilan|kullanilan izin',
      read: readDays,
    },
    note: {
      synonyms: 'notes|description|reason|aciklama',
      several: 'first',
      read: readText,
    },
    status: {synonyms: 'durumu|onay durumu', read: readText},
  }),
  required: [
    ['display_name', 'first_name', 'staff_no', 'national_id', 'email'],
    ['start'],
    ['end', 'back', 'days'],
  ],
  otherSheets: [],
  check: (values, {language}) =>
    checkInput(
      leaveFields,
      {...values, display_name: fullName(values), end: lastDay(values)},
      language,
    ),
};

export function readLeaveSheet(
  request: SheetRequest,
): Promise<Reading<LeaveFields>> {
  return readSheet(leaveSheet, request);
}
