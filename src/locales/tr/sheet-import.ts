import type {sheetImport as english} from '../en/sheet-import';

export const sheetImport: typeof english = {
  screens: {
    TaskImport: {
      title: 'Görevleri içe aktar',
      help: 'Her satırında bir görev olan bir XLSX ya da CSV dosyası seçin. Yalnızca başlık zorunludur. Jira’dan, Trello’dan ve bu uygulamadan dışa aktarılan dosyalar olduğu gibi okunur.\n\nÖnizleme, tanımadığı kişi, proje ve durumları size sorar. Zaten kayıtlı görevlere dokunulmaz; aynı dosyayı yeniden gönderebilirsiniz.',
    },
    AdminLeaveImport: {
      title: 'Geçmiş izinleri içe aktar',
      help: 'Her satırında bir izin olan bir XLSX ya da CSV dosyası seçin: kişi, izin türü, ilk ve son gün. İzinler onaylanmış olarak kaydedilir, kimseye bildirim gitmez.\n\nKişinin bakiyesi başlamadan önceki izinler geçmiş kaydıdır: izin kayıt belgesinde görünür, bakiyeyi değiştirmez. Sonraki izinler bakiyeden düşülür; kaç gün düşüleceği önizlemede yazar.',
    },
  },
  choose: 'Dosya seç',
  chooseAnother: 'Başka dosya seç',
  nothingSavedYet: 'Henüz hiçbir şey kaydedilmedi.',
  sheets: 'Okunacak sayfalar',
  sheet_one: '{{name}} ({{count}} satır)',
  sheet_other: '{{name}} ({{count}} satır)',
  dateOrder: '{{example}} gibi tarihler',
  day_first: 'Önce gün',
  month_first: 'Önce ay',
  columns: 'Hangi sütunda ne var?',
  matchColumns: 'Sütunları eşleştir',
  allKnown: 'Bütün sütunlar aktarılır.',
  ignored: 'Şu sütunlar aktarılmaz: {{columns}}',
  leftOut: 'Aktarılmaz',
  example: 'Örnek: {{example}}',
  questions: 'Devam etmek için şu soruları yanıtlayın.',
  answer: 'Yanıtınız',
  row: 'Satır',
  column: 'Sütun',
  problem: 'Sorun',
  problems_one: '{{count}} sorun var. Dosyada düzeltip dosyayı yeniden seçin.',
  problems_other:
    '{{count}} sorun var. Dosyada düzeltip dosyayı yeniden seçin.',
  added: 'Yeni: {{count}}',
  changed: 'Değişen: {{count}}',
  unchanged: 'Zaten kayıtlı: {{count}}',
  upToDate: 'Bu dosyada kaydedilecek yeni bir şey yok.',
  firstOf: '{{total}} kayıttan ilk {{shown}} tanesi gösteriliyor.',
  tasks: {
    dropTitle: 'Görev listenizi aktarın',
    dropHint:
      'Başlık, Sorumlu ve Son Tarih gibi sütunları olan bir XLSX ya da CSV dosyası; Jira ve Trello çıktıları da olur. Önce önizleme gösterilir.',
    confirm_one: '{{count}} görevi aktar',
    confirm_other: '{{count}} görevi aktar',
    imported_one: '{{count}} görev eklendi',
    imported_other: '{{count}} görev eklendi',
  },
  leave: {
    dropTitle: 'Geçmiş izin listenizi buraya bırakın',
    dropHint:
      'Ad Soyad ya da Sicil No, İzin Türü, Başlangıç, Bitiş ve Gün gibi sütunları olan bir XLSX ya da CSV dosyası. Önce önizleme gösterilir.',
    offBalance: 'Bakiyeden düşülen',
    charged:
      'Bakiyeler başladıktan sonraki izinler bakiyeden düşülür: toplam {{days}}.',
    onlyHistory:
      'Bu izinler geçmiş kaydı olarak saklanır. Hiçbir bakiye değişmez.',
    confirm_one: '{{count}} izin kaydını aktar',
    confirm_other: '{{count}} izin kaydını aktar',
    imported_one: '{{count}} izin kaydı eklendi',
    imported_other: '{{count}} izin kaydı eklendi',
  },
  people: {
    dropTitle: 'Personel listenizi buraya bırakın',
    dropHint:
      'Ad Soyad, E-posta, Sicil No, Departman, İşe Giriş Tarihi ve Yönetici gibi sütunları olan bir XLSX ya da CSV dosyası. Önce önizleme gösterilir.',
    template: 'Şablonu indir',
    change: 'Değişiklik',
    new: 'Yeni',
    leaver: 'Ayrılış: {{date}}',
    signsInAs: 'Giriş adı',
    newDepartments: 'Şu departmanlar eklenecek: {{names}}',
    deactivated_one: '{{names}} pasife alınacak ve artık giriş yapamayacak.',
    deactivated_other:
      '{{count}} kişi pasife alınacak ve artık giriş yapamayacak: {{names}}',
    reactivated_one: 'Daha önce ayrılan {{names}} yeniden aktif olacak.',
    reactivated_other:
      'Daha önce ayrılan {{count}} kişi yeniden aktif olacak: {{names}}',
    starting_at_zero_one:
      '{{names}} bir yıldan uzun süredir çalışıyor ama yıllık izni sıfırdan başlayacak. İzin alacağı varsa Kalan İzin sütunu ekleyin.',
    starting_at_zero_other:
      '{{count}} kişi bir yıldan uzun süredir çalışıyor ama yıllık izinleri sıfırdan başlayacak. İzin alacakları varsa Kalan İzin sütunu ekleyin: {{names}}',
    remove: 'Kaydı sil',
    removeText:
      '{{name}} kaydı kalıcı olarak silinir. Bunu yalnızca yanlışlıkla girilmiş kayıtlar için yapın.',
    removed: '{{name}} kaydı silindi',
    confirm_one: '{{count}} kişiyi aktar',
    confirm_other: '{{count}} kişiyi aktar',
    imported: '{{added}} kişi eklendi, {{changed}} kişi güncellendi',
    inviteNext: 'Yeni eklenenler davetlerini aldıktan sonra giriş yapabilir.',
  },
};
