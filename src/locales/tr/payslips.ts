import type {payslips as english} from '../en/payslips';

export const payslips: typeof english = {
  screens: {
    Payslips: {
      title: 'Bordrolarım',
      help: 'Bordrolarınız yeniden eskiye sıralanır. Yalnızca siz açabilirsiniz; yöneticiniz ve İK açamaz.\n\nİK, bordronun size ulaştığını görebilmek için yalnızca ilk açtığınız zamanı görür.\n\nBordrolar bu cihazda saklanmaz; açmak için bağlantı gerekir.\n\nİK erişiminizi sıfırlarsa, kimse sizin adınıza okuyamasın diye önceki bordrolarınız kilitlenir. Kilidin nasıl açılacağını görmek için birine dokunun.',
    },
    PayslipViewer: {
      title: 'Bordro',
      help: 'İki parmağınızla ya da düğmelerle yakınlaştırın. Diğer sayfalar için kaydırın.\n\nEkrandan çıktığınızda dosya cihazdan silinir. Bir kopya saklamak için kaydedin ya da paylaşın.\n\nBordronuzda hata varsa İK’ya bildirin; yenisiyle değiştirebilirler.',
    },
  },
  new: 'Yeni',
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
