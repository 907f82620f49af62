import type {collectiveLeave as english} from '../en/collective-leave';

export const collectiveLeave: typeof english = {
  screens: {
    CollectiveLeave: {
      title: 'Toplu izin',
      help: 'Yaz duruşu gibi, birçok çalışanın aynı anda kullandığı izin. Kaydedildiği anda onaylanmış sayılır ve herkese bildirilir.\n\nGeri aldığınızda tamamı iptal edilir ve günler iade edilir. Tek bir kişi çalışacaksa İzin talepleri sayfasından onun iznini açıp iptal edin ya da kısaltın.',
    },
    CollectiveLeaveForm: {
      title: 'Yeni toplu izin',
      help: 'Tarihleri ve çalışanları seçin, kaydetmeden önce önizlemeyi inceleyin. Her çalışanın izni kendi çalışma haftasına göre hesaplanır.\n\nBakiyesi yetmeyenler kalan günleri avans olarak kullanır; avans sonraki hak edişten düşülür. Bu tarihlerde zaten izni olanların izni korunur, yalnızca diğer günler kaydedilir.',
    },
  },
  add: 'Yeni toplu izin',
  empty: 'Henüz toplu izin yok',
  who: 'Kimler için',
  audiences: {
    everyone: 'Herkes',
    workplace: 'Departman ya da işyeri',
    people: 'Seçilen kişiler',
  },
  people: 'Çalışanlar',
  noteHint: 'İsteğe bağlı. İzne çıkan herkes görür.',
  preview: 'Önizle',
  book_one: '{{count}} kişi için kaydet',
  book_other: '{{count}} kişi için kaydet',
  total_one: '{{count}} kişi {{days}} izin kullanacak. Henüz kaydedilmedi.',
  total_other:
    '{{count}} kişi toplam {{days}} izin kullanacak. Henüz kaydedilmedi.',
  nothing: 'Seçilen kişilerin bu tarihlerde boş iş günü bulunmuyor.',
  advance: '{{days}} avans',
  booked: '{{days}} kaydedilecek',
  concerns: {
    short: {
      title: 'Bakiyesi yetmeyenler: {{count}}',
      hint: 'Kalan günleri avans olarak kullanırlar; avans sonraki hak edişten düşülür.',
    },
    already_away: {
      title: 'Zaten izinli olanlar: {{count}}',
      hint: 'Onaylanmış ya da onay bekleyen izinleri korunur. Yalnızca diğer günler kaydedilir.',
    },
    outside_employment: {
      title: 'İşe başlayacak ya da ayrılacak olanlar: {{count}}',
      hint: 'Yalnızca çalışma dönemlerine giren günler kaydedilir.',
    },
    days_vary: {
      title: 'Çalışma günleri değişken olanlar: {{count}}',
      hint: 'Olağan çalışma haftalarına göre hesaplanır. Bu doğru değilse onları kapsam dışında tutup izinlerini tek tek girin.',
    },
  },
  done_one: '{{count}} kişi için kaydedildi.',
  done_other: '{{count}} kişi için kaydedildi.',
  size_one: '{{count}} kişi',
  size_other: '{{count}} kişi',
  undo: 'Herkes için geri al',
  undoMessage:
    '{{dates}} izni, geçmiş günler dahil iptal edilir. Günler iade edilir ve gerekçe herkese bildirilir.',
  undone_one: '{{count}} kişi için iptal edildi.',
  undone_other: '{{count}} kişi için iptal edildi.',
};
