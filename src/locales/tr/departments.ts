import type {departments as english} from '../en/departments';

export const departments: typeof english = {
  screens: {
    AdminDepartments: {
      title: 'Departmanlar',
      help: 'Departmanlar birbirine bağlanarak bir ağaç oluşturur. Çalışanın departmanını ve işyerini kendi sayfasından seçin ya da içe aktarmayla getirin.\n\nDepartman yöneticisi, o departmandaki ve altındaki herkesin görevlerini, taleplerini ve izin bakiyelerini görür. Bir talebi ise yalnızca onay zincirinde adı geçiyorsa onaylar. Buradaki her değişiklik denetim kaydına yazılır.',
    },
  },
  fields: {
    name: 'Ad',
    parent_id: 'Bağlı olduğu departman',
    head_id: 'Departman yöneticisi',
    department_id: 'Departman',
    site: 'İşyeri',
  },
  knownSites: 'Kayıtlı işyerleri',
  headHint:
    'Bu departmandaki ve altındaki herkesin görevlerini, taleplerini ve bakiyelerini görür.',
  add: 'Departman ekle',
  remove: 'Kaldır',
  removeTitle: '{{name}} kaldırılsın mı?',
  empty: 'Henüz departman yok',
  emptyHint:
    'Buradan ekleyin ya da çalışanları Departman sütunuyla içe aktarın.',
  people_one: '{{count}} kişi',
  people_other: '{{count}} kişi',
  headedBy: 'Yöneticisi: {{name}}',
  noHead: 'Yöneticisi yok',
};
