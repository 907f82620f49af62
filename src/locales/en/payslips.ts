export const payslips = {
  screens: {},
};
