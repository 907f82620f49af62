import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {degrees, PDFDocument} from 'pdf-lib';
import {personInFileName} from '../../server/modules/payslips/reading/file-names.ts';
import {matchPages} from '../../server/modules/payslips/reading/matching.ts';
import {openPdf} from '../../server/modules/payslips/reading/open-pdf.ts';
import {evidenceOn} from '../../server/modules/payslips/reading/page-evidence.ts';
import {rosterOf} from '../../server/modules/payslips/reading/roster.ts';
import {pdfOf} from '../support/payslips.ts';

const roster = rosterOf(
  [
    ['42', 'Çağrı Yıldız'],
    ['1042', 'Işıl Koç'],
    ['0007', 'Ömer Ünal'],
    ['2027', 'Gül Erdem'],
    ['P-15', 'Ayşe Nur Doğan'],
    ['09', 'Murat Şahin'],
    ['009', 'Elif Özkan'],
  ].map(([staff_no, display_name]) => ({id: staff_no, staff_no, display_name})),
);

/** Each part as "owner or problem × pages". */
async function partsIn(pdf, fileName = 'bordro.pdf') {
  const pages = [];
  for await (const text of (await openPdf(Buffer.from(pdf))).texts()) {
    pages.push(evidenceOn(text, roster));
  }
  return matchPages(
    pages,
    roster,
    personInFileName(fileName, '2027-01', roster),
  )
    .map(part => `${part.membership_id ?? part.problem}×${part.page_count}`)
    .join(' ');
}

const onePage: [string[], string][] = [
  [['Sicil No: 42'], '42'],
  [['SİCİL NO\t:\t1042'], '1042'],
  [['Personel Numarası\t42\tGün\t1042'], '42'],
  [['Staff no. 0042'], '42'],
  [['Employee ID #7'], '0007'],
  [['Sicil No / Staff No: p-15'], 'P-15'],
  [['Ad Soyad\tSicil No\tGün', 'Işıl Koç\t1042\t42'], '1042'],
  [['Employee number\tPay date', '42\t31.01.2027', '1042'], '42'],
  [['0042 - YILDIZ ÇAĞRI'], '42'],
  [['Sicil No: 1042', 'Yol: 42,00', 'Yemek 42', 'Dönem: 01/2027'], '1042'],
  [['SGK Sicil No: 1042\tSicil No: 42'], '42'],
  [
    [
      'İşyeri Sicil No: 1042',
      'Ticaret Sicil No: 7',
      'S.S.K. Sicil No: 2027',
      'Sicil No: 42',
    ],
    '42',
  ],
  [['Sicil No: 2 4100 01 01 1234567 034 01 42', 'Personel No: 7'], '0007'],
  [
    ['Sicil No: 42', 'Yönetici Sicil No: 1042', 'Hazırlayan: 2027 Gül Erdem'],
    '42',
  ],
  [['Sicil No: 009'], '009'],
  [['Sicil\tGün', 'No', '42\t7'], '42'],
  [['SGK\tSicil No\t1042', 'Personel\tSicil No\t42'], '42'],
  [['İşyeri\tSicil No', 'Merkez\t42'], '42'],
  [['        Sicil No\t        Gün', '7\t42'], '0007'],
  [['Net 42', 'Tutar: 1042', '2027'], 'no_number'],
  [['Çağrı Yıldız', 'Net ödenen 42,00'], 'no_number'],
  [['Sicil No: 42,00'], 'no_number'],
  [['Sicil No: 1.042'], 'no_number'],
  [['Sicil No\t07.01.2027'], 'no_number'],
  [['İşyeri Sicil No\tDönem', '42\tOcak'], 'no_number'],
  [['Sicil No:\tGün: 30', '42'], 'no_number'],
  [['Sicil No: 420'], 'unknown_number'],
  [['Sicil No: 1 042'], 'unknown_number'],
  [['Sicil No: 42A'], 'unknown_number'],
  [['Sicil No: 9'], 'unclear'],
  [['Sicil No: 42', 'Ad Soyad: Işıl Koç'], 'unclear'],
  [['Sicil No: 42', 'Adı Soyadı: Kerem Aksoy'], 'unclear'],
  [['Sicil No: 42', 'Adı Soyadı: Çağrı Aksoy'], 'unclear'],
  [['Yıldız Makina A.Ş.', 'Sicil No: 42', 'Ad Soyad: Kerem Aksoy'], 'unclear'],
  [['Sicil No: 42', 'Adı Soyadı: Çağrı Yıldız Aksoy'], '42'],
  [['Sicil No: 42', 'Adı Soyadı: Ça?r? Y?ld?z'], '42'],
  [['Sicil No: 42', 'Soyadı, Adı: YILDIZ, Ç.'], '42'],
  [['Sicil No: P-15', 'Adı Soyadı: AYŞE NUR DOĞ'], 'P-15'],
  [['Sicil No: P-15', 'Adı Soyadı: Ayşe Nur Aksoy'], 'unclear'],
  [['Sicil No: 42', 'Adı Soyadı / İmza'], '42'],
  [['Sicil No / T.C. No : 42 / 10000000146'], '42'],
  [['SGK No / Sicil No\t:\t1042 / 42'], '42'],
  [['Sicil No / Gün', '42 / 7'], '42'],
  [['Sicil No: 42', 'Sicil No: 555'], 'several_people'],
  [['Sicil No: 42', 'Personel No: 555'], 'unclear'],
  [['Sicil No: 42', 'Net 1,00', 'Sicil No: 1042'], 'several_people'],
  [
    ['Sicil No\tAd Soyad', '42\tÇağrı Yıldız', '1042\tIşıl Koç'],
    'several_people',
  ],
  [
    ['İcmal', 'Çağrı Yıldız\t1,00', 'Işıl Koç\t2,00', 'Ömer Ünal\t3,00'],
    'several_people',
  ],
  [[], 'scanned'],
];

