import type {Module} from '../../platform/module.ts';
import {meetings, trainings} from './gatherings.ts';
import {inventory} from './inventory.ts';
import {jobPostings} from './job-postings.ts';
import {serviceRequests} from './requests.ts';

export const servicesModule: Module = {
  routes: [
    trainings,
    meetings,
    serviceRequests,
    jobPostings,
    inventory,
  ].flatMap(resource => resource.routes),
  attachmentOwners: {service_request: serviceRequests.attachments},
};
