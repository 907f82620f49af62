export const leaveAdmin = {
  screens: {},
};
