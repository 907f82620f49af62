export const services = {
  screens: {},
};
