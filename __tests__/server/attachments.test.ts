import assert from 'node:assert/strict';
import {randomBytes, randomUUID} from 'node:crypto';
import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {after, before, describe, test} from 'node:test';
import {crc32} from 'node:zlib';
import sharp from 'sharp';
import {attachmentApi, maxAttachmentBytes} from '../../contract/attachments.ts';
import {
  attachmentsOf,
  removeAttachmentsOf,
} from '../../server/modules/attachments/attachments.queries.ts';
import {attachBytes} from '../../server/modules/attachments/attachments.service.ts';
import {reading, transact} from '../../server/platform/context.ts';
import type {Client} from '../support/client.ts';
import {sidewaysPhoto} from '../support/pictures.ts';
import {startTestServer, type TestServer} from '../support/server.ts';

let server: TestServer;
let manager: Client, employee: Client, colleague: Client, outsider: Client;

// Records whose rule the test dictates, so that every level of access is met.
const records = new Map<string, Record<string, 'read' | 'attach' | 'manage'>>();
const changed: string[] = [];

function newRecord() {
  const owner_id = randomUUID();
  records.set(owner_id, {[manager.id]: 'manage', [employee.id]: 'attach'});
  return {owner_type: 'service_request', owner_id} as const;
}

function sending(content: Uint8Array | string, name = 'upload', type?: string) {
  return {files: [{name, content, type}]};
}

function upload(...file: Parameters<typeof sending>) {
  return employee.call(attachmentApi.upload, newRecord(), sending(...file));
}

async function download(id: string, endpoint = attachmentApi.file) {
  const reply = await employee.attempt(endpoint, {id});
  assert.equal(reply.status, 200);
  return reply;
}

async function filesIn(folder: string) {
  const root = path.join(server.services.settings.dataDir, folder);
  const entries = await readdir(root, {recursive: true, withFileTypes: true});
  return entries.filter(entry => entry.isFile()).length;
}

before(async () => {
  server = await startTestServer();
  server.services.modules.unshift({
    attachmentOwners: {
      service_request: {
        access: async ({caller}, id) => records.get(id)?.[caller.id] ?? 'none',
        changed: async (_tx, _orgId, id) => void changed.push(id),
      },
    },
  });
  ({manager, employee, colleague} = await (await server.organisation()).team());
  outsider = await (await server.organisation()).join();
});

after(() => server.stop());

describe('access', () => {
  test('whoever cannot see the record learns nothing of its files', async () => {
    const {id, owner_type, owner_id} = await upload(await sidewaysPhoto());
    const owner = {owner_type, owner_id};
    for (const person of [colleague, outsider]) {
      await person.refused(404, attachmentApi.list, owner);
      await person.refused(404, attachmentApi.file, {id});
      await person.refused(404, attachmentApi.thumbnail, {id});
      await person.refused(404, attachmentApi.remove, {id});
      await person.refused(404, attachmentApi.upload, owner, sending('x'));
    }
  });

  test('a reader can download, but neither attach nor delete', async () => {
    const {id, owner_type, owner_id} = await upload('report');
    const owner = {owner_type, owner_id};
    records.set(owner_id, {[employee.id]: 'read'});
    assert.equal(String((await download(id)).body), 'report');
    await employee.refused(403, attachmentApi.upload, owner, sending('x'));
    await employee.refused(403, attachmentApi.remove, {id});
  });

  test('a file is deleted by its uploader or whoever manages the record', async () => {
    const owner = newRecord();
    const [own, other, managers] = await Promise.all(
      [employee, employee, manager].map(person =>
        person.call(attachmentApi.upload, owner, sending('x')),
      ),
    );
    await employee.refused(403, attachmentApi.remove, {id: managers.id});
    await employee.call(attachmentApi.remove, {id: own.id});
    await manager.call(attachmentApi.remove, {id: other.id});
    const {items} = await employee.call(attachmentApi.list, owner);
    assert.deepEqual(items, [managers]);
    await employee.refused(404, attachmentApi.file, {id: own.id});
    assert.equal(changed.filter(id => id === owner.owner_id).length, 5);
  });
});

