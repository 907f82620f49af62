import type {leaveAdmin as english} from '../en/leave-admin';

export const leaveAdmin: typeof english = {
  screens: {
    AdminLeaveRequests: {
      title: 'İzin talepleri',
      help: 'Kurumdaki tüm izin talepleri. İptal etmek, kısaltmak, belge eklemek ya da formunu yazdırmak için talebi açın.\n\nÇalışan adına girdiğiniz talep, onun bakiyesine göre denetlenir ve olağan onay zincirinden geçer.',
    },
    AdminLeaveBalances: {
      title: 'İzin bakiyeleri',
      help: 'Kalan izin, hak edilenden kullanılan ve bekleyen günlerin düşülmesiyle bulunur. Yıllık hak ediş ve devir, izin türünün kurallarına göre hesaplanır; yıl sonunda işlem yapmanız gerekmez.\n\nBakiyeyi oluşturan satırları görmek için dökümü açın. Düzeltme, çalışanın da görebileceği bir gerekçeyle gün ekler ya da düşer; planlanmış günler düşülemez. Açılış bakiyeleri çalışan aktarımıyla girilir.\n\nÇalışanın menüsünden avans izin verebilir, kıdeme sayılmayan günleri girebilir ve izin kayıt belgesini alabilirsiniz. İşten ayrılanlar için kullanılmayan izin dökümü alınır ve ücreti ödendi olarak işlenir. İki düğme, seçili departman ya da iş yerindeki herkesin kayıt belgesini verir.',
    },
    AdminLeaveTypes: {
      title: 'İzin türleri',
      help: 'Yıllık türlerin bakiyesi olur; olay başına türlerde her talep sınırlanır; diğerleri sınırsızdır. Yıllık bir türdeki değişiklik bu yıldan ya da gelecek yıldan başlar; kaydetmeden önce kimin bakiyesinin değişeceği gösterilir. Devir sınırı ilk kez bu yıldan devreden günlere uygulanır.\n\nEvlilik, ölüm ve babalık izni için hazır gelen süreler ikincil kaynaklardan alınmıştır. Mevzuata ve sözleşmelerinize göre doğrulayın.',
    },
    AdminHolidays: {
      title: 'Resmî tatiller',
      help: 'Tatil günleri izinden düşülmez. 13:00’te başlayan yarım gün tatiller yarım gün izin sayılır.\n\nTatil eklediğinizde, değiştirdiğinizde ya da kaldırdığınızda bekleyen ve ileri tarihli izinler yeniden hesaplanır ve çalışanlara bildirilir. Önce kimin bakiyesinin değişeceğini görürsünüz. Günü iade etmedikçe geçmişte kalan onaylı günler değişmez.',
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
    moreFor: 'Diğer işlemler: {{name}}',
    advance: 'Avans',
    next: 'Sıradaki hak ediş',
    days: 'Gün',
    hours: 'Saat',
    daysHint: 'Tam ya da buçuklu girin. Düşmek için başına eksi koyun.',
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
    unit: 'Birim',
    aYear: {days: 'Yıllık gün sayısı', hours: 'Yıllık saat'},
    perEvent: {days: 'Olay başına gün', hours: 'Olay başına saat'},
    grantOn: 'Hak ediş zamanı',
    new_year: '1 Ocak’ta',
    anniversary: 'İşe giriş yıl dönümünde',
    anniversaryHint:
      'İşe giriş tarihi girilmemiş çalışanlar 1 Ocak’ta hak eder.',
    proRata: 'Orantılı',
    proRataHint:
      'Çalışılan her tam ay için on ikide biri, haftalık çalışma günüyle orantılı verilir.',
    appliesFrom: 'Koşulların başlangıcı',
    fromYear: '{{year}} yılından itibaren',
    service: 'Kıdeme sayılır',
    serviceHint:
      'Sayılmazsa bu iznin her günü, yıllık izin hak ediş tarihini bir gün öteler.',
    notService: 'Kıdeme sayılmaz',
    cap: 'Devir sınırı',
    capHint:
      'Tamamının devretmesi için boş bırakın. Yasal izin günleri hiçbir zaman yanmaz.',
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
    replaces: '{{date}} zaten tatil: {{name}}. Kaydederseniz onun yerini alır.',
    giveBack: 'Günü iade et',
    giveBackHint:
      'Bu tarih geçti. O gün izinde olanların bakiyesine gün geri eklenir.',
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
  effect: {
    title: 'Bu değişikliğin etkisi',
    people_one: 'Bir çalışanın bakiyesi değişiyor.',
    people_other: '{{count}} çalışanın bakiyesi değişiyor.',
    nobody: 'Kimsenin bakiyesi değişmiyor.',
    recounted_one: 'Bir talep yeniden hesaplanır ve sahibine bildirilir.',
    recounted_other:
      '{{count}} talep yeniden hesaplanır ve sahiplerine bildirilir.',
    apply: 'Uygula',
    back: 'Geri dön',
    notSaved: 'Henüz hiçbir şey kaydedilmedi.',
  },
  offer: {
    title: 'Yıllık izin için yeni koşullar',
    turkey:
      'İş Kanunu’na göre yıllık izin her işe giriş yıl dönümünde hak edilir; ücretsiz izin bu tarihi öteler. Kurumunuzda hâlâ kurulumdaki koşullar geçerli. Her çalışanın önceki ve sonraki bakiyesini görüp karar verin.',
    elsewhere:
      'Yeni kurumlarda yıllık izin, çalışılan aylar ve haftalık çalışma günüyle orantılı verilir. Kurumunuzda hâlâ kurulumdaki koşullar geçerli. Her çalışanın önceki ve sonraki bakiyesini görüp karar verin.',
    effect:
      'Yıllık izin, {{year}} yılından itibaren yeni koşullara göre verilir. Ücretsiz izinler, geçmiştekiler dâhil, kıdeme sayılmaz; eksik hazır izin türleri eklenir.',
    see: '{{year}} için etkisini gör',
    keep: 'Koşullarımız kalsın',
    keepMessage:
      'Bu öneri kaldırılır. Koşulları İzin türleri sayfasından yine değiştirebilirsiniz.',
  },
  advance: {
    action: 'Avans izin ver',
    title: 'Avans izin: {{name}}',
    how: 'Bakiye hemen artar. Kullanılan günler sıradaki hak edişten düşülür; kullanılmayanlar o gün sona erer.',
  },
  gaps: {
    action: 'Kıdeme sayılmayan günler',
    title: 'Sayılmayan günler: {{name}}',
    how: 'Her takvim günü, bu ve sonraki tüm hak ediş tarihlerini öteler. Ücretsiz izin ve iki çalışma dönemi arasındaki süre kendiliğinden düşülür. Hastalığın yalnızca bildirim süresini altı hafta aşan kısmını girin.',
    cause: 'Neden',
    causes: {
      sickness: 'Hastalık',
      military: 'Askerlik',
      force_majeure: 'Zorlayıcı sebep',
      absence: 'Devamsızlık',
      other: 'Diğer',
    },
  },
  papers: {
    pdf: 'İzin kayıt belgesi (PDF)',
    xlsx: 'İzin kayıt belgesi (Excel)',
    all: {pdf: 'Kayıt belgeleri (PDF)', xlsx: 'Kayıt belgeleri (Excel)'},
    statement: 'Kullanılmayan izin dökümü',
    payOut: 'Ödendi olarak işle',
    payOutMessage:
      '{{name}} için yıllık izin, dökümdeki gün sayısı kadar bir “ücreti ödendi” satırıyla kapatılır. Ödeme yapılmaz.',
    paidOut: '{{name}} için kullanılmayan izin ödendi olarak işlendi.',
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
