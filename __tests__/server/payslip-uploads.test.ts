import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {zipSync} from 'fflate';
import {PDFDocument, PDFName, PDFString} from 'pdf-lib';
import {payslipBatchApi} from '../../contract/payslip-batches.ts';
import {payslipApi, payslipLimits} from '../../contract/payslips.ts';
import {transact} from '../../server/platform/context.ts';
import {resumeBatches} from '../../server/modules/payslips/batch-reader.ts';
import {discardOldBatches} from '../../server/modules/payslips/batches.service.ts';
import {storeBytes} from '../../server/platform/storage/stored-files.ts';
import {locked} from '../support/locked-pdf.ts';
import {
  everythingIn,
  pagesOf,
  pdfOf,
  uploadMonth,
} from '../support/payslips.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer();
after(server.stop);

const period = '2027-01';
const named = (content, name = 'bordro.pdf') => [{name, content}];

async function company() {
  const {admin, join} = await server.organisation();
  const cagri = await join({display_name: 'Çağrı Yıldız', staff_no: '0042'});
  const isil = await join({display_name: 'Işıl Koç', staff_no: '1042'});
  return {admin, cagri, isil};
}

const publish = (admin, {id, revision}) =>
  admin.call(payslipBatchApi.publish, {id, revision});

async function received(owner) {
  const [payslip] = (await owner.call(payslipApi.list)).items;
  return payslip && owner.call(payslipApi.pdf, {id: payslip.id});
}

test('a combined PDF is previewed, corrected and then published to each person', async () => {
  const {admin, cagri, isil} = await company();
  const pdf = await pdfOf(
    ['Sicil No: 1042'],
    ['Sayfa 2/2'],
    ['Sicil No: 42'],
    ['Sicil No: 555'],
    ['Ek ödeme'],
  );
  const batch = await uploadMonth(admin, period, named(pdf));
  assert.deepEqual(
    batch.parts.map(part => [
      part.first_page,
      part.page_count,
      part.membership_id,
      part.problem,
    ]),
    [
      [1, 2, isil.id, null],
      [3, 1, cagri.id, null],
      [4, 1, null, 'unknown_number'],
      [5, 1, null, 'no_number'],
    ],
  );
  assert.deepEqual(
    [batch.matched, batch.unmatched, batch.missing, batch.continuable],
    [2, 2, 1, 0],
  );
  const missing = await admin.call(payslipBatchApi.missing, {id: batch.id});
  assert.deepEqual(
    missing.items.map(item => item.membership_id),
    [admin.id],
  );
  assert.equal(await received(cagri), undefined);

  const extra = batch.parts[3].id;
  assert.deepEqual(
    await pagesOf(await admin.call(payslipBatchApi.partPdf, {id: extra})),
    ['Ek ödeme'],
  );
  const stranger = (await server.organisation()).admin;
  await admin.refused(422, payslipBatchApi.assign, {
    id: extra,
    membership_id: stranger.id,
  });
  await stranger.refused(404, payslipBatchApi.assign, {
    id: extra,
    membership_id: stranger.id,
  });
  await stranger.refused(404, payslipBatchApi.publish, {
    id: batch.id,
    revision: 0,
  });
  const corrected = await admin.call(payslipBatchApi.assign, {
    id: extra,
    membership_id: cagri.id,
    merge: true,
  });
  await admin.refused(409, payslipBatchApi.publish, {
    id: batch.id,
    revision: batch.revision,
  });
  assert.deepEqual(await publish(admin, corrected), {published: 2});

  assert.deepEqual(await pagesOf(await received(isil)), [
    'Sicil No: 1042',
    'Sayfa 2/2',
  ]);
  assert.deepEqual(await pagesOf(await received(cagri)), [
    'Sicil No: 42',
    'Ek ödeme',
  ]);
  for (const {id} of batch.parts) {
    await admin.refused(404, payslipBatchApi.partPdf, {id});
  }
});

test('HR can join unmarked second pages at once, but not a page it left out', async () => {
  const {admin, cagri, isil} = await company();
  const batch = await uploadMonth(
    admin,
    period,
    named(await pdfOf(['Sicil No: 42'], ['A'], ['Sicil No: 1042'], ['Toplam'])),
  );
  assert.equal(batch.continuable, 2);
  await admin.call(payslipBatchApi.assign, {
    id: batch.parts[3].id,
    membership_id: null,
  });
  await publish(
    admin,
    await admin.call(payslipBatchApi.continuePages, {id: batch.id}),
  );
  assert.deepEqual(await pagesOf(await received(cagri)), ['Sicil No: 42', 'A']);
  assert.deepEqual(await pagesOf(await received(isil)), ['Sicil No: 1042']);
});

