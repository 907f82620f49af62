import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {strFromU8, unzipSync} from 'fflate';
import papa from 'papaparse';
import {readSheet} from 'read-excel-file/node';
import {
  csvDownload,
  sheet,
  xlsxDownload,
  type Cell,
} from '../../server/platform/sheets/sheets.ts';

const title = {en: 'Value', tr: 'Değer'};
const column = (cells: Cell[]) =>
  sheet(title, cells, [{title, value: cell => cell}]);

test('XLSX keeps text as text, and numbers and dates as themselves', async () => {
  const cells = ['=1+1', '0101', 'Çağrı <&>\u0007', -1.5, {date: '2027-03-08'}];
  const {content} = await xlsxDownload('test', [column(cells)], 'tr');
  assert.ok(Buffer.isBuffer(content));
  assert.deepEqual((await readSheet(content)).flat(), [
    'Değer',
    '=1+1',
    '0101',
    'Çağrı <&>',
    -1.5,
    new Date('2027-03-08'),
  ]);
  const xml = unzipSync(content)['xl/worksheets/sheet1.xml'];
  assert.ok(xml && !strFromU8(xml).includes('<f>'));
});

test('a long and wide XLSX sheet keeps every cell in its place', async () => {
  const rows = Array.from({length: 250}, (_, row) =>
    Array.from({length: 60}, (__, place) =>
      place % 7 === 1 ? null : row * 100 + place,
    ),
  );
  const columns = Array.from({length: 60}, (_, place) => ({
    title,
    value: (row: Cell[]) => row[place],
  }));
  const {content} = await xlsxDownload(
    'test',
    [sheet(title, rows, columns)],
    'en',
  );
  assert.ok(Buffer.isBuffer(content));
  assert.deepEqual((await readSheet(content)).slice(1), rows);
});

test('CSV opens in Turkish Excel, and no text in it is a formula', async () => {
  const cells = [
    '=1+1\nmore',
    ' @x',
    '-1+2',
    'a;b',
    -1.5,
    {date: '2027-03-08'},
  ];
  const {content} = await csvDownload('test', column(cells), 'tr');
  assert.deepEqual(String(content).split('\r\n'), [
    '\ufeffDeğer',
    `"'=1+1\nmore"`,
    `"' @x"`,
    `"'-1+2"`,
    '"a;b"',
    '-1,5',
    '08.03.2027',
    '',
  ]);
});

test('no text becomes a formula, whichever separator the CSV is opened with', async () => {
  const unit = fc.constantFrom(...'a=+-@,;"\t\r\n ');
  const texts = fc.string({unit, maxLength: 6});
  await fc.assert(
    fc.asyncProperty(
      texts,
      fc.constantFrom('en', 'tr'),
      async (text, language) => {
        const columns = ['Name', text].map(value => ({
          title,
          value: () => value,
        }));
        const {content} = await csvDownload(
          'test',
          sheet(title, [1], columns),
          language,
        );
        for (const delimiter of [',', ';', '\t']) {
          const cells = [
            ...papa.parse<string[]>(String(content), {delimiter}).data.flat(),
            ...String(content).split(new RegExp(`[${delimiter}\r\n]`)),
          ];
          assert.deepEqual(
            cells.filter(cell => /^[ "]*[=+\-@]/.test(cell)),
            [],
          );
        }
      },
    ),
    {
      seed: 7,
      numRuns: 2000,
      examples: [
        ['a;=1+1', 'en'],
        ['a,=1+1', 'tr'],
      ],
    },
  );
});
