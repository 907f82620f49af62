import type {Writing} from '../../platform/context.ts';
import {activeMembersWithRole} from '../members/members.queries.ts';
import {tellMembers} from '../../platform/realtime/realtime.ts';

export async function tellAdministrators(
  tx: Writing,
  orgId: string,
): Promise<void> {
  const administrators = await activeMembersWithRole(tx, orgId, 'admin');
  tellMembers(
    tx,
    administrators.map(member => member.id),
    {topics: ['payslips']},
  );
}
