import type {leave as english} from '../en/leave';

export const leave: typeof english = {
  screens: {
    Leave: {
      title: 'İzin',
      help: 'En üstte izin bakiyeniz yer alır. Kalan izin, hak ettiğiniz günlerden kullanılan ve onay bekleyen günlerin düşülmesiyle bulunur. Dökümü görmek için bakiyeye dokunun.\n\nAltında talepleriniz listelenir. Onay durumunu izlemek, belge eklemek ya da talebi geri çekmek için talebi açın. Takvim düğmesi ekibinizde kimlerin izinli olduğunu gösterir.',
    },
    LeaveForm: {
      title: 'İzin talep et',
      help: 'İzninizin ilk ve son gününü seçin. Süre gün gün hesaplanır: hafta tatili ve resmî tatiller izinden düşülmez, arife gibi yarım günler yarım gün sayılır.\n\nTek günlük izinde yalnızca öğleden önceyi ya da öğleden sonrayı seçebilirsiniz. Birkaç günlük izinde son gün öğlen bitebilir.\n\nGeçmiş tarihli talep girilebilir; bir talep en fazla 366 takvim gününü kapsar. Göndermek için bağlantı gerekir.',
    },
    LeaveDetail: {
      title: 'İzin talebi',
      help: 'Onay zinciri kimin karar verdiğini ve sıranın kimde olduğunu gösterir. Talebinizi onay beklerken geri çekebilirsiniz.\n\nOnaylanmış izni onaylayan yönetici ya da İK iptal edebilir veya kısaltabilir; günler bakiyeye iade edilir. Yazıcı düğmesi imzalanacak izin formunu açar.',
    },
    LeaveLedger: {
      title: 'İzin dökümü',
      help: 'Bu satırların toplamı bakiyeyi verir. Her izin günü, ait olduğu yıldan düşülür. İleri bir yıl, başka izin alınmazsa nasıl başlayacağını gösterir.\n\nAlınan izin ancak ileride hak edilecek günlerle karşılanıyorsa (örneğin işe giriş tarihi düzeltildiğinde) avans izin satırı görünür. Avans, sonraki hak edişten mahsup edilir.',
    },
    LeavePrint: {
      title: 'İzin formu',
      help: 'Talebin yazdırılıp imzalanacak formu. Üstteki düğmelerle kaydedebilir ya da paylaşabilirsiniz.',
    },
    TeamCalendar: {
      title: 'Ekip takvimi',
      help: 'Her nokta izinli bir kişiyi, sarı nokta onay bekleyen bir talebi gösterir. Kimlerin izinli olduğunu görmek için güne, tüm aya dönmek için aynı güne yeniden dokunun.\n\nEkibiniz; yöneticiniz, ona bağlı çalışanlar ve size bağlı çalışanlardır. Çalışma arkadaşlarınız yalnızca onaylanmış izin tarihlerinizi görür; izin türünü ve açıklamanızı göremez.\n\nÜstteki düğme, izinlerinizi ve tarihli görevlerinizi takvim uygulamanıza ekler.',
    },
  },
  request: 'İzin talep et',
  empty: 'Henüz izin talebi yok',
  emptyHint: 'Göndermeden önce bakiyenizden kaç gün düşeceğini görürsünüz.',
  coming: 'Yaklaşanlar',
  earlier: 'Öncekiler',
  person: 'Çalışan',
  type: 'İzin türü',
  start: 'İlk gün',
  end: 'Son gün',
  dates: 'Tarihler',
  length: 'Süre',
  note: 'Açıklama',
  filedBy: 'Talebi giren',
  teamAway: 'Ekipte aynı tarihte izinli',
  nobodyElse: 'Kimse yok',
  notYetApproved: '{{line}} (onay bekliyor)',
  needsConnection:
    'Süreyi hesaplamak ve talebi göndermek için bağlantı gerekir.',
  print: 'İzin formu',
  previousYear: 'Önceki yıl',
  nextYear: 'Sonraki yıl',
  span: {
    morning: '{{dates}}, öğleden önce',
    afternoon: '{{dates}}, öğleden sonra',
    untilNoon: '{{dates}}, son gün öğlene kadar',
  },
  part: {
    label: 'Gün dilimi',
    whole: 'Tam gün',
    morning: 'Öğleden önce',
    afternoon: 'Öğleden sonra',
    untilNoon: 'Yarım gün: son gün öğlen biter',
  },
  limit: {
    yearly: 'Yılda {{days}}',
    per_event: 'Her seferinde en fazla {{days}}',
    unlimited: 'Sınırsız',
  },
  balance: {
    leftOf: 'kaldı (toplam {{entitled}})',
    entitled: 'Hak edilen',
    used: 'Kullanılan',
    pending: 'Bekleyen',
    remaining: 'Kalan',
    nextGrant: '{{date}} tarihinde {{days}} hak edilecek.',
    advance: '{{days}} avans izindir; sonraki hak edişten düşülür.',
    inYear: '{{year}} bakiyesi',
    left: '{{days}}',
    leftAfterThis: 'Bu izin düşülünce {{days}}',
  },
  count: {
    title: 'Gün dökümü',
    work: 'iş günü',
    rest: 'hafta tatili',
    holiday: 'resmî tatil',
    half_holiday: 'yarım gün tatil',
    fromOne: '13:00’ten itibaren',
    leftAfter: 'İzin sonrası kalan ({{year}})',
    noHolidays:
      '{{year}} yılı için resmî tatil tanımlı değil. İK tatil eklerse izin yeniden hesaplanır.',
  },
  document: {
    attached: 'Belge eklendi.',
    private:
      'Bu iznin açıklamasını ve belgelerini yalnızca çalışan ile İK görür.',
    yoursOnly: 'Açıklamanızı ve belgelerinizi yalnızca siz ve İK görürsünüz.',
    title: 'Belgeler',
    optional: 'Belge (isteğe bağlı)',
    asked:
      'Bu izin türü için belge istenir. Şimdi ya da sonra ekleyebilirsiniz.',
    missing: 'Bu izin türü için belge isteniyor; henüz belge eklenmedi.',
  },
  ledger: {
    carry_over: 'Önceki yıldan devir',
    lapsed: 'Devir sınırını aşan günler',
    grant: 'Yıllık hak ediş',
    advance: 'Avans izin',
    advance_repaid: 'Avans izin mahsubu',
    opening: 'Açılış bakiyesi',
    adjustment: 'Düzeltme',
    pending: 'Onay bekleyen izin',
    taken: 'Onaylanan izin',
    refund: 'İade',
    recount: 'Yeniden hesaplama',
  },
  changes: {
    title: 'Sonraki değişiklikler',
    cancelled: 'İptal edildi',
    shortened: 'Kısaltıldı: önce {{before}}, şimdi {{after}}',
    recounted: 'Yeniden hesaplandı: önce {{before}}, şimdi {{after}}',
    calendar: 'Tatil günleri ya da çalışma haftası değişti',
  },
  cancel: {
    title: 'İzni iptal et',
    message: 'Günler bakiyeye iade edilir ve gerekçe çalışana bildirilir.',
    confirm: 'İzni iptal et',
    askApprover:
      'Onaylanmış izni iptal ettirmek ya da kısaltmak için onaylayan yöneticinize veya İK’ya başvurun.',
  },
  shorten: {
    title: 'İzni kısalt',
    message:
      'İzinli kalınacak tarihleri girin. Diğer günler bakiyeye iade edilir.',
    confirm: 'Kısalt',
  },
  calendar: {
    open: 'Ekip takvimi',
    team: 'Ekibim',
    organisation: 'Tüm kurum',
    wholeMonth: 'Bu ay izinli olanlar',
    away_one: '{{count}} kişi izinli',
    away_other: '{{count}} kişi izinli',
    nobody: 'İzinli kimse yok',
  },
  link: {
    title: 'Takvim bağlantısı',
    about:
      'İzinlerinizi ve tarihli görevlerinizi Outlook, Google Takvim ya da telefonunuzun takviminde gösteren kişisel bir bağlantı. Bağlantıyı bilen herkes izin tarihlerinizi ve görev başlıklarınızı görebilir.',
    shownOnce:
      'Bu adresi takvim uygulamanıza abonelik olarak ekleyin. Adres yalnızca şimdi gösterilir.',
    made: 'Bağlantının oluşturulma zamanı: {{when}}',
    create: 'Bağlantı oluştur',
    renew: 'Yeni bağlantı oluştur',
    revoke: 'Bağlantıyı sil',
    copy: 'Bağlantıyı kopyala',
    copied: 'Bağlantı kopyalandı.',
    endTitle: 'Mevcut bağlantı silinsin mi?',
    endMessage: 'Bu bağlantıyı kullanan takvimler artık güncellenmez.',
  },
};
