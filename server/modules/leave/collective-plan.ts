import {
  suitsCollectiveLeave,
  type NewCollectiveLeave,
  type Participant,
} from '../../../contract/collective-leave.ts';
import {eachDate} from '../../../contract/dates.ts';
import {isEmployed} from '../../../contract/employment.ts';
import {
  countLeave,
  sumDays,
  type LeaveCount,
} from '../../../contract/leave-count.ts';
import {chargesFor} from '../../../contract/leave-ledger.ts';
import {
  halfOf,
  halves,
  spanAround,
  spanOf,
  spansOverlap,
  type LeaveSpan,
} from '../../../contract/leave-spans.ts';
import type {MemberReading} from '../../platform/context.ts';
import {found, invalidField} from '../../platform/http/refusal.ts';
import {indexBy} from '../../platform/index-by.ts';
import type {LeaveTypeRow} from '../../schema/tables/leave.ts';
import {loadWorkCalendars} from '../holidays/work-calendars.ts';
import {eachPersonsFacts, recordsOf} from './balance-records.ts';
import {leaveDuring, peopleAt, type Worker} from './collective.queries.ts';
import {chosenType} from './types.queries.ts';

export interface PersonPlan {
  participant: Participant;
  /** More than one when other leave lies between them. */
  parts: {span: LeaveSpan; count: LeaveCount}[];
}

async function chosenPeople(
  context: MemberReading,
  draft: NewCollectiveLeave,
): Promise<Worker[]> {
  const {membership_ids, department_id, site} = draft;
  const chosen = membership_ids && new Set(membership_ids);
  const people = (await peopleAt(context, {department_id, site})).filter(
    ({id}) => chosen?.has(id) ?? true,
  );
  if (chosen && !department_id && !site && people.length < chosen.size) {
    throw invalidField('membership_ids', {
      en: 'One of these people is not in this organisation.',
      tr: 'Seçilen kişilerden biri bu kurumda bulunamadı.',
    });
  }
  return people.filter(({active}) => active);
}

/** The stretches of a span in which a person is employed and has no other leave. */
function freeStretches(
  span: LeaveSpan,
  person: Worker,
  others: LeaveSpan[],
): LeaveSpan[] {
  const stretches: LeaveSpan[] = [];
  let open: LeaveSpan | undefined;
  for (const date of eachDate(span.start, span.end)) {
    for (const part of halves.map(half => halfOf(date, half))) {
      if (
        isEmployed(person, date) &&
        !others.some(other => spansOverlap(other, part))
      ) {
        open = open ? spanAround(open, part) : part;
      } else if (open) {
        stretches.push(open);
        open = undefined;
      }
    }
  }
  return open ? [...stretches, open] : stretches;
}

/** What a collective leave would book for each person. Nothing is stored. */
export async function planCollectiveLeave(
  context: MemberReading,
  draft: NewCollectiveLeave,
): Promise<{type: LeaveTypeRow; plans: PersonPlan[]}> {
  const {org_id} = context.caller;
  const type = await chosenType(context, draft.leave_type_id);
  if (!suitsCollectiveLeave(type)) {
    throw invalidField('leave_type_id', {
      en: 'Choose a type in days that is not for health or for a personal event.',
      tr: 'Gün olarak sayılan, sağlıkla ya da kişisel bir olayla ilgili olmayan bir tür seçin.',
    });
  }
  const whole = spanOf(draft);
  const people = new Map(
    (await chosenPeople(context, draft)).map(person => [person.id, person]),
  );
  const leave = indexBy(
    await leaveDuring(context, whole),
    row => row.membership_id,
  );
  const calendarOf = await loadWorkCalendars(
    context,
    org_id,
    whole.start,
    whole.end,
  );
  const plans: PersonPlan[] = [];
  for await (const facts of eachPersonsFacts(context, org_id, [
    ...people.keys(),
  ])) {
    const person = found(people.get(facts.member.id));
    const others = leave.get(person.id) ?? [];
    const outside_employment = !isEmployed(person, whole.start, whole.end);
    const already_away = others.length > 0;
    const parts = (
      already_away || outside_employment
        ? freeStretches(whole, person, others)
        : [whole]
    )
      .map(span => ({
        span,
        count: countLeave(span, calendarOf(person.work_days)),
      }))
      .filter(({count}) => count.days > 0);
    const breakdown = parts.flatMap(({count}) => count.breakdown);
    const record = recordsOf(facts).find(each => each.type.id === type.id);
    const charges = record ? chargesFor(record, breakdown) : [];
    const participant = {
      membership_id: person.id,
      display_name: person.display_name,
      days: sumDays(breakdown),
      short: sumDays(
        charges.map(({days, left}) => ({days: Math.max(0, days - left)})),
      ),
      already_away,
      outside_employment,
      days_vary: person.days_vary,
    };
    plans.push({participant, parts});
  }
  return {type, plans};
}
