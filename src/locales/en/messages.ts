export const messages = {
  screens: {},
};
