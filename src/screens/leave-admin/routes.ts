export const leaveAdminRoutes = {};
