import {sql} from 'kysely';
import type {Obstacle} from '../../../contract/payslips.ts';

/** What keeps the membership `m` from opening a payslip. Null if nothing does. */
export const obstacleOfMember = sql<Obstacle | null>`case
  when not m.active then 'left'
  when m.id is not null and m.user_id is null then 'not_joined'
end`;
