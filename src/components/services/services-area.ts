import type {TypesOf} from '../../../contract/resources.ts';
import {
  gatheringStatuses,
  inventoryApi,
  inventoryStatuses,
  jobPostingApi,
  meetingApi,
  postingStatuses,
  requestStatuses,
  serviceRequestApi,
  trainingApi,
} from '../../../contract/services.ts';
import type {Area} from '../resources/area';
import * as kinds from '../resources/field-kinds';
import {statusMark} from '../resources/status';
import {resourceView, type ViewDeclaration} from '../resources/view';
import {ClashNote, DeclineButton, end, TrainingButton} from './gathering-parts';

const described = {title: kinds.heading, description: kinds.paragraph};

const gathering: Pick<
  ViewDeclaration<TypesOf<typeof meetingApi>>,
  'fields' | 'statuses' | 'summary' | 'dated' | 'FormNote'
> = {
  fields: {
    ...described,
    starts_at: kinds.inputOnly(kinds.dayAndTime),
    ends_at: end,
    location: kinds.line,
    assignee_ids: kinds.members,
  },
  statuses: gatheringStatuses,
  dated: true,
  FormNote: ClashNote,
  summary: ({starts_at, ends_at, ...item}, words) => ({
    title: item.title,
    mark: statusMark(item.status, words),
    caption: [
      ends_at
        ? words.format.timeRange(starts_at, ends_at)
        : words.format.dateTime(starts_at),
      words.nameOf(item.organiser_id),
    ],
    preview: [
      item.location,
      item.assignee_ids.includes(words.me.id) && words.t('services.attending'),
    ]
      .filter(Boolean)
      .join(' · '),
  }),
};

const trainings = resourceView({
  ...gathering,
  api: trainingApi,
  texts: 'services.trainings',
  icon: 'school-outline',
  Extra: TrainingButton,
});

const meetings = resourceView({
  ...gathering,
  api: meetingApi,
  texts: 'services.meetings',
  icon: 'account-group-outline',
  Extra: DeclineButton,
});

const requests = resourceView({
  api: serviceRequestApi,
  texts: 'services.requests',
  icon: 'lifebuoy',
  fields: {...described, assignee_id: kinds.member, response: kinds.paragraph},
  statuses: requestStatuses,
  summary: (request, words) => ({
    title: request.title,
    mark: statusMark(request.status, words),
    caption: [
      words.nameOf(request.requester_id),
      words.format.ago(request.created_at),
      !request.assignee_id && words.t('services.unassigned'),
    ],
    preview: request.description,
  }),
});

const postings = resourceView({
  api: jobPostingApi,
  texts: 'services.postings',
  icon: 'briefcase-outline',
  fields: {...described, closes_on: kinds.day, assignee_id: kinds.member},
  statuses: postingStatuses,
  summary: (posting, words) => ({
    title: posting.title,
    mark: statusMark(posting.status, words),
    caption: [words.format.ago(posting.created_at)],
    preview: posting.description,
  }),
});

const inventory = resourceView({
  api: inventoryApi,
  texts: 'services.inventory',
  icon: 'toolbox-outline',
  fields: {
    title: kinds.heading,
    serial_no: kinds.line,
    assignee_id: kinds.member,
    assigned_on: kinds.day,
    description: kinds.paragraph,
  },
  statuses: inventoryStatuses,
  preset: ({format}) => ({assigned_on: format.today()}),
  summary: (item, words) => ({
    title: item.title,
    mark: statusMark(item.status, words),
    caption: [words.nameOf(item.assignee_id), item.serial_no],
  }),
});

export const servicesArea: Area = {
  screens: 'Service',
  views: {trainings, meetings, requests, postings, inventory},
};
