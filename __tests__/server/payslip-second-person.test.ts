import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {payslipBatchApi} from '../../contract/payslip-batches.ts';
import {payslipApi} from '../../contract/payslips.ts';
import {pdfOf, uploadMonth, type Lines} from '../support/payslips.ts';
import {startTestServer} from '../support/server.ts';

const server = await startTestServer();
after(server.stop);

const period = '2027-01';
const {admin, join} = await server.organisation();
const owner = await join({display_name: 'Çağrı Yıldız', staff_no: '0042'});
await join({display_name: 'Gül Erdem', staff_no: '2027'});

const slip = (name: string, number: string, net: string): Lines => [
  'ÜCRET PUSULASI',
  `Adı Soyadı: ${name}`,
  `Sicil No: ${number}`,
  `Net ödenen: ${net}`,
];
const own = slip('Çağrı Yıldız', '0042', '30.000,00');
const header = 'Sicil No\tAdı Soyadı\tNet';
const ownRow = '42\tÇağrı Yıldız\t30.000,00';

/** What each way of publishing makes of a file. */
async function outcomes(pages: Lines[], name = 'bordro.pdf') {
  const files = [{name, content: await pdfOf(...pages)}];
  const batch = await uploadMonth(admin, period, files);
  const input = {membership_id: owner.id};
  const byHand = await admin.attempt(payslipBatchApi.assign, {
    ...input,
    id: batch.parts[0].id,
  });
  await admin.call(payslipBatchApi.discard, {id: batch.id});
  const alone = await admin.attempt(
    payslipApi.publish,
    {...input, period},
    {files},
  );
  return {
    parts: batch.parts.map(part => part.problem ?? part.page_count),
    byHand: byHand.status < 300,
    alone: alone.status < 300 || alone.body.code,
  };
}

const twoPeople: Record<string, Lines> = {
  'a second payslip with a blank number': [
    ...own,
    ...slip('Örnek İki', '', '52.000,00'),
  ],
  'a second payslip with an unknown number': [
    ...own,
    ...slip('Örnek İki', '999', '52.000,00'),
  ],
  'a first payslip with a blank number': [
    ...slip('Örnek İki', '', '52.000,00'),
    ...own,
  ],
  'a namesake with a blank number': [
    ...own,
    ...slip('Çağrı Yıldız', '', '52.000,00'),
  ],
  'a relative with the same pay': [
    ...own,
    ...slip('Fatma Yıldız', '', '30.000,00'),
  ],
  'a second payslip right under the signatures': [
    ...own,
    'İşveren\tİşçi',
    ...slip('Örnek İki', '', '52.000,00').slice(1),
  ],
  'two payslips side by side': own.map(
    (line, row) => `${line}\t\t${slip('Örnek İki', '', '52.000,00')[row]}`,
  ),
  'two payslips with no place for a number': [
    'Personel: Çağrı Yıldız',
    'Net 1,00',
    'Personel: Örnek İki',
    'Net 2,00',
  ],
  'names in a grid without colons': [
    'Sicil No\t42',
    'Adı Soyadı\tÇağrı Yıldız',
    'Ücret\t1,00',
    'Adı Soyadı\tÖrnek İki',
    'Ücret\t2,00',
  ],
  'given names and surnames apart': [
    'Sicil No: 42',
    'Adı: Çağrı\tSoyadı: Yıldız',
    'Ücret 1,00',
    'Adı: Fatma\tSoyadı: Yıldız',
    'Ücret 2,00',
  ],
  'an English pair': [
    'Employee name: Çağrı Yıldız',
    'Staff no: 42',
    'Pay 1.00',
    'Employee name: Jane Sample',
    'Pay 2.00',
  ],
  'a table with an unknown number': [
    header,
    ownRow,
    '999\tÖrnek İki\t52.000,00',
  ],
  'a table with a blank number': [header, ownRow, '\tÖrnek İki\t52.000,00'],
  'a table that starts with a blank number': [
    header,
    '\tÖrnek İki\t52.000,00',
    ownRow,
  ],
  'a short name that misses its centred heading': [
    'Sicil No\t              Adı Soyadı\tNet',
    ownRow,
    '\tAli Su\t52.000,00',
  ],
  'a second table with a short name and no number': [
    header,
    ownRow,
    'Sicil No\t              Adı Soyadı\tNet',
    '\tAli Su\t52.000,00',
  ],
  'a table of numbers alone': ['Sicil No\tNet', '42\t1,00', '999\t2,00'],
  'a table of names alone': [
    'Ad Soyad\tNet',
    'Çağrı Yıldız\t1,00',
    'Örnek İki\t2,00',
  ],
  'a table with two lines for each person': [
    header,
    'Giriş Tarihi\tGörevi\tBrüt',
    ownRow,
    '01.02.2020\tBakım Ustası\t40.000,00',
    '\tÖrnek İki\t52.000,00',
    '01.02.2021\tDepo Şefi\t70.000,00',
  ],
};

for (const [kind, lines] of Object.entries(twoPeople)) {
  test(`never published: ${kind}`, async () => {
    assert.deepEqual(await outcomes([lines], '42.pdf'), {
      parts: ['several_people'],
      byHand: false,
      alone: 'someone_elses_payslip',
    });
  });
}

const signed = [
  ...own,
  'Düzenleyen\t\tTeslim alan',
  'Adı Soyadı: Kerem Aksoy\t\tAdı Soyadı: Çağrı Yıldız',
  'İmza\t\tİmza',
];

