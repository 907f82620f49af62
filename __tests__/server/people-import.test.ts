import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import iconv from 'iconv-lite';
import writeXlsx from 'write-excel-file/node';
import {leaveBalanceApi} from '../../contract/leave-balances.ts';
import {memberApi} from '../../contract/members.ts';
import {peopleImportApi} from '../../contract/people-import.ts';
import {importLimits} from '../../contract/sheet-import.ts';
import {peopleCsv, samplePeople} from '../../scripts/samples/people.ts';
import {withMail} from '../support/queued-mail.ts';
import {startTestServer} from '../support/server.ts';
import {postForm, signIn, testPassword} from '../support/sign-in.ts';

const server = await startTestServer({now: '2027-03-01T09:00:00Z'});
after(server.stop);

const upload = content => ({files: [{name: 'people', content}]});
const run = (admin, content) =>
  admin.call(peopleImportApi.import, {}, upload(content));
const preview = (admin, content) =>
  admin.call(peopleImportApi.import, {dry_run: true}, upload(content));
const counts = report => [report.added, report.changed, report.unchanged];
const places = report =>
  report.problems.map(({row, column}) => `${row} ${column}`);

async function people(admin) {
  const {items} = await admin.call(memberApi.list, {limit: 500});
  return items.filter(member => member.id !== admin.id);
}

const turkish = [
  'Ad Soyad;E-posta;Sicil No;İşe Giriş Tarihi;Yönetici;Devreden İzin',
  'Çağrı Yıldız;CAGRI@test.example;0042;05.03.2020;0007;12,5',
  'Şule Işık;sule@test.example;0007;31.12.2010;;-2',
].join('\r\n');

const understood = [
  [
    'Çağrı Yıldız',
    'cagri@test.example',
    '0042',
    '2020-03-05',
    'Şule Işık',
    12.5,
  ],
  ['Şule Işık', 'sule@test.example', '0007', '2010-12-31', null, -2],
];

const asExcelSaves = await writeXlsx([
  {sheet: 'Notlar', data: [['Ocak listesi']]},
  {
    sheet: 'Liste',
    data: [
      ['Personel listesi'],
      [],
      [
        null,
        'Adı',
        'Soyadı',
        'E-POSTA',
        'SİCİL NO',
        'İşe Giriş Tarihi',
        'Yönetici',
        'Devreden İzin (gün)',
      ],
      [
        null,
        'Çağrı',
        'Yıldız',
        'cagri@test.example',
        {value: 42, format: '0000'},
        {value: new Date('2020-03-05'), format: 'mm/dd/yyyy'},
        7,
        12.5,
      ],
      [null, 'Şule', 'Işık', 'sule@test.example', '0007', 40543, null, -2],
    ],
  },
]).toBuffer();

const spellings = {
  'UTF-8': turkish,
  'UTF-8 with a mark': `\ufeff${turkish}`,
  'Windows Turkish': iconv.encode(turkish, 'windows-1254'),
  'Unicode text': iconv.encode(turkish.replaceAll(';', '\t'), 'utf16'),
  'a title, empty rows and a total': `Personel, Ocak 2027\n;;;;;\n\n${turkish.replace('\r\nŞ', '\n;;;;;\nŞ')}\nToplam;;;;;10,5\n`,
  'English, in another order': [
    'opening balance,MANAGER,Hire Date,staff_no,Email,name,Shoe size',
    '1.25E+01,Sule@test.example,2020-03-05,"=""0042""",cagri@test.example, Çağrı  Yıldız ,44',
    '-2.0,-,31 Dec 2010,0007,sule@test.example,"Şule Işık",38',
  ].join('\n'),
  'a workbook': asExcelSaves,
};

for (const [name, content] of Object.entries(spellings)) {
  test(`the same people are read from ${name}`, async () => {
    const {admin} = await server.organisation();
    const report = await preview(admin, content);
    assert.deepEqual(report.problems, []);
    assert.deepEqual(
      report.people.map(person => [
        person.display_name,
        person.login,
        person.staff_no,
        person.hire_date,
        person.manager_name,
        person.opening_balance,
      ]),
      understood,
    );
    assert.deepEqual(await people(admin), []);
  });
}

