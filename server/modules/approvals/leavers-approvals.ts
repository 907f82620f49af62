import {sql, type RawBuilder, type SqlBool} from 'kysely';
import type {ChainLink} from '../../../contract/approval-chains.ts';
import {inEachLanguage} from '../../../contract/language.ts';
import type {MemberReading} from '../../platform/context.ts';
import type {Leavers, LeaverWork, LeftRecord} from '../members/leaving-hook.ts';
import {advance} from './advance.ts';
import {
  loadLeaveChains,
  writeChain,
  writeLeaveChain,
} from './chains.queries.ts';
import {listChains} from './chains.ts';
import {loadRound} from './rounds.ts';
import {subjectNames} from './wording.ts';

function namesLeaver(column: string): RawBuilder<SqlBool> {
  return sql`cast(${sql.ref(column)} as varchar) like '%' || leaver.id || '%'`;
}

async function chainsNaming(
  {db, caller}: MemberReading,
  leavers: Leavers,
): Promise<LeftRecord[]> {
  const rows = await db
    .selectFrom('approval_chains as c')
    .innerJoin(leavers, join => join.on(namesLeaver('c.steps')))
    .select(['c.subject_type', 'leaver.id as leaver_id'])
    .where('c.org_id', '=', caller.org_id)
    .orderBy('c.subject_type')
    .execute();
  const ofLeaveTypes = await db
    .selectFrom('leave_chains as c')
    .innerJoin('leave_types as t', 't.id', 'c.leave_type_id')
    .innerJoin(leavers, join => join.on(namesLeaver('c.steps')))
    .select(['t.names', 'leaver.id as leaver_id'])
    .where('c.org_id', '=', caller.org_id)
    .orderBy('t.id')
    .execute();
  return [
    ...rows.map(row => ({...row, names: subjectNames[row.subject_type]})),
    ...ofLeaveTypes,
  ].map(({names, leaver_id}) => ({
    id: caller.org_id,
    leaver_id,
    title: {en: `Approval chain: ${names.en}`, tr: `Onay zinciri: ${names.tr}`},
  }));
}

/** Those of a leaver who has gone are with the administrators, unless they are handed over. */
async function requestsNaming(
  {db, caller}: MemberReading,
  leavers: Leavers,
): Promise<LeftRecord[]> {
  const rows = await db
    .selectFrom('approval_requests as r')
    .innerJoin('memberships as m', 'm.id', 'r.requester_id')
    .innerJoin(leavers, join => join.on(namesLeaver('r.chain')))
    .select(['r.id', 'r.subject_type', 'm.display_name'])
    .select('leaver.id as leaver_id')
    .where('r.org_id', '=', caller.org_id)
    .where('r.status', '=', sql.lit('pending'))
    .where(
      sql<SqlBool>`not exists (select 1 from approval_steps s
      where s.subject_id = r.subject_id and s.round = r.round
        and s.state = 'decided' and s.approver_id = leaver.id)`,
    )
    .orderBy('r.id')
    .execute();
  return rows.map(({id, leaver_id, subject_type, display_name}) => ({
    id,
    leaver_id,
    title: inEachLanguage(
      language => `${display_name}: ${subjectNames[subject_type][language]}`,
    ),
  }));
}

/** Where a chain names the leaver. What they decide as manager or head goes with that role. */
export const leaversApprovals: LeaverWork = {
  find: async (context, leavers) => [
    ...(await chainsNaming(context, leavers)),
    ...(await requestsNaming(context, leavers)),
  ],
  async handOver(tx, ids, {leaver, taker}) {
    const passOn = (chain: ChainLink[]): ChainLink[] =>
      chain.map(link =>
        link.member_id === leaver.id ? {...link, member_id: taker.id} : link,
      );
    const named = ({steps}: {steps: ChainLink[]}): boolean =>
      steps.some(link => link.member_id === leaver.id);
    for (const chain of (await listChains(tx)).items.filter(named)) {
      await writeChain(tx, {...chain, steps: passOn(chain.steps)});
    }
    for (const chain of (await loadLeaveChains(tx)).filter(named)) {
      await writeLeaveChain(tx, {...chain, steps: passOn(chain.steps)});
    }
    for (const id of ids) {
      const request = await tx.db
        .selectFrom('approval_requests')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst();
      if (request) {
        const chain = passOn(request.chain);
        await tx.db
          .updateTable('approval_requests')
          .set({chain})
          .where('id', '=', id)
          .execute();
        await advance(tx, await loadRound(tx, {...request, chain}));
      }
    }
  },
};
