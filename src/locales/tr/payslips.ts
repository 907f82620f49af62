import type {payslips as english} from '../en/payslips';

export const payslips: typeof english = {
  screens: {
    Payslips: {
      title: 'Bordrolarım',
      help: 'Bordrolarınız yeniden eskiye sıralanır. Yalnızca siz açabilirsiniz; yöneticiniz ve İK açamaz.\n\nİK, bordroyu ilk açtığınız ve teslim onayı verdiğiniz zamanı görür. Bu bir teslim kaydıdır; imza yerine geçmez.\n\nBordrolar bu cihazda saklanmaz; açmak için bağlantı gerekir.\n\nİK erişiminizi sıfırlarsa, kimse sizin adınıza okuyamasın diye önceki bordrolarınız kilitlenir. Kilidin nasıl açılacağını görmek için birine dokunun.',
    },
    PayslipViewer: {
      title: 'Bordro',
      help: 'İki parmağınızla ya da düğmelerle yakınlaştırın. Diğer sayfalar için kaydırın.\n\nEkrandan çıktığınızda dosya cihazdan silinir. Bir kopya saklamak için kaydedin ya da paylaşın.\n\nOkuduktan sonra “Teslim aldım”a dokunun. Hata varsa “İtiraz et”i seçin; İK’ya bildirilir ve size düzeltilmiş bordro gönderebilirler.',
    },
  },
  new: 'Yeni',
  corrected: 'Düzeltildi',
  toAcknowledge: 'Onay bekliyor',
  states: {
    missing: 'Bordrosu yok',
    unopened: 'Henüz açmadı',
    opened: 'Açtı: {{when}}',
    acknowledged: 'Teslim alındı: {{when}}',
    objected: 'İtirazla teslim alındı: {{when}}',
  },
  endings: {replaced: 'Yenisiyle değiştirildi', withdrawn: 'Geri çekildi'},
  obstacles: {left: 'İşten ayrıldı', not_joined: 'Henüz katılmadı'},
  receipt: {
    acknowledge: 'Teslim aldım',
    object: 'İtiraz et',
    objectTitle: 'İtirazla teslim al',
    objection: 'İtirazınız',
    objectHint:
      'İtirazınız yalnızca İK’ya iletilir. Teslim kaydında kalır ve sonradan değiştirilemez.',
    send: 'Gönder',
    read: 'Oku',
    correction: 'Bu, önceki bordronuzun düzeltmesidir.',
  },
  month: {
    tabs: {
      all: 'Tümü',
      unacknowledged: 'Bekleyen {{waiting}}',
      objected: 'İtiraz {{objected}}',
      acknowledged: 'Teslim alan {{acknowledged}}',
      missing: 'Eksik',
    },
    acknowledged:
      '{{published}} bordrodan {{acknowledged}} tanesi teslim alındı',
    objections_one: '{{count}} itiraz',
    objections_other: '{{count}} itiraz',
    remind: 'Bekleyenlere hatırlat',
    reminded_one: '{{count}} kişiye hatırlatıldı',
    reminded_other: '{{count}} kişiye hatırlatıldı',
    nobodyReminded:
      'Hatırlatma gönderilmedi. Bekleyenler son 24 saatte hatırlatma almış ya da giriş yapamıyor.',
    export: 'Teslim kayıtları ({{format}})',
  },
  preview: {
    tabs: {
      matched: 'Eşleşen',
      unreachable: 'Elden verilecek',
      suggested: 'Önerilen',
      unmatched: 'Eşleşmeyen',
      missing: 'Eksik',
    },
    byNationalId: 'T.C. kimlik no ile',
    byName: 'Yalnızca adından',
    suggestedText:
      'Bu sayfalarda yalnızca ad eşleşiyor; siz onaylamadan yayımlanmaz. Yanlış olan varsa önce hariç tutun.',
    confirm_one: '{{count}} öneriyi onayla',
    confirm_other: '{{count}} öneriyi onayla',
    unreachableText:
      'Bu kişiler giriş yapamıyor. Bordrolarını şimdi tek yüze yazdırıp elden verin; yayımladıktan sonra açamazsınız.',
    print_one: '{{count}} bordroyu yazdır',
    print_other: '{{count}} bordroyu yazdır',
    unreachableOutcome_one:
      '{{count}} kişi giriş yapamadığı için bordrosunu açamaz. Önce “Elden verilecek” sekmesinden yazdırın.',
    unreachableOutcome_other:
      '{{count}} kişi giriş yapamadığı için bordrosunu açamaz. Önce “Elden verilecek” sekmesinden yazdırın.',
  },
  sealed: {
    mark: 'Kilitli',
    title: 'Bu bordro kilitli',
    why: 'İK, giriş bilgilerinizi sıfırladı ya da değiştirdi. Eski bordrolarınızı kimse sizin adınıza okuyamasın diye bir çalışma arkadaşınızın sizi doğrulaması gerekiyor.',
    code: 'Kodunuz',
    steps: {
      password:
        'Parolanızı bilen başka biri varsa önce Ayarlar’dan değiştirin.',
      show: 'Kodu, uygulamayı uzun süredir kullanan ve kurum yöneticisi olmayan bir arkadaşınıza gösterin.',
      enter:
        'Arkadaşınız kendi uygulamasında Bordrolarım’ı açıp menüden “Çalışma arkadaşını doğrula”yı seçsin ve kodu yazsın. Bordrolarınızı göremez.',
    },
    otherwise:
      'Kurum hesabıyla giriş yaptıysanız parolanızla girmeyi deneyin. Doğrulayacak kimse yoksa İK’dan bordroyu yeniden yayımlamasını isteyin.',
  },
  confirm: {
    title: 'Çalışma arkadaşını doğrula',
    text: 'Kodu yalnızca kişinin kendisi gösterdiyse girin. Önceki bordrolarının kilidi açılır ve adınız kayda geçer.',
    person: 'Çalışma arkadaşı',
    code: 'Ekranındaki kod',
    submit: 'Doğrula',
    done: 'Doğrulandı',
  },
  publishedOn: 'Yayım tarihi: {{date}}',
  empty: 'Henüz bordronuz yok',
  emptyHint: 'İK bordronuzu yayımladığında bildirim alırsınız.',
  offline:
    'Gizliliğiniz için bordrolar bu cihazda saklanmaz. Görmek için internete bağlanın.',
};
