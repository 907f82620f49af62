export const qualityRoutes = {};
