import {approvalApi} from '../../../contract/approvals.ts';
import {leaveTypeApi} from '../../../contract/leave-types.ts';
import {memberApi} from '../../../contract/members.ts';
import {monthAfter, monthEndApi} from '../../../contract/month-end.ts';
import {approve} from '../approvals.ts';
import {
  admin,
  anyone,
  atHour,
  fresh,
  members,
  ownerAndAdmin,
  person,
  secret,
  team,
  teamAndAdmin,
  the,
  unique,
  weekday,
  type Examples,
  type RecordKinds,
} from './example.ts';
import {filesOf} from './tasks.ts';

const step = request => request.steps[0].id;
const manager = ['manager'];
const approverAndAdmin = ['manager', 'admin'];

const leaveType = (name: string) => async call => {
  const {items} = await call.office.people.owner.call(leaveTypeApi.list);
  return items.find(type => type.names.en.startsWith(name)).id;
};

const newLeave = {
  leave_type_id: leaveType('Unpaid'),
  start: weekday(0),
  end: weekday(2),
  note: secret,
};

const ownersBalance = {
  membership_id: person('owner'),
  leave_type_id: leaveType('Annual'),
};

const typeName = call => `${secret(call)} ${call.serial}`;

async function monthToSend(call) {
  const {last_sent} = await call.office.people.admin.call(monthEndApi.sending, {
    period: '1999-01',
  });
  return monthAfter(last_sent ?? '2000-01');
}

async function monthJustSent(call) {
  const period = await monthToSend(call);
  await call.office.people.admin.call(monthEndApi.markSent, {period});
  return period;
}

/** Someone new who has left with annual leave unused. */
async function leaver(call) {
  const {id} = await call.office.people.admin.call(memberApi.create, {
    login: unique('leaver')(call),
    display_name: 'Test Leaver',
    leaving_date: '2027-12-31',
  });
  return id;
}

/** New approved leave, which takes the call's own week. */
async function approvedThisWeek(call) {
  const changes = {start: weekday(0)(call), end: weekday(2)(call)};
  const leave = await call.office.run('POST /leave', {changes});
  await approve(call.office.people.manager, leave.steps[0]);
  return leave.id;
}

const calendarWith = (kind: string) => ({
  who: members,
  input: {
    period: the(kind, leave => leave.start.slice(0, 7)),
    scope: 'organisation',
  },
  shows: kind,
});

const leaveFiles = filesOf('leave', 'leave', {
  readers: teamAndAdmin,
  writers: ownerAndAdmin,
});

export const requestRecords: RecordKinds = {
  leave: {from: 'POST /leave', seenBy: teamAndAdmin},
  'approved leave': {from: 'POST /leave', seenBy: teamAndAdmin, approved: true},
  'approved overtime': {
    from: 'POST /overtime',
    seenBy: teamAndAdmin,
    approved: true,
  },
  'leave type': {from: 'POST /admin/leave-types'},
  adjustment: {from: 'POST /admin/leave-adjustments', seenBy: teamAndAdmin},
  'service gap': {from: 'POST /admin/service-gaps'},
  holiday: {from: 'POST /admin/holidays'},
  overtime: {from: 'POST /overtime', seenBy: teamAndAdmin},
  vehicle: {from: 'POST /admin/vehicles'},
  trip: {from: 'POST /vehicle-requests', seenBy: teamAndAdmin},
  rejection: {from: 'POST /approvals/:id', seenBy: teamAndAdmin},
  'task rejection': {from: 'POST /approvals/:id task', seenBy: team},
  substitution: {from: 'POST /substitutions', seenBy: ownerAndAdmin},
  ...leaveFiles.records,
};

