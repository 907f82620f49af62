import type {manyTasks as english} from '../en/many-tasks';

export const manyTasks: typeof english = {
  screens: {},
  start: 'Görev seç',
  end: 'Seçimi bitir',
  tools: 'Seçili görevleri değiştir',
  selected_one: '{{count}} seçili',
  selected_other: '{{count}} seçili',
  all: 'Tümü ({{amount}})',
  allOpen: 'Tüm açıklar ({{amount}})',
  tooMany:
    'Tek seferde en çok {{amount}} görev değiştirilebilir. Filtreleri daraltın.',
  changed_one: '{{count}} görev değiştirildi',
  changed_other: '{{count}} görev değiştirildi',
  nothingChanged: 'Bu görevler zaten böyleydi.',
  undone: 'Değişiklik geri alındı',
  refused_one: '{{count}} görev değiştirilemedi ve seçili kaldı.',
  refused_other: '{{count}} görev değiştirilemedi ve seçili kaldı.',
  inPlaceOf: '{{name}} yerine',
  replaceTitle: 'Tek sorumlu {{name}} olsun mu?',
  replaceMessage_one:
    '{{count}} görevin birden çok sorumlusu var ve hepsi değişecek. Yalnızca bir kişiyi değiştirmek için önce o sorumluya göre filtreleyin.',
  replaceMessage_other:
    '{{count}} görevin birden çok sorumlusu var ve hepsi değişecek. Yalnızca bir kişiyi değiştirmek için önce o sorumluya göre filtreleyin.',
  replace: 'Hepsini değiştir',
  otherDate: 'Başka bir tarih',
  keepsTime: 'Görevlerin saati değişmez.',
  keepsSeries: 'Tekrarlanan görevlerin sonraki tarihleri kaymaz.',
  statusTitle: 'Durum değiştirilsin mi?',
  openWork_one:
    '{{count}} görevde işaretlenmemiş madde ya da bitmemiş alt görev var.',
  openWork_other:
    '{{count}} görevde işaretlenmemiş madde ya da bitmemiş alt görev var.',
  approved_one:
    '{{count}} görev onaylanmıştı. Geri alsanız bile yeniden onay gerekir.',
  approved_other:
    '{{count}} görev onaylanmıştı. Geri alsanız bile yeniden onay gerekir.',
  changeAnyway: 'Yine de değiştir',
  addLabels: 'Etiket ekle',
  removeLabels: 'Ya da şunları kaldır',
  noProject: 'Proje yok',
};