test("a page that names a colleague is never offered as someone's second page", async () => {
  const {admin} = await company();
  const batch = await uploadMonth(
    admin,
    period,
    named(await pdfOf(['Sicil No: 42'], ['Işıl Koç'], ['Kesintiler'])),
  );
  assert.equal(batch.continuable, 0);
  assert.equal(
    (await admin.call(payslipBatchApi.continuePages, {id: batch.id})).unmatched,
    2,
  );
});

test('publishing is all or nothing, and happens once', async () => {
  const {admin, cagri, isil} = await company();
  const old = await pdfOf(['Old']);
  await admin.call(
    payslipApi.publish,
    {membership_id: cagri.id, period},
    {files: named(old)},
  );
  const batch = await uploadMonth(
    admin,
    period,
    named(await pdfOf(['Sicil No: 42'], ['Sicil No: 1042'])),
  );
  assert.equal(batch.replacing, 1);
  const input = {id: batch.id, revision: 0};
  const {database, log} = server.services;
  const real = database.transact;
  log.level = 'silent';
  database.transact = work =>
    real(async tx => {
      await work(tx);
      throw new Error('The store failed at the last moment');
    });
  await admin.attempt(payslipBatchApi.publish, input);
  database.transact = real;
  log.level = 'error';
  assert.deepEqual(await received(cagri), old);
  assert.equal(await received(isil), undefined);

  const headers = {'idempotency-key': 'once'};
  assert.deepEqual(
    await admin.call(payslipBatchApi.publish, input, {headers}),
    {published: 2},
  );
  assert.deepEqual(
    await admin.call(payslipBatchApi.publish, input, {headers}),
    {published: 2},
  );
  await admin.refused(404, payslipBatchApi.publish, input);
  assert.deepEqual(await pagesOf(await received(cagri)), ['Sicil No: 42']);
});