test('importing twice changes nothing, and the opening balance enters the ledger once', async () => {
  const {admin} = await server.organisation({country: null});
  assert.deepEqual(counts(await run(admin, turkish)), [2, 0, 0]);
  const [cagri, sule] = await people(admin);
  assert.equal(cagri.manager_id, sule.id);
  assert.deepEqual(sule.roles, ['employee', 'manager']);
  const {url} = await admin.call(memberApi.resetAccess, {id: cagri.id});
  assert.deepEqual(counts(await run(admin, turkish)), [0, 0, 2]);
  assert.deepEqual(await people(admin), [cagri, sule]);

  assert.equal((await postForm(url, {password: testPassword})).status, 200);
  const employee = await signIn(server.url, cagri.login);
  const remaining = async () =>
    (await employee.call(leaveBalanceApi.list, {year: 2027})).items[0]
      .remaining;
  assert.equal(await remaining(), 26.5);
  assert.deepEqual(
    counts(await run(admin, turkish.replace('12,5', '3'))),
    [0, 1, 1],
  );
  assert.equal(await remaining(), 17);
});

test("a later year's carried-over figure is not counted on top of the ledger", async t => {
  const {admin} = await server.organisation({country: null});
  await run(admin, turkish);
  server.setClock('2028-01-10T09:00:00Z');
  t.after(() => server.setClock('2027-03-01T09:00:00Z'));
  assert.deepEqual(counts(await run(admin, turkish)), [0, 0, 2]);
  const report = await preview(admin, turkish.replace('12,5', '26,5'));
  assert.deepEqual(places(report), ['2 Devreden İzin']);
});

test('a missing column, an empty cell and lost zeros leave a person as they were', async () => {
  const {admin} = await server.organisation();
  await run(admin, turkish);
  const [cagri, sule] = await people(admin);
  const update =
    'Sicil No;Ad Soyad;Unvan;Yönetici\n42;Çağrı Yıldız;Usta;\n0007;Şule Demir;;';
  assert.deepEqual(
    (await preview(admin, update)).people.map(person => person.changes),
    [['position'], ['display_name']],
  );
  await run(admin, update);
  assert.deepEqual(await people(admin), [
    {...cagri, position: 'Usta'},
    {...sule, display_name: 'Şule Demir'},
  ]);
});

test('people without e-mail get user names that no organisation has used', async () => {
  const file = 'Ad Soyad;Sicil No\nÖmer Çelik;1\nÖmer Çelik;2\nGül Ünal;';
  const logins = async () => {
    const {admin} = await server.organisation();
    await run(admin, file);
    assert.deepEqual(counts(await run(admin, file)), [0, 0, 3]);
    return (await people(admin)).map(person => person.login);
  };
  assert.deepEqual(await logins(), ['gul.unal', 'omer.celik', 'omer.celik2']);
  assert.deepEqual(await logins(), ['gul.unal2', 'omer.celik3', 'omer.celik4']);
});

test('a payroll program’s list is read with its leavers and doubled columns', async () => {
  const {admin} = await server.organisation();
  const report = await run(
    admin,
    [
      'Sicil Kodu;Personel Adı;Personel Soyadı;Görevi;Ünvanı;İşe Giriş Trh.;İşten Çıkış Tarihi',
      '1;Ali;Ak;Kaynakçı;Usta;01.02.2020;',
      '2;Banu;Bal;Montajcı;İşçi;01.02.2020;31.12.2026',
      '3;Cem;Can;Şoför;İşçi;01.02.2025;31.12.2022',
      '4;Derya;Dal;Aşçı;İşçi;01.02.2020;31.03.2027',
    ].join('\n'),
  );
  assert.deepEqual(report.ignored_columns, ['Ünvanı']);
  assert.deepEqual(
    (await people(admin)).map(person => [
      person.display_name,
      person.position,
      person.hire_date,
      person.active,
      person.leaving_date,
    ]),
    [
      ['Ali Ak', 'Kaynakçı', '2020-02-01', true, null],
      ['Banu Bal', 'Montajcı', '2020-02-01', false, '2026-12-31'],
      ['Cem Can', 'Şoför', '2025-02-01', true, null],
      ['Derya Dal', 'Aşçı', '2020-02-01', true, '2027-03-31'],
    ],
  );
});

