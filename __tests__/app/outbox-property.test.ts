import fc from 'fast-check';
import {accountApi} from '../../contract/accounts.ts';
import {notificationApi} from '../../contract/notifications.ts';
import {taskLogApi} from '../../contract/tasks-log.ts';
import {taskApi} from '../../contract/tasks.ts';
import {eventually} from '../support/eventually.ts';
import {withBackend} from './support/backend';
import {launch} from './support/phone';
import {drained, queueOn, tasksOnServer, unsentTexts} from './support/queue';

const backend = withBackend();
const writes = /^(POST|PATCH) \/api\/(tasks|attachments)/;

/** Two people who describe and assign the same tasks, each from what they last saw. */
async function sharedEditing(org, me) {
  const colleague = await org.join();
  const spare = [await org.join(), await org.join(), await org.join()];
  const descriptions: {id: string; from: string; to: string}[] = [];
  const assigned: {id: string; member: string}[] = [];

  /** The edit of one field, and what to note once it has been made. */
  function editOf(field: string, task, pick: number, to: string) {
    const {id, description, assignee_ids} = task;
    const member = spare[pick % spare.length].id;
    return field === 'description'
      ? [
          {description: to},
          () => descriptions.push({id, from: description, to}),
        ]
      : [
          {assignee_ids: [...new Set([...assignee_ids, member])]},
          () => assigned.push({id, member}),
        ];
  }

  return {
    colleague,
    onPhone(app, field: string, id: string, pick: number, to: string) {
      require('../../src/locales');
      const {editTask} = require('../../src/store/tasks');
      const {
        selectTasksById,
      } = require('../../src/store/tasks/tasks.selectors');
      const task = app.select(selectTasksById).get(id);
      if (task) {
        const [changes, note] = editOf(field, task, pick, to);
        app.dispatch(editTask(task, changes, {id: me.id, leads: () => false}));
        note();
      }
    },
    async byColleague(field: string, id: string, pick: number, to: string) {
      const {status, body: task} = await colleague.attempt(taskApi.get, {id});
      if (status === 200) {
        const [changes, note] = editOf(field, task, pick, to);
        const input = {id, ...changes, base: {[field]: task[field]}};
        if ((await colleague.attempt(taskApi.update, input)).status === 200) {
          note();
        }
      }
    },
    /** A text replaced only the one that its author saw, or is in "not sent". */
    async check(clashing: string[]) {
      for (const {id, from, to} of descriptions) {
        const log = await me.call(taskLogApi.log, {task_id: id, limit: 500});
        const replaced = log.items
          .filter(entry => entry.to?.description === to)
          .map(entry => entry.from.description);
        expect(replaced).toEqual(clashing.includes(to) ? [] : [from]);
      }
      for (const {id, member} of assigned) {
        expect((await me.call(taskApi.get, {id})).assignee_ids).toContain(
          member,
        );
      }
    },
  };
}

/** A technician's ticks, timers and signatures, made as the screens make them. */
function fieldWork() {
  const expected = new Map<
    string,
    {ticked: string[]; minutes: number; signers: string[]}
  >();
  const lines = ['a', 'b', 'c'].map(id => ({id, text: id, done: false}));

  function on(app, id: string) {
    require('../../src/locales');
    const store = require('../../src/store/tasks');
    const {selectTasksById} = require('../../src/store/tasks/tasks.selectors');
    const task = app.select(selectTasksById).get(id);
    const notes = expected.get(id) ?? {ticked: [], minutes: 0, signers: []};
    expected.set(id, notes);
    return {store, task, notes};
  }

  return {
    lines,
    tick(app, id: string, pick: number) {
      const {store, task, notes} = on(app, id);
      const line = task?.checklist[pick % lines.length];
      if (line) {
        app.dispatch(store.tickLine(task, line));
        notes.ticked = notes.ticked.filter(each => each !== line.id);
        notes.ticked.push(...(line.done ? [] : [line.id]));
      }
    },
    /** Starts the timer, or stops the one that runs, perhaps since before a restart. */
    time(app, id: string) {
      const {store, task} = on(app, id);
      const timer = app.select(store.selectTimer);
      if (timer) {
        app.dispatch(store.stopTimer(timer, 7));
        on(app, timer.task.id).notes.minutes += 7;
      } else if (task) {
        app.dispatch(store.startTimer(task));
      }
    },
    sign(app, id: string, _: number, signer_name: string) {
      const {store, task, notes} = on(app, id);
      if (task) {
        app.dispatch(
          store.addSignature(task, {signer_name, drawing: 'M1 1L9 9'}),
        );
        notes.signers.push(signer_name);
      }
    },
    async check(member, ids: string[]) {
      for (const id of ids.filter(each => expected.has(each))) {
        const task = await member.call(taskApi.get, {id});
        const log = await member.call(taskLogApi.log, {
          task_id: id,
          limit: 500,
        });
        const {ticked, minutes, signers} = expected.get(id)!;
        expect([
          task.checklist.filter(line => line.done).map(line => line.id),
          task.total_minutes,
          log.items.flatMap(entry => entry.signer_name ?? []).sort(),
        ]).toEqual([ticked.sort(), minutes, signers]);
      }
    },
  };
}

