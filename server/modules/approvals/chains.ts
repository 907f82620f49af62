import type {
  Chain,
  ChainLink,
  LeaveChain,
} from '../../../contract/approval-chains.ts';
import {subjectTypes, type LinkKind} from '../../../contract/approvals.ts';
import type {Page} from '../../../contract/fields.ts';
import {inEachLanguage, type Phrase} from '../../../contract/language.ts';
import {daysPhrase} from '../../../contract/leave-count.ts';
import {audit} from '../audit/audit.ts';
import type {MemberReading, MemberWriting} from '../../platform/context.ts';
import {wholeList} from '../../platform/db/paging.ts';
import {found, invalidField} from '../../platform/http/refusal.ts';
import {chosenMember} from '../members/members.queries.ts';
import {
  chainOf,
  deleteLeaveChain,
  findLeaveTypeName,
  writeChain,
  writeLeaveChain,
} from './chains.queries.ts';
import {subjectNames} from './wording.ts';

const linkNames: Record<Exclude<LinkKind, 'member'>, Phrase> = {
  manager: {en: 'manager', tr: 'yönetici'},
  managers_manager: {en: 'manager’s manager', tr: 'üst yönetici'},
  department_head: {en: 'department’s head', tr: 'departman yöneticisi'},
  admin: {en: 'any administrator', tr: 'kurum yöneticilerinden biri'},
};

export async function listChains(context: MemberReading): Promise<Page<Chain>> {
  const chains = subjectTypes.map(async subject_type => ({
    subject_type,
    steps: await chainOf(context, context.caller.org_id, subject_type),
  }));
  return wholeList(await Promise.all(chains));
}

async function describeLink(
  tx: MemberWriting,
  {kind, member_id, above_days}: ChainLink,
  index: number,
): Promise<Phrase> {
  const named = async (): Promise<Phrase> => {
    const member = await chosenMember(
      tx,
      member_id ?? '',
      `steps.${index}.member_id`,
    );
    return inEachLanguage(() => member.display_name);
  };
  const who = kind === 'member' ? await named() : linkNames[kind];
  if (!above_days) {
    return who;
  }
  const days = daysPhrase(above_days);
  return {
    en: `${who.en} (above ${days.en})`,
    tr: `${who.tr} (${days.tr}den uzunsa)`,
  };
}

function auditChain(
  tx: MemberWriting,
  subject: Phrase,
  change: Phrase,
): Promise<void> {
  return audit(tx, {
    area: 'approvals',
    subject_id: tx.caller.org_id,
    summary: inEachLanguage(
      language => `${subject[language]}: ${change[language]}`,
    ),
  });
}

/** Checks the people named, logs the chain, and gives the steps to store. */
async function acceptSteps(
  tx: MemberWriting,
  subject: Phrase,
  links: ChainLink[],
): Promise<ChainLink[]> {
  const names: Phrase[] = [];
  for (const [index, link] of links.entries()) {
    names.push(await describeLink(tx, link, index));
  }
  const path = inEachLanguage(language =>
    names.map(name => name[language]).join(' → '),
  );
  await auditChain(tx, subject, {
    en: `approval chain set · ${path.en}`,
    tr: `onay zinciri belirlendi · ${path.tr}`,
  });
  return links.map(({kind, member_id, above_days}) => ({
    kind,
    member_id: kind === 'member' ? member_id : null,
    ...(above_days ? {above_days} : {}),
  }));
}

export async function setChain(
  tx: MemberWriting,
  {subject_type, steps: links}: Chain,
): Promise<Chain> {
  if (subject_type !== 'leave' && links.some(link => link.above_days)) {
    throw invalidField('steps', {
      en: 'Only a step for leave can depend on the number of days.',
      tr: 'Yalnızca izin adımları gün sayısına bağlanabilir.',
    });
  }
  const steps = await acceptSteps(tx, subjectNames[subject_type], links);
  await writeChain(tx, {subject_type, steps});
  return {subject_type, steps};
}

export async function setLeaveChain(
  tx: MemberWriting,
  {leave_type_id, steps: links}: LeaveChain,
): Promise<LeaveChain> {
  const name = found(await findLeaveTypeName(tx, leave_type_id));
  const steps = await acceptSteps(tx, name, links);
  await writeLeaveChain(tx, {leave_type_id, steps});
  return {leave_type_id, steps};
}

export async function removeLeaveChain(
  tx: MemberWriting,
  {leave_type_id}: Pick<LeaveChain, 'leave_type_id'>,
): Promise<Record<string, never>> {
  found(await deleteLeaveChain(tx, leave_type_id));
  await auditChain(tx, found(await findLeaveTypeName(tx, leave_type_id)), {
    en: 'follows the general approval chain again',
    tr: 'yeniden genel onay zincirini izliyor',
  });
  return {};
}
