import type {announcements as english} from '../en/announcements';

export const announcements: typeof english = {
  screens: {
    Announcements: {
      title: 'Duyurular',
      help: 'Kurumunuzun duyuruları yeniden eskiye sıralanır. Sabitlenen duyurular en üstte kalır; henüz açmadıklarınız “Yeni” olarak işaretlenir.\n\nKurum yöneticileri planlanmış duyuruları da görür ve yeni duyuru yazabilir.',
    },
    AnnouncementDetail: {
      title: 'Duyuru',
      help: 'Açmak istediğiniz fotoğrafa ya da dosyaya dokunun. Kurum yöneticileri duyuruyu açtığınızı görebilir.\n\nOkundu onayı isteniyorsa “Okudum” düğmesine basın. Bunun için bağlantı gerekir ve onay zamanınız kaydedilir.\n\nKurum yöneticileri duyuruyu menüden düzenleyebilir, sabitleyebilir ve yayından kaldırabilir.',
    },
    AnnouncementForm: {
      title: 'Yeni duyuru',
      help: 'Duyuru yayımlandığında kurumdaki herkese bildirim gider. Yayın zamanı belirlerseniz duyuruyu ve eklerini o zamana kadar yalnızca kurum yöneticileri görür.\n\nSabitlenen duyuru, sabitleme kaldırılana kadar ana sayfanın en üstünde kalır. Okundu onayı istenen duyuru ise kişi onaylayana kadar orada durur.',
    },
    AnnouncementReaders: {
      title: 'Okunma durumu',
      help: 'Her aktif çalışan iki listeden birinde yer alır. Okundu onayı istenen duyurularda duyuruyu açmak yeterli değildir.\n\n“Hatırlat” yalnızca beklenen kişilere bildirim gönderir.',
    },
  },
  none: 'Henüz duyuru yok',
  noneHint: 'Kurumunuzun duyuruları burada görünür.',
  write: 'Yeni duyuru',
  unread: 'Yeni',
  toConfirm: 'Okuyup onaylayın',
  confirm: 'Okudum',
  confirmedAt: 'Okuduğunuzu onayladınız: {{time}}',
  editedAt: 'Düzenlendi: {{time}}',
  scheduledFor: 'Planlandı: {{time}}',
  scheduledNotice:
    'Planlandı: {{time}}. O zamana kadar yalnızca kurum yöneticileri görür.',
  pinned: 'Sabitlendi',
  pin: 'En üste sabitle',
  unpin: 'Sabitlemeyi kaldır',
  publish: 'Yayımla',
  schedule: 'Planla',
  withdraw: 'Yayından kaldır',
  withdrawTitle: 'Duyuru yayından kaldırılsın mı?',
  withdrawMessage:
    'Duyuru, ekleri ve okunma kayıtlarıyla birlikte herkes için silinir. Bu işlem geri alınamaz.',
  withdrawn: 'Duyuru yayından kaldırıldı',
  form: {
    editTitle: 'Duyuruyu düzenle',
    title: 'Başlık',
    body: 'Metin',
    publishAt: 'Yayın zamanı',
    publishAtHint: 'Hemen yayımlamak için boş bırakın.',
    askConfirmation: 'Okundu onayı iste',
    askConfirmationHint:
      'Onaylamayanları görür, kendilerine hatırlatma gönderebilirsiniz.',
    files: 'Fotoğraf ve dosyalar',
    alreadyOut:
      'Bu duyuru yayında. Düzenleme için bildirim gitmez ve yeniden onay istenmez; önemli bir değişiklik için yeni duyuru yazın.',
  },
  readers: {
    confirmed: {
      summary: '{{total}} kişiden {{done}} kişi onayladı',
      waiting: 'Onaylamayan',
      done: 'Onaylayan',
    },
    opened: {
      summary: '{{total}} kişiden {{done}} kişi açtı',
      waiting: 'Açmayan',
      done: 'Açan',
    },
    empty: {waiting: 'Herkes okudu', done: 'Henüz kimse okumadı'},
    seeWho: 'Okumayanları görün',
    confirmedAt: 'Onayladı: {{time}}',
    openedAt: 'Açtı: {{time}}',
    notOpened: 'Henüz açmadı',
    notJoined: 'Uygulama davetini henüz kabul etmedi',
    remind: 'Hatırlat',
    remindTitle: 'Hatırlatma gönderilsin mi?',
    remindMessage_one: '{{count}} kişiye bildirim gönderilecek.',
    remindMessage_other: '{{count}} kişiye bildirim gönderilecek.',
    reminded_one: '{{count}} kişiye hatırlatıldı',
    reminded_other: '{{count}} kişiye hatırlatıldı',
  },
};
