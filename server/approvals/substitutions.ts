import type {Substitution} from '../../contract/approvals.ts';
import {dateIn, dayFirst} from '../../contract/dates.ts';
import type {Page} from '../../contract/fields.ts';
import {audit} from '../audit/audit.ts';
import type {MemberReading, MemberWriting, Writing} from '../context.ts';
import {batches} from '../db/batches.ts';
import {newId} from '../db/ids.ts';
import {wholeList} from '../db/paging.ts';
import {brokenRule, clash, found} from '../http/refusal.ts';
import {chosenMember, loadMemberRow} from '../members/members.queries.ts';
import {notify} from '../notifications/notify.ts';
import {tellMembers} from '../realtime/realtime.ts';

type NewSubstitution = Pick<Substitution, 'substitute_id' | 'start' | 'end'>;

function periodOf({start, end}: NewSubstitution): string {
  return `${dayFirst(start)} – ${dayFirst(end)}`;
}

function tellBoth(tx: Writing, {member_id, substitute_id}: Substitution): void {
  tellMembers(tx, [member_id, substitute_id], {topics: ['approvals', 'tasks']});
}

export async function listSubstitutions({
  db,
  caller,
  now,
}: MemberReading): Promise<Page<Substitution>> {
  const rows = await db
    .selectFrom('substitutions')
    .select(['id', 'member_id', 'substitute_id', 'start', 'end'])
    .where('org_id', '=', caller.org_id)
    .where('end', '>=', dateIn(now, caller.time_zone))
    .where(eb => eb.or({member_id: caller.id, substitute_id: caller.id}))
    .orderBy('start')
    .execute();
  return wholeList(rows);
}

async function checkPeriod(
  tx: MemberWriting,
  {start, end}: NewSubstitution,
): Promise<void> {
  if (end < dateIn(tx.now, tx.caller.time_zone)) {
    const phrase = {en: 'This period is over.', tr: 'Bu dönem geçmişte kaldı.'};
    throw brokenRule('period_over', phrase, 'end');
  }
  const other = (await listSubstitutions(tx)).items.find(
    given =>
      given.member_id === tx.caller.id &&
      given.start <= end &&
      start <= given.end,
  );
  if (other) {
    throw clash('substitution_overlap', {
      en: `You already have a substitute for ${periodOf(other)}.`,
      tr: `${periodOf(other)} için zaten bir vekiliniz var.`,
    });
  }
}

export async function nameSubstitute(
  tx: MemberWriting,
  fields: NewSubstitution,
): Promise<Substitution> {
  const {org_id, id: member_id, display_name} = tx.caller;
  const person = await chosenMember(tx, fields.substitute_id, 'substitute_id');
  if (person.id === member_id) {
    const phrase = {
      en: 'Choose someone other than yourself.',
      tr: 'Kendiniz dışında birini seçin.',
    };
    throw brokenRule('own_substitute', phrase, 'substitute_id');
  }
  await checkPeriod(tx, fields);
  const substitution = {...fields, id: newId(), member_id};
  await tx.db
    .insertInto('substitutions')
    .values({...substitution, org_id})
    .execute();
  const period = periodOf(fields);
  await notify(tx, [person.id], {
    org_id,
    type: 'other',
    subject_type: 'substitution',
    subject_id: substitution.id,
    title: {
      en: `${display_name} named you as substitute for approvals`,
      tr: `${display_name} onaylar için size vekâlet verdi`,
    },
    body: {en: period, tr: period},
  });
  await audit(tx, {
    area: 'approvals',
    subject_id: substitution.id,
    summary: {
      en: `${person.display_name} named as substitute · ${period}`,
      tr: `${person.display_name} vekil olarak atandı · ${period}`,
    },
  });
  tellBoth(tx, substitution);
  return substitution;
}

export async function endSubstitution(
  tx: MemberWriting,
  {id}: {id: string},
): Promise<Record<string, never>> {
  const ended = found(
    await tx.db
      .deleteFrom('substitutions')
      .where('id', '=', id)
      .where('member_id', '=', tx.caller.id)
      .returningAll()
      .executeTakeFirst(),
  );
  const person = await loadMemberRow(tx, ended.org_id, ended.substitute_id);
  await audit(tx, {
    area: 'approvals',
    subject_id: id,
    summary: {
      en: `${person.display_name} no longer substitutes · ${periodOf(ended)}`,
      tr: `${person.display_name} için vekâlet kaldırıldı · ${periodOf(ended)}`,
    },
  });
  tellBoth(tx, ended);
  return {};
}

export async function endSubstitutionsOf(
  tx: Writing,
  orgId: string,
  memberIds: string[],
): Promise<void> {
  for (const ids of batches(memberIds)) {
    const ended = await tx.db
      .deleteFrom('substitutions')
      .where('org_id', '=', orgId)
      .where(eb =>
        eb.or([eb('member_id', 'in', ids), eb('substitute_id', 'in', ids)]),
      )
      .returningAll()
      .execute();
    ended.forEach(substitution => tellBoth(tx, substitution));
  }
}
