export const tasks = {
  screens: {},
};
