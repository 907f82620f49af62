export const vehicles = {
  screens: {},
};
