import type {Phrase} from '../../../contract/language.ts';
import type {MemberReading} from '../../platform/context.ts';
import type {Tables} from '../../platform/db/tables.ts';

type Typed<Row> = Row & {names: Phrase};

export interface OwnRecords {
  leave: Typed<Tables['leave_requests']>[];
  overtime: Tables['overtime_entries'][];
  trips: (Tables['vehicle_requests'] & {plate: string})[];
  inventory: Tables['inventory_items'][];
  evaluations: Tables['evaluations'][];
  goals: Tables['goals'][];
  changes: Tables['audit_entries'][];
}

export async function loadOwnRecords({
  db,
  caller: {id, org_id},
}: MemberReading): Promise<OwnRecords> {
  const mine = {org_id, membership_id: id};
  return {
    leave: await db
      .selectFrom('leave_requests as r')
      .innerJoin('leave_types as t', 't.id', 'r.leave_type_id')
      .selectAll('r')
      .select('t.names')
      .where('r.org_id', '=', org_id)
      .where('r.membership_id', '=', id)
      .orderBy('r.start')
      .execute(),
    overtime: await db
      .selectFrom('overtime_entries')
      .selectAll()
      .where(eb => eb.and(mine))
      .orderBy('date')
      .execute(),
    trips: await db
      .selectFrom('vehicle_requests as r')
      .innerJoin('vehicles as v', 'v.id', 'r.vehicle_id')
      .selectAll('r')
      .select('v.plate')
      .where('r.org_id', '=', org_id)
      .where('r.membership_id', '=', id)
      .orderBy('r.from_at')
      .execute(),
    inventory: await db
      .selectFrom('inventory_items')
      .selectAll()
      .where(eb => eb.and({org_id, assignee_id: id}))
      .orderBy('id')
      .execute(),
    // A draft is its evaluator's own until it is submitted.
    evaluations: await db
      .selectFrom('evaluations')
      .selectAll()
      .where(eb => eb.and({org_id, subject_id: id, status: 'submitted'}))
      .orderBy('id')
      .execute(),
    goals: await db
      .selectFrom('goals')
      .selectAll()
      .where(eb => eb.and(mine))
      .orderBy('id')
      .execute(),
    changes: await db
      .selectFrom('audit_entries')
      .selectAll()
      .where(eb => eb.and({org_id, subject_id: id, area: 'people'}))
      .orderBy('created_at')
      .orderBy('id')
      .execute(),
  };
}
