import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {attachmentApi} from '../../contract/attachments.ts';
import {memberApi} from '../../contract/members.ts';
import {
  evaluationApi,
  goalApi,
  jobAnalysisApi,
} from '../../contract/performance.ts';
import {ideaApi, portalItemApi, surveyApi} from '../../contract/portal.ts';
import {
  correctiveActionApi,
  qualityAuditApi,
  qualityDocumentApi,
} from '../../contract/quality.ts';
import type {Resource, ResourceTypes} from '../../contract/resources.ts';
import {
  inventoryApi,
  jobPostingApi,
  meetingApi,
  serviceRequestApi,
  trainingApi,
} from '../../contract/services.ts';
import {eventually} from '../support/eventually.ts';
import {staffedOrganisation} from '../support/resources.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer({now: '2027-02-01T06:00:00Z'});
after(() => server.stop());

const {admin, manager, employee, colleague, quality, join} =
  await staffedOrganisation(server);
const people = {admin, manager, employee, colleague, quality};
const outsider = await (
  await server.organisation()
).join({roles: ['admin', 'quality', 'manager']});

type Who = keyof typeof people;

interface Case {
  api: Resource<ResourceTypes>;
  by: Who;
  draft: Record<string, unknown>;
  /** A text field, which only `by` may change. */
  field?: string;
  seenBy?: Who[];
  alsoRemovedBy?: Who;
  anyoneCreates?: true;
}

const title = 'A title';
const starts_at = '2027-03-01T06:00:00.000Z';
const date = '2027-03-01';
const questions = [{text: 'Tea?', options: ['Yes', 'No']}];

const cases: Case[] = [
  {api: portalItemApi, by: 'admin', draft: {kind: 'campaign', title}},
  {
    api: surveyApi,
    by: 'admin',
    draft: {title, closes_at: starts_at, questions},
  },
  {
    api: ideaApi,
    by: 'employee',
    draft: {title},
    seenBy: ['admin'],
    alsoRemovedBy: 'admin',
    anyoneCreates: true,
  },
  {
    api: trainingApi,
    by: 'admin',
    draft: {title, starts_at, assignee_ids: [employee.id]},
  },
  {
    api: meetingApi,
    by: 'colleague',
    draft: {title, starts_at, assignee_ids: [employee.id]},
    seenBy: ['employee'],
    anyoneCreates: true,
  },
  {
    api: serviceRequestApi,
    by: 'employee',
    draft: {title, assignee_id: colleague.id},
    seenBy: ['colleague', 'admin'],
    alsoRemovedBy: 'admin',
    anyoneCreates: true,
  },
  {api: jobPostingApi, by: 'admin', draft: {title, assignee_id: manager.id}},
  {
    api: inventoryApi,
    by: 'admin',
    draft: {title, assignee_id: employee.id},
    seenBy: ['employee'],
  },
  {
    api: qualityDocumentApi,
    by: 'quality',
    draft: {title, code: 'PR-1'},
    seenBy: [],
  },
  {
    api: correctiveActionApi,
    by: 'quality',
    draft: {finding: title, owner_id: employee.id, due: date},
    field: 'finding',
    seenBy: ['employee'],
  },
  {
    api: qualityAuditApi,
    by: 'quality',
    draft: {scope: title, date},
    field: 'scope',
  },
  {
    api: evaluationApi,
    by: 'manager',
    draft: {subject_id: employee.id, period: '2026'},
    field: 'period',
    seenBy: [],
    alsoRemovedBy: 'admin',
  },
  {
    api: goalApi,
    by: 'employee',
    draft: {title, target_date: date, progress: 30},
    seenBy: ['manager'],
    anyoneCreates: true,
  },
  {
    api: jobAnalysisApi,
    by: 'admin',
    draft: {position: title, body: 'Duties'},
    field: 'position',
  },
];

