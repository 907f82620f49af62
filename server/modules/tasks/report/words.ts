import type {Language} from '../../../../contract/language.ts';

const en = {
  report: 'Work report',
  made: 'Made on',
  status: 'Status',
  description: 'Description',
  subtasks: 'Subtasks',
  log: 'Work log',
  time: 'Time spent',
  total: 'Total',
  files: 'Photos and files',
  signature: 'Signature',
  takenBy: 'Taken by',
  edited: 'edited',
  deleted: {
    activity: 'An entry was deleted',
    signature: 'A signature was deleted',
  },
  hours: 'h',
  minutes: 'min',
};

export const reportWords: Record<Language, typeof en> = {
  en,
  tr: {
    report: 'İş raporu',
    made: 'Düzenlenme:',
    status: 'Durum',
    description: 'Açıklama',
    subtasks: 'Alt görevler',
    log: 'Yapılan işler',
    time: 'Harcanan süre',
    total: 'Toplam',
    files: 'Fotoğraflar ve dosyalar',
    signature: 'İmza',
    takenBy: 'İmzayı alan:',
    edited: 'düzeltildi',
    deleted: {activity: 'Bir kayıt silindi', signature: 'Bir imza silindi'},
    hours: 'sa',
    minutes: 'dk',
  },
};
