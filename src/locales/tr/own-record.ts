import type {ownRecord as english} from '../en/own-record';

export const ownRecord: typeof english = {
  screens: {
    OwnRecord: {
      title: 'Bilgilerim',
      help: 'Kurumunuzun sizinle ilgili tuttuğu bilgiler. İş arkadaşlarınız adınızı, unvanınızı, departmanınızı, işyerinizi, yöneticinizi, e-posta adresinizi ve telefonunuzu görür. Gerisini yalnızca siz ve İK görürsünüz.\n\nTelefon numaranızı düzeltebilir ve iş arkadaşlarınızdan gizleyebilirsiniz. Diğer düzeltmeler için İK’ya başvurun.',
    },
  },
  personal: 'Kişisel bilgiler',
  login: 'Giriş adı',
  email: 'E-posta',
  phone: 'Telefon',
  earlierSpells: 'Önceki çalışma dönemleri',
  workDays: 'Çalışma günleri',
  hiddenPhone: '{{phone}} (rehberde gizli)',
  changePhone: 'Telefonumu değiştir',
  hidePhone: 'İş arkadaşlarımdan gizle',
  hidePhoneHint: 'İK numaranızı kaydınızda görmeye devam eder.',
  askHr: 'Başka bir yanlışlık varsa İK’ya başvurun.',
  copy: 'Verilerimin kopyası',
  copyText:
    'Bu bilgileri, izinlerinizi, fazla mesailerinizi, araç taleplerinizi, bordro listenizi, zimmetlerinizi, değerlendirmelerinizi, hedeflerinizi ve kaydınızdaki değişiklikleri içeren bir Excel dosyası.',
  download: 'İndir',
};
