import {admin, fresh, members, type Examples} from './example.ts';

export const importExamples: Examples = {
  'DELETE /admin/members/:id': {who: admin, input: {id: fresh('invitee')}},
  'POST /task-import': {
    who: members,
    files: [
      {
        name: 'tasks.csv',
        content: call => `Title,Priority\nImported ${call.serial},2`,
      },
    ],
  },
  'POST /admin/leave-import': {
    who: admin,
    files: [
      {
        name: 'leave.csv',
        content: () =>
          'Name,Leave type,Start,End\nNobody Known,Annual,01.07.2020,02.07.2020',
      },
    ],
    input: {dry_run: true},
  },
};
