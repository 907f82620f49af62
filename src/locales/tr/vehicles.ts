import type {vehicles as english} from '../en/vehicles';

export const vehicles: typeof english = {
  screens: {
    VehicleRequests: {
      title: 'Araç talepleri',
      help: 'Şirket aracı talepleriniz ve her birinin durumu. Araç, talep onaylandığında size ayrılır.\n\n“Herkes” sekmesinde yöneticiler ekiplerinin, kurum yöneticileri ise bütün kurumun taleplerini görür.',
    },
    VehicleRequestForm: {
      title: 'Araç talep et',
      help: 'Dolu olduğu saatleri görmek için bir araç seçin, ardından çıkış ve dönüş zamanını girin. Kullanımınız, bir öncekinin bittiği dakikada başlayabilir.\n\nÇalışma arkadaşlarınız yalnızca aracın dolu olduğu saatleri görür; nereye ve neden gittiğinizi görmez.',
    },
    VehicleRequestDetail: {
      title: 'Araç talebi',
      help: 'Talebin ayrıntıları ve onay zincirindeki yeri. Kendi talebinizi onay beklerken, onaylandıysa çıkış saatine kadar geri çekebilirsiniz; araç böylece boşa çıkar. Onaylayan yönetici ya da İK, onaylı talebi gerekçeyle her zaman iptal edebilir.',
    },
  },
  request: 'Araç talep et',
  empty: 'Araç talebi yok',
  vehicle: 'Araç',
  plate: 'Plaka',
  from: 'Çıkış',
  to: 'Dönüş',
  destination: 'Gidilecek yer',
  purpose: 'Amaç',
  booked: 'Dolu saatler',
  free: '{{date}} ve sonrasında araç boş.',
  takenSince:
    'Araç bu arada başka bir talebe ayrıldı ({{when}}); bu talep onaylanamaz.',
  noVehicles: 'Talep edilebilecek araç yok',
  noVehiclesHint:
    'Araçları kurum yöneticisi tarayıcıda, Araçlar sayfasından ekler.',
};
