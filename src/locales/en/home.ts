export const home = {
  screens: {},
};
