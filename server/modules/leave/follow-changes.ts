import {isDeepStrictEqual} from 'node:util';
import {dateIn, yearOf} from '../../../contract/dates.ts';
import type {Writing} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import type {Revision} from '../../platform/module.ts';
import type {OrganisationRow} from '../../schema/tables/organisations.ts';
import {tellMembers} from '../../platform/realtime/realtime.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';
import {everyMemberId} from './balance-facts.queries.ts';
import {addDefaultTypes} from './default-types.ts';
import {keepPastGrants, releaseGrants} from './kept-grants.ts';
import {followSpells} from './pay-out.ts';
import {recountLeave} from './recount.ts';

export async function followOrganisation(
  tx: Writing,
  {before, after}: Revision<OrganisationRow>,
): Promise<void> {
  if (!before) {
    await addDefaultTypes(tx, after);
  } else if (!isDeepStrictEqual(before.work_days, after.work_days)) {
    await keepPastGrants(
      tx,
      after.id,
      await everyMemberId(tx, after.id),
      facts => ({...facts, organisation_week: before.work_days}),
    );
    await recountLeave(tx, after.id);
  }
}

export async function followMembers(
  tx: Writing,
  orgId: string,
  revisions: Revision<MemberRow>[],
): Promise<void> {
  const changedIn = (...fields: (keyof MemberRow)[]): string[] =>
    revisions.flatMap(({before, after}) =>
      before && fields.some(key => !isDeepStrictEqual(before[key], after[key]))
        ? [after.id]
        : [],
    );
  const weeks = new Map(
    revisions.map(({before, after}) => [after.id, before?.work_days ?? null]),
  );
  for (const memberIds of batches(changedIn('work_days'))) {
    await keepPastGrants(tx, orgId, memberIds, facts => ({
      ...facts,
      member: {...facts.member, work_days: weeks.get(facts.member.id) ?? null},
    }));
    await recountLeave(tx, orgId, {memberIds});
  }
  await followSpells(tx, orgId, revisions);
  // A rehire moves the hire date too, but corrects nothing.
  const rehired = new Set(changedIn('earlier_spells'));
  const corrected = changedIn('hire_date', 'birth_date').filter(
    id => !rehired.has(id),
  );
  for (const memberIds of batches(corrected)) {
    const {time_zone} = await loadOrganisation(tx, orgId);
    const year = yearOf(dateIn(tx.now, time_zone));
    await releaseGrants(tx, orgId, year, {memberIds});
  }
  tellMembers(tx, changedIn('hire_date', 'birth_date', 'leaving_date'), {
    topics: ['leave'],
  });
}
