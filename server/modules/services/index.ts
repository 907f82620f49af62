import type {Module} from '../../platform/module.ts';
import {meetings, trainings} from './gatherings.ts';
import {inventory} from './inventory.ts';
import {jobPostings} from './job-postings.ts';
import {serviceRequests} from './requests.ts';
import {rebuildResources} from '../resources/resources.queries.ts';
import {leaversInventory, leaversServiceRequests} from './leavers.ts';

const resources = [
  trainings,
  meetings,
  serviceRequests,
  jobPostings,
  inventory,
];

export const servicesModule: Module = {
  routes: resources.flatMap(resource => resource.routes),
  attachmentOwners: {service_request: serviceRequests.attachments},
  rebuildDerived: tx => rebuildResources(tx, resources),
  leaving: {
    inventory: leaversInventory,
    service_requests: leaversServiceRequests,
  },
};
