import type {Phrase} from '../../../contract/language.ts';
import type {ImportColumn} from '../../../contract/people-import.ts';

export const guideName: Phrase = {en: 'Guide', tr: 'Açıklamalar'};

export const guide: Record<ImportColumn, Phrase> = {
  display_name: {
    en: 'Required. Every other column may be left empty or removed.',
    tr: 'Zorunlu. Diğer sütunlar boş bırakılabilir ya da silinebilir.',
  },
  email: {
    en: 'The person signs in with it. Without one they get a user name.',
    tr: 'Kişi bu adresle giriş yapar. Adresi olmayana kullanıcı adı verilir.',
  },
  staff_no: {
    en: 'As on the payslips. Format the column as text to keep leading zeros.',
    tr: 'Bordroda yazdığı gibi. Baştaki sıfırlar için sütunu metin olarak biçimlendirin.',
  },
  position: {en: 'Shown in the address book.', tr: 'Rehberde görünür.'},
  national_id: {
    en: 'The 11 digits of a Turkish national id. Only the person and administrators see it.',
    tr: '11 haneli numara. Yalnızca kişinin kendisi ve kurum yöneticileri görür.',
  },
  department_id: {
    en: 'A new name adds the department. For one inside another: Production > Welding.',
    tr: 'Yeni bir ad yazarsanız departman eklenir. Alt departman için: Üretim > Kaynak.',
  },
  site: {
    en: 'The factory, branch or office.',
    tr: 'Çalıştığı fabrika, şube ya da ofis.',
  },
  leaving_date: {
    en: 'The last day of employment. The person is deactivated after it.',
    tr: 'Son çalışma günü. Kişi bu tarihten sonra pasife alınır.',
  },
  hire_date: {
    en: 'Day first: 31.12.2024. It decides the annual leave entitlement.',
    tr: '31.12.2024 biçiminde. Yıllık izin hakkı buna göre hesaplanır.',
  },
  birth_date: {en: 'Day first: 31.12.1990.', tr: '31.12.1990 biçiminde.'},
  manager_id: {
    en: 'Their e-mail address or staff number. The manager may be on any row.',
    tr: 'Yöneticinin e-postası ya da sicil numarası. Yönetici herhangi bir satırda olabilir.',
  },
  opening_balance: {
    en: 'Annual leave left from earlier years, in whole or half days.',
    tr: 'Önceki yıllardan kalan yıllık izin; tam ya da yarım gün olarak.',
  },
  remaining_leave: {
    en: 'Annual leave left today. Fill in this or the opening balance.',
    tr: 'Bugün itibarıyla kalan yıllık izin. Bunu ya da devreden izni doldurun.',
  },
  phone: {en: 'Shown in the address book.', tr: 'Rehberde görünür.'},
  roles: {
    en: 'Manager, Quality or Administrator, separated by commas.',
    tr: 'Yönetici, Kalite ya da Kurum yöneticisi; virgülle ayırın.',
  },
  work_days: {
    en: 'Only where they differ from the organisation’s: Mon-Sat.',
    tr: 'Yalnızca kurumunkinden farklıysa: Pzt-Cmt.',
  },
  login: {
    en: 'Only to choose it yourself.',
    tr: 'Yalnızca kendiniz belirlemek isterseniz.',
  },
  active: {
    en: 'No for someone who has left.',
    tr: 'İşten ayrılanlar için Hayır.',
  },
};
