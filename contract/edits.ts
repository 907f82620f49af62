import * as z from 'zod';
import type {Endpoint} from './endpoint.ts';
import type {Access} from './roles.ts';

export const changedMeanwhile = {
  en: 'Someone else changed this meanwhile, so your change was not saved.',
  tr: 'Bu arada başka biri kaydı değiştirdiği için değişikliğiniz kaydedilmedi.',
};

export type FieldValues = Record<string, unknown>;

/** One field, as an edit's author saw it, as they want it, and as it is now. */
export interface Versions<Value = unknown> {
  base: Value;
  mine: Value;
  theirs: Value;
}

/** The value for a field that someone else changed too, or `undefined` for a clash. */
export type MergeRule = (versions: Versions) => unknown;

function withSortedKeys(_: string, value: unknown): unknown {
  return value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(
        Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)),
      )
    : value;
}

const textOf = (value: unknown): string =>
  JSON.stringify(value ?? null, withSortedKeys);

export function isSameValue(a: unknown, b: unknown): boolean {
  return a === b || textOf(a) === textOf(b);
}

/** Equal items are numbered, so that two findings with the same words stay two. */
function byKey(list: unknown[]): Map<string, unknown> {
  const counts = new Map<string, number>();
  return new Map(
    list.map(item => {
      const text = textOf(item);
      counts.set(text, (counts.get(text) ?? 0) + 1);
      return [`${counts.get(text)} ${text}`, item];
    }),
  );
}

/** Each side's additions and removals hold. My order holds only if I changed it. */
function mergeLists(lists: Versions<unknown[]>): unknown[] {
  const base = byKey(lists.base);
  const mine = byKey(lists.mine);
  const theirs = byKey(lists.theirs);
  const isReordered = !isSameValue(
    [...mine.keys()].filter(key => base.has(key)),
    [...base.keys()].filter(key => mine.has(key)),
  );
  const all = new Map(
    isReordered ? [...mine, ...theirs] : [...theirs, ...mine],
  );
  return [...all]
    .filter(([key]) => !base.has(key) || (mine.has(key) && theirs.has(key)))
    .map(([, item]) => item);
}

/** For a list that means something only as a whole, such as a chain of approvers. */
export const asOneValue: MergeRule = ({base, mine, theirs}) =>
  isSameValue(mine, base) ? theirs : undefined;

const usualRule: MergeRule = ({base, mine, theirs}) =>
  Array.isArray(base) && Array.isArray(mine) && Array.isArray(theirs)
    ? mergeLists({base, mine, theirs})
    : asOneValue({base, mine, theirs});

function isShallow(value: unknown, levels: number): boolean {
  return (
    typeof value !== 'object' ||
    value === null ||
    (levels > 0 &&
      Object.values(value).every(inner => isShallow(inner, levels - 1)))
  );
}

// Not checked field by field: what someone saw may no longer be allowed.
const baseField = z
  .record(z.string(), z.unknown())
  .refine(values => isShallow(values, 5))
  .optional()
  .describe('The values that the sender saw in the fields that it changes');

type WithBase<Shape extends z.ZodRawShape> = z.ZodObject<
  Shape & {base: typeof baseField}
>;

/** An endpoint that changes a record which someone else may have changed too. */
export interface EditEndpoint<
  Input extends z.ZodType = z.ZodType,
  Reply extends z.ZodType = z.ZodType,
  Who extends Access = Access,
> extends Endpoint<Input, Reply, Who> {
  /** The schema of each field of the input, without `base`. */
  fields: Record<string, z.ZodType>;
  /** The fields that do not follow the usual rule. */
  merging: Record<string, MergeRule>;
}

/** Declares a PATCH, or a PUT of a whole record, and lets its input carry `base`. */
export function editEndpoint<
  Shape extends Record<string, z.ZodType>,
  Reply extends z.ZodType,
  const Who extends Access,
>({
  input,
  merging = {},
  ...declaration
}: Endpoint<z.ZodObject<Shape>, Reply, Who> & {
  merging?: Record<string, MergeRule>;
}): EditEndpoint<WithBase<Shape>, Reply, Who> {
  return {
    ...declaration,
    input: (input as z.ZodObject).safeExtend({base: baseField}) as never,
    fields: input.shape,
    merging,
  };
}

export interface MergedEdit<Changes> {
  /** What to apply. A field that clashes still has its author's value. */
  changes: Changes;
  /** The present value of each field that clashes. */
  clashes: FieldValues;
}

/** Fits an edit to the record as it is now. A field with no `base` is applied as given. */
export function mergeEdit<Input extends {base?: FieldValues}>(
  {fields, merging}: Pick<EditEndpoint, 'fields' | 'merging'>,
  {base: seen = {}, ...given}: Input,
  current: object,
): MergedEdit<Omit<Input, 'base'>> {
  const changes: FieldValues = {...given};
  const clashes: FieldValues = {};
  for (const [name, schema] of Object.entries(fields)) {
    const mine = changes[name];
    if (mine === undefined || seen[name] === undefined) {
      continue;
    }
    // An instant with an offset, or an id in capitals, is still the same value.
    const asInput = (value: unknown): unknown =>
      schema.safeParse(value).data ?? value;
    const base = asInput(seen[name]);
    const theirs = asInput(Reflect.get(current, name));
    if (isSameValue(theirs, base) || isSameValue(theirs, mine)) {
      continue;
    }
    const merged = (merging[name] ?? usualRule)({base, mine, theirs});
    // Two lists that are each allowed can together be too long, or empty.
    const isAllowed =
      merged !== undefined &&
      (isSameValue(merged, theirs) || schema.safeParse(merged).success);
    if (isAllowed) {
      changes[name] = asInput(merged);
    } else {
      clashes[name] = theirs;
    }
  }
  return {changes: changes as Omit<Input, 'base'>, clashes};
}

/** The `base` for an edit: what `seen` holds in each field that it sends. */
export function baseFor(changes: object, seen: object): FieldValues {
  return Object.fromEntries(
    Object.entries(seen).filter(
      ([name]) => name !== 'id' && Reflect.get(changes, name) !== undefined,
    ),
  );
}

/** What differs from the values that a form began with. */
export function changedFields<Values extends object>(
  before: Partial<Values>,
  after: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const field of Object.keys(after) as (keyof Values)[]) {
    if (!isSameValue(before[field], after[field])) {
      changes[field] = after[field];
    }
  }
  return changes;
}
