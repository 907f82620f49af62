import {type Chain, type ChainLink} from '../../../contract/approval-chains.ts';
import {
  subjectTypes,
  type LinkKind,
  type SubjectType,
} from '../../../contract/approvals.ts';
import type {Page} from '../../../contract/fields.ts';
import {inEachLanguage, type Phrase} from '../../../contract/language.ts';
import {audit} from '../audit/audit.ts';
import type {
  MemberReading,
  MemberWriting,
  Reading,
} from '../../platform/context.ts';
import {wholeList} from '../../platform/db/paging.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import {chosenMember} from '../members/members.queries.ts';
import {managerAlone} from './plan.ts';
import {subjectNames} from './wording.ts';

const linkNames: Record<Exclude<LinkKind, 'member'>, Phrase> = {
  manager: {en: 'manager', tr: 'yönetici'},
  managers_manager: {en: 'manager’s manager', tr: 'üst yönetici'},
  admin: {en: 'any administrator', tr: 'kurum yöneticilerinden biri'},
};

const findChain = prepared(
  (db, param: Params<{org_id: string; subject_type: SubjectType}>) =>
    db
      .selectFrom('approval_chains')
      .select('steps')
      .where('org_id', '=', param('org_id'))
      .where('subject_type', '=', param('subject_type')),
);

export async function chainOf(
  {db}: Reading,
  org_id: string,
  subject_type: SubjectType,
): Promise<ChainLink[]> {
  const [chain] = await findChain(db, {org_id, subject_type});
  return chain?.steps ?? managerAlone;
}

export async function listChains(context: MemberReading): Promise<Page<Chain>> {
  const chains = subjectTypes.map(async subject_type => ({
    subject_type,
    steps: await chainOf(context, context.caller.org_id, subject_type),
  }));
  return wholeList(await Promise.all(chains));
}

export async function setChain(
  tx: MemberWriting,
  {subject_type, steps: links}: Chain,
): Promise<Chain> {
  const {org_id} = tx.caller;
  const steps: ChainLink[] = [];
  const names: Phrase[] = [];
  for (const [index, {kind, member_id}] of links.entries()) {
    if (kind === 'member') {
      const field = `steps.${index}.member_id`;
      const {id, display_name} = await chosenMember(tx, member_id ?? '', field);
      steps.push({kind, member_id: id});
      names.push(inEachLanguage(() => display_name));
    } else {
      steps.push({kind, member_id: null});
      names.push(linkNames[kind]);
    }
  }
  await tx.db
    .insertInto('approval_chains')
    .values({org_id, subject_type, steps})
    .onConflict(conflict =>
      conflict.columns(['org_id', 'subject_type']).doUpdateSet({steps}),
    )
    .execute();
  const change = {en: 'approval chain set', tr: 'onay zinciri belirlendi'};
  await audit(tx, {
    area: 'approvals',
    subject_id: org_id,
    summary: inEachLanguage(
      language =>
        `${subjectNames[subject_type][language]}: ${change[language]} · ${names.map(name => name[language]).join(' → ')}`,
    ),
  });
  return {subject_type, steps};
}