for (const {api, by, draft, field = 'title', seenBy, ...rest} of cases) {
  const author = people[by];

  test(`${api.list.path}: who sees, changes and removes a record`, async () => {
    const made = await author.call(api.create, draft);
    const {id} = made;
    const others = Object.entries({...people, outsider}).filter(
      ([name]) => name !== by,
    );
    for (const [name, person] of others) {
      const sees =
        person !== outsider && (seenBy?.includes(name as Who) ?? true);
      const {items} = await person.call(api.list);
      assert.equal(
        items.some(item => item.id === id),
        sees,
        name,
      );
      assert.equal(
        (await person.attempt(api.get, {id})).status,
        sees ? 200 : 404,
        name,
      );
      const attempts = [person.attempt(api.update, {id, [field]: 'Mine now'})];
      if (!sees || name !== rest.alsoRemovedBy) {
        attempts.push(person.attempt(api.remove, {id}));
      }
      for (const {status} of await Promise.all(attempts)) {
        assert.ok(
          status === 403 || (!sees && status === 404),
          `${name}: ${status}`,
        );
      }
      if (
        !rest.anyoneCreates &&
        ![outsider, people[rest.alsoRemovedBy ?? by]].includes(person)
      ) {
        await person.refused(403, api.create, draft);
      }
    }
    assert.deepEqual(await author.call(api.get, {id}), made);

    // A change leaves the fields that it does not name as they were.
    await author.call(api.update, {id, [field]: 'Changed'});
    assert.deepEqual(await author.call(api.get, {id}), {
      ...made,
      [field]: 'Changed',
    });
    await author.call(api.remove, {id});
    await author.refused(404, api.get, {id});
  });

  test(`${api.list.path}: bad input is refused on its field`, async () => {
    const bad: [string, unknown][] = [
      [field, ' '],
      [field, 'x'.repeat(20_000)],
      [field, 'a\0b'],
    ];
    for (const [name, value] of Object.entries(draft)) {
      if (/_ids?$/.test(name)) {
        bad.push([name, Array.isArray(value) ? [outsider.id] : outsider.id]);
      }
    }
    const {id} = await author.call(api.create, draft);
    for (const [name, value] of bad) {
      for (const endpoint of [api.create, api.update]) {
        const {fields} = await author.refused(422, endpoint, {
          ...draft,
          id,
          [name]: value,
        });
        assert.deepEqual(Object.keys(fields), [name]);
      }
    }
    await author.call(api.remove, {id});
  });
}

test('pages follow the order of the resource and repeat nothing', async () => {
  for (const position of ['Şoför', 'Çaycı', 'Sekreter', 'Depocu', 'Camcı']) {
    await admin.call(jobAnalysisApi.create, {position, body: 'Duties'});
  }
  const seen: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await employee.call(jobAnalysisApi.list, {limit: 2, cursor});
    seen.push(...page.items.map(item => item.position));
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
  assert.deepEqual(seen, ['Camcı', 'Çaycı', 'Depocu', 'Sekreter', 'Şoför']);
});

test('someone who has left stays on a record, but cannot be chosen', async () => {
  const leaver = await join();
  const draft = {title, starts_at, assignee_ids: [leaver.id]};
  const {id} = await manager.call(meetingApi.create, draft);
  await admin.call(memberApi.update, {id: leaver.id, active: false});
  await manager.call(meetingApi.update, {
    id,
    assignee_ids: [leaver.id, employee.id],
  });
  await manager.refused(422, meetingApi.create, draft);
});

test('files are as visible as their record, and go with it', async () => {
  const {id} = await employee.call(serviceRequestApi.create, {
    title,
    assignee_id: colleague.id,
  });
  const owner = {owner_type: 'service_request', owner_id: id} as const;
  const upload = {files: [{name: 'note.txt', content: 'Size 43'}]};
  const file = await colleague.call(attachmentApi.upload, owner, upload);
  await employee.call(attachmentApi.file, {id: file.id});
  for (const person of [manager, outsider]) {
    await person.refused(404, attachmentApi.file, {id: file.id});
    await person.refused(404, attachmentApi.upload, owner, upload);
  }
  await employee.call(serviceRequestApi.remove, {id});
  await colleague.refused(404, attachmentApi.file, {id: file.id});
});

test('only those who see a record hear that it changed', async t => {
  const heard = await Promise.all(
    [manager, colleague].map(async person => {
      const socket = await person.connect();
      const topics: string[] = [];
      t.after(() => socket.close());
      socket.on('changed', change => topics.push(...change.topics));
      return topics;
    }),
  );
  await employee.call(goalApi.create, {title, target_date: date});
  await admin.call(portalItemApi.create, {kind: 'campaign', title});
  await eventually(() =>
    assert.deepEqual(heard, [['performance', 'portal'], ['portal']]),
  );
});

test('the API description can be built with the resources in it', async () => {
  const response = await fetch(`${server.url}/api/openapi.json`);
  assert.match(await response.text(), /\/services\/meetings\/{id}/);
});
