import * as z from 'zod';
import {flag} from './fields.ts';

// What the imports of people, leave and tasks have in common.

export const importLimits = {
  rows: 50_000,
  bytes: 20 * 1024 * 1024,
  unpackedBytes: 200 * 1024 * 1024,
  /** How many problems, questions and records a report lists. */
  listed: 200,
};

export const importUpload = {maxBytes: importLimits.bytes, maxFiles: 1};

function parsed(value: unknown): unknown {
  try {
    return typeof value === 'string' ? JSON.parse(value) : value;
  } catch {
    return value;
  }
}

/** A list or an object, which a multipart form carries as JSON. */
function json<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodType<z.output<Schema>, z.input<Schema>> {
  return z.preprocess(parsed, schema) as z.ZodType<
    z.output<Schema>,
    z.input<Schema>
  >;
}

export const dateOrders = ['day_first', 'month_first'] as const;

export type DateOrder = (typeof dateOrders)[number];

export const importInput = z.object({
  dry_run: flag.default(false),
  /** The names of the sheets to read. */
  sheets: json(z.array(z.string()).min(1)).optional(),
  /** What a column holds, by its title. Null leaves the column out. */
  columns: json(z.record(z.string(), z.string().nullable())).optional(),
  /** How to read 03/04/2027. */
  date_order: z.enum(dateOrders).optional(),
  /** By the key of a question in the preview. */
  answers: json(z.record(z.string(), z.string())).optional(),
});

export type ImportInput = z.output<typeof importInput>;

export type ImportChoices = Omit<ImportInput, 'dry_run'>;

const layout = z.object({
  /** The sheets that have anything in them. A CSV file has none. */
  sheets: z.array(
    z.object({name: z.string(), rows: z.number(), read: z.boolean()}),
  ),
  columns: z.array(
    z.object({
      title: z.string(),
      holds: z.string().nullable(),
      example: z.string(),
    }),
  ),
  /** Present if the file has dates such as 03/04/2027. */
  slashed_date: z
    .object({example: z.string(), order: z.enum(dateOrders).nullable()})
    .nullable(),
});

/** How the file was understood. A refusal that a choice would lift has it as `details`. */
export type SheetLayout = z.output<typeof layout>;

export const rowPlace = z.object({
  /** Null unless several sheets are read. */
  sheet: z.string().nullable(),
  /** As the spreadsheet numbers it. */
  row: z.number(),
});

export type RowPlace = z.output<typeof rowPlace>;

const problem = rowPlace.extend({
  /** The header as the file spells it, or null for the whole row. */
  column: z.string().nullable(),
  message: z.string(),
  /** The key of the question whose answer would settle it. */
  question: z.string().optional(),
});

export type ImportProblem = z.output<typeof problem>;

const question = z.object({
  key: z.string(),
  text: z.string(),
  options: z.array(z.object({value: z.string(), label: z.string()})),
  answer: z.string().nullable(),
});

export type ImportQuestion = z.output<typeof question>;

export const sheetReport = z.object({
  dry_run: z.boolean(),
  added: z.number(),
  /** Rows that are saved already. */
  unchanged: z.number(),
  problem_count: z.number(),
  problems: z.array(problem),
  questions: z.array(question),
  ignored_columns: z.array(z.string()),
  layout,
});

export type SheetReport = z.output<typeof sheetReport>;
