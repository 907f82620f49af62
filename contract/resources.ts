import * as z from 'zod';
import type {OwnerType} from './attachments.ts';
import {editEndpoint, type EditEndpoint, type FieldValues} from './edits.ts';
import {endpoint, type Endpoint} from './endpoint.ts';
import type {Topic} from './events.ts';
import {fieldLabels} from './field-labels.ts';
import {
  byId,
  id,
  instant,
  nothing,
  pageOf,
  paging,
  type Page,
  type Paging,
} from './fields.ts';
import type {Phrase} from './language.ts';
import type {Role} from './roles.ts';

export const statusNames = {
  new: {en: 'New', tr: 'Yeni'},
  in_review: {en: 'In review', tr: 'İnceleniyor'},
  accepted: {en: 'Accepted', tr: 'Kabul edildi'},
  declined: {en: 'Declined', tr: 'Uygun bulunmadı'},
  planned: {en: 'Planned', tr: 'Planlandı'},
  completed: {en: 'Completed', tr: 'Tamamlandı'},
  cancelled: {en: 'Cancelled', tr: 'İptal edildi'},
  open: {en: 'Open', tr: 'Açık'},
  in_progress: {en: 'In progress', tr: 'Devam ediyor'},
  resolved: {en: 'Resolved', tr: 'Çözüldü'},
  closed: {en: 'Closed', tr: 'Kapandı'},
  in_use: {en: 'In use', tr: 'Kullanımda'},
  in_repair: {en: 'In repair', tr: 'Onarımda'},
  returned: {en: 'Returned', tr: 'İade edildi'},
  draft: {en: 'Draft', tr: 'Taslak'},
  submitted: {en: 'Submitted', tr: 'Gönderildi'},
} satisfies Record<string, Phrase>;

export type Status = keyof typeof statusNames;

/** A field's schema also describes replies, so its result needs a type. */
export const storedInstant = instant.pipe(z.string());

/** Upcoming is what has not ended before today, soonest first. Past is the rest, latest first. */
export const whenFilter = {when: z.enum(['upcoming', 'past']).optional()};

const entry = z.object({
  id,
  created_at: z.string(),
  /** The fields that the caller may change now. */
  may_edit: z.array(z.string()),
  may_remove: z.boolean(),
});

export type Entry = z.output<typeof entry>;

type Members = 'member' | readonly Role[];
type Shape = Record<string, z.ZodType>;
type Empty = Record<never, never>;
type In<Of extends Shape> = z.input<z.ZodObject<Of, z.core.$strip>>;
type Out<Of extends Shape> = z.output<z.ZodObject<Of, z.core.$strip>>;

interface Files {
  owner_type: OwnerType;
  /** What those who see a record but cannot remove it may do with its files. */
  others: 'read' | 'attach';
}

interface Declaration<Fields, Later, Shown, Filters> {
  path: string;
  /** In the plural, for the API's description. */
  name: string;
  topics: Topic[];
  /** Who may create and remove. The server's rules narrow it by record. */
  writers: Members;
  /** Who may change records, if not the writers alone. */
  editors?: Members;
  fields: Fields;
  /** Fields that start at their default, and that only a change can set. */
  later?: Later;
  /** What the server adds to a record. */
  shown?: Shown;
  filters?: Filters;
  labels: NoInfer<
    Record<Exclude<keyof (Fields & Later), keyof typeof fieldLabels>, Phrase> &
      Partial<typeof fieldLabels>
  >;
  files?: Files;
}

export interface ResourceTypes {
  /** What creating takes. */
  draft: object;
  /** Every field that someone can set. */
  values: object;
  item: Entry;
  filters: object;
}

type Call<Input, Reply, Parsed = Input> = Endpoint<
  z.ZodType<Parsed, Input>,
  z.ZodType<Reply>,
  Members
>;

type Edit<T extends ResourceTypes> = Partial<T['values']> & {
  id: string;
  base?: FieldValues;
};

/** A plain kind of record: its five endpoints, and what a form needs. */
export interface Resource<T extends ResourceTypes> {
  list: Call<
    Partial<Paging> & T['filters'],
    Page<T['item']>,
    Paging & T['filters']
  >;
  get: Call<{id: string}, T['item']>;
  create: Call<T['draft'], T['item']>;
  update: EditEndpoint<
    z.ZodType<Edit<T>, Edit<T>>,
    z.ZodType<T['item']>,
    Members
  >;
  remove: Call<{id: string}, object>;
  /** Checks a whole record, and fills in its defaults. */
  values: z.ZodType<T['values'], Record<string, unknown>>;
  /** The fields that creating takes, and those that it does not. */
  fields: Shape;
  later: Shape;
  itemKeys: string[];
  labels: Record<string, Phrase>;
  files?: Files;
}

export type TypesOf<Api> = Api extends Resource<infer T> ? T : never;
export type ItemOf<Api> = TypesOf<Api>['item'];
export type ValuesOf<Api> = TypesOf<Api>['values'];

/** A change must leave a field that it does not name alone, not reset it. */
function withoutDefaults(shape: Shape): Shape {
  return Object.fromEntries(
    Object.entries(shape).map(([name, field]) => [
      name,
      field instanceof z.ZodDefault ? (field.unwrap() as z.ZodType) : field,
    ]),
  );
}

function build(
  declared: Declaration<Shape, Shape, Shape, Shape>,
): Resource<ResourceTypes> {
  const {path, name, topics, writers, fields, later = {}, files} = declared;
  const labels = {...fieldLabels, ...declared.labels};
  const settable = withoutDefaults({...fields, ...later});
  const item = z.object({...settable, ...declared.shown, ...entry.shape});
  const all = {path, topics, labels};
  const one = {...all, path: `${path}/:id`, input: byId, reply: item};
  return {
    list: endpoint({
      ...all,
      method: 'GET',
      summary: `The ${name} that I may see`,
      access: 'member',
      input: z.object({...declared.filters, ...paging.shape}),
      reply: pageOf(item),
    }),
    get: endpoint({
      ...one,
      method: 'GET',
      summary: `One of the ${name}`,
      access: 'member',
    }),
    create: endpoint({
      ...all,
      method: 'POST',
      summary: `Add to the ${name}`,
      access: writers,
      input: z.object(fields),
      reply: item,
    }),
    update: editEndpoint({
      ...one,
      method: 'PATCH',
      summary: `Change the given fields of one of the ${name}`,
      access: declared.editors ?? writers,
      input: z.object({...z.object(settable).partial().shape, id}),
    }),
    remove: endpoint({
      ...one,
      method: 'DELETE',
      summary: `Remove one of the ${name}`,
      access: writers,
      reply: nothing,
    }),
    values: z.object({...fields, ...later}),
    itemKeys: Object.keys(item.shape),
    ...{fields, later, labels, files},
  };
}

export function resource<
  Fields extends Shape,
  Later extends Shape = Empty,
  Shown extends Shape = Empty,
  Filters extends Shape = Empty,
>(
  declared: Declaration<Fields, Later, Shown, Filters>,
): Resource<{
  draft: In<Fields>;
  values: Out<Fields & Later>;
  item: Entry & Out<Fields & Later & Shown>;
  filters: keyof Filters extends never ? Empty : Out<Filters>;
}> {
  // The schemas are put together at run time, where their types are lost.
  return build(declared as Parameters<typeof build>[0]) as never;
}

export function fileAccess(
  {others}: Files,
  {may_remove}: Pick<Entry, 'may_remove'>,
): 'read' | 'attach' | 'manage' {
  return may_remove ? 'manage' : others;
}
