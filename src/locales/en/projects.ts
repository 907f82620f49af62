export const projects = {
  screens: {},
};
