import type {
  Chain,
  ChainLink,
  LeaveChain,
} from '../../../contract/approval-chains.ts';
import type {SubjectType} from '../../../contract/approvals.ts';
import type {Phrase} from '../../../contract/language.ts';
import type {
  MemberReading,
  MemberWriting,
  Reading,
} from '../../platform/context.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import {managerAlone} from './plan.ts';

const findChain = prepared(
  (db, param: Params<{org_id: string; subject_type: SubjectType}>) =>
    db
      .selectFrom('approval_chains')
      .select('steps')
      .where('org_id', '=', param('org_id'))
      .where('subject_type', '=', param('subject_type')),
);

const findLeaveChain = prepared(
  (db, param: Params<{org_id: string; leave_type_id: string}>) =>
    db
      .selectFrom('leave_chains')
      .select('steps')
      .where('org_id', '=', param('org_id'))
      .where('leave_type_id', '=', param('leave_type_id')),
);

/** A leave type's own chain comes before the general one. */
export async function chainOf(
  {db}: Reading,
  org_id: string,
  subject_type: SubjectType,
  leave_type_id?: string,
): Promise<ChainLink[]> {
  const [own] = leave_type_id
    ? await findLeaveChain(db, {org_id, leave_type_id})
    : [];
  const chain = own ?? (await findChain(db, {org_id, subject_type}))[0];
  return chain?.steps ?? managerAlone;
}

export async function writeChain(
  {db, caller}: MemberWriting,
  chain: Chain,
): Promise<void> {
  await db
    .insertInto('approval_chains')
    .values({...chain, org_id: caller.org_id})
    .onConflict(conflict =>
      conflict
        .columns(['org_id', 'subject_type'])
        .doUpdateSet({steps: chain.steps}),
    )
    .execute();
}

export function loadLeaveChains({
  db,
  caller,
}: MemberReading): Promise<LeaveChain[]> {
  return db
    .selectFrom('leave_chains')
    .select(['leave_type_id', 'steps'])
    .where('org_id', '=', caller.org_id)
    .orderBy('leave_type_id')
    .execute();
}

export async function writeLeaveChain(
  {db, caller}: MemberWriting,
  chain: LeaveChain,
): Promise<void> {
  await db
    .insertInto('leave_chains')
    .values({...chain, org_id: caller.org_id})
    .onConflict(conflict =>
      conflict.column('leave_type_id').doUpdateSet({steps: chain.steps}),
    )
    .execute();
}

/** Undefined when the type had no chain of its own. */
export function deleteLeaveChain(
  {db, caller}: MemberWriting,
  leave_type_id: string,
): Promise<LeaveChain | undefined> {
  return db
    .deleteFrom('leave_chains')
    .where(eb => eb.and({org_id: caller.org_id, leave_type_id}))
    .returning(['leave_type_id', 'steps'])
    .executeTakeFirst();
}

export async function findLeaveTypeName(
  {db, caller}: MemberReading,
  id: string,
): Promise<Phrase | undefined> {
  const type = await db
    .selectFrom('leave_types')
    .select('names')
    .where(eb => eb.and({org_id: caller.org_id, id}))
    .executeTakeFirst();
  return type?.names;
}
