import type {payslips as english} from '../en/payslips';

export const payslips: typeof english = {
  screens: {
    Payslips: {
      title: 'Bordrolarım',
      help: 'Bordrolarınız yeniden eskiye sıralanır. Yalnızca siz açabilirsiniz; yöneticiniz ve İK açamaz.\n\nİK, bordronun size ulaştığını görebilmek için yalnızca ilk açtığınız zamanı görür.\n\nBordrolar bu cihazda saklanmaz; açmak için bağlantı gerekir.',
    },
    PayslipViewer: {
      title: 'Bordro',
      help: 'İki parmağınızla ya da düğmelerle yakınlaştırın. Diğer sayfalar için kaydırın.\n\nEkrandan çıktığınızda dosya cihazdan silinir. Bir kopya saklamak için kaydedin ya da paylaşın.\n\nBordronuzda hata varsa İK’ya bildirin; yenisiyle değiştirebilirler.',
    },
  },
  new: 'Yeni',
  publishedOn: 'Yayım tarihi: {{date}}',
  empty: 'Henüz bordronuz yok',
  emptyHint: 'İK bordronuzu yayımladığında bildirim alırsınız.',
  offline:
    'Gizliliğiniz için bordrolar bu cihazda saklanmaz. Görmek için internete bağlanın.',
};
