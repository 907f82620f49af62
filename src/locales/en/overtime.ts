export const overtime = {
  screens: {},
};