/** Mentions of a colleague, and changes to many tasks with their Undo. */
function teamWork(me, colleague) {
  const mentions: string[] = [];
  const dues = new Map<string, string | null>();

  function on(app, ids: string[]) {
    require('../../src/locales');
    const {selectTasksById} = require('../../src/store/tasks/tasks.selectors');
    const held = app.select(selectTasksById);
    const tasks = ids.flatMap(id => held.get(id) ?? []);
    return {store: require('../../src/store/tasks'), tasks};
  }

  return {
    mention(app, id: string, body: string) {
      const fields = {body, mention_ids: [colleague.id]};
      app.dispatch(on(app, []).store.logActivity({id, title: ''}, fields));
      mentions.push(body);
    },
    moveAll(app, ids: string[], pick: number) {
      const {store, tasks} = on(app, ids);
      const edit = wanted => {
        wanted.forEach(({task, changes}) => dues.set(task.id, changes.due_at));
        const viewer = {id: me.id, leads: () => false};
        return app.dispatch(store.editTasks(wanted, viewer));
      };
      const due_at = `2030-01-0${pick + 1}T15:00:00.000Z`;
      const {undo} = edit(tasks.map(task => ({task, changes: {due_at}})));
      if (pick % 2) {
        edit(undo);
      }
    },
    async check() {
      const {items} = await colleague.call(notificationApi.list, {limit: 500});
      const heard = items.filter(({title}) => /mentioned|bahsetti/.test(title));
      expect(heard.map(({body}) => body).sort()).toEqual(mentions);
      for (const [id, due_at] of dues) {
        expect((await me.call(taskApi.get, {id})).due_at).toBe(due_at);
      }
    },
  };
}

