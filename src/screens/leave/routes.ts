export const leaveRoutes = {};
