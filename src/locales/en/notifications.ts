export const notifications = {
  screens: {},
};
