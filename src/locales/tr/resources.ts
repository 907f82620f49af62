import type {resources as english} from '../en/resources';

export const resources: typeof english = {
  screens: {},
  status: 'Durum',
  files: 'Fotoğraf ve dosyalar',
  upcoming: 'Yaklaşanlar',
  past: 'Öncekiler',
  removePart: 'Kaldır: {{title}}',
  deleteTitle: 'Kayıt silinsin mi?',
  deleteMessage:
    'Kayıt, bağlı tüm içeriğiyle birlikte herkes için silinir. Bu işlem geri alınamaz.',
};
