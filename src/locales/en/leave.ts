export const leave = {
  screens: {},
};
