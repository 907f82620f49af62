import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {PDFDocument} from 'pdf-lib';
import type {Page} from 'playwright-core';
import {sidewaysPhoto} from '../__tests__/support/pictures.ts';
import {attachmentApi, maxAttachmentBytes} from '../contract/attachments.ts';
import {taskApi} from '../contract/tasks.ts';
import {assertAccessible, startApp} from './support/index.ts';

const app = await startApp();
const {employee} = await (await app.server.organisation()).team();
const photo = await sidewaysPhoto('jpeg', 20);

async function newTask() {
  const {id} = await employee.call(taskApi.create, {title: 'Repair the pump'});
  const owner = {owner_type: 'task', owner_id: id} as const;
  return {
    path: `/tasks/${id}`,
    attach: (name: string, content: Uint8Array | string) =>
      employee.call(attachmentApi.upload, owner, {files: [{name, content}]}),
    async storedNames() {
      const {items} = await employee.call(attachmentApi.list, owner);
      return items.map(each => each.name);
    },
  };
}

async function pdfOf(...texts: string[]) {
  const pdf = await PDFDocument.create();
  texts.forEach(text => pdf.addPage().drawText(text, {x: 50, y: 750}));
  return pdf.save();
}

function button(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true});
}

async function choose(
  page: Page,
  source: string,
  files: Record<string, Buffer>,
) {
  const opening = page.waitForEvent('filechooser');
  await button(page, source).click();
  const chooser = await opening;
  await chooser.setFiles(
    Object.entries(files).map(([name, buffer]) => ({
      name,
      buffer,
      mimeType: name.endsWith('.jpg') ? 'image/jpeg' : '',
    })),
    // Handing the browser 25 MB is slow on a busy machine.
    {timeout: 90_000},
  );
  return chooser;
}

const untilStored = (page: Page, name: string) =>
  button(page, `Actions: ${name}`).waitFor();

const pictures = (page: Page) =>
  page.locator('img[src^="blob:"]').filter({visible: true});

function countOnDevice(page: Page, database: string) {
  return page.evaluate(`new Promise(resolve => {
    indexedDB.open('${database}').onsuccess = ({target}) => {
      const files = target.result.transaction('files').objectStore('files');
      files.count().onsuccess = event => resolve(event.target.result);
    };
  })`);
}

test('several files go up at once, and one over 25 MB never leaves', async () => {
  const task = await newTask();
  const page = await app.open(employee, task.path);
  let uploads = 0;
  page.on('request', request => {
    uploads += Number(
      request.method() === 'POST' && request.url().endsWith('/attachments'),
    );
  });
  await choose(page, 'File', {
    'Arıza %1.jpg': photo,
    'film.mp4': Buffer.alloc(maxAttachmentBytes + 1),
    'notes.txt': Buffer.from('Pump 3'),
  });
  await page
    .getByText('film.mp4 was not added: it is larger than 25 MB.')
    .waitFor();
  await untilStored(page, 'notes.txt');
  await pictures(page).waitFor();
  assert.deepEqual(await task.storedNames(), ['Arıza %1.jpg', 'notes.txt']);
  assert.equal(uploads, 2);
  await assertAccessible(page);

  await button(page, 'Actions: notes.txt').click();
  const downloading = page.waitForEvent('download');
  await page.getByRole('menuitem', {name: 'Save a copy'}).click();
  const download = await downloading;
  assert.equal(download.suggestedFilename(), 'notes.txt');
  assert.equal(await readFile(await download.path(), 'utf8'), 'Pump 3');

  await button(page, 'Actions: notes.txt').click();
  await page.getByRole('menuitem', {name: 'Delete'}).click();
  await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();
  await button(page, 'Actions: notes.txt').waitFor({state: 'detached'});
  assert.deepEqual(await task.storedNames(), ['Arıza %1.jpg']);
});

test('photos wait through a reload with no signal, and arrive once', async () => {
  const task = await newTask();
  await task.attach('seen.jpg', photo);
  const page = await app.open(employee, task.path, {serviceWorker: true});
  await pictures(page).waitFor();
  await page.evaluate('navigator.serviceWorker.ready');
  await page.context().setOffline(true);
  // As in a private Safari tab.
  await page.evaluate(`{
    const {put} = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (value instanceof Blob) throw new DOMException('No Blobs', 'UnknownError');
      return put.call(this, value, key);
    };
  }`);
  const camera = await choose(page, 'Camera', {'fault.jpg': photo});
  assert.equal(await camera.element().getAttribute('capture'), 'environment');
  await choose(page, 'Gallery', {'blurred.jpg': photo});
  await page.getByRole('progressbar', {name: 'blurred.jpg'}).waitFor();

  await page.reload();
  await pictures(page).nth(2).waitFor();
  await assertAccessible(page);
  await button(page, 'Cancel upload: blurred.jpg').click();
  await button(page, 'Cancel upload').click();
  await page.getByRole('button', {name: /^seen.jpg/}).click();
  await page.getByRole('img', {name: 'seen.jpg'}).first().waitFor();
  await button(page, 'Back').click();

  await page.context().setOffline(false);
  await untilStored(page, 'fault.jpg');
  assert.deepEqual(await task.storedNames(), ['seen.jpg', 'fault.jpg']);
  assert.equal(await countOnDevice(page, 'kept-files'), 0);
});

