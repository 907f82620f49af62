import * as z from 'zod';
import {addMonths, instantAt} from '../../../contract/dates.ts';
import {instant, text} from '../../../contract/fields.ts';
import {taskHeadings, type TaskHeading} from '../../../contract/task-import.ts';
import {defaultDueTime} from '../../../contract/tasks-dates.ts';
import {labelList, labelsFrom} from '../../../contract/tasks-labels.ts';
import {taskChanges} from '../../../contract/tasks.ts';
import {checkInput} from '../../../contract/validation.ts';
import {
  BadCell,
  readParagraphs,
  readText,
  readYesNo,
  textOf,
  type CellContext,
} from '../../platform/sheets/reading/cells.ts';
import {readDate, readTime} from '../../platform/sheets/reading/dates.ts';
import {columnKinds} from '../../platform/sheets/reading/headers.ts';
import type {Cell} from '../../platform/sheets/reading/lines.ts';
import {
  readSheet,
  type Reading,
  type SheetKind,
  type SheetRequest,
} from '../../platform/sheets/reading/read-sheet.ts';
import {timeSheetName} from '../tasks/sheet-names.ts';

/** People, the project, the status and the priority are still as they were written. */
const taskFields = z.object({
  title: taskChanges.shape.title.unwrap(),
  description: taskChanges.shape.description,
  assignees: text(5000).optional(),
  due: instant.optional(),
  project: text(120).optional(),
  status: text(120).optional(),
  priority: text(120).optional(),
  labels: labelList.default([]),
  key: text(120).optional(),
  archived: z.boolean().optional(),
  completed: z.boolean().optional(),
});

export type TaskFields = z.output<typeof taskFields>;

const withOffset = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d[\d:.]* ?(Z|[+-]\d\d:?\d\d)$/;

/** A time without a zone is the organisation's. Midnight is how programs write "no time". */
function readDue(
  cell: Cell,
  context: CellContext,
): string | undefined | BadCell {
  const exact =
    withOffset.test(textOf(cell)) && new Date(textOf(cell)).toJSON();
  if (exact) {
    return exact;
  }
  // Unlike a birth date, a due date with a two-digit year may lie well ahead.
  const date = readDate(cell, {
    ...context,
    today: addMonths(context.today, 30 * 12),
  });
  if (typeof date !== 'string') {
    return date;
  }
  const time = readTime(cell);
  return time instanceof BadCell
    ? time
    : instantAt(
        date,
        time === '00:00' ? defaultDueTime : time,
        context.timeZone,
      );
}

/** A spreadsheet may write 2 as 2,0. */
function readPriority(cell: Cell): string | BadCell {
  const number = Number(textOf(cell).replace(',', '.'));
  return Number.isInteger(number) ? String(number) : readText(cell);
}

const taskSheet: SheetKind<TaskHeading, TaskFields> = {
  columns: columnKinds(taskHeadings, {
    title: {
      synonyms:
        'summary|card name|task name|task title|gorev adi|gorev basligi|ozet|kart adi',
      vague: 'task|name|subject|gorev|is|konu|yapilacak is',
      read: readText,
    },
    assignees: {
      synonyms:
        'assignees|assigned to|members|assignee email|responsible|sorumlular|sorumlu kisi|atanan|atanan kisi|gorevli|uyeler',
      vague: 'owner',
      read: readText,
    },
    due: {
      synonyms:
        'due date|deadline|termin|termin tarihi|teslim tarihi|son teslim tarihi',
      vague: 'end date|bitis tarihi',
      read: readDue,
      isDate: true,
    },
    project: {
      synonyms: 'project name|board name|proje adi|pano adi',
      vague: 'board|pano',
      read: readText,
    },
    status: {
      synonyms: 'durumu',
      vague: 'list name|list|liste adi|liste',
      read: readText,
    },
    priority: {synonyms: 'onceligi', read: readPriority},
    description: {
      synonyms: 'card description|details|kart aciklamasi',
      vague: 'notes|not|notlar',
      read: readParagraphs,
    },
    labels: {
      synonyms: 'label|tags|etiket',
      several: 'all',
      read: cell => labelsFrom(textOf(cell)),
    },
    key: {
      synonyms: 'number|numara|issue key|card id|task number|gorev no',
      vague: 'key|id|no',
      several: 'first',
      read: readText,
    },
    archived: {synonyms: '', read: readYesNo},
    completed: {synonyms: 'due complete', read: readYesNo},
  }),
  required: [['title']],
  otherSheets: [timeSheetName],
  check: (values, {language}) => checkInput(taskFields, values, language),
};

export function readTaskSheet(
  request: SheetRequest,
): Promise<Reading<TaskFields>> {
  return readSheet(taskSheet, request);
}
