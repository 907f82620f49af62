/** The sign-in page offers this choice only to a browser. */
export function beginSharedComputerSession(): void {}