test('problems are listed by row and column, and nothing is saved', async () => {
  const {admin} = await server.organisation();
  const file = [
    'Name;E-mail;Staff no;Hire date;Manager;Opening balance',
    'Good Row;good@test.example;1;01.02.2020;3;1',
    'Month First;;2;12/31/2020;;',
    'Thousand Or Not;;3;;;1.234',
    '',
    'No Such Day;not an address;4;31.02.2020;;0,3',
    ';nameless@test.example;5;;;',
    'Same Number;;1;;;',
    'Lost Manager;;6;;nobody@test.example;',
    'Circle One;;7;;8;',
    'Circle Two;;8;;7;',
    'Stray Cell;;9;;;1;5',
    'Rounded Number;;1,23E+11;;;',
    'Printed on 01.03.2027',
  ].join('\n');
  const report = await preview(admin, file);
  assert.deepEqual(places(report), [
    '2 Staff no',
    '3 Hire date',
    '4 Opening balance',
    '6 Hire date',
    '6 E-mail',
    '6 Opening balance',
    '7 Name',
    '8 Staff no',
    '9 Manager',
    '10 Manager',
    '11 Manager',
    '12 null',
    '13 Staff no',
    '14 null',
  ]);
  assert.match(report.problems[1].message, /12\/31\/2020.*day first/);
  assert.match(report.problems[2].message, /1\.234.*decimal or a thousand/);
  const {message} = await admin.refused(
    422,
    peopleImportApi.import,
    {},
    {...upload(file), headers: {'accept-language': 'tr'}},
  );
  assert.match(
    message,
    /^Hiçbir şey kaydedilmedi\. .*3\. satır, Hire date: .*Ay, günden önce.*9 sorun daha/,
  );
  assert.deepEqual(await people(admin), []);
});

test('a formula error in a workbook is a problem, not an empty cell', async () => {
  const {admin} = await server.organisation();
  const parts = unzipSync(asExcelSaves);
  const sheet = 'xl/worksheets/sheet2.xml';
  parts[sheet] = strToU8(
    strFromU8(parts[sheet]).replace(
      /<c r="H4".*?<\/c>/,
      '<c r="H4" t="e"><v>#DIV/0!</v></c>',
    ),
  );
  assert.deepEqual(places(await preview(admin, zipSync(parts))), [
    '4 Devreden İzin (gün)',
  ]);
});

test("a row cannot take over someone else's record, nor remove the last administrator", async () => {
  const {admin} = await server.organisation();
  await run(admin, turkish);
  const header = 'Name;E-mail;Staff no;Roles;Active';
  const problemsOf = async row =>
    places(await preview(admin, `${header}\n${row}`));
  assert.deepEqual(await problemsOf('Burak Yıldız;burak@test.example;0042;;'), [
    '2 Staff no',
  ]);
  assert.deepEqual(await problemsOf('Çağrı Aksoy;aksoy@test.example;0042;;'), [
    '2 Staff no',
  ]);
  assert.deepEqual(await problemsOf('Burak Aksoy;sule@test.example;0099;;'), [
    '2 E-mail',
  ]);
  assert.deepEqual(
    places(
      await preview(
        admin,
        'Name;Staff no;Hire date\nÇağrı Aksoy;0042;01.02.2027',
      ),
    ),
    ['2 Staff no'],
  );
  assert.deepEqual(await problemsOf('Çağrı Yıldız;sule@test.example;0042;;'), [
    '2 Staff no',
  ]);
  assert.deepEqual(
    await problemsOf(
      'Çağrı Yıldız;;0042;;\nÇağrı Yıldız;cagri@test.example;;;',
    ),
    ['3 Name'],
  );
  assert.deepEqual(
    await problemsOf(`Test Operator;${admin.login};;Employee;`),
    ['2 Roles'],
  );
  assert.deepEqual(await problemsOf(`Test Operator;${admin.login};;;No`), [
    '2 Active',
  ]);
});

