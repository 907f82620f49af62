import type {personPage as english} from '../en/person-page';

export const personPage: typeof english = {
  screens: {
    AdminEditPerson: {
      title: 'Kaydı düzenle',
      help: 'Yıllık izin hakkı işe giriş ve doğum tarihine göre hesaplanır. Kişinin taleplerini yöneticisi onaylar; seçtiğiniz kişide Yönetici rolü yoksa kendiliğinden verilir.\n\nYeni bir ayrılış tarihi, sonuçlarını gösteren bir sonraki sayfada onaylanır.',
    },
  },
  nationalIdHint: 'Yalnızca kişinin kendisi ve kurum yöneticileri görür.',
  leave: 'İzinler',
  balance: '{{type}}: {{days}} kaldı',
  ledger: 'Hareketleri gör',
  overtime: 'Fazla mesai',
  payslips: 'Bordrolar',
  inventory: 'Zimmetler',
  none: 'Kayıt yok.',
  more: 'Daha fazla göster',
};
