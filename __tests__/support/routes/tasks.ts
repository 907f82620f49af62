import {
  fresh,
  members,
  owner,
  person,
  secret,
  team,
  the,
  type Examples,
  type RecordKinds,
} from './example.ts';

const me = call => call.me.id;
const photo = {name: secret, content: call => call.office.photo};
const february = {from: '2027-02-01', to: '2027-02-28'};

/** Attaching to a kind of record, and each way to reach a file of one. */
export function filesOf(kind: string, owner_type: string, rights) {
  const {readers, writers, removers = writers} = rights;
  const onRecord = {owner_type, owner_id: the(kind)};
  const file = `${kind} file`;
  const examples: Examples = {
    [`POST /attachments ${kind}`]: {
      who: writers,
      input: onRecord,
      files: [photo],
    },
    [`GET /attachments ${kind}`]: {who: readers, input: onRecord, shows: file},
    [`GET /attachments/:id/file ${kind}`]: {
      who: readers,
      input: {id: the(file)},
    },
    [`GET /attachments/:id/thumbnail ${kind}`]: {
      who: readers,
      input: {id: the(file)},
    },
    [`DELETE /attachments/:id ${kind}`]: {
      who: removers,
      input: {id: fresh(file)},
    },
  };
  const record = {from: `POST /attachments ${kind}`, seenBy: readers};
  return {examples, records: {[file]: record}};
}

const taskFiles = filesOf('task', 'task', {
  readers: team,
  writers: team,
  removers: owner,
});
const activityFiles = filesOf('activity', 'activity', {
  readers: team,
  writers: owner,
});

export const taskRecords: RecordKinds = {
  project: {from: 'POST /projects'},
  task: {from: 'POST /tasks', seenBy: team},
  'finished task': {
    from: 'POST /tasks',
    with: {needs_approval: true, status: 'done'},
    seenBy: team,
  },
  activity: {from: 'POST /tasks/:task_id/activities', seenBy: team},
  template: {from: 'POST /task-templates', seenBy: owner},
  ...taskFiles.records,
  ...activityFiles.records,
};

export const taskExamples: Examples = {
  'GET /tasks': {who: members, shows: 'task'},
  'GET /tasks searched': {who: members, input: {q: 'secret'}, shows: 'task'},
  'GET /search': {who: members, input: {q: 'secret'}},
  'GET /tasks filtered': {
    who: members,
    input: {assignee_id: person('owner'), project_id: the('project')},
    shows: 'task',
  },
  'GET /tasks/:id': {who: team, input: {id: the('task')}},
  'POST /tasks': {
    who: members,
    input: {
      title: secret,
      assignee_ids: [me],
      project_id: the('project'),
      due_at: '2027-02-02T15:00:00Z',
      repeat: 'monthly',
      checklist: [{id: 'a', text: secret, done: false}],
    },
  },
  'PATCH /tasks/:id': {
    who: team,
    input: {id: fresh('task'), parent_id: the('task'), status: 'done'},
  },
  'GET /tasks/:id/pdf': {who: team, input: {id: the('task')}},
  'GET /tasks/:task_id/people': {who: team, input: {task_id: the('task')}},
  'POST /tasks/:task_id/following': {
    who: team,
    input: {task_id: the('task'), following: true},
  },
  'GET /task-templates': {who: members, shows: 'template'},
  'POST /task-templates': {
    who: team,
    input: {task_id: the('task'), name: secret},
  },
  'DELETE /task-templates/:id': {who: owner, input: {id: fresh('template')}},
  'GET /task-export': {who: members, shows: 'task'},
  'GET /task-records': {
    who: members,
    input: {ids: [the('task')]},
    shows: 'activity',
  },
  'GET /tasks/:task_id/log': {
    who: team,
    input: {task_id: the('task')},
    shows: 'activity',
  },
  'GET /tasks/:task_id/activities': {
    who: team,
    input: {task_id: the('task')},
    shows: 'activity',
  },
  'POST /tasks/:task_id/activities': {
    who: team,
    input: {task_id: the('task'), body: secret, minutes: 30},
  },
  'PATCH /tasks/:task_id/activities/:id': {
    who: owner,
    input: {task_id: the('task'), id: fresh('activity'), minutes: 45},
  },
  'POST /tasks/:task_id/signatures': {
    who: team,
    input: {task_id: the('task'), signer_name: secret, drawing: 'M1 1L9 9'},
  },
  'DELETE /tasks/:task_id/log/:id': {
    who: owner,
    input: {task_id: the('task'), id: fresh('activity')},
  },
  'GET /logged-time': {who: members, input: {worked_on: '2027-02-01'}},
  'GET /quick-task-defaults': {who: members},
  'PUT /quick-task-defaults': {
    who: members,
    input: {project_id: the('project'), assignee_id: person('owner')},
  },
  'POST /assistant/suggest': {who: members, input: {note: 'Fix it tomorrow'}},
  ...taskFiles.examples,
  ...activityFiles.examples,

  'GET /project-names': {who: members, shows: 'project'},
  'GET /projects': {who: members, shows: 'project'},
  'GET /projects/:id': {who: members, input: {id: the('project')}},
  'POST /projects': {
    who: ['manager', 'admin'],
    input: {name: secret, owner_id: person('manager')},
  },
  'PATCH /projects/:id': {
    who: ['manager', 'admin'],
    input: {id: fresh('project'), status: 'closed'},
  },
  'GET /workload': {who: ['manager'], input: february},
  'GET /workload/export': {
    who: ['manager'],
    input: february,
    shows: 'activity',
  },

  'GET /home': {who: members, input: {team: true}, shows: 'task'},
  'PUT /quick-actions': {who: members, input: {action_keys: ['payslips']}},
};
