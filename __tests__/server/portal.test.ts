import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {attachmentApi} from '../../contract/attachments.ts';
import {
  ideaApi,
  portalItemApi,
  surveyActions,
  surveyApi,
} from '../../contract/portal.ts';
import {sidewaysPhoto} from '../support/pictures.ts';
import {staffedOrganisation, toldAbout} from '../support/resources.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer();
after(() => server.stop());
beforeEach(() => server.setClock('2027-02-01T06:00:00Z'));

const {admin, manager, employee, colleague} = await staffedOrganisation(server);
const outsider = (await server.organisation()).admin;
const {answer, close} = surveyActions;
const closes_at = '2027-02-05T15:00:00.000Z';
const questions = [
  {text: 'Tea?', options: ['Yes', 'No']},
  {text: 'When?', options: ['Morning', 'Noon', 'Evening']},
];

async function newSurvey() {
  const draft = {title: 'Breaks', closes_at, questions};
  return (await admin.call(surveyApi.create, draft)).id;
}

test('a survey is answered once, even by taps at the same moment', async () => {
  const id = await newSurvey();
  const replies = await Promise.all(
    [0, 1, 2].map(choice =>
      employee.attempt(answer, {id, answers: [0, choice]}),
    ),
  );
  const statuses = replies.map(reply => reply.status);
  assert.deepEqual([...statuses].sort(), [200, 409, 409]);
  const survey = await employee.call(surveyApi.get, {id});
  assert.equal(survey.response_count, 1);
  assert.deepEqual(survey.my_answers, [0, statuses.indexOf(200)]);
  assert.equal((await admin.call(surveyApi.get, {id})).my_answers, null);
});

test('answers must fit the questions, and come from inside', async () => {
  const id = await newSurvey();
  for (const answers of [
    [],
    [0],
    [0, 3],
    [2, 0],
    [0, 0, 0],
    [-1, 0],
    [0.5, 0],
  ]) {
    await employee.refused(422, answer, {id, answers});
  }
  await outsider.refused(404, answer, {id, answers: [0, 0]});
  await outsider.refused(404, close, {id});
  await manager.refused(403, close, {id});
});

test('the questions are fixed by the first answer', async () => {
  const id = await newSurvey();
  await admin.call(surveyApi.update, {id, questions: questions.slice(1)});
  await employee.refused(409, answer, {
    id,
    answers: [1],
    questions: questions.slice(0, 1),
  });
  await employee.call(answer, {id, answers: [2]});
  await admin.refused(409, surveyApi.update, {id, questions});
  const renamed = await admin.call(surveyApi.update, {id, title: 'Tea'});
  assert.deepEqual(renamed.may_edit, ['title', 'closes_at']);
  await admin.call(surveyApi.remove, {id});
});

test('totals wait for the close, after which nothing changes', async () => {
  const id = await newSurvey();
  await Promise.all([
    employee.call(answer, {id, answers: [0, 2]}),
    manager.call(answer, {id, answers: [0, 1]}),
    colleague.call(answer, {id, answers: [1, 2]}),
  ]);
  assert.equal((await admin.call(surveyApi.get, {id})).totals, null);
  server.setClock(closes_at);
  const {totals} = await employee.call(surveyApi.get, {id});
  assert.deepEqual(totals, [
    [2, 1],
    [0, 1, 2],
  ]);
  await admin.refused(409, answer, {id, answers: [0, 0]});
  await admin.refused(409, surveyApi.update, {
    id,
    closes_at: '2027-03-01T00:00:00Z',
  });
});

test('two answers give no totals, since each would reveal the other', async () => {
  const id = await newSurvey();
  await employee.call(answer, {id, answers: [0, 2]});
  await admin.call(answer, {id, answers: [1, 1]});
  await admin.call(close, {id});
  const {closed, totals} = await admin.call(surveyApi.get, {id});
  assert.deepEqual({closed, totals}, {closed: true, totals: null});
});

test('an administrator answers an idea, and its author is told', async () => {
  const draft = {title: 'Bike shed', status: 'accepted'};
  const {id, status} = await employee.call(ideaApi.create, draft);
  assert.equal(status, 'new');
  await employee.refused(403, ideaApi.update, {id, status: 'accepted'});
  await admin.call(ideaApi.update, {id, status: 'accepted'});
  await admin.call(ideaApi.update, {id, response: 'Ordered.'});
  assert.deepEqual(await toldAbout(employee, id), [
    'Your idea: Accepted',
    'Your idea: New reply',
  ]);
  await employee.refused(403, ideaApi.update, {id, title: 'Sauna'});
  await employee.refused(403, ideaApi.remove, {id});
});

test("a menu's day is the organisation's", async () => {
  const menu = {kind: 'menu', title: 'Night shift'} as const;
  await admin.refused(422, portalItemApi.create, menu);
  await admin.call(portalItemApi.create, {
    ...menu,
    starts_at: '2027-02-01T21:00:00Z',
  });
  const countOn = async (day: string) =>
    (await employee.call(portalItemApi.list, {kind: 'menu', day})).items.length;
  assert.deepEqual(
    [await countOn('2027-02-01'), await countOn('2027-02-02')],
    [0, 1],
  );
});

test("an album's first picture is its cover, and only administrators add one", async () => {
  const {id} = await admin.call(portalItemApi.create, {
    kind: 'gallery',
    title: 'Picnic',
  });
  const owner = {owner_type: 'portal_item', owner_id: id} as const;
  const files = [{name: 'lake.jpg', content: await sidewaysPhoto()}];
  await employee.refused(403, attachmentApi.upload, owner, {files});
  const photo = await admin.call(attachmentApi.upload, owner, {files});
  const {items} = await employee.call(portalItemApi.list, {kind: 'gallery'});
  assert.deepEqual(
    items.map(item => item.cover_id),
    [photo.id],
  );
});
