import type {overtime as english} from '../en/overtime';

export const overtime: typeof english = {
  screens: {
    Overtime: {
      title: 'Fazla mesai',
      help: 'Girdiğiniz fazla mesailer ve her birinin durumu. Yıllık toplama onaylanan ve onay bekleyen kayıtlar dahildir.\n\n“Herkes” sekmesinde yöneticiler ekiplerinin, kurum yöneticileri ise bütün kurumun kayıtlarını görür.',
    },
    OvertimeForm: {
      title: 'Fazla mesai gir',
      help: 'Çalışmanın başladığı tarihi, saatlerini ve gerekçesini girin. Çalışma gece yarısını geçtiyse “Ertesi gün bitiyor” seçeneğini açın.\n\nBir kayıt en fazla 12 saat olabilir ve başka bir kayıtla çakışamaz. İzinli güne denk gelen, günde 11, gecede 7,5 ya da yılda 270 saati aşan ve çok ileri tarihli kayıtlar için uyarı verilir; kayıt yine de gönderilebilir.\n\nYöneticiler ve İK birden çok kişi seçebilir. Her kişi için ayrı kayıt açılır ve kendisine haber verilir.',
    },
    OvertimeDetail: {
      title: 'Fazla mesai kaydı',
      help: 'Kaydın ayrıntıları ve onay zincirindeki yeri. Onay beklerken kendi kaydınızı geri çekebilirsiniz; düzeltmek için geri çekip yeniden girin.\n\nOnaylanmış kaydı onaylayan yönetici ya da İK gerekçeyle iptal edebilir; ardından doğru saatler yeniden girilir.',
    },
  },
  add: 'Fazla mesai gir',
  empty: 'Fazla mesai kaydı yok',
  who: 'Mesai yapanlar',
  filedBy: 'Kaydı giren',
  entered: '{{people}} kişi için kaydedildi.',
  done: 'Tamam',
  dayTypes: {
    working_day: 'İş gününde',
    day_off: 'Hafta tatilinde',
    holiday: 'Resmî tatilde',
  },
  date: 'Tarih',
  start: 'Başlangıç',
  end: 'Bitiş',
  endsNextDay: 'Ertesi gün bitiyor',
  hours: 'Saatler',
  intoNextDay: '{{start}}–{{end}} (ertesi gün)',
  duration: 'Süre',
  yearTotal: '{{year}} toplamı',
  thisEntry: 'Bu kayıt {{duration}}.',
  withinLimit: '{{year}} toplamı: {{total}} (sınır {{limit}}).',
  overLimit: '{{year}} toplamı: {{total}}. Yıllık {{limit}} sınırı aşılıyor.',
};