export const requestExamples: Examples = {
  'GET /leave': {who: members, shows: 'leave'},
  'GET /leave filtered': {
    who: members,
    input: {membership_id: person('owner')},
    shows: 'leave',
  },
  'GET /leave/:id': {who: teamAndAdmin, input: {id: the('leave')}},
  'GET /leave/:id/pdf': {who: teamAndAdmin, input: {id: the('leave')}},
  'POST /leave': {who: members, input: newLeave},
  'POST /leave for the owner': {
    who: ['admin', 'owner'],
    input: {...newLeave, membership_id: person('owner')},
  },
  'POST /leave/preview': {who: members, input: newLeave},
  'POST /leave/preview for the owner': {
    who: ['admin', 'owner'],
    input: {...newLeave, ...ownersBalance},
  },
  'POST /leave/:id/cancel pending': {
    who: ownerAndAdmin,
    input: {id: fresh('leave'), reason: 'Plans changed'},
  },
  'POST /leave/:id/cancel approved': {
    who: approverAndAdmin,
    input: {id: fresh('approved leave'), reason: 'Plans changed'},
  },
  'POST /leave/:id/shorten': {
    who: approverAndAdmin,
    input: {
      id: approvedThisWeek,
      start: weekday(0),
      end: weekday(1),
      reason: 'A',
    },
  },
  'POST /leave recorded as approved': {
    who: admin,
    input: {...newLeave, membership_id: person('owner'), approved: true},
  },
  'POST /leave reporting the owner sick': {
    who: teamAndAdmin,
    input: {
      ...newLeave,
      leave_type_id: leaveType('Sick'),
      membership_id: person('owner'),
      note: '',
    },
  },
  'POST /leave/:id/ask-to-cancel': {
    who: ['owner'],
    input: {id: fresh('approved leave'), reason: 'Plans changed'},
  },
  'DELETE /leave/:id/ask-to-cancel': {
    who: ['owner'],
    input: {
      id: async ({office}) =>
        (await office.run('POST /leave/:id/ask-to-cancel')).id,
    },
  },
  'GET /admin/collective-leave': {who: admin},
  'POST /admin/collective-leave': {
    who: admin,
    input: {
      ...newLeave,
      note: '',
      membership_ids: call => [person('owner')(call)],
    },
  },
  'POST /admin/collective-leave/:id/undo': {
    who: admin,
    input: {
      id: async ({office}) =>
        (await office.run('POST /admin/collective-leave')).id,
      reason: 'Plans changed',
    },
  },
  ...leaveFiles.examples,

  'GET /leave/balances': {who: members},
  'GET /leave/balances of the owner': {
    who: teamAndAdmin,
    input: {membership_id: person('owner')},
  },
  'GET /leave/ledger': {
    who: teamAndAdmin,
    input: ownersBalance,
    shows: 'adjustment',
  },
  'GET /admin/leave-balances': {who: admin},
  'POST /admin/leave-adjustments': {
    who: admin,
    input: {...ownersBalance, year: 2027, days: 1, reason: secret},
  },
  'POST /admin/leave-advances': {
    who: admin,
    input: {...ownersBalance, days: 0.5, reason: secret},
  },
  'POST /admin/leave-payouts': {who: admin, input: {membership_id: leaver}},
  'GET /admin/service-gaps': {
    who: admin,
    input: {membership_id: person('owner')},
    shows: 'service gap',
  },
  'POST /admin/service-gaps': {
    who: admin,
    input: {
      membership_id: person('owner'),
      start: weekday(0),
      end: weekday(0),
      cause: 'absence',
      reason: secret,
    },
  },
  'DELETE /admin/service-gaps/:id': {
    who: admin,
    input: {id: fresh('service gap')},
  },
  'POST /admin/leave-effects': {who: admin, input: {work_days: [1, 2, 3]}},
  'GET /admin/leave-terms-offer': {who: admin},
  'POST /admin/leave-terms-offer': {who: admin, input: {from_year: null}},
  'GET /admin/leave-register': {
    who: admin,
    input: {membership_id: person('owner')},
  },
  'GET /admin/members/:id/leave-statement': {who: admin, input: {id: leaver}},
  'GET /leave/types': {who: members, shows: 'leave type'},
  'POST /admin/leave-types': {
    who: admin,
    input: {names: {tr: typeName, en: typeName}, limit: 'unlimited'},
  },
  'PATCH /admin/leave-types/:id': {
    who: admin,
    input: {id: the('leave type'), needs_document: true},
  },
  'GET /leave/away': {who: members},
  'GET /leave/calendar pending': calendarWith('leave'),
  'GET /leave/calendar approved': calendarWith('approved leave'),
  'GET /calendar-feed': {who: members},
  'POST /calendar-feed': {who: members},
  'DELETE /calendar-feed': {who: members},
  'GET /calendar-feed/:token/calendar.ics': {
    who: anyone,
    input: {
      // The link is its holder's key, so the holder has nothing secret here.
      token: async ({office}) => {
        const endpoint = office.endpointOf('POST /calendar-feed');
        const {url} = await office.people.quality.call(endpoint);
        return url.split('/').at(-2);
      },
    },
  },
  'GET /holidays': {
    who: members,
    input: {year: the('holiday', ({date}) => date.slice(0, 4))},
    shows: 'holiday',
  },
  'GET /admin/holidays/missing-years': {who: admin},
  'POST /admin/holidays': {
    who: admin,
    input: {date: weekday(4), name: secret, replace: true},
  },
  'DELETE /admin/holidays/:id': {who: admin, input: {id: fresh('holiday')}},
  'GET /admin/month-end/:period': {who: admin, input: {period: '2027-02'}},
  'GET /admin/month-end/:period/file': {who: admin, input: {period: '2027-02'}},
  'GET /admin/month-end/:period/pending': {
    who: admin,
    input: {period: '2027-02'},
  },
  'GET /admin/month-end/:period/sent': {who: admin, input: {period: '2027-02'}},
  'POST /admin/month-end/:period/sent': {
    who: admin,
    input: {period: monthToSend},
  },
  'DELETE /admin/month-end/:period/sent': {
    who: admin,
    input: {period: monthJustSent},
  },

  'GET /overtime': {who: members, shows: 'overtime'},
  'GET /overtime/total': {who: members, input: {year: 2027}},
  'GET /overtime/:id': {who: teamAndAdmin, input: {id: the('overtime')}},
  'POST /overtime': {
    who: members,
    input: {date: weekday(0), start: '18:00', end: '20:00', reason: secret},
  },
  'POST /overtime/several': {
    who: teamAndAdmin,
    input: {
      membership_ids: [person('owner')],
      date: weekday(0),
      start: '18:00',
      end: '20:00',
      reason: 'Stocktaking',
    },
  },
  'POST /overtime/:id/cancel approved': {
    who: approverAndAdmin,
    input: {id: fresh('approved overtime'), reason: 'Entered twice'},
  },
  'POST /overtime/:id/cancel pending': {
    who: ownerAndAdmin,
    input: {id: fresh('overtime'), reason: 'Plans changed'},
  },

  'GET /vehicles': {who: members, shows: 'vehicle'},
  'GET /vehicles/:id/bookings': {who: members, input: {id: the('vehicle')}},
  'POST /admin/vehicles': {
    who: admin,
    input: {name: secret, plate: unique('34 T ')},
  },
  'PATCH /admin/vehicles/:id': {
    who: admin,
    input: {id: fresh('vehicle'), active: false},
  },
  'GET /vehicle-requests': {who: members, shows: 'trip'},
  'GET /vehicle-requests/:id': {who: teamAndAdmin, input: {id: the('trip')}},
  'POST /vehicle-requests': {
    who: members,
    input: {
      vehicle_id: the('vehicle'),
      from_at: atHour(10),
      to_at: atHour(12),
      destination: secret,
      purpose: secret,
    },
  },
  'POST /vehicle-requests/:id/cancel pending': {
    who: ownerAndAdmin,
    input: {id: fresh('trip'), reason: 'Plans changed'},
  },

  'GET /approvals': {who: members},
  'GET /approvals/count': {who: members},
  'GET /approvals/history': {who: members},
  'GET /approvals/:id': {who: teamAndAdmin, input: {id: the('leave', step)}},
  'GET /approvals/:id task': {who: team, input: {id: the('finished task')}},
  'POST /approvals/:id': {
    who: manager,
    input: {id: fresh('leave', step), decision: 'rejected', reason: secret},
  },
  'POST /approvals/:id task': {
    who: manager,
    input: {
      id: async call => {
        const id = await fresh('finished task')(call);
        return step(await call.office.people.owner.call(approvalApi.get, {id}));
      },
      decision: 'rejected',
      reason: secret,
    },
  },
  'POST /approvals': {
    who: manager,
    input: {ids: [fresh('overtime', step)], decision: 'approved'},
  },
  'GET /substitutions': {who: members, shows: 'substitution'},
  'POST /substitutions': {
    who: members,
    input: {substitute_id: the('invitee'), start: weekday(0), end: weekday(1)},
    disruptive: true,
  },
  'POST /substitutions for the manager': {
    who: approverAndAdmin,
    input: {
      member_id: person('manager'),
      substitute_id: the('invitee'),
      start: weekday(0),
      end: weekday(1),
    },
  },
  'DELETE /substitutions/:id': {
    who: ownerAndAdmin,
    input: {id: fresh('substitution')},
  },
  'GET /admin/approval-chains': {who: admin},
  'GET /admin/leave-chains': {who: admin},
  'PUT /admin/leave-chains/:leave_type_id': {
    who: admin,
    input: {leave_type_id: leaveType('Paternity'), steps: [{kind: 'admin'}]},
  },
  'DELETE /admin/leave-chains/:leave_type_id': {
    who: admin,
    input: {
      leave_type_id: async ({office}) =>
        (await office.run('PUT /admin/leave-chains/:leave_type_id'))
          .leave_type_id,
    },
  },
  'PUT /admin/approval-chains/:subject_type': {
    who: admin,
    input: {
      subject_type: 'vehicle',
      steps: [{kind: 'member', member_id: person('manager')}],
    },
  },
};
