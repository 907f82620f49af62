import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {after, test} from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import {attachmentApi} from '../../contract/attachments.ts';
import {taskApi} from '../../contract/tasks.ts';
import {cleanBoxFile} from '../../server/modules/attachments/position/box-files.ts';
import {Eraser} from '../../server/modules/attachments/position/eraser.ts';
import {sidewaysPhoto} from '../support/pictures.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer();
after(server.stop);

const {admin} = await server.organisation();
const task = await admin.call(taskApi.create, {title: 'Pump'});
const owner = {owner_type: 'task', owner_id: task.id} as const;

/** Tiny files of a plain colour, made for these tests. */
const sample = (name: string) =>
  readFileSync(new URL(`media/${name}`, import.meta.url));

/** The samples' position as text, as a 3GP `loci` box and as EXIF, and their place names. */
const position = /40\.18|40,10|loci|WGS-84|Fictional/;

async function stored(content: Buffer): Promise<Buffer> {
  const files = [{name: 'upload', content}];
  const {id} = await admin.call(attachmentApi.upload, owner, {files});
  return admin.call(attachmentApi.file, {id});
}

async function assertCleaned(original: Buffer) {
  assert.match(original.toString('latin1'), position);
  const file = await stored(original);
  assert.doesNotMatch(file.toString('latin1'), position);
  return file;
}

const numbers = (width: number, ...values: number[]) =>
  Buffer.from(
    values.map(value => value.toString(16).padStart(2 * width, '0')).join(''),
    'hex',
  );

function box(type: string, ...parts: (Buffer | string)[]) {
  const body = Buffer.concat(parts.map(part => Buffer.from(part)));
  return Buffer.concat([numbers(4, body.length + 8), Buffer.from(type), body]);
}

/** A HEIC file of these items, laid out as a phone does it. */
function heic(items: [type: string, content: string][]) {
  const head = (dataAt: number) =>
    Buffer.concat([
      box('ftyp', 'heic', numbers(4, 0), 'mif1heic'),
      box(
        'meta',
        numbers(4, 0),
        box('hdlr', numbers(4, 0, 0), 'pict'),
        box(
          'iinf',
          numbers(2, 0, 0, items.length),
          ...items.map(([type], id) =>
            box('infe', numbers(2, 0x200, 0, id, 0), type),
          ),
        ),
        box(
          'iloc',
          numbers(2, 0x100, 0, 0x4400, items.length),
          ...items.flatMap(([, content], id) => [
            numbers(2, id, 0, 0, 1),
            numbers(
              4,
              (dataAt += content.length) - content.length,
              content.length,
            ),
          ]),
        ),
      ),
    ]);
  const data = box('mdat', ...items.map(([, content]) => content));
  return Buffer.concat([head(head(0).length + 8), data]);
}

const twoPictures = heic([
  ['hvc1', 'first picture'],
  ['Exif', 'Fictional place of the first'],
  ['hvc1', 'second picture'],
  ['Exif', 'Fictional place of the second'],
  ['mime', 'Fictional place in XMP'],
]);

for (const name of [
  'android.mp4',
  'old-phone.3gp',
  'iphone.mov',
  'recorder.webm',
  'motion-photo.heic',
  'raw.dng',
]) {
  test(`${name} loses its position, and nothing in it moves`, async () => {
    assert.equal(
      (await assertCleaned(sample(name))).length,
      sample(name).length,
    );
  });
}

test("a video's frames and their index stay as they were", async () => {
  const original = sample('android.mp4');
  const tagsAt = original.indexOf('udta');
  assert.ok(tagsAt > original.indexOf('stco'));
  assert.deepEqual(
    (await stored(original)).subarray(0, tagsAt),
    original.subarray(0, tagsAt),
  );
});

for (const name of ['animation.gif', 'animation.png']) {
  test(`${name} loses its position and keeps its pixels`, async () => {
    const pixels = (file: Buffer) =>
      sharp(file, {animated: true}).raw().toBuffer();
    const file = await assertCleaned(sample(name));
    assert.deepEqual(await pixels(file), await pixels(sample(name)));
  });
}

test('every picture of a HEIC file loses its position', async () => {
  const file = await assertCleaned(twoPictures);
  assert.match(String(file), /first picture\0+second picture\0+$/);
});

test('the clip of a motion photo loses its position, however it is attached', async () => {
  const clip = sample('iphone.mov');
  for (const parts of [
    [twoPictures, box('mpvd', clip)],
    [twoPictures, clip],
    [twoPictures, box('sefd', 'MotionPhoto_Data', clip)],
    [await sidewaysPhoto(), clip],
  ]) {
    await assertCleaned(Buffer.concat(parts));
  }
});

test('the preview inside a RAW photo loses its position too', async () => {
  await assertCleaned(
    Buffer.concat([sample('raw.dng'), await sidewaysPhoto()]),
  );
});

test('a HEIC file that is cut short is refused', async () => {
  const files = [{name: 'a.heic', content: twoPictures.subarray(0, -30)}];
  const {code} = await admin.refused(422, attachmentApi.upload, owner, {files});
  assert.equal(code, 'damaged_photo');
});

test('damage anywhere before its tags never leaves a video its position', () => {
  const original = sample('iphone.mov');
  const places = fc.nat(original.indexOf('+40.18') - 1);
  fc.assert(
    fc.property(places, fc.nat(255), (at, byte) => {
      const bytes = Buffer.from(original);
      bytes[at] = byte;
      try {
        cleanBoxFile(new Eraser(bytes));
      } catch {
        return true;
      }
      return !bytes.includes('+40.18');
    }),
    {seed: 3, numRuns: 2000},
  );
});
