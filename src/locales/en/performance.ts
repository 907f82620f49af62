export const performance = {
  screens: {},
};
