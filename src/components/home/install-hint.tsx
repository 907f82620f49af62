/** The phone app is installed already. */
export const InstallHint = (): null => null;
