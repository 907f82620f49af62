import type {Reading, Writing} from '../../platform/context.ts';
import type {SecondFactorRow} from '../../schema/tables/accounts.ts';
import {hasRole} from '../members/members.queries.ts';

export function findFactor(
  {db}: Reading,
  userId: string,
): Promise<SecondFactorRow | undefined> {
  return db
    .selectFrom('second_factors')
    .selectAll()
    .where('user_id', '=', userId)
    .executeTakeFirst();
}

export async function insertFactor(
  {db}: Writing,
  row: SecondFactorRow,
): Promise<void> {
  await db.insertInto('second_factors').values(row).execute();
}

export async function updateFactor(
  {db}: Writing,
  userId: string,
  changes: Partial<SecondFactorRow>,
): Promise<void> {
  await db
    .updateTable('second_factors')
    .set(changes)
    .where('user_id', '=', userId)
    .execute();
}

export async function deleteFactor(
  {db}: Writing,
  userId: string,
): Promise<void> {
  await db.deleteFrom('second_factors').where('user_id', '=', userId).execute();
}

export async function isRequiredOf(
  {db}: Reading,
  userId: string,
): Promise<boolean> {
  const rules = await db
    .selectFrom('memberships as m')
    .innerJoin('second_factor_rules as r', 'r.org_id', 'm.org_id')
    .select('r.org_id')
    .where('m.user_id', '=', userId)
    .where('m.active', '=', true)
    .where(hasRole('admin'))
    .execute();
  return rules.length > 0;
}

export async function hasRule({db}: Reading, orgId: string): Promise<boolean> {
  const rules = await db
    .selectFrom('second_factor_rules')
    .selectAll()
    .where('org_id', '=', orgId)
    .execute();
  return rules.length > 0;
}

export async function insertRule({db}: Writing, org_id: string): Promise<void> {
  await db.insertInto('second_factor_rules').values({org_id}).execute();
}

export async function deleteRule({db}: Writing, orgId: string): Promise<void> {
  await db
    .deleteFrom('second_factor_rules')
    .where('org_id', '=', orgId)
    .execute();
}

export function administratorsWithoutFactor(
  {db}: Reading,
  orgId: string,
): Promise<{user_id: string; display_name: string}[]> {
  return db
    .selectFrom('memberships as m')
    .innerJoin('users as u', 'u.id', 'm.user_id')
    .leftJoin('second_factors as f', 'f.user_id', 'u.id')
    .select(['u.id as user_id', 'm.display_name'])
    .where('m.org_id', '=', orgId)
    .where('m.active', '=', true)
    .where(hasRole('admin'))
    .where('f.user_id', 'is', null)
    .orderBy('m.sort_name')
    .execute();
}
