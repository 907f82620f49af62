import type {messages as english} from '../en/messages';

export const messages: typeof english = {
  screens: {
    Conversations: {
      title: 'Mesajlar',
      help: 'Çalışma arkadaşlarınızla bire bir yazışabilirsiniz. Yazışmayı yalnızca ikiniz görürsünüz; yöneticiler ve kurum yöneticileri göremez.\n\nAdın yanındaki sayı, okumadığınız mesajları gösterir.',
    },
    Thread: {
      title: 'Yazışma',
      help: 'Tek onay işareti mesajın sunucuya ulaştığını, çift işaret okunduğunu gösterir. Bulut simgeli mesaj bu cihazda bekler ve bağlantı gelince gönderilir.\n\nAtaş simgesiyle her biri en fazla 25 MB olan fotoğraf ve dosyalar ekleyebilirsiniz. Tarayıcıda Enter gönderir, Shift+Enter yeni satır açar.',
    },
  },
  readMark: 'Yazışma okundu olarak işaretlendi',
  message: 'Mesaj',
  new: 'Yeni mesaj',
  from: '{{name}} size mesaj gönderdi',
  you: 'Siz: {{text}}',
  none: 'Henüz mesaj yok',
  noneHint: 'Yazışmaya başlamak için bir çalışma arkadaşınızı seçin.',
  private: 'Buraya yazdıklarınızı yalnızca ikiniz görebilirsiniz.',
  earlier: 'Önceki mesajları göster',
  sent: 'Gönderildi',
  seen: 'Okundu',
  hasLeft: '{{name}} artık bu kurumda değil.',
  tooLong: 'Bir mesaj en fazla {{most}} karakter olabilir.',
  tooManyFiles: 'Bir mesaja en fazla {{most}} dosya eklenebilir.',
};
