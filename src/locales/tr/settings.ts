import type {settings as english} from '../en/settings';

export const settings: typeof english = {
  screens: {
    Settings: {
      title: 'Ayarlar',
      help: 'Dil seçimi hemen uygulanır; bildirimleriniz ve e-postalarınız da bu dilde gelir. Tema yalnızca bu cihaz için geçerlidir; Sistem seçeneği cihazın ayarını izler.\n\nÇıkış yaptığınızda bilgileriniz bu cihazdan silinir.',
    },
  },
  language: 'Dil',
  theme: 'Tema',
  themes: {light: 'Açık', dark: 'Koyu', system: 'Sistem'},
  account: 'Hesap',
  about: 'Hakkında',
  version: 'Sürüm',
};
