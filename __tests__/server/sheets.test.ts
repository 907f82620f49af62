import assert from 'node:assert/strict';
import {test} from 'node:test';
import {strFromU8, unzipSync} from 'fflate';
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