test('the export reads back in, here and in a new organisation', async () => {
  const {admin} = await server.organisation();
  await run(admin, peopleCsv(samplePeople(25)));
  const [first, second] = await people(admin);
  await admin.call(memberApi.update, {
    id: first.id,
    phone: '+90 555 000 00 00',
    position: '=Şef; "A"',
    work_days: [1, 3, 6],
    roles: ['quality', 'admin'],
    birth_date: '1966-02-28',
  });
  await admin.call(memberApi.update, {
    id: second.id,
    active: false,
    position: '-',
  });
  const portable = async client => {
    const all = await people(client);
    const loginOf = id => all.find(person => person.id === id)?.login;
    return all.map(person => ({
      ...person,
      id: '',
      position: person.active && person.position,
      manager_id: loginOf(person.manager_id),
    }));
  };
  for (const format of ['xlsx', 'csv']) {
    for (const language of ['tr', 'en']) {
      const file = await admin.call(
        peopleImportApi.export,
        {format},
        {headers: {'accept-language': language}},
      );
      assert.deepEqual(counts(await run(admin, file)), [0, 0, 26]);
      const other = (await server.organisation()).admin;
      await run(other, file);
      assert.deepEqual(await portable(other), await portable(admin));
    }
  }
});

test('a file that is not a list of people gets the reason', async () => {
  const {admin, join} = await server.organisation();
  const codeOf = async (content, status = 422) =>
    (await admin.refused(status, peopleImportApi.import, {}, upload(content)))
      .code;
  assert.equal(
    await codeOf(await admin.call(peopleImportApi.template)),
    'no_rows',
  );
  assert.equal(await codeOf(''), 'no_header');
  assert.equal(await codeOf('a;b\n1;2'), 'no_header');
  assert.equal(
    await codeOf(
      Buffer.from(Array.from({length: 999}, (_, index) => index * 7)),
    ),
    'no_header',
  );
  assert.equal(
    await codeOf('Name;Sicil No;Staff no\nA;1;2'),
    'repeated_column',
  );
  assert.equal(await codeOf('Name;Staff no\n"A;1\nB;2'), 'unreadable_file');
  assert.equal(await codeOf(asExcelSaves.subarray(0, 900)), 'unreadable_file');
  assert.equal(
    await codeOf(`Name\n${'A B\n'.repeat(importLimits.rows + 1)}`, 413),
    'too_large',
  );
  const manager = await join({roles: ['manager']});
  await manager.refused(403, peopleImportApi.import, {}, upload(turkish));
  await manager.refused(403, peopleImportApi.export);
});

test('adding staff numbers to people saved without one does not enter them twice', async () => {
  const {admin} = await server.organisation();
  await run(admin, 'Name\nAli Can');
  const numbered = 'Name,Staff no\nAli Can,1\nTest Operator,2';
  assert.deepEqual(places(await preview(admin, numbered)), [
    '2 Name',
    '3 Name',
  ]);
  const told =
    'Name,Staff no,User name\nAli Can,1,ali.can\nTest Operator,2,namesake\nAli Can,3,';
  assert.deepEqual(counts(await run(admin, told)), [2, 1, 0]);
});

test('a date that stands for none, or a birth after hiring, raises no leave grant', async () => {
  const {admin} = await server.organisation();
  const file = row => `Name,Hire date,Birth date\nAli Can,${row}`;
  assert.deepEqual(
    places(await preview(admin, file('01.01.1990,01.01.2020'))),
    ['2 Birth date'],
  );
  await run(admin, file('01.01.1900,30.12.1899'));
  const [{id, hire_date, birth_date}] = await people(admin);
  assert.deepEqual([hire_date, birth_date], [null, null]);
  await admin.refused(422, memberApi.update, {
    id,
    hire_date: '1990-01-01',
    birth_date: '2020-01-01',
  });
});

test('namesakes whom a number or an address tells apart are all entered', async () => {
  const {admin} = await server.organisation();
  const file = rows => `Name,Staff no,E-mail\n${rows}`;
  const first = file('Ali Can,1,\nAli Can,2,\nEce Su,,ece@test.example');
  assert.deepEqual(counts(await run(admin, first)), [3, 0, 0]);
  assert.deepEqual(counts(await run(admin, first)), [0, 0, 3]);
  const more = file(
    'Ali Can,1,\nAli Can,2,\nAli Can,3,\nEce Su,,ece.su@test.example',
  );
  assert.deepEqual(counts(await run(admin, more)), [2, 0, 2]);
});

