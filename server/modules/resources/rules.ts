import type {Expression, SqlBool} from 'kysely';
import type {Phrase} from '../../../contract/language.ts';
import type {Entry, ResourceTypes} from '../../../contract/resources.ts';
import type {
  Caller,
  MemberReading,
  MemberWriting,
} from '../../platform/context.ts';
import type {Tables} from '../../platform/db/tables.ts';
import type {Revision} from '../../platform/module.ts';
import type {Stored} from '../../schema/tables/resources.ts';

type Field<T extends ResourceTypes> = keyof T['values'] & string;

/** Where a resource's rows are, and who sees them. */
export interface Placement<Row> {
  table: keyof Tables;
  /** Lists are in the order of this text. By default, of creation. */
  sortKey?(row: Row): string;
  /** Lists run from the greatest key down, unless this is set. */
  ascending?: true;
  /** Membership ids, roles or "everyone". Without it, every member sees all. */
  viewers?(row: Row): (string | null)[];
  /** The viewers' managers and heads see it too, whoever they are at the time. */
  andTheirManagers?: true;
}

/** What is particular to one resource. Hooks run in the write's transaction. */
export interface Rules<T extends ResourceTypes, Row> extends Placement<Row> {
  where?(context: MemberReading, filters: T['filters']): Expression<SqlBool>;
  /** When a row is over, for a resource that has `whenFilter`. */
  endsAt?: Expression<string>;
  /** Further columns that follow from a change. */
  follows?(
    tx: MemberWriting,
    change: Required<Revision<Row>>,
  ): Partial<Row> | Promise<Partial<Row>>;
  /** The columns of a new row that the server sets. */
  initial?(tx: MemberWriting): Omit<Row, keyof Stored | keyof T['values']>;
  /** Fields that name members, who must be active here when they are chosen. */
  members?: Field<T>[];
  /** For someone who sees the row. By default, writers may do everything. */
  rights?(
    caller: Caller,
    row: Row,
  ): {edit: boolean | Field<T>[]; remove: boolean};
  /** In place of `rights`: who alone changes it, and what others may do once they have left. */
  keeper?: {of(row: Row): string; thenOthers: {edit: boolean; remove: boolean}};
  /** What nobody can change any more, and why. All fields, if none is named. */
  fixed?(
    context: MemberReading,
    row: Row,
  ): {fields?: Field<T>[]; reason: Phrase} | undefined;
  /** Throws a refusal if the row may not be saved like this. */
  check?(tx: MemberWriting, revision: Revision<Row>): void | Promise<void>;
  saved?(tx: MemberWriting, revision: Revision<Row>): Promise<void>;
  removing?(tx: MemberWriting, row: Row): Promise<void>;
  /** Runs once the row and its notifications are gone. */
  removed?(tx: MemberWriting, row: Row): Promise<void>;
  /** Loads, once for a whole page, the parts of a reply that are no column. */
  derive?(
    context: MemberReading,
    rows: Row[],
  ): Promise<(row: Row) => Omit<T['item'], keyof Row | keyof Entry>>;
}

export function isAdministrator(caller: Caller): boolean {
  return caller.roles.includes('admin');
}

/** A sort key that lists what is still open first, and the latest first. */
export function openFirst(row: Stored, isOpen: boolean): string {
  return `${Number(isOpen)} ${row.created_at}`;
}
