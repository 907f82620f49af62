import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import sharp from 'sharp';
import {attachmentApi} from '../../contract/attachments.ts';
import {taskApi} from '../../contract/tasks.ts';
import {scratchFolder, serve, setUp, stopAtEnd} from '../support/processes.ts';
import {signIn} from '../support/sign-in.ts';

const capMb = 450;

const plain = (width: number, height: number) =>
  sharp({create: {width, height, channels: 3, background: '#47a'}});

/** Sideways, as a phone held upright saves it. */
const photo = (width: number, height: number, options = {}) =>
  plain(width, height)
    .withMetadata({orientation: 6})
    .jpeg({optimiseCoding: false, ...options})
    .toBuffer();

/** Kills the server when its peak passes the cap, as a container's limit would. */
async function cappedServer() {
  const server = await serve({DATA_DIR: await scratchFolder()});
  const peakMb = () => {
    const status = readFileSync(`/proc/${server.pid}/status`, 'utf8');
    return Math.round(Number(/VmHWM:\s*(\d+)/.exec(status)?.[1]) / 1024);
  };
  const watch = setInterval(() => {
    if (peakMb() > capMb) {
      console.error(`Killed at ${peakMb()} MB`);
      clearInterval(watch);
      void server.stop('SIGKILL');
    }
  }, 20);
  stopAtEnd({stop: async () => clearInterval(watch)});
  return {server, peakMb, org: await setUp(server)};
}

const skip = process.platform !== 'linux' && 'reads memory from /proc';

test(`the server lives within ${capMb} MB`, {skip}, async t => {
  const {server, peakMb, org} = await cappedServer();
  const {admin} = org;
  const colleague = await org.join();
  const task = await admin.call(taskApi.create, {
    title: 'Photos',
    assignee_ids: [colleague.id],
  });
  const owner = {owner_type: 'task', owner_id: task.id};
  const upload = (content: Buffer, person = admin) =>
    person.attempt(attachmentApi.upload, owner, {
      files: [{name: 'photo', content}],
    });
  const largest = await photo(12_000, 9000);
  const step = (name: string, work: () => Promise<unknown>) =>
    t.test(name, async () => {
      await work();
      assert.ok(peakMb() <= capMb, `${peakMb()} MB`);
      t.diagnostic(`${name}: ${peakMb()} MB so far`);
    });

  await step('phone photos of 48 and 108 megapixels are accepted', async () => {
    for (const content of [await photo(8000, 6000), largest]) {
      assert.equal((await upload(content)).body.has_thumbnail, true);
    }
  });

  await step(
    'a progressive JPEG is refused only if it would not fit',
    async () => {
      const progressive = await photo(6000, 4000, {progressive: true});
      assert.equal((await upload(progressive)).body.has_thumbnail, true);
      const size = progressive.lastIndexOf('ffc2001108', undefined, 'hex') + 5;
      progressive.writeUInt16BE(9000, size);
      progressive.writeUInt16BE(12_000, size + 2);
      assert.match((await upload(progressive)).body.message, /not progressive/);
    },
  );

  await step(
    'a tiny AVIF of 48 megapixels is kept without a thumbnail',
    async () => {
      const sample = new URL('48-megapixels.avif', import.meta.url);
      const {body} = await upload(readFileSync(sample));
      assert.deepEqual([body.mime, body.has_thumbnail], ['image/avif', false]);
    },
  );

  await step(
    'long descriptions are exported up to the limit, and refused past it',
    async () => {
      const addTasks = (count: number) =>
        Promise.all(
          Array.from({length: count}, (_, index) =>
            admin.call(taskApi.create, {
              title: 'Long',
              description: `${index} ${'çğış & <ü> '.repeat(900)}`,
            }),
          ),
        );
      await addTasks(395);
      const [sent] = await Promise.all([
        upload(largest, colleague),
        ...[1, 2, 3].map(() => admin.call(taskApi.export)),
      ]);
      assert.equal(sent.status, 200);
      await addTasks(20);
      assert.equal(
        (await admin.refused(422, taskApi.export)).code,
        'export_too_large',
      );
    },
  );

  await step(
    "a colleague's photo does not wait for a pile of large ones",
    async () => {
      const [large, small] = [await photo(4000, 3000), await photo(400, 300)];
      let done = 0;
      const pile = Array.from({length: 12}, () =>
        upload(large).then(() => done++),
      );
      await Promise.race(pile);
      assert.equal((await upload(small, colleague)).status, 200);
      assert.ok(done < 9, `It waited for ${done}`);
      await Promise.all(pile);
    },
  );

  await step('a download does not wait for a crowd of sign-ins', async () => {
    const {body: file} = await upload(await photo(400, 300));
    let done = 0;
    const crowd = Array.from({length: 150}, () =>
      signIn(server.url, colleague.login).then(() => done++),
    );
    await Promise.race(crowd);
    await admin.call(attachmentApi.file, file);
    assert.ok(done < 120, `It waited for ${done}`);
    await Promise.all(crowd);
  });
});
