import type {approvalsAdmin as english} from '../en/approvals-admin';

export const approvalsAdmin: typeof english = {
  screens: {
    AdminChains: {
      title: 'Onay zincirleri',
      help: 'Her talep türü kendi adımlarından sırayla geçer. Kimse kendi talebini onaylayamaz ve aynı kişiye iki kez sorulmaz.\n\nOnaylayacak kimsesi olmayan adım kurum yöneticilerine gider: örneğin kişinin yöneticisi yoksa, onaylayan işten ayrıldıysa ya da davetini henüz kabul etmediyse. Talep, yalnızca karar verebilecek başka kimse yoksa otomatik onaylanır.\n\nHer izin türüne ayrı bir zincir tanımlanabilir; örneğin hastalık izni doğrudan İK’ya gidebilir. Bir adım yalnızca belirli bir iş günü sayısını aşan izinlere de uygulanabilir; örneğin uzun ücretsiz izin genel müdüre de sorulur.',
    },
    AdminVehicles: {
      title: 'Araçlar',
      help: 'Çalışanların talep edebileceği araçlar. Değiştirmek için satırı seçin.\n\nKullanım dışı bir araç talep edilemez ve bekleyen talepleri onaylanamaz. Geçmişi ve onaylanmış kullanımları korunur; ileri tarihli talebi olan herkese haber verilir.',
    },
    AdminAudit: {
      title: 'İşlem geçmişi',
      help: 'Kimin neye karar verdiği ya da neyi değiştirdiği, yeniden eskiye sıralanır. Alana, kişiye ya da tarihe göre filtreleyebilirsiniz. Kayıtlar değiştirilemez ve silinemez.\n\nKurum yöneticileri başkalarının görevlerini görmediği için görev kararlarında görevin başlığı yer almaz.',
    },
    AdminMonthEnd: {
      title: 'Ay sonu dökümü',
      help: 'Bordro için bir ayın onaylanmış izinleri ve fazla mesaileri. Excel dosyasında toplamlar, izinler, fazla mesailer, puantaj, düzeltmeler ve kodların açıklamaları ayrı sayfalardadır. Her CSV dosyası bunlardan birini içerir.\n\nİki aya yayılan izin günlere göre bölünür. Gece yarısını geçen fazla mesai, başladığı güne yazılır.\n\nDökümü bordroya verirken ayı gönderildi olarak işaretleyin. O ayın rakamları artık değişmez; sonraki değişiklikler izleyen ayın dosyasında düzeltme olarak yer alır.',
    },
  },
  person: 'Kişi',
  edit: 'Düzenle: {{name}}',
  chains: {
    note: 'Değişiklik yeni taleplere uygulanır. Onay bekleyen talepler başladıkları zincirle devam eder.',
    creator: 'Görevi oluşturan (kendisi bitirdiyse yöneticisi)',
    step: '{{order}}. adım',
    add: 'Adım ekle',
    aboveDays: 'Şu kadar günden uzunsa (isteğe bağlı)',
    above: '{{name}} ({{days}}den uzunsa)',
    byLeaveType: 'İzin türüne göre',
    general: 'Genel izin zincirini izler',
    useGeneral: '{{name}}: genel izin zincirine dön',
    remove: '{{order}}. adımı kaldır',
    left: '{{name}} (ayrıldı; kurum yöneticileri karar verir)',
  },
  fleet: {
    add: 'Araç ekle',
    empty: 'Henüz araç yok',
    state: 'Durum',
    inService: 'Kullanımda',
    outOfService: 'Kullanım dışı',
  },
  audit: {
    when: 'Tarih',
    area: 'Alan',
    actor: 'İşlemi yapan',
    action: 'İşlem',
    from: 'Başlangıç',
    to: 'Bitiş',
    older: 'Daha eski kayıtları göster',
    empty: 'Eşleşen kayıt yok',
    areas: {
      people: 'Personel',
      organisation: 'Kurum',
      leave: 'İzin',
      approvals: 'Onaylar',
      payslips: 'Bordrolar',
    },
  },
  monthEnd: {
    approved: 'Bu ay için onaylananlar',
    pending_one:
      'Bu aya ait {{count}} talep onay beklediği için dökümde yer almıyor.',
    pending_other:
      'Bu aya ait {{count}} talep onay beklediği için dökümde yer almıyor.',
    notAttendance:
      'Döküm onaylanmış izinleri ve fazla mesaileri içerir; devam kaydı değildir.',
    waiting: 'Onay bekleyen talepler',
    show: 'Göster',
    hide: 'Gizle',
    firstOnly: 'İlk {{shown}} talep gösteriliyor.',
    sending: {
      title: 'Bordroya gönderim',
      open: 'Henüz gönderilmedi. Gönderildi olarak işaretlendikten sonraki değişiklikler, izleyen ayın dosyasına düzeltme olarak yazılır.',
      inOrder: 'Aylar sırayla işaretlenir. Sıradaki ay: {{month}}.',
      sent: '{{name}} gönderildi olarak işaretledi ({{at}}). Bu ayın rakamları artık değişmez.',
      corrections_one: 'Bu dosyada önceki aylara ait {{count}} düzeltme var.',
      corrections_other: 'Bu dosyada önceki aylara ait {{count}} düzeltme var.',
      mark: {
        action: 'Gönderildi olarak işaretle',
        title: '{{month}} gönderildi olarak işaretlensin mi?',
        message:
          'Bütün kurumun rakamları şu anki haliyle sabitlenir ve dosya indirilir. Bordroya bu dosyayı verin; daha önce indirilenler güncel olmayabilir.',
        confirm: 'İşaretle ve indir',
      },
      reopen: {
        action: 'Ayı yeniden aç',
        title: '{{month}} yeniden açılsın mı?',
        message:
          'Bunu yalnızca dosya bordroda kullanılmadıysa yapın. Gönderimden sonraki değişiklikler bu aya döner ve artık düzeltme olarak listelenmez.',
        confirm: 'Yeniden aç',
      },
    },
    xlsx: 'Excel olarak indir',
    csv: {
      totals: 'Toplamlar (CSV)',
      leave: 'İzinler (CSV)',
      overtime: 'Fazla mesailer (CSV)',
      days: 'Puantaj (CSV)',
      corrections: 'Düzeltmeler (CSV)',
      key: 'Açıklamalar (CSV)',
    },
  },
};
