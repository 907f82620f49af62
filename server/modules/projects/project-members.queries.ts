import {sql, type Expression, type RawBuilder} from 'kysely';
import type {Reading, Writing} from '../../platform/context.ts';
import {insertRows} from '../../platform/db/insert-rows.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';

export function projectsJoinedBy(
  memberId: string | Expression<string>,
): RawBuilder<string> {
  return sql`select project_id from project_members where member_id = ${memberId}`;
}

const selectMembers = prepared((db, param: Params<{id: string}>) =>
  db
    .selectFrom('project_members')
    .select(['project_id', 'member_id'])
    .where('project_id', '=', param('id'))
    .orderBy('member_id'),
);

export async function membersOfProjects(
  {db}: Reading,
  projectIds: string[],
): Promise<{project_id: string; member_id: string}[]> {
  const rows = [];
  for (const id of new Set(projectIds)) {
    rows.push(...(await selectMembers(db, {id})));
  }
  return rows;
}

export async function writeMembers(
  {db}: Writing,
  org_id: string,
  project_id: string,
  memberIds: string[],
): Promise<void> {
  await db
    .deleteFrom('project_members')
    .where('project_id', '=', project_id)
    .execute();
  await insertRows(
    db,
    'project_members',
    memberIds.map(member_id => ({project_id, member_id, org_id})),
  );
}
