import type {peopleAdmin as english} from '../en/people-admin';

export const peopleAdmin: typeof english = {
  screens: {
    AdminSetup: {
      title: 'Kurulum',
      help: 'Yeni bir kurum beş adımda hazır olur. Her adım, burada ya da kendi sayfasında tamamlandığında işaretlenir.\n\nTalepleri varsayılan olarak kişinin yöneticisi onayladığından, çalışanların yöneticileri tanımlanınca onay adımı tamamlanmış sayılır.',
    },
    AdminPeople: {
      title: 'Personel',
      help: 'Kurumdaki herkes burada listelenir. Ad, unvan, giriş adı ya da sicil numarasıyla arayın; kaydını veya erişimini değiştirmek için kişiyi açın.\n\nÇok sayıda kişiyi Excel dosyasından aktarabilirsiniz. Dışa aktardığınız dosyayı düzenleyip yeniden yükleyebilirsiniz.',
    },
    AdminPeopleImport: {
      title: 'Personel aktar',
      help: 'Başlıkları Türkçe ya da İngilizce olan bir XLSX veya CSV dosyası seçin. Yalnızca ad soyad zorunludur. Tanınmayan sütunları önizlemede eşleştirebilirsiniz.\n\nKaydetmeden önce önizleme gösterilir; hatalı bir dosyadan hiçbir şey kaydedilmez.\n\nKişiler T.C. kimlik no, sicil numarası ya da e-postayla tanınır; yeniden aktarımda yalnızca değişenler işlenir. Boş hücre ya da eksik sütun hiçbir bilgiyi silmez.',
    },
    AdminInvitations: {
      title: 'Davetler',
      help: 'Çalışan, kendi davetini açıp parolasını belirleyerek katılır. Davet 14 gün geçerlidir ve bir kez kullanılır.\n\nDaveti açan kişi o çalışanın bordrolarını görebilir; bu yüzden basılı kodu yalnızca sahibine verin. Kaybolan daveti iptal etmek için kişiyi açıp yeni bağlantı alın.',
    },
    AdminNewPerson: {
      title: 'Personel ekle',
      help: 'Yalnızca ad soyad ve giriş adı zorunludur. E-postası olmayan çalışan, ayse.kaya gibi bir kullanıcı adıyla giriş yapar.\n\nKaydettikten sonra davetini e-postayla gönderebilir ya da yazdırabilirsiniz.',
    },
    AdminPerson: {
      title: 'Personel kaydı',
      help: 'Kişinin kaydı, izinleri, fazla mesaileri, bordro teslim bilgileri ve zimmetleri bir arada.\n\nİşten ayrılış, kaydetmeden önce neler olacağını gösterir. Yanlışlıkla girilen ayrılışı geri alabilir, geri dönen çalışanı yeniden işe alabilirsiniz. Erişimi sıfırlamak tüm oturumları kapatır ve yeni parola bağlantısı oluşturur. Bu işlemlerin hepsi kayda geçer.\n\nElden verdiğiniz ya da değiştirdiğiniz bir adrese giden bağlantı önceki bordroları açmaz. Kişi bu bordrolarda bir kod görür; kurum yöneticisi olmayan bir çalışma arkadaşı bu kodu Bordrolarım ekranından girer.',
    },
    AdminPayslips: {
      title: 'Bordro dağıtımı',
      help: 'Dönemi seçin ve bordro programınızın çıktısını yükleyin: herkesi içeren tek PDF, kişi başına birer PDF ya da bunların ZIP dosyası.\n\nSayfalar sicil ya da T.C. kimlik numarasıyla eşleştirilir. Siz kontrol edip yayımlayana kadar kimse bir şey görmez.\n\nYayımlanan bordroyu yalnızca sahibi açabilir. Siz kimlerin açtığını ve teslim aldığını görürsünüz.',
    },
    AdminPayslipUpload: {
      title: 'Kontrol ve yayım',
      help: 'Eşleşen sayfalar adı yazan kişiye gider. Önerilenlerde yalnızca ad eşleşir; onayınızı bekler. Eşleşmeyenler, siz inceleyip kişiyi seçmedikçe kimseye gitmez. Eksikler, bu yüklemede sayfası olmayan çalışanlardır.\n\nİşten ayrılanlar ve henüz katılmayanlar bordrolarını açamaz; onlarınkini önce yazdırın.\n\nEşleşen bordroların tamamı aynı anda yayımlanır; bir sorun çıkarsa hiçbiri yayımlanmaz.\n\nYayımlanmayan yükleme 14 gün sonra silinir.',
    },
    AdminPayslipPart: {
      title: 'Yayımlanmamış sayfalar',
      help: 'Sahibine tam olarak bu sayfalar gider. Yalnızca yükleme yayımlanana kadar açabilirsiniz.',
    },
    AdminPayslipMonth: {
      title: 'Dönem bordroları',
      help: 'Bu dönemde kimin bordrosu olduğunu; kimin açtığını, teslim aldığını ya da itiraz ettiğini gösterir. Bordroyu siz açamazsınız.\n\nHatırlatma, teslim onayı vermeyenlere günde en çok bir kez gider. Dönemin teslim kayıtlarını menüden PDF ya da XLSX olarak kaydedebilirsiniz.\n\nEksik bordroyu yüklemek, hatalı olanı değiştirmek ya da geri çekmek için kişinin menüsünü kullanın.',
    },
  },
  setUp: {
    cardTitle: 'Kurulumu tamamlayın',
    next: 'Sıradaki: {{step}}',
    progress: 'Tamamlanan adım: {{done}} / {{total}}',
    done: 'Tamamlandı',
    withoutSaturday: 'Pazartesi–Cuma',
    withSaturday: 'Pazartesi–Cumartesi',
    work_week: {
      title: 'Çalışma haftası',
      why: 'Cumartesi izinden düşülsün mü? Sözleşmede aksi yazmıyorsa iş günü sayılır.',
      action: 'Başka bir düzen',
    },
    people: {
      title: 'Personel',
      why: 'Excel’de tuttuğunuz listeyi olduğu gibi aktarın.',
      action: 'Personel aktar',
    },
    invitations: {
      title: 'Davetler',
      why: 'E-postayla ya da basılı QR koduyla. İlk çalışan katılınca tamamlanır.',
      action: 'Davet et',
    },
    chain: {
      title: 'Onay zinciri',
      why: 'Daha uzun bir zincir tanımlamazsanız herkesin talebini kendi yöneticisi onaylar.',
      action: 'Zinciri belirle',
    },
    payslips: {
      title: 'İlk bordrolar',
      why: 'Bordro programınızın PDF çıktısını yükleyin; kişilere ayrılır.',
      action: 'Bordro yükle',
    },
  },
  people: {
    filters: {active: 'Aktif', not_joined: 'Katılmadı', inactive: 'Pasif'},
    empty: {
      active: 'Henüz kimse yok',
      not_joined: 'Herkes katıldı',
      inactive: 'Pasife alınmış kimse yok',
    },
    export: '{{format}} olarak dışa aktar',
  },
  person: {
    name: 'Ad soyad',
    login: 'E-posta veya kullanıcı adı',
    loginHint: 'Giriş yaparken kullanılır.',
    staffNo: 'Sicil no',
    staffNoHint: 'Bordroda yazdığı gibi.',
    position: 'Unvan',
    manager: 'Yöneticisi',
    roles: 'Roller',
    rolesHint: 'Herkes çalışan rolündedir. İK işlerini kurum yöneticisi yapar.',
    hireDate: 'İşe giriş tarihi',
    birthDate: 'Doğum tarihi',
    workDays: 'Kişiye özel çalışma günleri',
    daysVary: 'Çalışma günleri değişken',
    daysVaryHint:
      'Vardiyalı çalışanlar için: her izin talebinde çalışacakları günleri işaretlerler.',
    workDaysHint: 'Boş bırakırsanız kurumun çalışma haftası geçerlidir.',
    phone: 'Telefon',
    email: 'İletişim e-postası',
    emailHint:
      'Yalnızca giriş adından farklıysa. Kişinin e-posta adresi değiştiyse giriş adını değiştirin.',
  },
  access: {
    joined: {title: 'Katıldı', text: 'Giriş adı: {{login}}'},
    not_joined: {
      title: 'Henüz katılmadı',
      text: 'Parolasını belirlemesi için davetini iletin.',
    },
    inactive: {title: 'Pasif', text: 'Giriş yapamaz. Kayıtları saklanır.'},
    reset: 'Erişimi sıfırla',
    resetText:
      '{{name}} için tüm oturumlar kapatılır, eski parola geçersiz olur ve yeni parola bağlantısı oluşturulur. Bağlantı size gösterilirse önceki bordrolar, bir çalışma arkadaşı kişiyi doğrulayana kadar kilitli kalır. Bu işlem kayda geçer.',
    resetMailed:
      'Bağlantı, kişinin e-posta adresine gönderilmek üzere sıraya alındı.',
    newLink: 'Yeni bağlantı al',
    newLinkText:
      '{{name}} için daha önce yazdırılan ya da gönderilen davetler geçersiz olur.',
    handOver:
      'Bu bağlantıyı kopyalayıp yalnızca sahibine iletin. Bir kez kullanılabilir ve tekrar gösterilmez.',
    link: 'Bağlantı',
    print: 'QR kodu yazdır',
    mail: 'Daveti e-postayla gönder',
  },
  invite: {
    waiting_one: '{{total}} çalışandan {{count}} kişi henüz katılmadı.',
    waiting_other: '{{total}} çalışandan {{count}} kişi henüz katılmadı.',
    byMail: 'E-postayla',
    mailText:
      'E-posta adresi olup henüz katılmamış herkese kendi bağlantısı gönderilir.',
    noMail:
      'Bu sunucu e-posta gönderemiyor. Sunucu sorumlusu SMTP_URL ayarını yapana kadar davetleri yazdırabilirsiniz.',
    mailAll_one: '{{count}} kişiye gönder',
    mailAll_other: '{{count}} kişiye gönder',
    mailed_one: '{{count}} davet gönderim sırasına alındı',
    mailed_other: '{{count}} davet gönderim sırasına alındı',
    onPaper: 'Basılı olarak',
    paperText:
      'Her çalışan için adını, giriş adını ve QR kodunu taşıyan bir kart içeren PDF. Yazdırıp kesin ve her kartı sahibine elden verin.',
    printAll: 'Herkes için ({{count}})',
    printWithoutEmail: 'E-postası olmayanlar ({{count}})',
  },
  months: {
    period: 'Dönem',
    dropTitle: '{{month}} bordrolarını buraya bırakın',
    dropHint:
      'Herkesi içeren tek PDF, kişi başına birer PDF ya da ZIP. Yayımlamadan önce eşleşmeleri kontrol edersiniz.',
    choose: 'Dosya seç',
    sending: 'Yükleniyor: %{{percent}}',
    title: 'Dönemler',
    empty: 'Henüz bordro yayımlanmadı.',
    unpublished: 'Yayımlanmadı',
    checkIt: 'Yüklemeyi kontrol edip yayımlayın',
  },
  month: {
    nobody: 'Bu grupta kimse yok',
    upload: 'Bordro yükle',
    uploadText:
      '{{file}}, {{name}} için {{month}} bordrosu olarak yayımlanır ve kendisine bildirilir.',
    publishAnyway: 'Yine de yayımla',
    replace: 'Değiştir',
    replaceText:
      '{{file}}, {{name}} için {{month}} bordrosunun yerine geçer ve kendisinden yeniden teslim onayı istenir. Önceki dosya silinir, teslim kaydı saklanır.',
    withdraw: 'Geri çek',
    withdrawText:
      '{{name}} için {{month}} bordrosu silinir. Bu işlem geri alınamaz.',
    withdrawAll: 'Tüm dönemi geri çek',
    withdrawAllText:
      '{{month}} bordrolarının tamamı silinir. Açılmış olanların teslim kayıtları saklanır. Bu işlem geri alınamaz.',
  },
  upload: {
    reading: 'Sayfalar okunuyor: %{{percent}}',
    readingHint:
      'Bu sayfadan ayrılabilirsiniz. Yükleme, ilgili dönemin altında sizi bekler.',
    failed: 'Yükleme okunamadı',
    empty: {
      matched: 'Hiçbir sayfa eşleşmedi',
      unmatched: 'Her sayfanın sahibi belli',
      missing: 'Herkesin bordrosu var',
    },
    checkNumbers:
      'Personel kayıtlarındaki sicil ya da T.C. kimlik numaralarının bordrodakilerle aynı olduğunu kontrol edin.',
    pages_one: '{{file}}, sayfa {{from}}',
    pages_other: '{{file}}, sayfa {{from}}–{{to}}',
    numbers: 'Sicil no {{numbers}}',
    noStaffNo: 'Sicil numarası yok',
    by: {file_name: 'Dosya adından', hand: 'Elle seçildi'},
    look: 'İncele',
    assign: 'Kişiyi seç',
    leaveOut: 'Hariç tut',
    leftOut: 'Bunu hariç tuttunuz.',
    whose: 'Bu bordro kimin?',
    mergeTitle: 'Bu sayfalar bordrosuna eklensin mi?',
    merge: 'Sayfaları ekle',
    findPerson: 'Ad, sicil no ya da T.C. kimlik no',
    misdated_one:
      '{{count}} bordroda başka bir dönem yazıyor ({{printed}}); oysa {{month}} için yayımlanacak. Ay yanlışsa bu yüklemeyi silip yeniden başlayın.',
    misdated_other:
      '{{count}} bordroda başka bir dönem yazıyor ({{printed}}); oysa {{month}} için yayımlanacak. Ay yanlışsa bu yüklemeyi silip yeniden başlayın.',
    continuable_one:
      'Sicil numarası olmayan {{count}} sayfa bir bordronun hemen ardından geliyor. Devam sayfası mı?',
    continuable_other:
      'Sicil numarası olmayan {{count}} sayfa birer bordronun hemen ardından geliyor. Devam sayfaları mı?',
    join: 'Birleştir',
    joinText:
      'Bu sayfaların her biri, kendinden önceki sayfanın sahibine gider. Önce sonuncusunu inceleyin; şirket icmali olabilir.',
    publish_one: '{{count}} bordroyu yayımla',
    publish_other: '{{count}} bordroyu yayımla',
    publishTitle: '{{month}} yayımlansın mı?',
    publishNow: 'Yayımla',
    outcome: {
      matched_one:
        '{{count}} kişiye bordrosu iletilir ve bildirim gider. Sonrasında siz açamazsınız.',
      matched_other:
        '{{count}} kişiye bordrosu iletilir ve bildirim gider. Sonrasında siz açamazsınız.',
      replacing_one: 'Yayımlanmış {{count}} bordro yenisiyle değişir.',
      replacing_other: 'Yayımlanmış {{count}} bordro yenisiyle değişir.',
      unmatched_one: 'Eşleşmeyen {{count}} sayfa ya da dosya silinir.',
      unmatched_other: 'Eşleşmeyen {{count}} sayfa ya da dosya silinir.',
      missing_one: '{{count}} kişinin bordrosu eksik kalır.',
      missing_other: '{{count}} kişinin bordrosu eksik kalır.',
    },
    published_one: '{{count}} bordro yayımlandı',
    published_other: '{{count}} bordro yayımlandı',
    discard: 'Yüklemeyi sil',
    discardText:
      'Dosyalar ve yaptığınız düzeltmeler silinir. Yayımlanmış bordrolar etkilenmez.',
  },
};
