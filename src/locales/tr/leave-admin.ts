import type {leaveAdmin as english} from '../en/leave-admin';

export const leaveAdmin: typeof english = {
  screens: {
    AdminLeaveRequests: {
      title: 'İzin talepleri',
      help: 'Kurumdaki tüm izin talepleri. İptal etmek, kısaltmak, belge eklemek ya da formunu yazdırmak için talebi açın.\n\nÇalışan adına girdiğiniz talep, onun bakiyesine göre denetlenir ve olağan onay zincirinden geçer.',
    },
    AdminLeaveBalances: {
      title: 'İzin bakiyeleri',
      help: 'Kalan izin, hak edilenden kullanılan ve bekleyen günlerin düşülmesiyle bulunur. Yıllık hak ediş ve devir, izin türünün kurallarına göre hesaplanır; yıl sonunda işlem yapmanız gerekmez.\n\nBakiyeyi oluşturan satırları görmek için dökümü açın. Düzeltme, çalışanın da görebileceği bir gerekçeyle gün ekler ya da düşer; planlanmış günler düşülemez. Açılış bakiyeleri çalışan aktarımıyla girilir.',
    },
    AdminLeaveTypes: {
      title: 'İzin türleri',
      help: 'Yıllık türlerin bakiyesi olur; olay başına türlerde her talep sınırlanır; diğerleri sınırsızdır. Yıllık bir türdeki değişiklik bu yıldan itibaren geçerlidir. Devir sınırı ilk kez bu yıldan devreden günlere uygulanır.\n\nEvlilik, ölüm ve babalık izni için hazır gelen süreler ikincil kaynaklardan alınmıştır. Mevzuata ve sözleşmelerinize göre doğrulayın.',
    },
    AdminHolidays: {
      title: 'Resmî tatiller',
      help: 'Tatil günleri izinden düşülmez. 13:00’te başlayan yarım gün tatiller yarım gün izin sayılır.\n\nTatil eklediğinizde, değiştirdiğinizde ya da kaldırdığınızda bekleyen ve ileri tarihli izinler yeniden hesaplanır ve çalışanlara bildirilir. Geçmişte kalan onaylı günler değişmez.',
    },
    AdminOrganisation: {
      title: 'Kurum ve çalışma haftası',
      help: 'Hangi günlerin izinden düşüleceğini çalışma haftası belirler. Çalışan kaydında kişiye özel hafta tanımlanabilir. Hafta değişince bekleyen ve ileri tarihli izinler yeniden hesaplanır.\n\nSaat dilimi, herkes için “bugün”ün hangi tarih olduğunu belirler. Sunucu sorumlusu buradan yeni kurum da oluşturabilir.',
    },
  },
  showMore: 'Daha fazla göster',
  requests: {
    file: 'Çalışan adına izin gir',
    status: 'Durum',
    none: 'Ölçütlere uyan talep yok',
  },
  balances: {
    staffNo: 'Sicil no',
    hired: 'İşe giriş',
    actions: 'İşlemler',
    left: '{{name}} (pasif)',
    advanced: '{{days}} avans',
    ledgerOf: 'Döküm: {{name}}',
    adjustFor: 'Düzelt: {{name}}',
    now: '{{type}} {{year}}: şu an kalan {{days}}.',
    days: 'Gün',
    daysHint: 'Tam ya da yarım gün. Gün düşmek için başına eksi koyun.',
    reasonHint: 'Çalışan bu gerekçeyi izin dökümünde görür.',
  },
  types: {
    add: 'İzin türü ekle',
    edit: 'İzin türünü düzenle',
    nameTr: 'Türkçe adı',
    nameEn: 'İngilizce adı',
    limit: 'Sınır',
    rules: 'Kurallar',
    limits: {
      yearly: 'Yıllık bakiye',
      per_event: 'Olay başına',
      unlimited: 'Sınırsız',
    },
    annualDays: 'Yıllık gün sayısı',
    eventDays: 'Olay başına gün',
    grantOn: 'Hak ediş zamanı',
    new_year: '1 Ocak’ta',
    anniversary: 'İşe giriş yıl dönümünde',
    anniversaryHint:
      'İşe giriş tarihi girilmemiş çalışanlar 1 Ocak’ta hak eder.',
    cap: 'Devir sınırı',
    capHint: 'Tamamının devretmesi için boş bırakın.',
    capped: 'En fazla {{days}} devreder',
    uncapped: 'Tamamı devreder',
    law: 'Kıdem ve yaşa göre yasal alt sınır',
    lawHint:
      '4857 sayılı İş Kanunu, madde 53: 14 gün; beş yıldan fazla kıdemde 20, on beş yıl ve üzerinde 26 gün. 18 yaş ve altı ile 50 yaş ve üzeri için en az 20 gün.',
    document: 'Belge istenir',
    health: 'Sağlık verisi',
    healthHint:
      'Açıklamayı ve belgeleri yalnızca çalışan ile kurum yöneticileri görür. Kapatırsanız onaylayanlar öncekileri de görür.',
    active: 'Kullanımda',
    retired: 'Kullanım dışı',
  },
  holidays: {
    add: 'Tatil ekle',
    edit: 'Tatili düzenle',
    date: 'Tarih',
    name: 'Ad',
    half: 'Yarım gün (13:00’ten itibaren)',
    whole: 'Tam gün',
    editOne: 'Düzenle: {{date}}',
    removeOne: 'Kaldır: {{date}}',
    removeTitle: 'Bu tatil kaldırılsın mı?',
    removeMessage:
      '{{date}} olağan bir gün olur; o güne denk gelen bekleyen ve ileri tarihli izinler yeniden hesaplanır.',
    draft:
      'Ülkeniz için yüklenen liste taslaktır: kaydırılan, bölgesel ve ay takvimine bağlı günler hatalı olabilir. Her yılı resmî takvimle karşılaştırın.',
    source:
      'Hazır liste date-holidays kaynağından, CC BY-SA 4.0 lisansıyla alınmıştır.',
    missing:
      '{{year}} yılı için tatil tanımlı değil; izinlerde tatil günleri iş günü sayılır.',
    none: '{{year}} yılında tanımlı tatil yok',
  },
  organisation: {
    name: 'Kurum adı',
    language: 'Varsayılan dil',
    zone: 'Saat dilimi',
    country: 'Ülke',
    countryHint:
      'TR gibi iki harfli ülke kodu. O ülkenin tatilleri yüklenir; tatil istemiyorsanız boş bırakın.',
    week: 'Çalışma haftası',
    saturday:
      'Cumartesi izinden düşülsün mü? Yargıtay kararlarına göre sözleşmede aksi yazmıyorsa cumartesi iş günü sayılır. Günleri seçip kaydedin.',
    create: 'Yeni kurum oluştur',
    created: '{{name}} oluşturuldu; kurum yöneticisi sizsiniz.',
  },
};
