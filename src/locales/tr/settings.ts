import type {settings as english} from '../en/settings';

export const settings: typeof english = {
  screens: {
    Settings: {
      title: 'Ayarlar',
      help: 'Dil seçimi hemen uygulanır; bildirimleriniz ve e-postalarınız da bu dilde gelir. Tema yalnızca bu cihaz için geçerlidir; Sistem seçeneği cihazın ayarını izler.\n\nÇıkış yaptığınızda bilgileriniz bu cihazdan silinir.',
    },
    Sessions: {
      title: 'Oturumlar',
      help: 'Hesabınızın açık olduğu tüm cihazlar burada listelenir. Oturumunu kapattığınız cihazın erişimi hemen sona erer.\n\nTanımadığınız bir cihaz görürseniz oturumunu kapatın ve parolanızı değiştirin.',
    },
    HelpTopics: {
      title: 'Yardım konuları',
      help: 'Açabildiğiniz tüm ekranların yardım metinleri bir arada. Her ekranın üstündeki soru işareti de aynı metni gösterir.',
    },
    DeleteAccount: {
      title: 'Hesabı sil',
      help: 'Talebiniz bu kurumun kurum yöneticilerine iletilir. Tamamlanana kadar geri çekebilirsiniz.\n\nBirden fazla kuruma üyeyseniz her birinde ayrı talep oluşturun. Hesabınız, son üyeliğinizle birlikte silinir.',
    },
    DeletionRequests: {
      title: 'Hesap silme talepleri',
      help: 'Hesabının silinmesini isteyen çalışanlar burada listelenir. Talebi tamamladığınızda kişinin erişimi sona erer, onayını bekleyen talepler devredilir; giriş adı, e-posta adresi ve telefonu silinir. İzin ve bordro kayıtları saklanır.\n\nKendi talebinizi başka bir kurum yöneticisi tamamlamalıdır.',
    },
    AdminIdentityProvider: {
      title: 'Kurumsal giriş (SSO)',
      help: 'Çalışanların, OpenID Connect destekleyen bir kimlik sağlayıcıdaki kurum hesaplarıyla giriş yapmasını sağlar.\n\nSağlayıcıda, burada gösterilen yönlendirme adresiyle bir istemci tanımlayın ve bilgilerini girin. Kaydederken sağlayıcıya ulaşılabildiği denetlenir.',
    },
  },
  language: 'Dil',
  theme: 'Tema',
  themes: {light: 'Açık', dark: 'Koyu', system: 'Sistem'},
  preferences: 'Tercihler',
  account: 'Hesap',
  about: 'Hakkında',
  version: 'Sürüm',
  password: {
    change: 'Parolayı değiştir',
    current: 'Mevcut parola',
    new: 'Yeni parola',
    repeat: 'Yeni parola (tekrar)',
    hint: 'En az {{least}} karakter. Diğer cihazlardaki oturumlarınız kapatılır.',
    changed: 'Parolanız değiştirildi.',
  },
  sessions: {
    current: 'Bu cihaz',
    lastSeen: 'Son görülme: {{when}}',
    end: 'Oturumu kapat',
    confirm: '{{name}} oturumu kapatılsın mı?',
    effect: 'O cihazda yeniden giriş yapılması gerekecek.',
    ended: '{{name}} oturumu kapatıldı.',
  },
  deletion: {
    erased:
      'Kurum yöneticisi talebinizi tamamladığında bu kuruma erişiminiz sona erer; giriş adınız, e-posta adresiniz ve telefonunuz kurum kayıtlarından silinir.',
    kept: 'İşvereniniz özlük, izin ve bordro kayıtlarınızı saklamakla yükümlüdür. Yazdığınız görev ve mesajlarda da adınız kalır. İhtiyaç duyacağınız bordroları önceden indirin.',
    ask: 'Silme talebi oluştur',
    askTitle: 'Silme talebi gönderilsin mi?',
    askMessage: 'Kurum yöneticisi tamamladıktan sonra geri alınamaz.',
    waiting: '{{date}} tarihli talebiniz kurum yöneticisini bekliyor.',
    withdraw: 'Talebi geri çek',
    complete: 'Hesabı sil',
    completeTitle: '{{name}} adlı çalışanın hesabı silinsin mi?',
    completeMessage:
      'Erişimi sona erer ve iletişim bilgileri silinir. İzin ve bordro kayıtları saklanır. Bu işlem geri alınamaz.',
    status: {pending: 'Bekliyor', done: 'Silindi'},
    none: 'Hesap silme talebi yok',
    noneHint:
      'Çalışanlar Ayarlar’dan talep oluşturduğunda size bildirim gelir.',
  },
  provider: {
    redirect: 'Yönlendirme adresi',
    redirectHint: 'Bu adresi kimlik sağlayıcınıza kaydedin.',
    label: 'Giriş sayfasındaki adı',
    issuer: 'Sağlayıcı adresi',
    clientId: 'İstemci kimliği',
    clientSecret: 'İstemci parolası',
    secretHint: 'Kayıtlı parolayı korumak için boş bırakın.',
    claim: 'Giriş adını taşıyan alan (claim)',
    claimHint:
      'Genellikle email. ADFS için upn, posta kutusu olmayan Entra hesapları için preferred_username yazın. Kişiler bu alanı kendileri değiştirememeli.',
    unverified: 'Doğrulanmamış adresleri kabul et',
    unverifiedHint:
      'Authentik her adresi doğrulanmamış olarak bildirir. Yalnızca kişiler orada kendi adreslerini değiştiremiyorsa açın.',
    testTitle: 'Kayıtlı ayarları deneyin',
    testHint:
      'Sağlayıcıda herhangi bir çalışanın hesabıyla giriş yapın. Hesabın kiminle eşleştiği ya da sorunun ne olduğu yeni sekmede gösterilir. Burada oturum açılmaz.',
    test: 'Girişi dene',
    remove: 'Sağlayıcıyı kaldır',
    removeTitle: 'Sağlayıcı kaldırılsın mı?',
    removeMessage:
      'Çalışanlar bundan sonra yalnızca parolayla giriş yapabilir.',
  },
};
