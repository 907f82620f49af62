import assert from 'node:assert/strict';
import {hash, randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {memberApi} from '../../contract/members.ts';
import {isNationalId} from '../../contract/national-id.ts';
import {payslipBatchApi} from '../../contract/payslip-batches.ts';
import {payslipApi} from '../../contract/payslips.ts';
import {matchPages} from '../../server/modules/payslips/reading/matching.ts';
import {openPdf} from '../../server/modules/payslips/reading/open-pdf.ts';
import {evidenceOn} from '../../server/modules/payslips/reading/page-evidence.ts';
import {rosterOf} from '../../server/modules/payslips/reading/roster.ts';
import {pagesOf, pdfOf, uploadMonth, type Lines} from '../support/payslips.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer();
after(server.stop);

const period = '2027-01';
const [cagri, isil, omer, stranger, employer] = Array.from(
  {length: 1000},
  (_, n) => String(10_000_000_100 + n),
).filter(isNationalId);

const roster = rosterOf(
  [
    ['cagri', 'Çağrı Yıldız', '42', cagri],
    ['isil', 'Işıl Koç', '1042', isil],
    ['omer', 'Ömer Ünal', null, omer],
    ['gul', 'Gül Erdem', '7', null],
    ['ali1', 'Ali Kaya', '8', null],
    ['ali2', 'Ali Kaya', '9', null],
  ].map(([id, display_name, staff_no, national_id]) => ({
    id,
    display_name,
    staff_no,
    national_id,
  })),
);

const idLine = (value: string) => `T.C. Kimlik No: ${value}`;

/** Pages, and each part as its owner, "suggested person?" or problem. */
const cases: [Lines[], string][] = [
  [[[idLine(cagri)]], 'cagri'],
  [[[`TCKN\t:\t${cagri}`]], 'cagri'],
  [[[`T.C.Kimlik Numarası ${cagri}`]], 'cagri'],
  [[[`TC No (National ID): ${cagri}`]], 'cagri'],
  [[[`T.C. Kimlik No / National ID: ${cagri}`]], 'cagri'],
  [[[`SGK No / T.C. No : 555 / ${cagri}`]], 'cagri'],
  [[[idLine('100 000 001 46')]], 'cagri'],
  [[['Adı Soyadı\tTC Kimlik No\tGün', `Işıl Koç\t${isil}\t30`]], 'isil'],
  [[[`IBAN: ${cagri}`]], 'no_number'],
  [[[idLine(`${cagri}5`)]], 'no_number'],
  [[[`İşveren ${idLine(cagri)}`]], 'no_number'],
  [[[`Vergi No / ${idLine(employer)}`, idLine(cagri)]], 'cagri'],
  [[[idLine(isil), `Onaylayan ${idLine(cagri)}`]], 'isil'],
  [[[idLine(stranger)]], 'unknown_number'],
  [[[idLine(cagri), 'Adı Soyadı: Işıl Koç']], 'unclear'],
  [[[idLine(cagri), 'Bordro icmali']], 'unclear'],
  [[[idLine(cagri), 'Sicil No: 1042']], 'unclear'],
  [[[idLine(cagri), 'Sicil No: 555']], 'unclear'],
  [[[idLine(stranger), 'Sicil No: 42']], 'unclear'],
  [[[idLine(cagri), 'Sicil No: 7']], 'unclear'],
  [[[idLine(stranger), 'Sicil No: 7']], 'gul'],
  [[[idLine(omer), 'Sicil No: 555']], 'omer'],
  [[[idLine(cagri), idLine(cagri)]], 'cagri'],
  [[[idLine(cagri), idLine(stranger)]], 'several_people'],
  [
    [['TC Kimlik No\tNet', `${cagri}\t1,00`, `${stranger}\t2,00`]],
    'several_people',
  ],
  [[[idLine(cagri)], ['Sayfa 2/2']], 'cagri'],
  [[[idLine(cagri)], [idLine(stranger), 'Sayfa 2/2']], 'cagri unknown_number'],
  [
    [cagri, isil, omer].map(own => [idLine(employer), idLine(own)]),
    'cagri isil omer',
  ],
  [[['Adı Soyadı: YILDIZ ÇAĞRI']], 'cagri?'],
  [[['Adı Soyadı: Çağrı Yıldız', idLine('100******46')]], 'cagri?'],
  [[['Adı Soyadı: Çağrı Yıldız'], ['Sayfa 2/2'], ['Işıl Koç']], 'cagri? isil?'],
  [[['Adı Soyadı: Gül Erdem', idLine(stranger)]], 'gul?'],
  [[['Adı Soyadı: Çağrı Yıldız', idLine(stranger)]], 'unknown_number'],
  [[['Adı Soyadı: Ali Kaya']], 'no_number'],
  [[['Adı Soyadı: Kerem Aksoy', 'Işıl Koç']], 'no_number'],
  [[['Banka ödeme listesi', 'Işıl Koç']], 'no_number'],
];

for (const [pages, expected] of cases) {
  test(`${JSON.stringify(pages)} is ${expected}`, async () => {
    const evidence = [];
    for await (const text of (await openPdf(await pdfOf(...pages))).texts()) {
      evidence.push(evidenceOn(text, roster));
    }
    const parts = matchPages(evidence, roster).map(part =>
      part.suggested_id
        ? `${part.suggested_id}?`
        : (part.membership_id ?? part.problem),
    );
    assert.equal(parts.join(' '), expected);
  });
}

const upload = async (admin, ...pages: Lines[]) =>
  uploadMonth(admin, period, [{name: 'a.pdf', content: await pdfOf(...pages)}]);

test('a name alone publishes nothing until HR confirms the suggestions that it has seen', async () => {
  const {admin, join} = await server.organisation();
  const names = ['Çağrı Yıldız', 'Işıl Koç', 'Ömer Ünal', 'Gül Erdem'];
  const owner = await join({display_name: names[0]});
  for (const display_name of names.slice(1)) {
    await join({display_name});
  }
  const batch = await upload(
    admin,
    ...[names[3], ...names].map(name => [`Adı Soyadı: ${name}`]),
  );
  const {id, revision, parts} = batch;
  assert.deepEqual([batch.matched, batch.suggested], [0, 3]);
  await admin.refused(422, payslipBatchApi.publish, {id, revision});

  const seen = await admin.call(payslipBatchApi.assign, {
    id: parts[2].id,
    membership_id: null,
  });
  await admin.refused(409, payslipBatchApi.confirmSuggestions, {id, revision});
  const confirmed = await admin.call(payslipBatchApi.confirmSuggestions, {
    id,
    revision: seen.revision,
  });
  assert.deepEqual(
    [confirmed.matched, confirmed.suggested, confirmed.unmatched],
    [2, 0, 3],
  );
  await admin.call(payslipBatchApi.publish, {id, revision: confirmed.revision});
  const [payslip] = (await owner.call(payslipApi.list)).items;
  const received = await owner.call(payslipApi.pdf, {id: payslip.id});
  assert.deepEqual(await pagesOf(received), ['Adı Soyadı: Çağrı Yıldız']);
  const {items} = await admin.call(payslipApi.memberReceipts, {
    membership_id: owner.id,
  });
  assert.equal(items[0].sha256, hash('sha256', received));
});

test('leavers and people who have not joined are set apart, and only theirs are printed', async () => {
  const {admin, join} = await server.organisation();
  await join({national_id: cagri});
  const leaver = await join({display_name: 'Işıl Koç', national_id: isil});
  await admin.call(memberApi.update, {id: leaver.id, active: false});
  await admin.call(memberApi.create, {
    login: `omer.${randomUUID()}`,
    display_name: 'Ömer Ünal',
    national_id: omer,
  });
  const batch = await upload(
    admin,
    [idLine(omer)],
    [idLine(cagri)],
    [idLine(isil)],
    [idLine(stranger)],
  );
  assert.deepEqual([batch.matched, batch.unreachable], [3, 2]);
  assert.deepEqual(
    batch.parts.map(part => part.obstacle),
    ['not_joined', null, 'left', null],
  );
  const printout = await admin.call(payslipBatchApi.printout, {id: batch.id});
  assert.deepEqual(await pagesOf(printout), [idLine(isil), idLine(omer)]);
});

test('one payslip with another person’s national id is refused', async () => {
  const {admin, join} = await server.organisation();
  const owner = await join({national_id: cagri});
  const files = [{name: 'a.pdf', content: await pdfOf([idLine(stranger)])}];
  await admin.refused(
    422,
    payslipApi.publish,
    {membership_id: owner.id, period},
    {files},
  );
});

test('the person picker finds 0005 from "5", and by national id', async () => {
  const {admin, join} = await server.organisation();
  await join({staff_no: '0005', national_id: cagri});
  await join({staff_no: '0050'});
  for (const number of ['5', '05', cagri]) {
    const {items} = await admin.call(memberApi.list, {number});
    assert.deepEqual(
      items.map(person => person.staff_no),
      ['0005'],
    );
  }
});
