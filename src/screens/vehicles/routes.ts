export const vehiclesRoutes = {};
