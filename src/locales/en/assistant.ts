export const assistant = {
  screens: {},
};
