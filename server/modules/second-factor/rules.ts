import type {ReplyOf} from '../../../contract/endpoint.ts';
import type {secondFactorApi} from '../../../contract/second-factor.ts';
import type {
  MemberReading,
  MemberWriting,
  Writing,
} from '../../platform/context.ts';
import {clash} from '../../platform/http/refusal.ts';
import type {Revision} from '../../platform/module.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {signOutEverywhere} from '../accounts/sessions.ts';
import {audit} from '../audit/audit.ts';
import {
  administratorsWithoutFactor,
  deleteRule,
  findFactor,
  hasRule,
  insertRule,
} from './second-factor.queries.ts';

// The requirement is enforced at sign-in. So whenever it begins to apply to
// someone who has no second factor, they are signed out.

type Rule = ReplyOf<typeof secondFactorApi.rule>;

export async function describeRule(context: MemberReading): Promise<Rule> {
  const {org_id} = context.caller;
  const without = await administratorsWithoutFactor(context, org_id);
  return {
    required: await hasRule(context, org_id),
    without: without.map(({display_name}) => display_name),
  };
}

async function enforceRule(tx: Writing, orgId: string): Promise<void> {
  for (const {user_id} of await administratorsWithoutFactor(tx, orgId)) {
    await signOutEverywhere(tx, user_id);
  }
}

export async function setRule(
  tx: MemberWriting,
  {required}: {required: boolean},
): Promise<Rule> {
  const {org_id, user_id} = tx.caller;
  if (required === (await hasRule(tx, org_id))) {
    return describeRule(tx);
  }
  if (!required) {
    await deleteRule(tx, org_id);
  } else if (await findFactor(tx, user_id)) {
    await insertRule(tx, org_id);
    await enforceRule(tx, org_id);
  } else {
    throw clash('no_second_factor', {
      en: 'Turn on two-step sign-in for yourself first.',
      tr: 'Önce kendi hesabınızda iki adımlı girişi açın.',
    });
  }
  await audit(tx, {
    area: 'organisation',
    subject_id: org_id,
    summary: required
      ? {
          en: 'Required two-step sign-in of administrators',
          tr: 'Kurum yöneticileri için iki adımlı giriş zorunlu kılındı',
        }
      : {
          en: 'Stopped requiring two-step sign-in of administrators',
          tr: 'Kurum yöneticileri için iki adımlı giriş zorunluluğu kaldırıldı',
        },
  });
  return describeRule(tx);
}

function administers(member: MemberRow | undefined): boolean {
  return Boolean(
    member?.active && member.user_id && member.roles.includes('admin'),
  );
}

export async function followNewAdministrators(
  tx: Writing,
  orgId: string,
  revisions: Revision<MemberRow>[],
): Promise<void> {
  const hasNew = revisions.some(
    ({before, after}) => administers(after) && !administers(before),
  );
  if (hasNew && (await hasRule(tx, orgId))) {
    await enforceRule(tx, orgId);
  }
}
