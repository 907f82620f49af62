import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {assistantApi} from '../../contract/assistant.ts';
import {wallClock} from '../../contract/dates.ts';
import {holidayApi} from '../../contract/holidays.ts';
import {newTask} from '../../contract/tasks.ts';
import {readNote} from '../../server/modules/assistant/built-in-reader.ts';
import {startTestServer} from '../support/server.ts';

// Wednesday, at ten in Istanbul.
const now = '2027-01-06T07:00:00.000Z';
const server = await startTestServer({now});
after(server.stop);
const {admin} = await server.organisation();

function local(instant) {
  return (
    instant && Object.values(wallClock(instant, 'Europe/Istanbul')).join(' ')
  );
}

// Model-labelled: the note, then its due time, priority and, where it matters, title.
const notes = [
  [
    'acil: kompresör filtresini yarına kadar değiştir',
    '2027-01-07 18:00',
    1,
    'Kompresör filtresini değiştir',
  ],
  ['YARIN SABAH İSKELEYİ KUR', '2027-01-07 09:00', 3, 'İSKELEYİ KUR'],
  ['carsambaya kadar raporu gonder', '2027-01-06 18:00', 3, 'Raporu gonder'],
  ['Cumartesi günü kazanı temizle', '2027-01-09 18:00', 3, 'Kazanı temizle'],
  [
    "haftaya salı saat 14:30'da işçi servisini ara",
    '2027-01-12 14:30',
    3,
    'İşçi servisini ara',
  ],
  ["15 Mart'a kadar sayım yap, acil değil", '2027-03-15 18:00', 4, 'Sayım yap'],
  ['20 ocağa kadar teklif al', '2027-01-20 18:00', 3, 'Teklif al'],
  ['üç gün sonra yağ seviyesine bak', '2027-01-09 18:00', 3],
  [
    '2 hafta içinde 2. kat klimalarını temizle. Önemli',
    '2027-01-20 18:00',
    2,
    '2. kat klimalarını temizle',
  ],
  ['ay sonuna kadar envanter', '2027-01-31 18:00', 3],
  ['yarın değil cuma teslim et', '2027-01-08 18:00', 3],
  ['Pompa bugün bozuldu, perşembeye kadar bakın', '2027-01-07 18:00', 3],
  [
    'yarınki toplantı için sunum hazırla',
    '2027-01-07 18:00',
    3,
    'Yarınki toplantı için sunum hazırla',
  ],
  ["bu akşam saat 8'de yedek al", '2027-01-06 20:00', 3, 'Yedek al'],
  ['pazar günü nöbet', '2027-01-10 18:00', 3],
  ['12.02.2027 denetime hazırlan, acelesi yok', '2027-02-12 18:00', 4],
  [
    'Fix the boiler by Friday, urgent!',
    '2027-01-08 18:00',
    1,
    'Fix the boiler',
  ],
  [
    'Call the supplier tomorrow at 3pm',
    '2027-01-07 15:00',
    3,
    'Call the supplier',
  ],
  [
    "inspect the roof next Monday, it isn't urgent",
    '2027-01-11 18:00',
    4,
    'Inspect the roof',
  ],
  [
    'Order gloves in two weeks. No rush.',
    '2027-01-20 18:00',
    4,
    'Order gloves',
  ],
  ['Not today, do it the day after tomorrow', '2027-01-08 18:00', 3],
  [
    'Renew the permit before March 3rd',
    '2027-03-03 18:00',
    3,
    'Renew the permit',
  ],
  ['Send the report by 17:00', '2027-01-06 17:00', 3, 'Send the report'],
  ['pazar araştırması yap', null, 3],
  ['Cuma ustaya anahtarı ver', null, 3],
  ['salıncak zincirini ve pazarlama panosunu onar', null, 3],
  ['pazartesiden beri akan musluğu onar', null, 3],
  ['geçen cuma gelen parçayı tak', null, 3],
  ["5 Ocak'taki arızayı raporla", null, 3],
  ['31 Şubat raporu', null, 3],
  ['acil çıkış kapısının hemen yanındaki lambayı değiştir', null, 3],
  ['Pump 5 may leak; update to version 2.10', null, 3],
  ['Check the emergency exit, broken since Monday', null, 3],
  ['Audit on 03/04/2027', '2027-04-03 18:00', 3],
  ['The line stopped at 08:15', null, 3],
  ["Raporu 15.01'e kadar gönder", '2027-01-15 18:00', 3, 'Raporu gönder'],
  [
    'Bu ayki faturaları yarın gönder',
    '2027-01-07 18:00',
    3,
    'Bu ayki faturaları gönder',
  ],
  ['Gelecek ay sonuna kadar sayım yap', '2027-02-28 18:00', 3, 'Sayım yap'],
  ['On iki gün sonra kontrol et', '2027-01-18 18:00', 3, 'Kontrol et'],
  ["Yarın gece saat 11'de yedek al", '2027-01-07 23:00', 3, 'Yedek al'],
  ["Faturayı ayın 15'ine kadar öde", '2027-01-15 18:00', 3, 'Faturayı öde'],
  ["Kirayı ayın 3'ünde yatır", '2027-02-03 18:00', 3],
  ['3 iş günü içinde teklif ver', '2027-01-11 18:00', 3, 'Teklif ver'],
  ["Dr. Ahmet'i yarın ara", '2027-01-07 18:00', 3, "Dr. Ahmet'i ara"],
  ["Yarın 10.05'te kapıyı aç", '2027-01-07 10:05', 3],
  [
    'Finish the audit by the end of next week',
    '2027-01-15 18:00',
    3,
    'Finish the audit',
  ],
  ['Pay rent on the 1st of next month', '2027-02-01 18:00', 3, 'Pay rent'],
  ['Send the quote by Fri', '2027-01-08 18:00', 3, 'Send the quote'],
  ['Reply within three business days', '2027-01-11 18:00', 3, 'Reply'],
  ['Check the belt in twelve days', '2027-01-18 18:00', 3],
  ['Call Çağrı tomorrow at 3', '2027-01-07 15:00', 3],
  ["Yarın öğleden sonra 3'te gel", '2027-01-07 15:00', 3, 'Gel'],
  ['Yarın ilk iş pompaya bak', '2027-01-07 18:00', 3],
  ['Şubat sonuna kadar bitir', '2027-02-28 18:00', 3],
  ['The pump broke this morning, fix it', null, 3],
  ['Pompa bugün bozuldu, bakın', null, 3],
  ['Fix the lamp on the 3rd floor', null, 3],
  ["Pompaların 15'inde kaçak var", null, 3],
  ['Hurdayı sat, raporu müdüre sun', null, 3],
  // Each of these could mean two things, or is only partly understood.
  ["10.05'e kadar gönder", null, 3],
  ["Yarın gece 2'de yedek al", null, 3],
  ['Salı ya da perşembe gel', null, 3],
  ['Şubatın ilk cuması sayım yap', null, 3],
  ['Bayramdan sonra pazartesi başla', null, 3],
  ['Meet on the second Monday of next month', null, 3],
  ['Deliver on Tuesday 15 January', null, 3],
  ["15 Ocak'tan 3 gün önce hatırlat", null, 3],
  ['Cumadan iki iş günü sonra ara', null, 3],
  ['Check it in a week and a half', null, 3],
  ['Yarın üç buçukta gel', null, 3],
  ['Yarın saat 3 buçukta gel', null, 3],
  ['Yarın saat onda gel', null, 3],
  ['Come tomorrow, half past 3', null, 3],
  ['Yarın bir buçuk ton kum al', '2027-01-07 18:00', 3],
];

