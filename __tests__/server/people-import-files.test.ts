import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {strToU8, zipSync} from 'fflate';
import {memberApi} from '../../contract/members.ts';
import {peopleImportApi} from '../../contract/people-import.ts';
import {startTestServer} from '../support/server.ts';
import {workbook} from '../support/workbooks.ts';

const server = await startTestServer({now: '2027-03-01T09:00:00Z'});
after(server.stop);

const {admin} = await server.organisation();
const upload = content => ({files: [{name: 'people', content}]});
const preview = (content, choices = {}, as = admin) =>
  as.call(peopleImportApi.import, {dry_run: true, ...choices}, upload(content));
const refusal = (content, choices = {}, as = admin) =>
  as.refused(422, peopleImportApi.import, choices, upload(content));
const column = (report, field) => report.people.map(person => person[field]);

const staff = {
  name: 'Personel',
  rows: [
    ['Ad Soyad', 'Sicil No', 'Yönetici'],
    ['Ali Ak', '1', '3'],
    ['Banu Bal', '2', ''],
    ['Cem Can', '3', ''],
  ],
};

test('a chart tab, cells with no address and a merged cell are read', async () => {
  const report = await preview(
    workbook([
      {name: 'Grafik', kind: 'chartsheet'},
      {...staff, merged: ['C2:C3']},
    ]),
  );
  assert.deepEqual(column(report, 'manager_name'), [
    'Cem Can',
    'Cem Can',
    null,
  ]);
});

test('formatted text, a workbook that counts from 1904 and a formula with no result', async () => {
  const rows = [
    ['Name', 'Hire date'],
    [
      '<c t="inlineStr"><is><r><t>Ali </t></r><r><t>Ak</t></r><rPh><t>x</t></rPh></is></c>',
      '<c s="1"><v>42369</v></c>',
    ],
    ['Banu Bal', '<c><f>B2+1</f></c>'],
  ];
  const report = await preview(
    workbook([{name: 'A', rows}], '<workbookPr date1904="1"/>'),
  );
  assert.deepEqual(
    [column(report, 'display_name'), column(report, 'hire_date')],
    [['Ali Ak'], ['2020-01-01']],
  );
  assert.match(report.problems[0].message, /formula error/);
});

test('several sheets of people are a question, and the chosen ones are read together', async () => {
  const leavers = {
    name: 'Ayrılanlar',
    rows: [
      ['Ad Soyad', 'Sicil No', 'İşten Çıkış Tarihi', 'Yönetici'],
      ['Derya Dal', '4', '30.06.2025', '3'],
      ['Ece Er', '5', 'dün', ''],
    ],
  };
  const file = workbook([staff, leavers, {name: 'Notlar', rows: [['Ocak']]}]);
  const {code, current} = await refusal(file);
  assert.equal(code, 'several_sheets');
  assert.deepEqual(
    current.sheets.map(({name, rows}) => `${name} ${rows}`),
    ['Personel 3', 'Ayrılanlar 2', 'Notlar 0'],
  );
  assert.equal((await preview(file, {sheets: ['Personel']})).added, 3);
  const both = await preview(file, {sheets: ['Personel', 'Ayrılanlar']});
  assert.equal(both.people.at(-1).manager_name, 'Cem Can');
  assert.deepEqual(
    both.problems.map(({sheet, row}) => [sheet, row]),
    [['Ayrılanlar', 3]],
  );
  assert.equal((await refusal(file, {sheets: ['Yok']})).code, 'no_header');
});

test('columns that are unknown, misread or doubled are settled by mapping', async () => {
  const file = 'Liste\nKim;Kart;Sicil No;Durum\nAli Ak;7;9;Evli';
  const {code, current} = await refusal(file);
  assert.equal(code, 'no_header');
  assert.deepEqual(current.columns[0], {
    title: 'Kim',
    holds: null,
    example: 'Ali Ak',
  });
  const report = await preview(file, {
    columns: {Kim: 'display_name', Kart: 'staff_no', Durum: null},
  });
  assert.deepEqual(column(report, 'staff_no'), ['7']);
  assert.deepEqual(report.ignored_columns, ['Sicil No', 'Durum']);

  const unknown = 'Liste\nWer,Nummer\nAli Ak,7';
  assert.deepEqual(
    (await refusal(unknown)).current.columns.map(({title}) => title),
    ['Wer', 'Nummer'],
  );
  const doubled = 'Name;Sicil No;Sicil No\nAli Ak;1;2';
  assert.equal((await refusal(doubled)).code, 'repeated_column');
  assert.deepEqual(
    column(await preview(doubled, {columns: {'Sicil No': null}}), 'staff_no'),
    ['2'],
  );
});

