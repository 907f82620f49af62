import type {account as english} from '../en/account';

export const account: typeof english = {
  screens: {
    SignIn: {
      title: 'Giriş',
      help: 'Giriş yap düğmesi kurumunuzun giriş sayfasını açar. Davetinizdeki e-posta adresini veya kullanıcı adını kullanın.\n\nDavetiniz yoksa ya da parolanızı unuttuysanız ve e-posta adresiniz yoksa İnsan Kaynaklarına başvurun.',
    },
    ServerAddress: {
      title: 'Sunucu adresi',
      help: 'Kurumunuz kendi sunucusunu kullanır; uygulama başka bir sunucuya bağlanmaz. Adres, davet bağlantınızın baş kısmıdır; bağlantının tamamını da yapıştırabilirsiniz.\n\nAdres yalnızca bir kez sorulur.',
    },
    OrganisationPicker: {
      title: 'Kurum seçin',
      help: 'Her kurumun görevleri, izinleri ve mesajları ayrıdır. Kurumun yanındaki sayı, orada okumadığınız kayıtları gösterir.\n\nDaha sonra geçiş yapmak için ana sayfanın üstündeki kurum adına dokunun.',
    },
    More: {
      title: 'Diğer',
      help: 'Alt çubukta yer almayan bölümler buradadır. Yalnızca yetkili olduğunuz bölümleri görürsünüz.\n\nBirden fazla kuruma üyeyseniz üstteki kurum adına dokunarak geçiş yapabilirsiniz.',
    },
    NotSent: {
      title: 'Gönderilmeyenler',
      help: 'Görevler, aktiviteler, ekler ve mesajlar sunucuya ulaşana kadar bu cihazda saklanır; bağlantı geldiğinde kendiliğinden gönderilir.\n\nSunucunun kabul etmediği değişiklikler, nedeni ve yazdığınız metinle birlikte burada kalır. Düzenleyip yeniden gönderebilir, sorun giderildiğinde yeniden deneyebilir ya da silebilirsiniz. Bu arada başka biri aynı şeyi değiştirdiyse Karşılaştır iki değeri de gösterir; hangisinin kalacağını siz seçersiniz.',
    },
    NotFound: {
      title: 'Sayfa bulunamadı',
      help: 'Bağlantı eksik olabilir ya da yalnızca tarayıcıda açılan bir yönetim sayfasına ait olabilir.',
    },
  },
  groups: {
    work: 'İş',
    me: 'Kişisel',
    company: 'Kurumsal',
    admin: 'Yönetim',
    app: 'Uygulama',
  },
  signIn: {
    hint: 'Görevleriniz, izinleriniz, onaylarınız ve bordrolarınız tek yerde.',
    action: 'Giriş yap',
  },
  server: {
    title: 'Kurumunuza bağlanın',
    hint: 'İnsan Kaynaklarının size ilettiği adresi girin.',
    example: 'ik.example.com',
    connect: 'Bağlan',
    change: 'Sunucuyu değiştir',
  },
  picker: {
    title: 'Kurum seçin',
    hint: 'Dilediğiniz zaman geçiş yapabilirsiniz.',
  },
  noMembership: {
    title: 'Bir kuruma üye değilsiniz',
    hint: 'İnsan Kaynaklarından davet bağlantısı isteyin.',
  },
  signOut: {
    action: 'Çıkış yap',
    title: 'Bu cihazdan çıkış yapılsın mı?',
    message: 'Çevrimdışı kullanım için bu cihazda saklanan bilgiler silinir.',
    unsent_one:
      '{{count}} değişiklik henüz gönderilmedi. Çıkış yaparsanız kalıcı olarak silinir.',
    unsent_other:
      '{{count}} değişiklik henüz gönderilmedi. Çıkış yaparsanız kalıcı olarak silinir.',
  },
  notSent: {
    refused: 'Sunucunun kabul etmedikleri',
    compare: 'Karşılaştır',
    task: 'Görev',
    recipient: 'Alıcı',
    empty: 'Tüm değişiklikler gönderildi',
    discardTitle: 'Bu değişiklik silinsin mi?',
    discardMessage:
      'Yalnızca bu cihazda bulunuyor; silinirse geri getirilemez.',
  },
  notFound: {
    title: 'Bu adreste bir sayfa yok',
    hint: 'Bağlantıyı kontrol edin veya ana sayfadan devam edin.',
    action: 'Ana sayfaya git',
  },
  privacy: {
    title: 'Aydınlatma metni',
    ofApp: 'Uygulama verilerinizi nasıl kullanır?',
    notLoaded: 'Kurumun kendi metni yüklenemedi. Bağlantı kurup yeniden açın.',
    field: 'Kurumunuzun aydınlatma metni',
    hint: 'Giriş ekranından herkes okuyabilir. Veri sorumlusunu, işleme amaçlarını, hukuki sebepleri, aktarılan tarafları ve KVKK kapsamındaki hakları belirtin.',
    standard:
      'Bu uygulamanın sunucusunu kurumunuz işletir; veri sorumlusu kurumunuzdur. Uygulamada reklam ve izleme yoktur, geliştiricilerine hiçbir veri gönderilmez.\n\nSunucuda adınız, iletişim ve özlük bilgileriniz, görevleriniz, talepleriniz, bordrolarınız, mesajlarınız, dosyalarınız, giriş yaptığınız cihazlar ve değişiklik kayıtları tutulur. İzin kayıtları sağlık bilgisi içerebilir. Çalışma arkadaşlarınız bunları rollerinin izin verdiği ölçüde görür. Kurumunuz kullanıyorsa veriler e-posta, dosya depolama, giriş ve asistan hizmetlerine de aktarılır.\n\nBağlantı yokken çalışabilmeniz için bu cihazda bir kopya saklanır. Çıkış yaptığınızda bu kopya silinir. Kamera, fotoğraflar ve dosyalar yalnızca siz ek eklerken kullanılır.\n\nHesabınızın silinmesini Ayarlar’dan isteyebilirsiniz; izin ve bordro kayıtları saklanır. Verilerinizi görmek, düzeltmek ya da saklama süresini öğrenmek için kurumunuzun İK birimine başvurun.',
  },
};