const onePerson: Record<string, Lines> = {
  'two copies': [...own, ...own],
  'a signature box': signed,
  'two signed copies': [...signed, ...signed],
  'a signatory on one line': [
    ...own,
    'Onaylayan Adı Soyadı: Gül Erdem',
    'Asgari ücret 22.104,67',
  ],
  'a signatory with no heading': [
    ...own,
    'Adı Soyadı: Kerem Aksoy',
    'Unvanı: Muhasebeci',
    'İmza',
  ],
  'a receipt to fill in by hand': [
    ...own,
    'Adı Soyadı: ..........',
    'Sicil No: ......',
    'İmza',
  ],
  'a name printed in two ways': [
    ...own,
    ...slip('YILDIZ, Ç.', '42', '30.000,00'),
  ],
  'a bonus slip under the wage slip': [
    ...own,
    ...slip('Çağrı Yıldız', '42', '5.000,00'),
  ],
  'an employer who is a person': [
    'İŞVEREN\t\tİŞÇİ',
    'Adı Soyadı: Kerem Aksoy\t\tAdı Soyadı: Çağrı Yıldız',
    '\t\tSicil No: 42',
    'Net 1,00',
  ],
  'a table of one, with its total': [
    header,
    ownRow,
    '\tGenel Toplam\t30.000,00',
  ],
  'a table of earnings under the person': [
    header,
    ownRow,
    'Kod\tAçıklama\tTutar',
    '101\tHafta Tatili\t4.000,00',
    '102\tYıllık İzin\t1.000,00',
  ],
  'a greeting': [...own, 'Sayın çalışanımız, iyi yıllar dileriz'],
  'earnings under the heading "Name"': [
    ...own,
    'Name\tQuantity\tAmount',
    'Meal Voucher\t20\t1.00',
    'Health Plan\t1\t2.00',
  ],
  'two lines for one person': [
    header,
    'Gün No\tGörevi\tBrüt',
    ownRow,
    '30\tBakım Ustası\t40.000,00',
  ],
};

for (const [kind, lines] of Object.entries(onePerson)) {
  test(`one person: ${kind}`, async () => {
    assert.deepEqual(await outcomes([lines]), {
      parts: [1],
      byHand: true,
      alone: true,
    });
  });
}

test('a file made out to someone who is not in the records replaces nobody’s payslip', async () => {
  for (const lines of [
    slip('Örnek İki', '999', '1,00'),
    slip('Örnek İki', '', '1,00'),
    slip('Örnek İki', '42', '1,00'),
    slip('Çağrı Yıldız', '999', '1,00'),
    ['Sicil No: 999', 'Net 1,00'],
    ['Adı Soyadı: Örnek İki', 'Yönetici: Çağrı Yıldız', 'Net 1,00'],
    ['Adı Soyadı: Örnek İki', 'İmza'],
    ['Ad Soyad\tGörevi', 'Örnek İki\tUsta'],
  ]) {
    assert.equal(
      (await outcomes([lines])).alone,
      'someone_elses_payslip',
      String(lines),
    );
  }
});

test('someone with no staff number in the records gets the file that has their name', async () => {
  const {id} = await join({display_name: 'Yeni Gelen'});
  const files = [
    {name: 'a.pdf', content: await pdfOf(slip('Yeni Gelen', '77', '1,00'))},
  ];
  await admin.call(payslipApi.publish, {membership_id: id, period}, {files});
  assert.equal(
    (
      await admin.attempt(
        payslipApi.publish,
        {membership_id: admin.id, period},
        {files},
      )
    ).status,
    422,
  );
});

test("a list or total of the company is never part of someone's payslip", async () => {
  for (const name of ['bordro.pdf', '42.pdf']) {
    for (const list of [
      ['Banka ödeme listesi (devam)', 'Toplam 9.000.000,00'],
      ['Banka ödeme listesi', 'Sayfa 2/2'],
      ['Ücret bordrosu (devam)', 'Şirket toplamı 9.000.000,00'],
      ['Bank transfer list (continued)'],
      ['Banka ödeme listesi (devam)', header, ownRow, 'Toplam 9.000.000,00'],
    ]) {
      const {parts, alone} = await outcomes([own, list], name);
      assert.deepEqual(
        [parts.length, parts[0], alone],
        [2, 1, 'someone_elses_payslip'],
        String(list),
      );
    }
  }
});

test('"(devam)" joins a page only under a heading of the payslip', async () => {
  const partsWith = async (heading: string) =>
    (await outcomes([[...own, 'Sosyal haklar'], [heading]])).parts;
  assert.deepEqual(await partsWith('Sosyal haklar (devam)'), [2]);
  assert.deepEqual(await partsWith('Önceki sayfadan devam'), [2]);
  assert.deepEqual(await partsWith('Masraf merkezi dağılımı (devam)'), [
    1,
    'no_number',
  ]);
});

test('pages are added to a payslip in the upload only when HR says so', async () => {
  const content = await pdfOf(own, ['Sicil No: 999']);
  const batch = await uploadMonth(admin, period, [{name: 'a.pdf', content}]);
  const input = {id: batch.parts[1].id, membership_id: owner.id};
  const {code, message} = await admin.refused(
    409,
    payslipBatchApi.assign,
    input,
  );
  assert.equal(code, 'already_has_pages');
  assert.match(message, /Çağrı Yıldız .*a\.pdf, page 1/);
  const merged = await admin.call(payslipBatchApi.assign, {
    ...input,
    merge: true,
  });
  assert.equal(merged.unmatched, 0);
});
