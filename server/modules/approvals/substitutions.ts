import type {
  Substitution,
  substitutionApi,
} from '../../../contract/substitutions.ts';
import {dateIn, dayFirst} from '../../../contract/dates.ts';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {Page} from '../../../contract/fields.ts';
import {inEachLanguage, type Phrase} from '../../../contract/language.ts';
import {audit} from '../audit/audit.ts';
import type {
  MemberReading,
  MemberWriting,
  Writing,
} from '../../platform/context.ts';
import {batches} from '../../platform/db/batches.ts';
import {newId} from '../../platform/db/ids.ts';
import {wholeList} from '../../platform/db/paging.ts';
import {
  brokenRule,
  clash,
  forbidden,
  found,
} from '../../platform/http/refusal.ts';
import {afterLeaving} from '../members/employment.ts';
import {chosenMember, loadMemberRow} from '../members/members.queries.ts';
import {notify} from '../notifications/notify.ts';
import {tellMembers} from '../../platform/realtime/realtime.ts';
import {reroute} from './reroute.ts';

type NewSubstitution = ParsedInputOf<typeof substitutionApi.create>;

export function periodOf({
  start,
  end,
}: Pick<Substitution, 'start' | 'end'>): string {
  return `${dayFirst(start)} – ${dayFirst(end)}`;
}

export function tellBoth(
  tx: Writing,
  {member_id, substitute_id}: Substitution,
): void {
  tellMembers(tx, [member_id, substitute_id], {
    topics: [
      'approvals',
      'tasks',
      'leave',
      'overtime',
      'vehicles',
      'attachments',
    ],
  });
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
    .$if(!caller.roles.includes('admin'), all =>
      all.where(eb => eb.or({member_id: caller.id, substitute_id: caller.id})),
    )
    .orderBy('start')
    .execute();
  return wholeList(rows);
}

async function checkPeriod(
  tx: MemberWriting,
  {member_id, start, end}: Substitution,
): Promise<void> {
  if (end < dateIn(tx.now, tx.caller.time_zone)) {
    const phrase = {en: 'This period is over.', tr: 'Bu dönem geçmişte kaldı.'};
    throw brokenRule('period_over', phrase, 'end');
  }
  const other = (await listSubstitutions(tx)).items.find(
    given =>
      given.member_id === member_id && given.start <= end && start <= given.end,
  );
  if (other) {
    throw clash('substitution_overlap', {
      en: `There is already a substitute for ${periodOf(other)}.`,
      tr: `${periodOf(other)} için zaten bir vekil atanmış.`,
    });
  }
}

async function auditAndNotifyBoth(
  tx: MemberWriting,
  substitution: Substitution,
  title: Phrase,
): Promise<void> {
  const {id, member_id, substitute_id} = substitution;
  const period = periodOf(substitution);
  await notify(
    tx,
    [member_id, substitute_id].filter(person => person !== tx.caller.id),
    {
      org_id: tx.caller.org_id,
      type: 'other',
      subject_type: 'substitution',
      subject_id: id,
      title,
      body: {en: period, tr: period},
    },
  );
  await audit(tx, {
    area: 'approvals',
    subject_id: id,
    summary: inEachLanguage(language => `${title[language]} · ${period}`),
  });
  tellBoth(tx, substitution);
}

/** An administrator names one for an approver who went away without doing so. */
export async function nameSubstitute(
  tx: MemberWriting,
  {member_id = tx.caller.id, ...fields}: NewSubstitution,
): Promise<Substitution> {
  const {org_id, roles} = tx.caller;
  if (member_id !== tx.caller.id && !roles.includes('admin')) {
    throw forbidden();
  }
  const principal = await chosenMember(tx, member_id, 'member_id');
  const person = await chosenMember(tx, fields.substitute_id, 'substitute_id');
  if (person.id === member_id) {
    const phrase = {
      en: 'Nobody can be their own substitute.',
      tr: 'Kişi kendi vekili olamaz.',
    };
    throw brokenRule('own_substitute', phrase, 'substitute_id');
  }
  const gone =
    afterLeaving(principal, fields.end) ?? afterLeaving(person, fields.end);
  if (gone) {
    throw gone;
  }
  const substitution = {...fields, id: newId(), member_id};
  await checkPeriod(tx, substitution);
  await tx.db
    .insertInto('substitutions')
    .values({...substitution, org_id})
    .execute();
  await auditAndNotifyBoth(tx, substitution, {
    en: `${person.display_name} stands in for ${principal.display_name} in approvals`,
    tr: `Onaylarda ${principal.display_name} için vekil: ${person.display_name}`,
  });
  await reroute(tx, org_id);
  return substitution;
}

export async function endSubstitution(
  tx: MemberWriting,
  {id}: {id: string},
): Promise<Record<string, never>> {
  const {org_id, roles} = tx.caller;
  const member_id = roles.includes('admin') ? undefined : tx.caller.id;
  const ended = found(
    await tx.db
      .deleteFrom('substitutions')
      .where(eb => eb.and({org_id, id, member_id}))
      .returningAll()
      .executeTakeFirst(),
  );
  const principal = await loadMemberRow(tx, org_id, ended.member_id);
  const person = await loadMemberRow(tx, org_id, ended.substitute_id);
  await auditAndNotifyBoth(tx, ended, {
    en: `${person.display_name} no longer stands in for ${principal.display_name}`,
    tr: `${principal.display_name} için vekâlet kaldırıldı: ${person.display_name}`,
  });
  await reroute(tx, org_id);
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
