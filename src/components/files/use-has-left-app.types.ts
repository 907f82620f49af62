/** Whether the user has left the app, so that a private file must be deleted. */
export type UseHasLeftApp = () => boolean;
