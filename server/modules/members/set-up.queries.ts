import {
  setUpSteps,
  type SetUp,
  type SetUpStep,
} from '../../../contract/members.ts';
import type {MemberReading} from '../../platform/context.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';

export async function describeSetUp(context: MemberReading): Promise<SetUp> {
  const {db, caller} = context;
  const organisation = await loadOrganisation(context, caller.org_id);
  const {with_manager, ...counts} = await db
    .selectFrom('memberships')
    .select(({fn}) => {
      const notJoined = fn
        .countAll<number>()
        .filterWhere('user_id', 'is', null);
      return [
        fn.countAll<number>().as('people'),
        fn.count<number>('manager_id').as('with_manager'),
        notJoined.as('not_joined'),
        notJoined
          .filterWhere('email', 'is', null)
          .as('not_joined_without_email'),
      ];
    })
    .where('org_id', '=', caller.org_id)
    .where('active', '=', true)
    .executeTakeFirstOrThrow();
  const hasAny = async (
    table: 'approval_chains' | 'payslips',
  ): Promise<boolean> =>
    (
      await db
        .selectFrom(table)
        .select('org_id')
        .where('org_id', '=', caller.org_id)
        .limit(1)
        .execute()
    ).length > 0;
  const isDone: Record<SetUpStep, boolean> = {
    work_week: organisation.work_week_confirmed,
    people: counts.people > 1,
    invitations: counts.people - counts.not_joined > 1,
    // The default chain is the manager, which works once people have one.
    chain: with_manager > 0 || (await hasAny('approval_chains')),
    payslips: await hasAny('payslips'),
  };
  return {...counts, done: setUpSteps.filter(step => isDone[step])};
}