for (const [note, due, priority, title] of notes) {
  test(`the built-in reader: ${note}`, async () => {
    const suggestion = await admin.call(assistantApi.suggest, {note});
    assert.deepEqual(
      {...suggestion, due_at: local(suggestion.due_at)},
      {
        title: title ?? suggestion.title,
        description: note,
        due_at: due,
        due_words: due && suggestion.due_words,
        priority,
      },
    );
  });
}

test('a suggestion says which words gave the date', async () => {
  const note = "Yarın yedek al, gece saat 11'de";
  const {due_words} = await admin.call(assistantApi.suggest, {note});
  assert.equal(due_words, "Yarın gece saat 11'de");
});

test('working days skip holidays, and a slashed date is not guessed where the month may come first', async () => {
  const dueFor = async (person, note) =>
    local((await person.call(assistantApi.suggest, {note})).due_at);
  await admin.call(holidayApi.save, {date: '2027-01-12', name: 'Bakım'});
  assert.equal(await dueFor(admin, '4 iş günü içinde'), '2027-01-13 18:00');
  const abroad = (await server.organisation({country: 'US'})).admin;
  assert.equal(await dueFor(abroad, 'Audit on 03/04/2027'), null);
  assert.equal(await dueFor(abroad, 'Audit on 4/22'), '2027-04-22 18:00');
});