/** Uses the app, and notes what the server and the "not sent" list must end with. */
async function startStory() {
  const {person, app: first} = await backend.signedIn();
  const {standIn} = backend;
  let app = first;
  let count = 0;
  const expected = {[person.a.id]: {}, [person.b.id]: {}};
  const created = {
    [person.a.id]: [] as string[],
    [person.b.id]: [] as string[],
  };
  const shared = {
    [person.a.id]: await sharedEditing(person.a, person.inA),
    [person.b.id]: await sharedEditing(person.b, person.inB),
  };
  const work = fieldWork();
  const team = {
    [person.a.id]: teamWork(person.inA, shared[person.a.id].colleague),
    [person.b.id]: teamWork(person.inB, shared[person.b.id].colleague),
  };
  const notSent: string[] = [];
  const orgId = () => app.select(app.session.selectOrgId);
  const text = (valid = true) => `${count++}`.padStart(valid ? 3 : 201, '0');

  function create(valid: boolean) {
    const title = text(valid);
    const assignee_ids = [shared[orgId()].colleague.id];
    const {record} = queueOn(app).create(title, {
      assignee_ids,
      checklist: work.lines,
    });
    created[orgId()].push(record);
    if (valid) {
      expected[orgId()][record] = {title, log: [], files: []};
    } else {
      notSent.push(title);
    }
  }

  /** A write to a task that was itself refused can only be refused. */
  const onTask =
    (kind: string, apply, valid = true) =>
    (pick: number) => {
      const id = created[orgId()][pick % created[orgId()].length];
      if (id) {
        const written = text(valid);
        queueOn(app)[kind](id, written);
        const task = valid && expected[orgId()][id];
        task ? apply(task, written) : notSent.push(written);
      }
    };
  const rename = (task, title) => (task.title = title);

  /** One or both of the two edit a field, the phone first. */
  const editShared =
    (field: string, ...editors: string[]) =>
    async (pick: number) => {
      const ids = Object.keys(expected[orgId()]);
      const id = ids[pick % ids.length];
      if (id && editors.includes('phone')) {
        shared[orgId()].onPhone(app, field, id, pick, text());
      }
      if (id && editors.includes('colleague')) {
        await shared[orgId()].byColleague(field, id, pick + 1, text());
      }
    };

  const inField = (kind: string) => (pick: number) => {
    const ids = Object.keys(expected[orgId()]);
    if (ids.length > 0) {
      work[kind](app, ids[pick % ids.length], pick, text());
    }
  };

  const steps = {
    create: () => create(true),
    createInvalid: () => create(false),
    rename: onTask('rename', rename),
    renameInvalid: onTask('rename', rename, false),
    log: onTask('log', (task, body) => task.log.push(body)),
    attach: onTask('attach', (task, name) => task.files.push(name)),
    tick: inField('tick'),
    time: inField('time'),
    sign: inField('sign'),
    mention(pick: number) {
      const ids = Object.keys(expected[orgId()]);
      const [id, body] = [ids[pick % ids.length], text()];
      if (id) {
        team[orgId()].mention(app, id, body);
        expected[orgId()][id].log.push(body);
      }
    },
    moveAll: (pick: number) =>
      team[orgId()].moveAll(app, Object.keys(expected[orgId()]), pick),
    describe: editShared('description', 'phone'),
    colleagueDescribes: editShared('description', 'colleague'),
    bothDescribe: editShared('description', 'phone', 'colleague'),
    bothAssign: editShared('assignee_ids', 'phone', 'colleague'),
    loseReplies: n => standIn.set(writes, 'lost-reply', 1 + (n % 3)),
    loseRefresh: () => standIn.set(/auth\/refresh/, 'lost-reply'),
    expireToken: () => standIn.set(writes, 'unauthorised'),
    fail: n => standIn.set(writes, n % 2 ? {error: 500} : 'unreachable', 2),
    switchOrganisation() {
      const next = orgId() === person.a.id ? person.b : person.a;
      app.dispatch(app.session.chooseOrganisation(next.id));
    },
    /** Lets the next request get as far as the server. */
    async letOneGo() {
      const sent = standIn.seen(writes).length;
      await eventually(() =>
        expect(
          standIn.seen(writes).length > sent ||
            unsentTexts(app).length ===
              app.select(app.outbox.selectRefused).length,
        ).toBe(true),
      );
    },
    async restart() {
      app.kill();
      app = await launch(app.phone);
    },
    async forceSignOut() {
      const active = orgId();
      const {items} = await person.inA.call(accountApi.sessions, {});
      const session = items.find(each => each.device_name === 'iPhone');
      await person.inA.call(accountApi.revokeSession, session);
      await eventually(() => expect(app.stage()).toBe('signed-out'));
      await app.signIn(standIn.url, person);
      app.dispatch(app.session.chooseOrganisation(active));
    },
  };

  async function check() {
    await drained(app);
    const clashing = app
      .select(app.outbox.selectRefused)
      .filter(entry => entry.refusal.code === 'changed_meanwhile')
      .map(entry => entry.text);
    expect(unsentTexts(app).filter(each => !clashing.includes(each))).toEqual(
      notSent,
    );
    for (const editing of Object.values(shared)) {
      await editing.check(clashing);
    }
    for (const each of Object.values(team)) {
      await each.check();
    }
    await work.check(person.inA, Object.keys(expected[person.a.id]));
    await work.check(person.inB, Object.keys(expected[person.b.id]));
    expect(await tasksOnServer(person.inA)).toEqual(expected[person.a.id]);
    expect(await tasksOnServer(person.inB)).toEqual(expected[person.b.id]);
  }

  function end() {
    app.kill();
    standIn.reset();
  }

  return {steps, check, end};
}

const weights = {
  create: 4,
  createInvalid: 1,
  rename: 3,
  renameInvalid: 1,
  log: 4,
  attach: 3,
  tick: 4,
  time: 4,
  sign: 2,
  mention: 3,
  moveAll: 3,
  describe: 2,
  colleagueDescribes: 2,
  bothDescribe: 3,
  bothAssign: 3,
  loseReplies: 3,
  loseRefresh: 1,
  expireToken: 2,
  fail: 2,
  switchOrganisation: 2,
  letOneGo: 5,
  restart: 2,
  forceSignOut: 1,
};

const step = fc.tuple(
  fc.oneof(
    ...Object.entries(weights).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  fc.nat(5),
);

test('every entry is applied exactly once, or is in the "not sent" list, and erases no colleague’s edit', async () => {
  const story = fc.array(step, {minLength: 20, maxLength: 40, size: 'max'});
  await fc.assert(
    fc.asyncProperty(story, async chosen => {
      const {steps, check, end} = await startStory();
      try {
        for (const [name, pick] of chosen) {
          await steps[name](pick);
        }
        await check();
      } finally {
        end();
      }
    }),
    {
      seed: 4857,
      numRuns: Number(process.env.OUTBOX_RUNS ?? 15),
      endOnFailure: true,
    },
  );
}, 600_000);