for (const [lines, expected] of onePage) {
  test(`${JSON.stringify(lines)} is ${expected}`, async () => {
    assert.equal(await partsIn(await pdfOf(lines)), `${expected}×1`);
  });
}

test('a page printed sideways reads the same', async () => {
  const document = await PDFDocument.create();
  const page = document.addPage();
  page.setRotation(degrees(90));
  page.drawText('Staff no', {x: 100, y: 100, size: 10, rotate: degrees(90)});
  page.drawText('1042', {x: 115, y: 100, size: 10, rotate: degrees(90)});
  page.drawText('42', {x: 115, y: 300, size: 10, rotate: degrees(90)});
  assert.equal(await partsIn(await document.save()), '1042×1');
});

test('a second page joins the first only when it says that it belongs there', async () => {
  const first = ['Sicil No: 42'];
  for (const second of [
    first,
    ['Sayfa 2/2'],
    ['Page 2 of 2'],
    ['Çağrı Yıldız'],
    ['Kesintiler (devam)'],
    ['Sayfa 2/2', 'Adı Soyadı / İmza'],
  ]) {
    assert.equal(
      await partsIn(await pdfOf(first, second, ['Sicil No: 7'])),
      '42×2 0007×1',
    );
  }
  for (const second of [
    ['Genel toplam 9.000,00'],
    ['Sayfa 2/300'],
    ['Sayfa 2/2', 'Ad Soyad: Kerem Aksoy'],
    ['Sayfa 2/2', 'Personel: Kerem Aksoy'],
    ['Sayfa 3/3'],
    ['Sayfa 2/2', 'Ad Soyad: Fatma Yıldız'],
    ['Sayfa 2/2', 'Bordro icmali'],
    ['Bordro icmali', 'Çağrı Yıldız', 'İK Müdürü'],
    ['Sicil No:', 'Ad Soyad: Çağrı Yıldız'],
    ['Sayfa 2/2', 'Işıl Koç'],
  ]) {
    assert.equal(await partsIn(await pdfOf(first, second)), '42×1 no_number×1');
  }
  assert.equal(
    await partsIn(await pdfOf(first, ['Sicil No: 555'], ['Sayfa 2/2'])),
    '42×1 unknown_number×1 no_number×1',
  );
});

test('the same form for a namesake with no number is not a second page', async () => {
  const form = (who: string) => ['Ücret pusulası', `Personel: ${who}`, 'Net'];
  assert.equal(
    await partsIn(
      await pdfOf(form('42 - Çağrı Yıldız'), form('Ali Çağrı Yıldız')),
    ),
    '42×1 no_number×1',
  );
});

test("the employer's number on every page is nobody's", async () => {
  const pages = ['42', '1042', '7'].map(number => [
    'Sicil No: 556677',
    `Personel No: ${number}`,
  ]);
  assert.equal(await partsIn(await pdfOf(...pages)), '42×1 1042×1 0007×1');
});

test('a file name counts when it plainly gives one staff number', () => {
  const owner = name => personInFileName(name, '2027-01', roster)?.id;
  for (const name of [
    '42.pdf',
    '0042.PDF',
    'ocak/2027-01_42.pdf',
    'Bordro Ocak 2027 42 Çağrı Yıldız (1).pdf',
    '42_202701.pdf',
  ]) {
    assert.equal(owner(name), '42', name);
  }
  assert.equal(owner('P-15.pdf'), 'P-15');
  for (const name of [
    'scan_0042.pdf',
    'page-42.pdf',
    'bordro 2027-01.pdf',
    'Ocak 2027.pdf',
    '42_1042.pdf',
    '42 Işıl Koç.pdf',
    '9.pdf',
    '42/bordro.pdf',
  ]) {
    assert.equal(owner(name), undefined, name);
  }
});

test('a file name never overrules what the pages say', async () => {
  assert.equal(await partsIn(await pdfOf([], []), '42.pdf'), '42×2');
  assert.equal(
    await partsIn(await pdfOf(['Sicil No: 1042']), '42.pdf'),
    'unclear×1',
  );
  assert.equal(
    await partsIn(await pdfOf(['Sicil No: 1042', 'Işıl Koç']), '42.pdf'),
    '1042×1',
  );
  assert.equal(
    await partsIn(await pdfOf(['Işıl Koç']), '42.pdf'),
    'no_number×1',
  );
  assert.equal(
    await partsIn(await pdfOf(['Sicil No: 42'], ['Sicil No: 555']), '42.pdf'),
    '42×1 unknown_number×1',
  );
});

test('every page is in exactly one part, and never in that of someone it does not name', () => {
  const page = fc.subarray([
    'sicil no: 42',
    'sicil no: 1042',
    'sicil no: 555',
    'sayfa 2/2',
    'cagri yildiz',
    'net 42,00',
  ]);
  fc.assert(
    fc.property(fc.array(page, {maxLength: 8}), pages => {
      const evidence = pages.map(lines =>
        evidenceOn(
          lines.map(text => [{text, from: 0, to: 100}]),
          roster,
        ),
      );
      const owners = matchPages(evidence, roster).flatMap(part =>
        Array(part.page_count).fill(part.membership_id),
      );
      assert.equal(owners.length, pages.length);
      for (const [index, owner] of owners.entries()) {
        const labelled = pages[index].filter(line => line.startsWith('sicil'));
        assert.ok(
          !owner || labelled.every(line => line === `sicil no: ${owner}`),
        );
      }
    }),
    {seed: 5, numRuns: 300},
  );
});