test('any note gives a task that can be saved, and none that is due on a past date', () => {
  const word = fc.oneof(
    fc.constantFrom(...notes.flatMap(([note]) => note.split(' '))),
    fc.string({unit: 'grapheme'}),
  );
  const note = fc
    .array(word, {minLength: 1, maxLength: 60})
    .map(parts => parts.join(' ').trim())
    .filter(Boolean);
  const reader = {
    now: new Date(now),
    timeZone: 'Europe/Istanbul',
    language: 'tr',
    dayFirst: true,
    isWorkingDay: () => true,
  };
  fc.assert(
    fc.property(note, typed => {
      const {due_at} = newTask.parse(readNote(typed, reader));
      assert.ok(due_at === null || local(due_at) >= '2027-01-06');
    }),
    {seed: 1, numRuns: 300},
  );
});

test("a model server's reply is used only when it is a valid task", async t => {
  const asked = [];
  let content;
  let status = 200;
  const warn = t.mock.method(server.services.log, 'warn', () => {});
  const lastLogged = () => warn.mock.calls.at(-1).arguments[0].reason;
  Object.assign(server.services.settings, {
    assistantModel: 'small',
    assistantKey: 'fictional-key',
  });
  const model = createServer(async (request, response) => {
    const {url, headers} = request;
    asked.push({url, headers, ...(await json(request))});
    response.statusCode = status;
    response.end(JSON.stringify({choices: [{message: {content}}]}));
  }).listen(0, '127.0.0.1');
  await once(model, 'listening');
  server.services.settings.assistantUrl = `http://127.0.0.1:${model.address().port}/`;
  t.after(() => delete server.services.settings.assistantUrl);
  const note = {note: 'valve, tomorrow'};
  const task = {title: 'Replace the valve', description: '', priority: 2};

  content = JSON.stringify({
    ...task,
    due_date: '2027-01-07',
    due_time: '09:30',
  });
  assert.deepEqual(await admin.call(assistantApi.suggest, note), {
    ...task,
    due_words: null,
    due_at: '2027-01-07T06:30:00.000Z',
  });
  assert.equal(asked[0].url, '/v1/chat/completions');
  assert.equal(asked[0].model, 'small');
  assert.equal(asked[0].headers.authorization, 'Bearer fictional-key');
  assert.equal(asked[0].messages[1].content, note.note);
  assert.ok(
    asked[0].response_format.json_schema.schema.required.includes('due_date'),
  );

  for (content of [
    'Sure! Here is',
    JSON.stringify({...task, due_date: '2027-02-30', due_time: null}),
  ]) {
    assert.equal(
      (await admin.refused(503, assistantApi.suggest, note)).code,
      'assistant_unavailable',
    );
  }
  assert.match(lastLogged(), /not a task/);
  status = 401;
  await admin.refused(503, assistantApi.suggest, note);
  assert.match(lastLogged(), /401.*ASSISTANT_KEY/);
  model.close().closeAllConnections();
  await admin.refused(503, assistantApi.suggest, note);
  assert.match(lastLogged(), /cannot be reached/);
});
