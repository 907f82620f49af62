import type {Module} from '../../platform/module.ts';
import {meetings, trainings} from './gatherings.ts';
import {inventory} from './inventory.ts';
import {jobPostings} from './job-postings.ts';
import {serviceRequests} from './requests.ts';
import {rebuildResources} from '../resources/resources.queries.ts';
import {
  leaversInventory,
  leaversPostings,
  leaversServiceRequests,
} from './leavers.ts';
import {gatheringActions} from '../../../contract/services.ts';
import {read, write} from '../../platform/http/routes.ts';
import {declineMeeting, joinTraining, leaveTraining} from './attendance.ts';
import {findClashes} from './clashes.queries.ts';

const resources = [
  trainings,
  meetings,
  serviceRequests,
  jobPostings,
  inventory,
];

export const servicesModule: Module = {
  routes: [
    ...resources.flatMap(resource => resource.routes),
    write(gatheringActions.join, joinTraining),
    write(gatheringActions.leave, leaveTraining),
    write(gatheringActions.decline, declineMeeting),
    read(gatheringActions.clashes, findClashes),
  ],
  attachmentOwners: {service_request: serviceRequests.attachments},
  rebuildDerived: tx => rebuildResources(tx, resources),
  leaving: {
    inventory: leaversInventory,
    service_requests: leaversServiceRequests,
    job_postings: leaversPostings,
  },
};
