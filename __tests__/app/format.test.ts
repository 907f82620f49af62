import i18next from 'i18next';
import {createFormat} from '../../src/components/format';
import '../../src/locales';

const formatIn = (language, zone = 'Europe/Istanbul') =>
  createFormat(language, zone, i18next.getFixedT(language));

const [en, tr] = [formatIn('en'), formatIn('tr')];

// Already 8 March in Istanbul.
beforeAll(() => jest.useFakeTimers({now: Date.parse('2027-03-07T22:30:00Z')}));

test('the organisation’s zone decides today and the time, but never a date', () => {
  const pacific = formatIn('en', 'America/Los_Angeles');
  expect([en.today(), pacific.today()]).toEqual(['2027-03-08', '2027-03-07']);
  expect(en.dateTime('2027-03-08T21:15:00Z')).toBe('Tomorrow 00:15');
  expect(pacific.dateTime('2027-03-08T21:15:00Z')).toBe('Tomorrow 13:15');
  expect(tr.inline.dateTime('2027-03-08T21:15:00Z')).toBe('yarın 00:15');
  expect(en.inline.day('2027-04-23')).toBe('Fri 23 Apr');
  expect(pacific.date('2027-01-01')).toBe('1 Jan 2027');
});

test('dates and ranges say no more than they must', () => {
  expect(tr.longDate('2027-02-10')).toBe('10 Şubat 2027 Çarşamba');
  expect(['2027-03-07', '2027-04-23', '2028-01-04'].map(en.day)).toEqual([
    'Yesterday',
    'Fri 23 Apr',
    '4 Jan 2028',
  ]);
  expect(en.range('2027-03-08', '2027-03-08')).toBe('8 Mar 2027');
  expect(en.range('2027-03-08', '2027-03-12')).toBe('8–12 Mar 2027');
  expect(tr.range('2027-07-30', '2027-08-02')).toBe('30 Tem – 2 Ağu 2027');
  expect(tr.range('2027-12-27', '2028-01-04')).toBe('27 Ara 2027 – 4 Oca 2028');
  expect([1, 7].map(tr.weekday)).toEqual(['Pzt', 'Paz']);
});

test('amounts carry the language’s decimal mark and plural', () => {
  expect([0.5, 1, 1.5].map(en.days)).toEqual(['0.5 days', '1 day', '1.5 days']);
  expect(tr.days(1.5)).toBe('1,5 gün');
  expect([0, 45, 60, 90].map(tr.minutes)).toEqual([
    '0 dk',
    '45 dk',
    '1 sa',
    '1 sa 30 dk',
  ]);
  expect([10, 1_300_000].map(tr.bytes)).toEqual(['1 KB', '1,2 MB']);
});

test('a server clock that runs ahead does not put news in the future', () => {
  expect(tr.ago('2027-03-07T22:30:20Z')).toBe('az önce');
  expect(tr.ago('2027-03-07T20:30:00Z')).toBe('2 saat önce');
});