const exports = {
  'Microsoft Entra ID':
    'userPrincipalName,displayName,surname,mail,givenName,id,jobTitle,department,accountEnabled,officeLocation,employeeId\naak@tenant.example,Ali Ak,Ak,ali@test.example,Ali,5f1,Usta,Üretim,True,Bursa,7',
  'Active Directory':
    '#TYPE Selected.Microsoft.ActiveDirectory.Management.ADUser\n"Name","DisplayName","EmailAddress","Title","Department","Office","EmployeeID","Manager","Enabled"\n"aak","Ali Ak","ali@test.example","Usta","Üretim","Bursa","7","CN=Test Operator,OU=Staff,DC=test","True"',
  'Google Workspace':
    'First Name [Required],Last Name [Required],Email Address [Required],Password [Required],Status [READ ONLY],Employee ID,Employee Title,Department,Location\nAli,Ak,ali@test.example,****,Active,7,Usta,Üretim,Bursa',
  BambooHR:
    'Employee #,First Name,Last Name,Work Email,Status,Job Title,Division,Department,Location\n7,Ali,Ak,ali@test.example,Active,Usta,Sanayi,Üretim,Bursa',
  'Frappe HR':
    'Employee,Full Name,Employee Number,Company Email,Designation,Department,Branch,Status\nHR-EMP-1,Ali Ak,7,ali@test.example,Usta,Üretim,Bursa,Active',
  'a Turkish payroll program':
    'Personel Kodu;Sicil No;TC Kimlik No;Adı;Soyadı;E-Posta;Bölüm;Şube\nP1;7;10000000146;Ali;Ak;ali@test.example;Üretim;Bursa',
};

for (const [source, file] of Object.entries(exports)) {
  test(`the headers of ${source} are known`, async () => {
    const {problems, people} = await preview(file);
    assert.deepEqual(problems, []);
    const [{display_name, login, staff_no, department, site}] = people;
    assert.deepEqual(
      [display_name, login, staff_no, department, site],
      ['Ali Ak', 'ali@test.example', '7', 'Üretim', 'Bursa'],
    );
  });
}

test('a file in another format is named as what it is', async () => {
  const container = name =>
    Buffer.concat([
      Buffer.from('d0cf11e0a1b11ae1', 'hex'),
      Buffer.from(name, 'utf16le'),
    ]);
  const page = '<html><table><tr><td>Name</td></tr></table></html>';
  for (const [content, reason] of [
    [container('Workbook'), /old Excel format/],
    [container('EncryptedPackage'), /password/],
    [page, /web page/],
    [Buffer.from(`\ufeff${page}`, 'utf16le'), /web page/],
    ['<?xml version="1.0"?><Workbook><Table/></Workbook>', /XML/],
    [zipSync({'content.xml': strToU8('<a/>')}), /ODS/],
    ['%PDF-1.7', /PDF/],
  ]) {
    assert.match((await refusal(content)).message, reason);
  }
});

test('slashed dates go day first where the country writes them so, and elsewhere by the column or the user', async () => {
  const abroad = (await server.organisation({country: 'US'})).admin;
  const file = (...dates) =>
    [
      'Name,Hire date',
      ...dates.map((date, index) => `Person ${'ABC'[index]},${date}`),
    ].join('\n');
  const dates = async (...args) => column(await preview(...args), 'hire_date');
  assert.deepEqual(await dates(file('03/04/2020')), ['2020-04-03']);
  assert.deepEqual(
    await dates(file('03/04/2020'), {date_order: 'month_first'}),
    ['2020-03-04'],
  );
  const {code, current} = await refusal(file('03/04/2020'), {}, abroad);
  assert.deepEqual(
    [code, current.slashed_date],
    ['unclear_dates', {example: '03/04/2020', order: null}],
  );
  assert.deepEqual(
    await dates(file('03/04/2020'), {date_order: 'day_first'}, abroad),
    ['2020-04-03'],
  );
  assert.deepEqual(await dates(file('03.04.2020', '05/05/2020'), {}, abroad), [
    '2020-04-03',
    '2020-05-05',
  ]);
  assert.deepEqual(await dates(file('03/04/2020', '12/31/2020'), {}, abroad), [
    '2020-03-04',
    '2020-12-31',
  ]);
  assert.deepEqual(await dates(file('03/04/2020', '31/12/2020'), {}, abroad), [
    '2020-04-03',
    '2020-12-31',
  ]);
  const mixed = await preview(file('12/31/2020', '31/12/2020'), {}, abroad);
  assert.deepEqual(
    mixed.problems.map(({row}) => row),
    [3],
  );
});

test('a corrected staff number is a question, and never a second record unasked', async () => {
  const hr = (await server.organisation()).admin;
  const file = from =>
    [
      'Name;Staff no',
      ...['Ali Ak', 'Banu Bal', 'Cem Can'].map(
        (name, index) => `${name};${from + index}`,
      ),
    ].join('\n');
  await hr.call(peopleImportApi.import, {}, upload(file(1)));
  const {message} = await refusal(file(11), {}, hr);
  assert.match(message, /Ali Ak, 11.*already saved/);
  const [forAll, , , cem] = (await preview(file(11), {}, hr)).questions;
  assert.match(cem.options[0].label, /staff no 3/);
  const answers = {[forAll.key]: 'same', [cem.key]: 'new'};
  await hr.call(peopleImportApi.import, {answers}, upload(file(11)));
  const {items} = await hr.call(memberApi.list, {});
  assert.deepEqual(items.flatMap(({staff_no}) => staff_no ?? []).sort(), [
    '11',
    '12',
    '13',
    '3',
  ]);
});

test('the preview names those who will be deactivated or come back', async () => {
  const hr = (await server.organisation()).admin;
  const file = (ali, banu) =>
    `Name;Staff no;Active\nAli Ak;1;${ali}\nBanu Bal;2;${banu}`;
  await hr.call(peopleImportApi.import, {}, upload(file('Yes', 'No')));
  const {deactivated, reactivated} = await preview(file('No', 'Yes'), {}, hr);
  assert.deepEqual(
    [deactivated, reactivated],
    [
      {count: 1, names: ['Ali Ak']},
      {count: 1, names: ['Banu Bal']},
    ],
  );
});
