import {faultCode} from './db/faults.ts';

/** A reason to stop that the operator can act on. It is printed as one line. */
export class CommandError extends Error {}

/** For `catch`: stops the command with what failed and why. */
export function stopWith(what: string): (error: unknown) => never {
  return error => {
    const reason =
      (error instanceof Error && error.message) || faultCode(error);
    throw new CommandError(`${what}: ${reason}`);
  };
}
