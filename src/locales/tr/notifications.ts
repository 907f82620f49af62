import type {notifications as english} from '../en/notifications';

export const notifications: typeof english = {
  screens: {
    LinkedRecord: {
      title: 'E-postadaki bağlantı',
      help: 'Bildirim e-postasındaki bağlantı ilgili kaydı açar. Kayıt başka bir kurumunuzdaysa önce o kuruma geçmeniz istenir.',
    },
    Notifications: {
      title: 'Bildirimler',
      help: 'Bu kurumda sizi ilgilendiren gelişmeler burada listelenir. İlgili kaydı açmak için bildirime dokunun. Kaydı başka bir yerden açtığınızda da bildirim okundu sayılır.\n\nBildirimler 90 gün saklanır.',
    },
    NotificationSettings: {
      title: 'Bildirim ayarları',
      help: 'Her bildirim türünün size nasıl ulaşacağını seçin: uygulamadaki listede, cihazlarınızda anlık bildirim olarak ya da e-postayla. Seçimleriniz hemen kaydedilir ve tüm kurumlarınızda geçerlidir.\n\nE-postalar İK kaydınızdaki adrese gider. Anlık bildirimler Android’de uygulama kapalıyken de alınabilir; iPhone’da ve tarayıcıda yalnızca uygulama açıkken gelir.\n\nGörevler için anlık bildirim açıksa telefon uygulaması, görevinizin bitiş zamanından bir saat önce, bağlantı olmasa da hatırlatır.',
    },
  },
  none: 'Bildiriminiz yok',
  noneHint: 'Görev atamaları, onaylar, bordrolar ve duyurular burada görünür.',
  unread: 'Okunmadı',
  markAllRead: 'Tümünü okundu say',
  open: 'Aç',
  dueAt: 'Bitiş saati: {{time}}',
  reply: 'Yanıtla',
  browserOnly: 'Bu sayfa yalnızca tarayıcıda açılır.',
  notAMember: 'Artık o kurumun üyesi değilsiniz.',
  switch: {
    message:
      'Bu bildirim {{name}} kurumundan geldi. O kuruma geçilip açılsın mı? Bu ekranda kaydetmediğiniz bilgiler silinir.',
    confirm: 'Geç ve aç',
  },
  types: {
    task: 'Görevler',
    leave: 'İzin',
    overtime: 'Fazla mesai',
    vehicle: 'Araç talepleri',
    payslip: 'Bordrolar',
    announcement: 'Duyurular',
    message: 'Mesajlar',
    other: 'Diğer',
  },
  channels: {in_app: 'Uygulama içi', push: 'Anlık bildirim', email: 'E-posta'},
  noMail: 'E-posta kullanılamıyor: bu sunucuda e-posta gönderimi ayarlanmamış.',
  permission: {
    missing: 'Bu cihazda anlık bildirim izni verilmemiş.',
    allow: 'İzin ver',
    blocked:
      'Tarayıcınızın bu siteye ait ayarlarından bildirimlere izin verin.',
  },
  whileClosed: {
    label: 'Uygulama kapalıyken bildirim al',
    hint: 'Kurumunuzun sunucusuna bağlı kalır ve bir miktar pil harcar.',
    offer:
      'Bu kapalıyken mesajlar ve onay talepleri size yalnızca uygulama açıkken ulaşır. Uygulama kurumunuzun sunucusuna bağlı kalır; bu biraz pil harcar. Bildirim ayarlarından değiştirebilirsiniz.',
    turnOn: 'Aç',
    notNow: 'Şimdi değil',
    running: 'Bildirimler için bağlı',
    impossible: 'Bu cihazda anlık bildirimler yalnızca uygulama açıkken gelir.',
  },
};
