export const servicesRoutes = {};
