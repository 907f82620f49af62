import type {Reading, Writing} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import type {SubjectRow} from '../../schema/tables/identity-providers.ts';
import type {MemberRow} from '../../schema/tables/members.ts';

export function findSubject(
  {db}: Reading,
  key: Partial<SubjectRow>,
): Promise<SubjectRow | undefined> {
  return db
    .selectFrom('provider_subjects')
    .selectAll()
    .where(eb => eb.and(key))
    .executeTakeFirst();
}

export async function saveSubject(
  {db}: Writing,
  row: SubjectRow,
): Promise<void> {
  const {user_id, org_id, issuer, subject} = row;
  await db
    .deleteFrom('provider_subjects')
    .where(eb => eb.or([eb.and({user_id}), eb.and({org_id, issuer, subject})]))
    .execute();
  await db.insertInto('provider_subjects').values(row).execute();
}

export async function releaseSubjects(
  {db}: Writing,
  memberIds: string[],
): Promise<void> {
  for (const batch of batches(memberIds)) {
    await db
      .updateTable('provider_subjects')
      .set({released: true})
      .where(
        'user_id',
        'in',
        db
          .selectFrom('memberships')
          .select('user_id')
          .where('id', 'in', batch)
          .$narrowType<{user_id: string}>(),
      )
      .execute();
  }
}

export async function releaseEverySubject(
  {db}: Writing,
  orgId: string,
): Promise<void> {
  await db
    .updateTable('provider_subjects')
    .set({released: true})
    .where('org_id', '=', orgId)
    .execute();
}

export function findActiveMember(
  {db}: Reading,
  key: {org_id: string} & ({login: string} | {user_id: string}),
): Promise<MemberRow | undefined> {
  return db
    .selectFrom('memberships')
    .selectAll()
    .where(eb => eb.and({...key, active: true}))
    .executeTakeFirst();
}
