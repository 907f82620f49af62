import type {announcements as english} from '../en/announcements';

export const announcements: typeof english = {
  screens: {},
};
