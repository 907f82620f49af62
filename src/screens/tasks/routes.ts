export const tasksRoutes = {};