/** Two payslips that share everything a PDF can share. */
async function entangledPdf() {
  const document = await PDFDocument.create();
  const {context} = document;
  document.setTitle('SECRET-42 SECRET-1042');
  const numbers = ['42', '1042'];
  const pages = numbers.map(() => document.addPage());
  const [forms, shared] = [context.obj({}), context.nextRef()];
  const font = {Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica'};
  context.assign(shared, context.obj({Font: {F1: font}, XObject: forms}));
  const form = (operators, extra = {Resources: shared}) =>
    context.register(
      context.flateStream(operators, {
        Subtype: 'Form',
        BBox: [0, 0, 600, 800],
        ...extra,
      }),
    );
  const show = (text, y) => `BT /F1 12 Tf 40 ${y} Td (${text}) Tj ET`;
  const fields = context.obj({FT: 'Tx', Kids: []});
  const fieldsRef = context.register(fields);
  for (const [index, number] of numbers.entries()) {
    const {node, ref} = pages[index];
    const secret = PDFString.of(`SECRET-${number}`);
    forms.set(
      PDFName.of(`Inner${number}`),
      form(show(`Net SECRET-${number}`, 600), {}),
    );
    forms.set(
      PDFName.of(`Page${number}`),
      form(`${show(`Staff no: ${number}`, 700)} /Inner${number} Do`),
    );
    node.delete(PDFName.of('Resources'));
    node.set(
      PDFName.of('Contents'),
      context.register(context.flateStream(`/Page${number} Do`)),
    );
    node.set(
      PDFName.of('PieceInfo'),
      context.obj({Payroll: {Private: fieldsRef}}),
    );
    const Rect = [0, 0, 600, 800];
    const widget = context.register(
      context.obj({
        Subtype: 'Widget',
        Rect,
        Parent: fieldsRef,
        P: ref,
        V: secret,
        AP: {N: form(show(`FIELD-${number}`, 500))},
      }),
    );
    fields.get(PDFName.of('Kids')).push(widget);
    const link = {
      Subtype: 'Link',
      Rect,
      Dest: [pages[1 - index].ref, 'Fit'],
      Contents: PDFString.of(`SECRET-${numbers[1 - index]}`),
    };
    node.set(PDFName.of('Annots'), context.obj([widget, link]));
  }
  document.catalog.Pages().set(PDFName.of('Resources'), shared);
  return document.save();
}

test("a split file holds nothing of another person's pages", async () => {
  const {admin, cagri, isil} = await company();
  await publish(
    admin,
    await uploadMonth(admin, period, named(await entangledPdf())),
  );
  for (const [owner, own, other] of [
    [cagri, '42', '1042'],
    [isil, '1042', '42'],
  ]) {
    const pdf = await received(owner);
    const objects = await everythingIn(pdf);
    assert.deepEqual(await pagesOf(pdf), [`Staff no: ${own}Net SECRET-${own}`]);
    assert.ok(objects.includes(`FIELD-${own}`));
    assert.doesNotMatch(
      objects,
      new RegExp(`(SECRET-|FIELD-|no: |Page|Inner)${other}\\b`),
    );
    assert.doesNotMatch(objects, /\/Title/);
  }
});

test('a page that only crops another person away cannot be given to anyone', async () => {
  const {admin, cagri} = await company();
  const sheet = ['Sicil No: 42', ...Array(30).fill('-'), 'Sicil No: 1042'];
  const document = await PDFDocument.load(await pdfOf(sheet, sheet));
  document.getPage(0).setMediaBox(0, 420, 595, 420);
  document.getPage(1).setCropBox(0, 0, 595, 420);
  const batch = await uploadMonth(admin, period, named(await document.save()));
  assert.deepEqual(
    batch.parts.map(part => part.problem),
    ['several_people', 'several_people'],
  );
  await admin.refused(422, payslipBatchApi.assign, {
    id: batch.parts[0].id,
    membership_id: cagri.id,
  });
  await admin.refused(422, payslipBatchApi.publish, {
    id: batch.id,
    revision: 0,
  });
});

test('a ZIP and loose files are read together, and each bad file says what is wrong', async () => {
  const {admin, cagri, isil} = await company();
  const [scan, slip] = [await pdfOf([]), await pdfOf(['Sicil No: 1042'])];
  const restricted = await locked(slip, '');
  const zip = zipSync({
    'Ocak/42 Çağrı Yıldız.pdf': scan,
    'Ocak/tarama.pdf': scan,
    'Ocak/kilitli.pdf': await locked(slip, 'secret'),
    'Ocak/yarım.pdf': slip.subarray(0, 1000),
    'Ocak/liste.txt': Buffer.from('text'),
    '__MACOSX/Ocak/._42.pdf': Buffer.from('junk'),
  });
  const batch = await uploadMonth(admin, period, [
    ...named(zip, 'ocak.zip'),
    ...named(restricted, 'a.pdf'),
    ...named(slip, 'b.pdf'),
  ]);
  assert.deepEqual(
    batch.parts.map(part => [part.file_name, part.problem ?? part.matched_by]),
    [
      ['Ocak/42 Çağrı Yıldız.pdf', 'file_name'],
      ['Ocak/tarama.pdf', 'scanned'],
      ['Ocak/kilitli.pdf', 'locked'],
      ['Ocak/yarım.pdf', 'damaged'],
      ['Ocak/liste.txt', 'not_pdf'],
      ['a.pdf', 'page'],
      ['b.pdf', 'repeated'],
    ],
  );
  await admin.refused(
    409,
    payslipBatchApi.upload,
    {period},
    {files: named(slip)},
  );
  await publish(admin, batch);
  assert.deepEqual(await received(cagri), scan);
  assert.deepEqual(await received(isil), restricted);
});

/** A small ZIP whose index claims these unpacked sizes. */
function zipClaiming(sizes: number[]) {
  const zip = Buffer.from(
    zipSync(
      Object.fromEntries(
        sizes.map((_, index) => [`${index}.pdf`, Buffer.alloc(5000)]),
      ),
    ),
  );
  let entry = 0;
  for (const size of sizes) {
    entry = zip.indexOf('PK\x01\x02', entry + 1, 'latin1');
    zip.writeUInt32LE(size, entry + 24);
  }
  return zip;
}

test('an upload with nothing readable, or past a limit, fails with the reason', async () => {
  const {admin} = await company();
  const two = await pdfOf(['Sicil No: 42'], ['Sicil No: 1042']);
  const withoutContent = await PDFDocument.load(two);
  withoutContent.context.delete(
    withoutContent.getPage(1).node.Contents().get(0),
  );
  const cases = [
    [await pdfOf([], []), /is a scan/],
    [await locked(two, 'secret'), /locked with a password/],
    [await locked(two, ''), /locked with a password/],
    [two.subarray(0, -200), /damaged/],
    [await withoutContent.save(), /damaged/],
    ['Ad;Soyad', /not a PDF/],
    [zipSync({'a.pdf': two}).subarray(0, 500), /ZIP is damaged/],
    [zipSync({}), /holds no PDF/],
    [zipClaiming([100]), /damaged/],
    [zipClaiming([payslipLimits.pdfBytes + 1]), /larger than 250 MB/],
    [
      zipClaiming(Array(9).fill(payslipLimits.pdfBytes)),
      /Unpacked, the upload is larger/,
    ],
  ];
  for (const [content, reason] of cases) {
    const batch = await uploadMonth(admin, period, named(content));
    assert.equal(batch.status, 'failed');
    assert.match(batch.failure, reason);
  }
});

test('an upload that a stopped server left is taken over, and a forgotten one is discarded', async () => {
  const {admin} = await company();
  const {services} = server;
  const storage_path = await storeBytes(
    services,
    await pdfOf(['Sicil No: 42']),
  );
  const [id, org_id] = [crypto.randomUUID(), admin.org_id];
  await transact(services, async ({db}) => {
    const left = {
      status: 'reading',
      progress: 0.4,
      revision: 0,
      attempts: 1,
      reader_id: 'gone',
    };
    const times = {
      created_at: '2040-01-01T09:00:00.000Z',
      claimed_until: '2040-01-01T09:10:00.000Z',
    };
    await db
      .insertInto('payslip_batches')
      .values({id, org_id, period, ...left, ...times})
      .execute();
    await db
      .insertInto('payslip_sources')
      .values({id, org_id, batch_id: id, name: 'a.pdf', storage_path})
      .execute();
  });
  const at = async instant => {
    server.setClock(instant);
    await resumeBatches(services);
    await discardOldBatches(services);
    return (await admin.attempt(payslipBatchApi.get, {id})).body;
  };
  assert.equal((await at('2040-01-01T09:05:00Z')).status, 'reading');
  assert.equal((await at('2040-01-01T09:11:00Z')).matched, 1);
  assert.equal((await at('2040-01-16T09:00:00Z')).code, 'not_found');
});

test('the preview tells of pages that name another month', async () => {
  const {admin} = await company();
  for (const [line, printed] of [
    ['Ücret pusulası ŞUBAT 2027', '2027-02'],
    ['Dönemi\t:\t12/2026', '2026-12'],
    ['Period: 2026-12', '2026-12'],
    ['2026 / Aralık', '2026-12'],
    ['2026/12 Dönemi', '2026-12'],
    ['12/2026 DÖNEMİ ÜCRET PUSULASI', '2026-12'],
    ['Dönem: 01.12.2026 - 31.12.2026', '2026-12'],
    ['Yıl: 2026\tAy: 12', '2026-12'],
    ['Ay/Yıl: 12/2026', '2026-12'],
    ['Dönem: 202612', '2026-12'],
    ['Dönem: 15.12.2026 - 14.01.2027', null],
    ['İşe giriş: 05.03.2020\tDönemi: 01/2027', null],
    ['İşe giriş: 5 Mart 2020\tOcak 2027', null],
    ['Ödeme: 05.02.2027', null],
  ]) {
    const pdf = await pdfOf(
      [line, 'Sicil No: 42'],
      ['Ocak 2027', 'Sicil No: 1042'],
    );
    const batch = await uploadMonth(admin, period, named(pdf));
    assert.deepEqual(
      [batch.misdated, batch.printed_period],
      [printed ? 1 : 0, printed],
      line,
    );
    await admin.call(payslipBatchApi.discard, {id: batch.id});
  }
});

test('a single payslip is refused when it is made out to someone else, or to several', async () => {
  const {admin, cagri} = await company();
  const statusOf = async (...pages) => {
    const files = named(await pdfOf(...pages));
    const input = {membership_id: cagri.id, period};
    const {status} = await admin.attempt(payslipApi.publish, input, {files});
    return status < 300 ? 'published' : status;
  };
  assert.equal(await statusOf(['Ad Soyad: Işıl Koç']), 422);
  assert.equal(await statusOf(['Sicil No: 42'], ['Sicil No: 555']), 422);
  assert.equal(
    await statusOf(['Sicil No: 42'], ['Sicil No: 0042']),
    'published',
  );
  assert.equal(await statusOf(['Net 1,00', 'İK: Işıl Koç']), 'published');
});
