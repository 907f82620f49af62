import type {performance as english} from '../en/performance';

export const performance: typeof english = {
  screens: {
    Performance: {
      title: 'Performans',
      help: 'Değerlendirmelerinizi okuyun, hedeflerinizi güncelleyin, iş analizlerini inceleyin. Hedeflerinizi yöneticiniz de görür.\n\nTüm kurumlarınızı kapsayan görev toplamları yalnızca size gösterilir. Değerlendiren kişi yalnızca bu kurumdaki toplamları görür.',
    },
    PerformanceEntry: {
      title: 'Performans',
      help: 'Taslak değerlendirmeyi yalnızca değerlendiren görür. Gönderilen değerlendirme değiştirilemez; çalışan ve kurum yöneticileri okuyabilir.\n\nHedefinizin ilerlemesini kalem simgesiyle güncelleyebilirsiniz.',
    },
    PerformanceForm: {
      title: 'Performans',
      help: 'Değerlendirme taslak olarak kaydedilir; tüm ölçütleri puanladıktan sonra kendi sayfasından gönderirsiniz. Tür değişirse puanlar silinir. Hedef ilerlemesi 0 ile 100 arasında bir tam sayıdır.\n\nKaydetmek için bağlantı gerekir. Bir hata varsa ilgili alanın altında gösterilir; yazdıklarınız silinmez.',
    },
  },
  evaluations: {
    tab: 'Değerlendirme',
    singular: 'Değerlendirme',
    add: 'Değerlendir',
    empty: 'Henüz değerlendirme yok',
    emptyHint: 'Yöneticinizin gönderdiği değerlendirmeler burada görünür.',
  },
  goals: {
    tab: 'Hedefler',
    singular: 'Hedef',
    add: 'Hedef ekle',
    empty: 'Henüz hedef yok',
    emptyHint: 'Bir hedef belirleyin ve ilerlemenizi kaydedin.',
  },
  analyses: {
    tab: 'İş analizleri',
    singular: 'İş analizi',
    add: 'İş analizi ekle',
    empty: 'Henüz iş analizi yok',
    emptyHint:
      'Pozisyonların görev ve nitelikleri, kurum yöneticisi eklediğinde burada görünür.',
  },
  kinds: {
    task: 'Görev performansı',
    competency: 'Yetkinlik',
  },
  criteria: {
    quality: 'İş kalitesi',
    timeliness: 'Zamanında tamamlama',
    planning: 'Planlama ve takip',
    safety: 'İş güvenliğine uyum',
    knowledge: 'Mesleki bilgi',
    communication: 'İletişim',
    teamwork: 'Ekip çalışması',
    initiative: 'İnisiyatif alma',
  },
  scale:
    '1: beklenenin çok altında, 3: beklenen düzeyde, 5: beklenenin çok üzerinde.',
  scores: 'Puanlar',
  average: 'Ortalama',
  by: 'Değerlendiren: {{name}}',
  draftHint: 'Bu taslağı yalnızca siz görüyorsunuz.',
  submit: 'Değerlendirmeyi gönder',
  clearTitle: 'Puanlar silinsin mi?',
  clearMessage:
    'Diğer türün ölçütleri farklı olduğu için verdiğiniz puanlar silinir.',
  clear: 'Değiştir ve sil',
  submitTitle: 'Değerlendirme gönderilsin mi?',
  submitMessage:
    'Çalışan değerlendirmeyi okuyabilecek. Gönderdikten sonra değiştiremez ve silemezsiniz.',
  progress: 'İlerleme',
  percent: '%{{amount}}',
  target: 'Hedef: {{date}}',
  totals: {
    mine: 'Görevlerim',
    theirs: 'Çalışanın görevleri',
    asSubmitted: 'Değerlendirmenin gönderildiği andaki durum',
    here: 'Bu kurumda, bugüne kadar',
    across: '{{total}} kurumunuzun toplamı. Yalnızca siz görürsünüz.',
    done: 'Tamamlanan',
    open: 'Açık',
    overdue: 'Geciken',
  },
};
