import {admin, fresh, person, the, type Examples} from './example.ts';

export const leavingExamples: Examples = {
  'GET /admin/leavers': {who: admin},
  'GET /admin/members/:id/leaving': {
    who: admin,
    input: {id: the('personnel record')},
  },
  'POST /admin/members/:id/leaving': {
    who: admin,
    input: {
      id: fresh('invitee'),
      leaving_date: '2027-12-31',
      takers: {tasks: person('quality')},
    },
  },
};
