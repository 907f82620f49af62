export const quality = {
  screens: {},
};