describe('uploading', () => {
  test('an id applies once, however often and however late it is sent', async () => {
    const owner = newRecord();
    const input = {...owner, id: randomUUID()};
    const send = () => employee.call(attachmentApi.upload, input, sending('x'));
    const [first, ...repeats] = await Promise.all([send(), send(), send()]);
    assert.deepEqual(repeats, [first, first]);
    await manager.refused(409, attachmentApi.upload, input, sending('y'));
    records.set(owner.owner_id, {[employee.id]: 'read'});
    assert.deepEqual(await send(), first);
    const {items} = await employee.call(attachmentApi.list, owner);
    assert.deepEqual(items, [first]);
  });

  test('names come back as they were sent', async () => {
    for (const name of [
      'Çağrı’nın İzin Formu 100%.pdf',
      '../../etc/a\\b "c"; d.txt',
      '%41 şantiye 📷.jpg',
    ]) {
      const input = {...newRecord(), name};
      const saved = await employee.call(
        attachmentApi.upload,
        input,
        sending('x'),
      );
      assert.equal(saved.name, name);
      await download(saved.id);
    }
    const {id, name} = await upload('x', 'Iğdır ölçümü.txt');
    assert.equal(name, 'Iğdır ölçümü.txt');
    const header = (await download(id)).headers.get('content-disposition');
    assert.ok(header?.endsWith(`UTF-8''${encodeURIComponent(name)}`));
  });

  test('the type is read from the bytes', async () => {
    const photo = await upload(
      await sidewaysPhoto(),
      'a.pdf',
      'application/pdf',
    );
    assert.equal(photo.mime, 'image/jpeg');
    const pdf = await upload('%PDF-1.7\n', 'a.jpg', 'image/jpeg');
    assert.deepEqual([pdf.mime, pdf.has_thumbnail], ['application/pdf', false]);
    await employee.refused(404, attachmentApi.thumbnail, {id: pdf.id});
    assert.equal((await upload('a;b', 'A.CSV')).mime, 'text/csv');
  });

  test('HTML and SVG are only ever downloads', async () => {
    const svg = '<svg xmlns="http://www.w3.org/2000/svg"><script/></svg>';
    for (const [content, name, type] of [
      ['<!doctype html><script></script>', 'a.html', 'text/html'],
      [svg, 'a.svg', 'image/svg+xml'],
      [`<?xml version="1.0"?>${svg}`, 'a.png', 'image/png'],
    ]) {
      const {id, has_thumbnail} = await upload(content, name, type);
      const {headers, body} = await download(id);
      assert.equal(String(body), content);
      assert.equal(has_thumbnail, false);
      assert.equal(headers.get('content-type'), 'application/octet-stream');
      assert.match(headers.get('content-disposition') ?? '', /^attachment/);
      assert.match(headers.get('content-security-policy') ?? '', /sandbox/);
      assert.equal(headers.get('x-content-type-options'), 'nosniff');
    }
  });

  test('25 MB is taken whole, and one byte more leaves nothing', async () => {
    const bytes = Buffer.concat([
      Buffer.from('text'),
      randomBytes(maxAttachmentBytes - 3),
    ]);
    const {id} = await upload(bytes.subarray(0, -1));
    assert.ok(bytes.subarray(0, -1).equals((await download(id)).body));
    const stored = await filesIn('.');
    await employee.refused(
      413,
      attachmentApi.upload,
      newRecord(),
      sending(bytes),
    );
    assert.equal(await filesIn('.'), stored);
    assert.equal(await filesIn('scratch'), 0);
  });

  test('the list pages from oldest to newest', async () => {
    const owner = newRecord();
    for (const name of ['1', '2', '3']) {
      await employee.call(attachmentApi.upload, owner, sending('x', name));
    }
    const first = await employee.call(attachmentApi.list, {...owner, limit: 2});
    const cursor = first.next_cursor ?? '';
    const rest = await employee.call(attachmentApi.list, {...owner, cursor});
    const names = [...first.items, ...rest.items].map(each => each.name);
    assert.deepEqual(names, ['1', '2', '3']);
  });
});

