import type {serverStatus as english} from '../en/server-status';

export const serverStatus: typeof english = {
  screens: {
    AdminServerStatus: {
      title: 'Sunucu durumu',
      help: 'Sunucunun, üzerindeki bütün kurumlar için genel durumu. Bu sayfayı yalnızca sunucu yöneticisi görür.\n\nBirden çok sunucu çalışıyorsa, yanıt veren sunucunun diski gösterilir.',
    },
  },
  server: 'Sunucu',
  version: 'Sürüm',
  database: 'Veritabanı',
  disk: 'Disk',
  room: '{{free}} boş, toplam {{total}}',
  low: 'Diskte yer azalıyor. {{reserve}} kaldığında dosya yükleme durur.',
  full: 'Veritabanına yer kalması için dosya yükleme durduruldu. Boş alan {{reserve}} üzerine çıkınca yeniden açılır.',
  backup: 'Son yedek',
  noBackup: '“hr-task-approval backup” komutuyla henüz yedek alınmadı.',
  oldBackup: 'Üzerinden bir haftadan fazla geçti.',
  mail: 'E-posta',
  noMail: 'Sunucu e-posta göndermiyor. Açmak için SMTP_URL ayarını girin.',
  waiting: 'Bekleyen',
  failed: 'Gönderilemeyen',
  lastError: 'Son hata',
  sendTest: 'Bana deneme e-postası gönder',
  sent: 'Posta sunucusu {{recipient}} adresine giden e-postayı kabul etti. Ulaştığını kontrol edin.',
  notSent: '{{recipient}} adresine e-posta gönderilemedi: {{error}}',
};
