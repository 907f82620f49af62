export const peopleAdminRoutes = {};
