import type {services as english} from '../en/services';

export const services: typeof english = {
  screens: {
    Services: {
      title: 'Hizmetler',
      help: 'Çalışma arkadaşlarınıza ulaşın; eğitimleri, toplantılarınızı, iş ilanlarını ve zimmetinizdeki demirbaşları görün. Tümünü görmek için sekmeleri yana kaydırın.\n\nBaşka bir birimden ihtiyacınız için hizmet talebi açıp buradan izleyebilirsiniz.',
    },
    ServiceEntry: {
      title: 'Hizmetler',
      help: 'Yetkiniz varsa kaydı kalem simgesiyle düzenleyebilir, menüden silebilirsiniz.\n\nHizmet talebini; talep eden, sorumlusu ve kurum yöneticileri görür. Durumu sorumlu değiştirir, yanıtını kalem simgesiyle yazar. Toplantıyı yalnızca düzenleyen ve katılımcılar görür.',
    },
    ServiceForm: {
      title: 'Hizmetler',
      help: 'Katılımcılara ve sorumlulara bildirim gider. Hizmet talebiyle kimin ilgileneceğini bilmiyorsanız sorumluyu boş bırakın; atamayı kurum yöneticisi yapar.\n\nKaydetmek için bağlantı gerekir. Bir hata varsa ilgili alanın altında gösterilir; yazdıklarınız silinmez.',
    },
    AddressBook: {
      title: 'Rehber',
      help: 'Çalışma arkadaşınızı bulun; aramak için telefona, e-posta yazmak için zarfa dokunun. İletişim bilgilerini kurum yöneticisi günceller.',
    },
  },
  addressBook: 'Rehber',
  call: 'Ara: {{name}}',
  mail: 'E-posta gönder: {{name}}',
  noApp: 'Bu cihazda bu işlem için bir uygulama yok.',
  attending: 'Katılımcısınız',
  placeTaken: '{{place}} o saatte dolu.',
  peopleBusy: 'O saatte başka bir programı olanlar: {{names}}.',
  unassigned: 'Sorumlu atanmadı',
  trainings: {
    join: 'Katıl',
    leave: 'Kaydımı sil',
    tab: 'Eğitimler',
    singular: 'Eğitim',
    add: 'Eğitim ekle',
    empty: 'Henüz eğitim yok',
    emptyHint: 'Planlanan eğitimler burada görünür.',
  },
  meetings: {
    decline: 'Katılmayacağım',
    declineMessage:
      'Katılımcılardan çıkarsınız ve toplantıyı düzenleyene haber verilir.',
    tab: 'Toplantılar',
    singular: 'Toplantı',
    add: 'Toplantı planla',
    empty: 'Henüz toplantı yok',
    emptyHint:
      'Düzenlediğiniz ya da davet edildiğiniz toplantılar burada görünür.',
  },
  requests: {
    tab: 'Talepler',
    singular: 'Hizmet talebi',
    add: 'Talep oluştur',
    empty: 'Hizmet talebi yok',
    emptyHint:
      'Onarım, ekipman ya da belge taleplerinizi buradan açıp izleyin.',
  },
  postings: {
    tab: 'İş ilanları',
    singular: 'İş ilanı',
    add: 'İlan ekle',
    empty: 'İş ilanı yok',
    emptyHint: 'Açık pozisyonlar burada duyurulur.',
  },
  inventory: {
    tab: 'Zimmet',
    singular: 'Zimmet',
    add: 'Zimmet ekle',
    empty: 'Zimmet kaydı yok',
    emptyHint: 'Teslim edilen demirbaşlar burada görünür.',
  },
};
