import {progressOf, type SubjectType} from '../../../contract/approvals.ts';
import {dateIn} from '../../../contract/dates.ts';
import type {Topic} from '../../../contract/events.ts';
import {inEachLanguage, type Phrase} from '../../../contract/language.ts';
import {audit} from '../audit/audit.ts';
import type {MemberWriting, Writing} from '../../platform/context.ts';
import {notify} from '../notifications/notify.ts';
import {tellMembers} from '../../platform/realtime/realtime.ts';
import type {StepRow} from '../../schema/tables/approvals.ts';
import {deciders, isOpen, type Round} from './rounds.ts';
import {findApprovers} from './visibility.ts';
import {
  describe,
  joinLines,
  nameOf,
  outcomeNames,
  stepApproved,
} from './wording.ts';
import {leadersOf} from '../members/managers.queries.ts';

const topicOf: Record<SubjectType, Topic> = {
  leave: 'leave',
  overtime: 'overtime',
  vehicle: 'vehicles',
  task: 'tasks',
};

function requesterName({staff, request}: Round): string {
  return staff.people.get(request.requester_id)?.display_name ?? '';
}

function described({request, organisation}: Round): Phrase {
  return describe(request.summary, organisation.time_zone);
}

/** Refreshes the open screens of everyone who sees the request. */
export async function tellRound(
  tx: Writing,
  round: Round,
  topics: Topic[] = ['approvals', topicOf[round.request.subject_type]],
): Promise<void> {
  const {request, organisation, staff, steps, substitutes} = round;
  const asked = steps.filter(isOpen).flatMap(step => step.asked_ids);
  const approvers = await findApprovers(tx.db, {
    subject_id: request.subject_id,
    today: dateIn(tx.now, organisation.time_zone),
  });
  const administrators =
    request.subject_type === 'task' ? [] : staff.administrators;
  const viewers = [
    request.requester_id,
    ...(await leadersOf(tx, [request.requester_id])),
    ...asked,
    ...asked.map(id => substitutes.get(id)),
    ...[...approvers, ...administrators].map(person => person.id),
  ];
  tellMembers(tx, viewers, {topics, id: request.subject_id});
}

function notifyDeciders(
  tx: Writing,
  round: Round,
  recipients: string[],
  state: Phrase,
): Promise<void> {
  const {org_id, subject_type, subject_id} = round.request;
  const subject = nameOf(round.request.summary);
  return notify(tx, recipients, {
    org_id,
    type: subject_type,
    subject_type: 'approval',
    subject_id,
    title: inEachLanguage(
      language =>
        `${requesterName(round)}: ${subject[language]} ${state[language]}`,
    ),
    body: described(round),
  });
}

export function notifyAsked(
  tx: Writing,
  round: Round,
  ids: string[],
): Promise<void> {
  return notifyDeciders(tx, round, ids, {
    en: 'awaits your approval',
    tr: 'onayınızı bekliyor',
  });
}

export function remind(
  tx: Writing,
  round: Round,
  step: StepRow,
): Promise<void> {
  return notifyDeciders(tx, round, deciders(round, step), {
    en: 'still awaits your approval',
    tr: 'hâlâ onayınızı bekliyor',
  });
}

export function notifyRequester(
  tx: Writing,
  round: Round,
  outcome: keyof typeof outcomeNames,
  reason?: string | null,
): Promise<void> {
  const {org_id, subject_type, subject_id, requester_id} = round.request;
  const {finished_by} = round.request;
  const isWaitingToo =
    finished_by && round.steps.every(step => step.decided_by !== finished_by);
  return notify(
    tx,
    isWaitingToo ? [requester_id, finished_by] : [requester_id],
    {
      org_id,
      type: subject_type,
      subject_type,
      subject_id,
      title: inEachLanguage(
        language =>
          `${nameOf(round.request.summary)[language]} ${outcomeNames[outcome][language]}`,
      ),
      body: joinLines(described(round), reason),
    },
  );
}

/** Administrators read the log but not other people's tasks, so none is named. */
export function auditOutcome(
  tx: MemberWriting,
  round: Round,
  reason?: string | null,
): Promise<void> {
  const {subject_type, subject_id, status} = round.request;
  const details = described(round);
  const outcome =
    status === 'pending'
      ? stepApproved(progressOf(round.steps))
      : outcomeNames[status];
  const summary = inEachLanguage(language => {
    const headline = `${requesterName(round)}: ${nameOf(round.request.summary)[language]}${status === 'pending' ? ',' : ''} ${outcome[language]}`;
    return subject_type === 'task'
      ? headline
      : [headline, details[language], reason].filter(Boolean).join(' · ');
  });
  return audit(tx, {area: 'approvals', subject_id, summary});
}
