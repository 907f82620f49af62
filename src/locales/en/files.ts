export const files = {
  screens: {},
};
