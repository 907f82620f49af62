import {
  admin,
  atHour,
  fresh,
  members,
  owner,
  ownerAndAdmin,
  pdf,
  person,
  secret,
  team,
  teamAndAdmin,
  the,
  unique,
  type Examples,
  type RecordKinds,
} from './example.ts';
import {filesOf} from './tasks.ts';

const quality = ['quality'];
const titled = {title: secret};

export const resourceRecords: RecordKinds = {};
export const resourceExamples: Examples = {};

function add({examples, records}) {
  Object.assign(resourceExamples, examples);
  Object.assign(resourceRecords, records);
}

/** The five routes of a plain kind of record. */
function resource(kind: string, path: string, rules) {
  const {writers, fields = titled, change = {title: 'Changed'}, then} = rules;
  const {readers = members, editors = writers, removers = editors} = rules;
  add({
    records: {[kind]: {from: `POST ${path}`, seenBy: readers, then}},
    examples: {
      [`GET ${path}`]: {who: members, shows: kind},
      [`GET ${path}/:id`]: {who: readers, input: {id: the(kind)}},
      [`POST ${path}`]: {who: writers, input: fields},
      [`PATCH ${path}/:id`]: {
        who: editors,
        input: {id: fresh(kind), ...change},
      },
      [`DELETE ${path}/:id`]: {who: removers, input: {id: fresh(kind)}},
    },
  });
}

resource('album', '/portal/items', {
  writers: admin,
  fields: {...titled, kind: 'gallery'},
});
add(filesOf('album', 'portal_item', {readers: members, writers: admin}));
resource('idea', '/portal/ideas', {
  writers: members,
  readers: ownerAndAdmin,
  editors: owner,
  removers: ownerAndAdmin,
});
resource('survey', '/portal/surveys', {
  writers: admin,
  fields: {
    ...titled,
    closes_at: '2099-01-01T09:00:00Z',
    questions: [{text: 'Tea?', options: ['Yes', 'No']}],
  },
});

const gathering = {
  ...titled,
  starts_at: atHour(10),
  assignee_ids: [person('colleague')],
};

resource('training', '/services/trainings', {
  writers: admin,
  fields: gathering,
});
resource('meeting', '/services/meetings', {
  writers: members,
  readers: ['owner', 'colleague'],
  editors: owner,
  fields: gathering,
});

add({
  records: {},
  examples: {
    'POST /services/trainings/:id/join': {
      who: members,
      input: {id: fresh('training')},
    },
    'POST /services/trainings/:id/leave': {
      who: members,
      input: {id: fresh('training')},
    },
    'POST /services/meetings/:id/decline': {
      who: ['owner', 'colleague'],
      input: {id: fresh('meeting')},
    },
    'GET /services/clashes': {
      who: members,
      input: {starts_at: atHour(10), location: 'Hall'},
    },
  },
});

const handlers = [...ownerAndAdmin, 'colleague'];

resource('service request', '/services/requests', {
  writers: members,
  readers: handlers,
  editors: owner,
  removers: ownerAndAdmin,
  fields: {...titled, assignee_id: person('colleague')},
});
add(
  filesOf('service request', 'service_request', {
    readers: handlers,
    writers: handlers,
    removers: ownerAndAdmin,
  }),
);
resource('job posting', '/services/job-postings', {
  writers: admin,
  fields: {...titled, assignee_id: person('admin')},
});
resource('inventory item', '/services/inventory', {
  writers: admin,
  readers: ownerAndAdmin,
  fields: {...titled, assignee_id: person('owner')},
});

resource('document', '/quality/documents', {
  writers: quality,
  fields: {...titled, code: unique('PR-')},
  then: 'POST /quality/documents/:id/revisions',
});
resource('action', '/quality/actions', {
  writers: quality,
  readers: ['quality', 'owner'],
  editors: ['quality', 'owner'],
  removers: quality,
  fields: {finding: secret, owner_id: person('owner'), due: '2027-03-01'},
  change: {status: 'in_progress'},
});
resource('audit', '/quality/audits', {
  writers: quality,
  fields: {
    scope: secret,
    date: '2027-03-01',
    findings: [{text: 'Loose guard', severity: 'minor'}],
  },
  change: {scope: 'Changed'},
});

const scores = {quality: 3, timeliness: 4, planning: 3, safety: 5};

resource('draft evaluation', '/evaluations', {
  writers: ['manager', 'admin'],
  readers: ['manager'],
  editors: ['manager'],
  fields: {
    subject_id: person('owner'),
    period: unique('Period '),
    scores,
    comment: secret,
  },
  change: {comment: 'Changed'},
});
resource('goal', '/goals', {
  writers: members,
  readers: team,
  editors: owner,
  fields: {...titled, target_date: '2027-12-31'},
});
resource('job analysis', '/job-analyses', {
  writers: admin,
  fields: {position: secret, body: 'Duties'},
  change: {body: 'Changed'},
});

async function currentRevision(call) {
  const {office} = call;
  const id = await the('document')(call);
  const document = await office.run('GET /quality/documents/:id', {
    changes: {id},
  });
  return document.revisions[0].id;
}

add({
  records: {
    evaluation: {
      from: 'POST /evaluations',
      then: 'PATCH /evaluations/:id submit',
      seenBy: teamAndAdmin,
    },
    'draft document': {from: 'POST /quality/documents', seenBy: quality},
  },
  examples: {
    'PATCH /portal/ideas/:id answer': {
      who: admin,
      input: {id: fresh('idea'), status: 'accepted'},
    },
    'POST /portal/surveys/:id/answers': {
      who: members,
      input: {id: fresh('survey'), answers: [1]},
    },
    'POST /portal/surveys/:id/close': {
      who: admin,
      input: {id: fresh('survey')},
    },
    'PATCH /services/requests/:id answer': {
      who: ['colleague', 'admin'],
      input: {id: fresh('service request'), status: 'resolved'},
    },
    'GET /quality/documents/:id draft': {
      who: quality,
      input: {id: the('draft document')},
    },
    'POST /quality/documents/:id/revisions': {
      who: quality,
      input: {id: the('document')},
      files: [pdf],
    },
    'DELETE /quality/revisions/:id': {
      who: quality,
      input: {
        id: async ({office}) =>
          (
            await office.run('GET /quality/documents/:id', {
              changes: {id: (await office.make('document')).id},
            })
          ).revisions[0].id,
      },
    },
    'GET /quality/revisions/:id/pdf': {
      who: members,
      input: {id: currentRevision},
    },
    'PATCH /evaluations/:id submit': {
      who: ['manager'],
      input: {
        id: async ({office}) => (await office.run('POST /evaluations')).id,
        status: 'submitted',
      },
    },
    'GET /evaluations submitted': {who: members, shows: 'evaluation'},
    'GET /members/:id/task-statistics': {
      who: teamAndAdmin,
      input: {id: person('owner')},
    },
  },
});