describe('photos', () => {
  for (const format of ['jpeg', 'png', 'webp', 'tiff', 'avif'] as const) {
    test(`${format} is stored upright and tells nothing of its origin`, async () => {
      const original = await sidewaysPhoto(format);
      assert.ok(original.includes('Fictional'));
      const {id, size_bytes} = await upload(original);
      const {body: file} = await download(id);
      assert.equal(size_bytes, file.length);
      const {body: thumbnail} = await download(id, attachmentApi.thumbnail);
      for (const picture of [file, thumbnail]) {
        assert.equal(picture.includes('Fictional'), false);
        const {exif} = await sharp(picture).metadata();
        assert.ok(!exif?.subarray(6).some(Boolean));
        const {data, info} = await sharp(picture)
          .raw()
          .toBuffer({resolveWithObject: true});
        assert.deepEqual([info.width, info.height], [40, 60]);
        assert.ok(data[0] > 200, 'red is at the top');
      }
    });
  }

  test('a thumbnail is small and the photo keeps its size', async () => {
    const {id} = await upload(await sidewaysPhoto('jpeg', 50));
    const heights = [];
    for (const endpoint of [attachmentApi.file, attachmentApi.thumbnail]) {
      const {body} = await download(id, endpoint);
      heights.push((await sharp(body).metadata()).height);
    }
    assert.deepEqual(heights, [3000, 640]);
  });

  test('a photo that was cut short is kept, without its position', async () => {
    const whole = await sidewaysPhoto('jpeg', 20);
    const {id, has_thumbnail} = await upload(whole.subarray(0, -2000));
    assert.ok(has_thumbnail);
    assert.equal((await download(id)).body.includes('Fictional'), false);
  });

  test('an unreadable picture is refused only if it may hold a position', async () => {
    const headerOnly = (await sidewaysPhoto()).subarray(0, 300);
    const {code} = await employee.refused(
      422,
      attachmentApi.upload,
      newRecord(),
      sending(headerOnly),
    );
    assert.equal(code, 'damaged_photo');
    const plain = await upload(Buffer.from('ffd8ffe000000000', 'hex'));
    assert.deepEqual(
      [plain.mime, plain.has_thumbnail],
      ['application/octet-stream', false],
    );
    assert.equal(await filesIn('scratch'), 0);
  });

  test('a picture of too many pixels is refused from its header', async () => {
    const png = await sidewaysPhoto('png');
    png.writeUInt32BE(20_000, 16);
    png.writeUInt32BE(20_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    const {code} = await employee.refused(
      422,
      attachmentApi.upload,
      newRecord(),
      sending(png),
    );
    assert.equal(code, 'too_many_pixels');
  });
});

test('other modules attach, list and remove by owner', async () => {
  const {services} = server;
  const {org_id} = employee;
  const [full, empty] = [newRecord(), newRecord()];
  const ids = [full.owner_id, empty.owner_id];
  const saved = await attachBytes(
    services,
    {...full, org_id, uploaded_by: employee.id, name: 'made.jpg'},
    await sidewaysPhoto(),
  );
  const listIn = async (orgId: string) => [
    ...(
      await attachmentsOf(reading(services), orgId, full.owner_type, ids)
    ).values(),
  ];
  assert.deepEqual(await listIn(org_id), [[saved], []]);
  assert.deepEqual(await listIn(outsider.org_id), [[], []]);

  const sweepIn = async (days: number) => {
    server.setClock(new Date(Date.now() + days * 86_400_000).toISOString());
    await server.runJobs();
    return filesIn('files');
  };
  const stored = await sweepIn(2);
  await download(saved.id);
  await transact(services, tx =>
    removeAttachmentsOf(tx, org_id, full.owner_type, ids),
  );
  assert.deepEqual(await listIn(org_id), [[], []]);
  assert.equal(await sweepIn(4), stored - 2);
});
