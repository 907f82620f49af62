import type {AdminRoutes} from './admin-routes.types';

/** Administration is done in the browser, so the phone bundles leave it out. */
export const adminRoutes: AdminRoutes = {};
