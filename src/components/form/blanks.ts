import type * as z from 'zod';

const blanks = [null, '', undefined];

const isBlank = (value: unknown): boolean =>
  typeof value === 'string' ? !value.trim() : (value ?? null) === null;

/**
 * Gives each field that was left empty the form that the schema takes for
 * "nothing": null, empty text, or absence. A required field ends up absent.
 */
export function settleBlanks<Values extends Record<string, unknown>>(
  schema: z.ZodType,
  values: Values,
): Values {
  const settled: Record<string, unknown> = {...values};
  for (const blank of blanks) {
    for (const {path} of schema.safeParse(settled).error?.issues ?? []) {
      const name = String(path[0]);
      if (name in settled && isBlank(settled[name])) {
        settled[name] = blank;
      }
    }
  }
  return settled as Values;
}
