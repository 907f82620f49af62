import {admin, fresh, members, person, the, type Examples} from './example.ts';

export const leavingExamples: Examples = {
  'GET /me/record': {who: members},
  'PATCH /me/record': {who: members, input: {phone: '0555 000 00 00'}},
  'GET /me/record/file': {who: members},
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
