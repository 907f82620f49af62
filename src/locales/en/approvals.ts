export const approvals = {
  screens: {},
};
