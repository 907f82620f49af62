import type {quality as english} from '../en/quality';

export const quality: typeof english = {
  screens: {
    Quality: {
      title: 'Kalite',
      help: 'Dokümanların güncel revizyonunu ve denetimleri herkes görebilir. Sorumlusu olduğunuz düzeltici ve önleyici faaliyetler (DÖF) de burada listelenir.\n\nKayıtları Kalite rolündeki kişiler ekler ve yönetir. Bu rolü kurum yöneticisi verir.',
    },
    QualityEntry: {
      title: 'Kalite',
      help: 'Yeni revizyon yayımlandığında herkes onu görür; önceki revizyonları yalnızca kalite ekibi açabilir.\n\nDÖF sorumlusu durumu buradan değiştirir, yapılan işlemi kalem simgesiyle yazar.',
    },
    QualityForm: {
      title: 'Kalite',
      help: 'Önce dokümanın kodunu ve başlığını kaydedin, ardından açılan sayfadan PDF dosyasını ekleyin. DÖF sorumlusuna bildirim gider.\n\nKaydetmek için bağlantı gerekir. Bir hata varsa ilgili alanın altında gösterilir; yazdıklarınız silinmez.',
    },
    QualityRevision: {
      title: 'Doküman',
      help: 'Sayfaları kaydırarak ve yakınlaştırarak okuyabilirsiniz. Kaydettiğiniz ya da paylaştığınız kopya kontrolsüz kopyadır; yeni revizyonlarla güncellenmez.',
    },
  },
  documents: {
    tab: 'Dokümanlar',
    singular: 'Doküman',
    add: 'Doküman ekle',
    empty: 'Henüz doküman yok',
    emptyHint:
      'Kalite ekibinin yayımladığı prosedür ve talimatlar burada görünür.',
  },
  actions: {
    tab: 'DÖF',
    singular: 'DÖF',
    add: 'DÖF aç',
    empty: 'DÖF kaydı yok',
    emptyHint:
      'Düzeltici ve önleyici faaliyetleri sorumluları ve kalite ekibi burada görür.',
  },
  audits: {
    tab: 'Denetimler',
    singular: 'Denetim',
    add: 'Denetim ekle',
    empty: 'Henüz denetim yok',
    emptyHint: 'Denetimler ve bulguları burada görünür.',
  },
  revision: 'Revizyon {{number}}',
  read: 'Dokümanı aç',
  addRevision: 'Revizyon ekle',
  publish: 'Yayımla',
  whatChanged: 'Revizyon açıklaması',
  earlier: 'Önceki revizyonlar',
  overdue: 'Gecikti',
  withdraw: 'Geri çek',
  withdrawTitle: 'Revizyon {{number}} geri çekilsin mi?',
  withdrawMessage:
    'Dosyası silinir. Çalışanlar, varsa bir önceki revizyonu görür.',
  noRevision:
    'İlk revizyonu PDF olarak ekleyin. O zamana kadar bu dokümanı yalnızca kalite ekibi görür.',
  kinds: {
    corrective: 'Düzeltici',
    preventive: 'Önleyici',
  },
  ownerAndDue: '{{name}} · Son tarih: {{date}}',
  finding: 'Bulgu',
  findingNumber: '{{position}}. bulgu',
  addFinding: 'Bulgu ekle',
  findings_one: '{{count}} bulgu',
  findings_other: '{{count}} bulgu',
  severity: 'Derece',
  severities: {
    observation: 'Gözlem',
    minor: 'Minör',
    major: 'Majör',
  },
};
