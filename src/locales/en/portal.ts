export const portal = {
  screens: {},
};
