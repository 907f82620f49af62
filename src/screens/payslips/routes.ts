export const payslipsRoutes = {};
