import type {files as english} from '../en/files';

export const files: typeof english = {
  screens: {
    AttachmentViewer: {
      title: 'Ek',
      help: 'Yakınlaştırmak için iki parmağınızı ya da büyüteçleri kullanın. Alttaki oklarla PDF sayfaları ve aynı kaydın diğer dosyaları arasında gezinebilirsiniz.\n\nDosyayı üst çubuktan paylaşabilir ya da cihazınıza kaydedebilirsiniz. Kaydı görebilen herkes eklerini de görür. Fotoğraflar, konum bilgisi silinerek saklanır.\n\nBağlantı yokken, bu cihazda daha önce görüntülenen fotoğrafların küçük bir kopyası gösterilir.',
    },
  },
  attachment: 'Ek',
  attachments: 'Ekler',
  attach: 'Dosya ekle',
  sources: {camera: 'Kamera', gallery: 'Galeri', files: 'Dosya'},
  drop: 'Eklemek için bırakın',
  none: 'Ekli dosya yok.',
  listOffline: 'Önceki ekler bağlantı kurulduğunda listelenecek.',
  showMore: 'Daha fazla göster',
  queued: 'Sırada',
  waitingForSignal: 'Bağlantı bekleniyor',
  uploading: 'Yükleniyor %{{percent}}',
  retry: 'Yeniden dene: {{name}}',
  remove: 'Kaldır: {{name}}',
  actionsFor: 'İşlemler: {{name}}',
  share: 'Paylaş',
  save: 'Cihaza kaydet',
  cancel: {
    label: 'Yüklemeyi iptal et: {{name}}',
    title: 'Yükleme iptal edilsin mi?',
    message:
      '{{name}} eklenmeyecek. Bu uygulamada çekilen fotoğraflar başka bir yerde saklanmaz.',
    confirm: 'Yüklemeyi iptal et',
    keep: 'Vazgeç',
  },
  delete: {
    title: 'Ek silinsin mi?',
    message: '{{name}} herkes için silinecek.',
    done: 'Ek silindi',
  },
  refused: {
    too_large: '{{name}} eklenmedi: {{limit}} sınırını aşıyor.',
    empty: '{{name}} eklenmedi: dosya boş.',
    unreadable: '{{name}} eklenmedi: dosya okunamadı.',
    total: 'Toplam {{total}} dosya eklenmedi.',
  },
  photoLost:
    'Kamera açıkken telefon uygulamayı kapattı ve fotoğraf kaydedilemedi. Yeniden çekin.',
  denied: {
    camera: 'Kamera izni verilmemiş',
    gallery: 'Fotoğraflara erişim izni verilmemiş',
    message:
      'Telefonunuzun ayarlarından bu uygulamaya izin verip yeniden deneyin.',
    openSettings: 'Ayarları aç',
  },
  unavailable: {
    camera: 'Kamera açılamadı. Galeriden seçebilirsiniz.',
    gallery: 'Galeri açılamadı. Dosyalardan seçebilirsiniz.',
    files: 'Dosyalarınız açılamadı. Yeniden deneyin.',
  },
  noPreview: {
    unsupported: 'Bu dosya türü burada görüntülenemiyor',
    locked: 'Bu PDF parola ile korunuyor',
    damaged: 'Dosya görüntülenemedi',
    hint: 'Dosyayı ({{size}}) cihazınıza kaydedip başka bir uygulamayla açın.',
  },
  page: {
    previous: 'Önceki sayfa',
    next: 'Sonraki sayfa',
    position: 'Sayfa {{current}} / {{total}}',
  },
  file: {
    previous: 'Önceki dosya',
    next: 'Sonraki dosya',
    position: 'Dosya {{current}} / {{total}}',
  },
  zoomIn: 'Yakınlaştır',
  zoomOut: 'Uzaklaştır',
};
