import type {mail as english} from '../en/mail';

export const mail: typeof english = {
  screens: {
    AdminMailProblems: {
      title: 'Gönderilemeyen e-postalar',
      help: 'E-posta sunucusunun kabul etmediği iletiler, sunucunun yanıtıyla birlikte burada listelenir. Adres geçersiz değilse gönderim 14 gün boyunca kendiliğinden yeniden denenir.\n\nHatalı adresi kişinin sayfasından düzeltip daveti yeniden gönderin. Diğer yanıtları sunucu yöneticisine iletin.',
    },
  },
  purposes: {
    invitation: 'Davet',
    reset: 'Parola bağlantısı',
    notice: 'Bildirim',
  },
  waiting: 'Deneniyor',
  failed: 'Gönderilemedi',
  advice:
    'Adres hatalıysa kişinin sayfasından düzeltin. Diğer yanıtları sunucu yöneticisine iletin.',
  retry: 'Yeniden dene',
  retrying: 'Yeniden deneniyor. Gönderilenler listeden kalkar.',
  discardTitle: 'E-posta kaldırılsın mı?',
  discardMessage: '{{recipient}} adresine gönderilmeyecek.',
  none: 'Reddedilen e-posta yok',
  noneHint:
    'E-posta sunucusu bir iletiyi reddederse burada listelenir ve size bildirilir.',
  notice: 'Bazı e-postalar gönderilemedi: {{reason}}',
  show: 'Göster',
};
