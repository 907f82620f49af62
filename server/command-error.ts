/** A reason to stop that the operator can act on. It is printed as one line. */
export class CommandError extends Error {}
