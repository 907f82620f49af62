import type {Phrase} from './language.ts';

/** What an error message calls the fields that many endpoints share. */
export const fieldLabels = {
  body: {en: 'Text', tr: 'Metin'},
  date: {en: 'Date', tr: 'Tarih'},
  days_vary: {en: 'Working days vary', tr: 'Çalışma günleri değişken'},
  days: {en: 'Days', tr: 'Gün'},
  description: {en: 'Description', tr: 'Açıklama'},
  display_name: {en: 'Name', tr: 'Ad soyad'},
  email: {en: 'E-mail', tr: 'E-posta'},
  end: {en: 'End', tr: 'Bitiş'},
  file: {en: 'File', tr: 'Dosya'},
  language: {en: 'Language', tr: 'Dil'},
  login: {en: 'E-mail or user name', tr: 'E-posta veya kullanıcı adı'},
  membership_id: {en: 'Person', tr: 'Kişi'},
  name: {en: 'Name', tr: 'Ad'},
  note: {en: 'Note', tr: 'Not'},
  password: {en: 'Password', tr: 'Parola'},
  period: {en: 'Period', tr: 'Dönem'},
  q: {en: 'Search', tr: 'Arama'},
  reason: {en: 'Reason', tr: 'Gerekçe'},
  start: {en: 'Start', tr: 'Başlangıç'},
  status: {en: 'Status', tr: 'Durum'},
  time_zone: {en: 'Time zone', tr: 'Saat dilimi'},
  title: {en: 'Title', tr: 'Başlık'},
  work_days: {en: 'Work days', tr: 'Çalışma günleri'},
  year: {en: 'Year', tr: 'Yıl'},
} satisfies Record<string, Phrase>;
