import type {following as english} from '../en/following';

export const following: typeof english = {
  screens: {},
  followers: 'Takip edenler',
  start: 'Takip et',
  stop: 'Takibi bırak',
  started: 'Bu görevdeki yorumlar ve değişiklikler size bildirilecek.',
  stopped: 'Bu görev için yalnızca sizden bahsedilirse bildirim alacaksınız.',
  mention: 'Birinden bahset',
  nobody: 'Yalnızca bu görevi gören kişilerden bahsedebilirsiniz.',
  mentioned: 'Bahsedilen: {{names}}',
};
