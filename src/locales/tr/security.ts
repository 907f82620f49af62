import type {security as english} from '../en/security';

export const security: typeof english = {
  screens: {
    SecondFactor: {
      title: 'İki adımlı giriş',
      help: 'İki adımlı girişte hesabınız yalnızca parolayla açılmaz; her girişte telefonunuzdaki doğrulama uygulamasının ürettiği kod da istenir.\n\nTelefonunuzu kaybederseniz kurtarma kodlarınızdan birini kullanın. Onları da kaybederseniz kurum yöneticiniz erişiminizi sıfırlayabilir.',
    },
    ApiTokens: {
      title: 'API anahtarları',
      help: 'Anahtar, bordro programı gibi bir yazılımın bu kurumda sizin yetkilerinizle çalışmasını sağlar. Bordroları, mesajları, sağlık izinlerinin açıklama ve belgelerini hiçbir zaman açmaz; personel kayıtlarını ve giriş ayarlarını değiştiremez.\n\nKurum yöneticileri herkesin anahtarlarını görür ve iptal edebilir. Sahibi pasife alınınca ya da parolası sıfırlanınca anahtar da geçersiz olur.',
    },
  },
  copy: 'Kopyala',
  share: 'Paylaş',
  copied: 'Kopyalandı.',
  kept: 'Kaydettim',
  factor: {
    title: 'Doğrulama uygulaması',
    on: 'Açık',
    off: 'Kapalı',
    offText:
      'Her girişte telefonunuzdan altı haneli bir kod da istensin; böylece parolanız çalınsa bile hesabınız açılmaz. Herhangi bir doğrulama uygulamasını kullanabilirsiniz.',
    onText: 'Her girişte kod istenir.',
    requiredText:
      'Her girişte kod istenir. Kurumunuz bunu kurum yöneticileri için zorunlu tutuyor.',
    codesLeft_one: '{{count}} kurtarma kodunuz kaldı.',
    codesLeft_other: '{{count}} kurtarma kodunuz kaldı.',
    setUp: 'Kurulumu yap',
    scan: 'Bu kodu doğrulama uygulamanızla tarayın ya da anahtarı uygulamaya yazın. Sonra uygulamanın gösterdiği kodu girin. Diğer cihazlardaki oturumlarınız kapatılır.',
    qrCode: 'Anahtarın karekodu',
    openApp: 'Doğrulama uygulamasını aç',
    noApp: 'Bu telefonda doğrulama uygulaması yok.',
    code: 'Kod',
    codeHint: 'Doğrulama uygulamanızdaki kod ya da bir kurtarma kodu.',
    turnOn: 'Aç',
    turnOff: 'Devre dışı bırak',
    renew: 'Yeni kurtarma kodları',
    codesTitle: 'Kurtarma kodlarınız',
    codesHint:
      'Telefonunuzu kaybederseniz bu kodların her biriyle bir kez giriş yapabilirsiniz. Telefondan ayrı bir yerde saklayın; bir daha gösterilmez.',
  },
  tokens: {
    new: 'Yeni anahtar',
    make: 'Oluştur',
    name: 'Ad',
    nameHint: 'Anahtarı kullanacak program. İşlem kayıtlarında bu ad görünür.',
    validFor: 'Geçerlilik süresi',
    readOnly: 'Yalnızca okuma',
    readOnlyHint:
      'Yalnızca programın kayıt eklemesi ya da değiştirmesi gerekiyorsa kapatın.',
    writes: 'Yazabilir',
    expired: 'Süresi doldu',
    expires: 'Bitiş',
    lastUsed: 'Son kullanım',
    never: 'Henüz kullanılmadı',
    shownOnce:
      'Bu anahtarı şimdi programa girin. Bir daha gösterilmez; anahtarı bilen herkes sizin adınıza işlem yapabilir.',
    revoke: 'İptal et',
    revokeTitle: '{{name}} iptal edilsin mi?',
    revokeMessage: 'Bu anahtarı kullanan programın erişimi hemen kesilir.',
    revoked: '{{name}} iptal edildi.',
    none: 'Anahtar yok',
    noneHint:
      'Buradan veri alması gereken bordro programı gibi bir yazılım için anahtar oluşturun.',
  },
  rule: {
    title: 'Kurum için',
    label: 'Kurum yöneticileri için zorunlu tut',
    hint: 'Henüz açmamış olanlar kurulumu bir sonraki girişlerinde yapar.',
    ownFirst: 'Önce kendi hesabınızda açın.',
    signsOut:
      'Şu kurum yöneticilerinin oturumları kapatılacak; kurulumu yeniden giriş yaparken yapacaklar: {{names}}',
    confirm: 'Zorunlu tut',
  },
};