test('a slow upload shows its progress, and can be cancelled', async () => {
  const task = await newTask();
  const page = await app.open(employee, task.path);
  const network = await page.context().newCDPSession(page);
  await network.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 100_000,
  });
  await choose(page, 'File', {
    'scan.bin': Buffer.alloc(8_000_000),
    'next.txt': Buffer.from('x'),
  });
  await page.getByText(/Uploading [1-9]\d?%/).waitFor();
  await button(page, 'Cancel upload: scan.bin').click();
  await button(page, 'Cancel upload').click();
  await untilStored(page, 'next.txt');
  assert.deepEqual(await task.storedNames(), ['next.txt']);
});

test('a refused upload says why, and can be tried again', async () => {
  const task = await newTask();
  const page = await app.open(employee, task.path);
  await page.route(
    '**/api/attachments',
    route =>
      route.fulfill({
        status: 403,
        json: {code: 'forbidden', message: 'Not just now.'},
      }),
    {times: 1},
  );
  await choose(page, 'Gallery', {'fault.jpg': photo});
  await page.getByText('Not just now.').waitFor();
  await button(page, 'Try again: fault.jpg').click();
  await untilStored(page, 'fault.jpg');
  assert.deepEqual(await task.storedNames(), ['fault.jpg']);
});

test('files can be dropped and pasted', async () => {
  const task = await newTask();
  const page = await app.open(employee, task.path, {width: 1200});
  await button(page, 'File').waitFor();
  const send = (event: string, name: string) =>
    page.evaluate(`{
      const data = new DataTransfer();
      data.items.add(new File(['text'], '${name}'));
      const Kind = '${event}' === 'paste' ? ClipboardEvent : DragEvent;
      document.body.dispatchEvent(
        new Kind('${event}', {dataTransfer: data, clipboardData: data, bubbles: true}),
      );
    }`);
  await send('dragover', 'dropped.txt');
  await page.getByText('Drop to attach').waitFor();
  await send('drop', 'dropped.txt');
  await untilStored(page, 'dropped.txt');
  await send('paste', 'pasted.txt');
  await untilStored(page, 'pasted.txt');
  assert.deepEqual(await task.storedNames(), ['dropped.txt', 'pasted.txt']);
});

test('the viewer turns pages, zooms and steps through the files', async () => {
  const task = await newTask();
  await task.attach('manual.pdf', await pdfOf('One', 'Two', 'Three', 'Four'));
  await task.attach('fault.jpg', photo);
  await task.attach('broken.pdf', '%PDF-1.7 and nothing more');
  const page = await app.open(employee, task.path);
  await page.getByRole('button', {name: /^manual.pdf/}).click();
  const pdf = page.getByRole('document', {name: 'manual.pdf'});
  await pdf.getByText('One').waitFor();
  await assertAccessible(page);
  const widthOfPage = async () =>
    (await pdf.locator('.page').first().boundingBox())?.width ?? 0;
  const fitted = await widthOfPage();
  assert.ok(fitted > 350 && fitted <= 390, String(fitted));
  await button(page, 'Zoom in').click();
  assert.ok(Math.abs((await widthOfPage()) / fitted - 1.5) < 0.05);
  for (const number of [2, 3, 4]) {
    await button(page, 'Next page').click();
    await page.getByText(`Page ${number} of 4`).waitFor();
  }
  await pdf.getByText('Four').waitFor();

  await button(page, 'Next file').click();
  await page.getByRole('img', {name: 'fault.jpg'}).first().waitFor();
  await assertAccessible(page);
  await button(page, 'Next file').click();
  await page.getByText('This file could not be shown').waitFor();
  // The photo's thumbnail, and none of the files that were opened.
  assert.equal(await countOnDevice(page, 'cached-files'), 1);
});

test('HTML and SVG get no address that a browser would run', async () => {
  const task = await newTask();
  const page = await app.open(employee, task.path);
  await page.evaluate(`{
    const create = URL.createObjectURL;
    window.blobTypes = [];
    URL.createObjectURL = blob => (blobTypes.push(blob.type), create(blob));
  }`);
  // While it waits, a file still has the type that the browser gave it.
  await page.route('**/api/attachments', route => route.abort());
  const opening = page.waitForEvent('filechooser');
  await button(page, 'File').click();
  await (
    await opening
  ).setFiles([
    {name: 'a.html', mimeType: 'text/html', buffer: Buffer.from('<p>')},
    {name: 'b.svg', mimeType: 'image/svg+xml', buffer: Buffer.from('<svg/>')},
  ]);
  for (const name of [/^a.html/, /^b.svg/]) {
    await page.getByRole('button', {name}).click();
    await page.getByText('This kind of file cannot be shown here').waitFor();
    const downloading = page.waitForEvent('download');
    await button(page, 'Save a copy').last().click();
    await downloading;
    await button(page, 'Back').click();
  }
  assert.deepEqual(await page.evaluate('blobTypes'), [
    'application/octet-stream',
    'application/octet-stream',
  ]);
});
