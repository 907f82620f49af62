import type {portal as english} from '../en/portal';

export const portal: typeof english = {
  screens: {
    Portal: {
      title: 'Portal',
      help: 'Duyurular, etkinlikler, anketler, fotoğraflar, kampanyalar ve günün menüsü buradadır. Tümünü görmek için sekmeleri yana kaydırın. Kurum yöneticileri alttaki düğmeyle içerik yayımlar.\n\nÖneri kutusuna herkes yazabilir. Önerinizi yalnızca siz ve kurum yöneticileri görür.',
    },
    PortalEntry: {
      title: 'Portal',
      help: 'Fotoğraf ya da dosyayı açmak için üzerine dokunun. Yetkiniz varsa kaydı kalem simgesiyle düzenleyebilir, menüden silebilirsiniz.\n\nAnketler bir kez yanıtlanır. Yanıtlarınız kimseye gösterilmez; anket kapandıktan sonra, yeterli katılım varsa yalnızca toplamlar görünür.\n\nÖnerinizi, incelemeye alınana kadar düzenleyebilir ya da silebilirsiniz.',
    },
    PortalForm: {
      title: 'Portal',
      help: 'Öneriler dışındaki içerikler, kaydettiğiniz anda tüm kuruma açılır. Bir anketin soruları ilk yanıttan sonra değiştirilemez.\n\nKaydetmek için bağlantı gerekir. Bir hata varsa ilgili alanın altında gösterilir; yazdıklarınız silinmez.',
    },
  },
  announcements: 'Duyurular',
  events: {
    tab: 'Etkinlikler',
    singular: 'Etkinlik',
    add: 'Etkinlik ekle',
    empty: 'Henüz etkinlik yok',
    emptyHint: 'Kurum yöneticisinin eklediği etkinlikler burada görünür.',
  },
  surveys: {
    tab: 'Anketler',
    singular: 'Anket',
    add: 'Anket ekle',
    empty: 'Henüz anket yok',
    emptyHint: 'Açılan anketleri buradan yanıtlayabilirsiniz.',
  },
  ideas: {
    tab: 'Öneriler',
    singular: 'Öneri',
    add: 'Öneri gönder',
    empty: 'Henüz öneri yok',
    emptyHint: 'İşimizi iyileştirecek fikirlerinizi paylaşın.',
  },
  gallery: {
    tab: 'Galeri',
    singular: 'Albüm',
    add: 'Albüm ekle',
    empty: 'Henüz fotoğraf yok',
    emptyHint: 'Kurum yöneticisinin eklediği albümler burada görünür.',
  },
  campaigns: {
    tab: 'Kampanyalar',
    singular: 'Kampanya',
    add: 'Kampanya ekle',
    empty: 'Henüz kampanya yok',
    emptyHint: 'Çalışanlara özel indirim ve kampanyalar burada görünür.',
  },
  menu: {
    tab: 'Yemek menüsü',
    singular: 'Yemek menüsü',
    add: 'Menü ekle',
    empty: 'Bu gün için menü girilmemiş',
    emptyHint: 'Başka bir günü görmek için okları kullanın.',
  },
  lunch: 'Öğle yemeği',
  previousDay: 'Önceki gün',
  nextDay: 'Sonraki gün',
  survey: {
    question: 'Soru',
    questionNumber: '{{position}}. soru',
    addQuestion: 'Soru ekle',
    options: 'Seçenekler',
    optionsHint: 'Her satıra bir seçenek yazın.',
    closes: 'Kapanış: {{time}}',
    answers_one: '{{count}} yanıt',
    answers_other: '{{count}} yanıt',
    answered: 'Yanıtlandı',
    once: 'Tüm soruları yanıtlayın. Yanıtlar bir kez gönderilir ve yalnızca toplamlar gösterilir.',
    send: 'Yanıtları gönder',
    myAnswer: '{{option}} (yanıtınız)',
    thanks: 'Teşekkür ederiz. Sonuçlar anket kapandığında görünür.',
    tooFew:
      'Katılım {{least}} kişinin altında kaldığı için, yanıtların gizliliği gereği sonuçlar gösterilmiyor.',
    close: 'Anketi kapat',
    closeTitle: 'Anket şimdi kapatılsın mı?',
    closeMessage: 'Kapanan anket yanıtlanamaz ve yeniden açılamaz.',
  },
};
