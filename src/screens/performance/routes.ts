export const performanceRoutes = {};