test('someone stored with a birth after their hiring can still be changed', async () => {
  const {admin} = await server.organisation();
  await run(admin, 'Name,Staff no\nAli Can,1');
  const [{id}] = await people(admin);
  const dates = {hire_date: '1990-01-01', birth_date: '2020-01-01'};
  await server.services.database.transact(({db}) =>
    db.updateTable('memberships').set(dates).where('id', '=', id).execute(),
  );
  const file =
    'Name,Staff no,Position,Hire date,Birth date\nAli Can,1,Welder,01.01.1990,01.01.2020';
  assert.deepEqual(counts(await run(admin, file)), [0, 1, 0]);
  await admin.call(memberApi.update, {id, ...dates, active: false});
});

test('a newcomer with a member’s mailbox, or also their number, stops as someone else', async () => {
  const {admin, join} = await server.organisation();
  await join({login: 'muhasebe@test.example', display_name: 'Ayşe Kaya'});
  await join({
    login: 'depo@test.example',
    display_name: 'Hakan Koç',
    staff_no: '7',
    hire_date: '2015-01-05',
  });
  const saved = await people(admin);
  for (const row of [
    'Burak Aksoy;muhasebe@test.example;;',
    'Burak Aksoy;muhasebe@test.example;12;',
    'Ayşe Demir;muhasebe@test.example;;01.02.2027',
    'Burak Aksoy;depo@test.example;7;',
    'Hakan Demir;depo@test.example;7;01.02.2027',
    'Hakan Koç;depo@test.example;12;01.02.2027',
    'Hakan Koç;;;01.02.2027',
  ]) {
    const file = `Name;E-mail;Staff no;Hire date\n${row}`;
    const {message} = await admin.refused(
      422,
      peopleImportApi.import,
      {},
      upload(file),
    );
    assert.match(message, /seems to be someone else/, row);
  }
  assert.deepEqual(await people(admin), saved);
});

test('the preview gives the old and the new value of each change', async () => {
  const {admin} = await server.organisation();
  await run(admin, turkish);
  const report = await preview(
    admin,
    'Staff no;Name;Position;Opening balance;Active\n0042;Çağrı Demir;Usta;3;No',
  );
  assert.deepEqual(report.people[0].differences, [
    {column: 'display_name', before: 'Çağrı Yıldız', after: 'Çağrı Demir'},
    {column: 'position', before: null, after: 'Usta'},
    {column: 'leaving_date', before: null, after: '2027-03-01'},
    {column: 'active', before: 'Yes', after: 'No'},
    {column: 'opening_balance', before: 12.5, after: 3},
  ]);
});

for (const kind of ['list', 'export']) {
  test(`a joined person's new address in an HR ${kind} signs in and gets their reset links`, async context => {
    const {admin, join} = await server.organisation();
    const [former, address] = [
      `former.${kind}@test.example`,
      `new.${kind}@test.example`,
    ];
    await join({login: former, staff_no: '7'});
    const mailTo = withMail(server, context);
    await run(
      admin,
      `Name;Staff no;E-mail;User name\nTest Person;7;${address};${kind === 'export' ? former : ''}`,
    );
    await signIn(server.url, address);
    for (const login of [former, address]) {
      await postForm(`${server.url}/forgot-password`, {login});
    }
    const links = async to =>
      (await mailTo(to)).filter(({body}) => body.includes('/reset/')).length;
    assert.deepEqual([await links(former), await links(address)], [0, 1]);
  });
}

test('a login that reaches into another organisation is a problem of its row', async () => {
  const [{admin, join}, other] = [
    await server.organisation(),
    await server.organisation(),
  ];
  const stranger = await other.join();
  await other.join({login: 'held.name'});
  await join({staff_no: '1'});
  await other.join({login: (await join({staff_no: '2'})).login});
  const {problems} = await preview(
    admin,
    [
      'Name;Staff no;E-mail;User name',
      `Test Person;1;${stranger.login};`,
      'Test Person;2;moved@test.example;',
      'New Person;3;;held.name',
    ].join('\n'),
  );
  assert.equal(problems.length, 3);
  [
    /Another account/,
    /outside this organisation/,
    /such as held\.name2/,
  ].forEach((reason, index) => assert.match(problems[index].message, reason));
  const {fields} = await admin.refused(409, memberApi.create, {
    login: 'held.name',
    display_name: 'New Person',
  });
  assert.match(JSON.stringify(fields.login), /such as held\.name2/);
});
