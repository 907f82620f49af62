export const overtimeRoutes = {};
