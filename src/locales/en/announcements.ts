export const announcements = {
  screens: {},
};
