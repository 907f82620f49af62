import {addDays} from '../../../contract/dates.ts';

// The words in which the route examples are written. A function anywhere in an
// example is a blank, which the office fills each time the example is used.

export const members = ['owner', 'colleague', 'manager', 'admin', 'quality'];
export const accounts = [...members, 'leaver', 'outsider'];
export const signedOut = ['anonymous', 'signedOutLeaver'];
export const anyone = [...accounts, ...signedOut];
export const admin = ['admin'];
export const owner = ['owner'];
export const ownerAndAdmin = ['owner', 'admin'];
export const team = ['owner', 'manager'];
export const teamAndAdmin = [...team, 'admin'];

export interface Example {
  /** Who may make this call. The first of them makes the example's records. */
  who: string[];
  input?: object;
  files?: object[];
  /** The reply holds this record for those who may see it, and only for them. */
  shows?: string;
  /** The call can end its session, or stand in the way of its caller's next. */
  disruptive?: true;
  /** Spoilt calls leave their caller with a second factor or many tokens, so each gets a new caller. */
  changesSignIn?: true;
}

/** By "METHOD /path", which a word or two may follow to tell variants apart. */
export type Examples = Record<string, Example>;

export interface RecordKind {
  /** The example that makes one, and what differs from it. */
  from: string;
  with?: object;
  /** Who may ever see its secret text. Without it, every member. */
  seenBy?: string[];
  /** A further example to run, with the new record's id. */
  then?: string;
  /** A request that the manager approves at once. */
  approved?: true;
}

export type RecordKinds = Record<string, RecordKind>;

export const person = (name: string) => call => call.office.people[name].id;

/** The id, or another part, of the office's one record of that kind. */
export const the =
  (kind: string, part = record => record.id) =>
  async call =>
    part(await call.office.the(kind));

/** The same for a new record, which the call may use up. */
export const fresh =
  (kind: string, part = record => record.id) =>
  async call =>
    part(await call.office.make(kind));

/** In a record that the office makes, a text that gives its kind away. */
export const secret = call =>
  call.kind ? call.office.secretOf(call.kind) : 'Example';

export const unique = (prefix: string) => call => `${prefix}${call.serial}`;

/** A day of a week that no other call has; 0 is its Monday. */
export const weekday = (day: number) => call =>
  addDays('2027-02-08', call.serial * 7 + day);

export const atHour = (hour: number) => call =>
  `${weekday(0)(call)}T${hour}:00:00Z`;

export const month = ({serial}) =>
  `${1901 + Math.floor(serial / 12)}-${String((serial % 12) + 1).padStart(2, '0')}`;

export const pdf = {name: 'payslip.pdf', content: call => call.office.pdf};
