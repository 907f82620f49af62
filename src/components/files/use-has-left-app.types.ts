/** Whether the user has left the app, so that a private file must go. */
export type UseHasLeftApp = () => boolean;
