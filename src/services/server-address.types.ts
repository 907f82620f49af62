export interface ServerAddress {
  /** With no closing slash. Unknown until the user has given it. */
  get(): string | undefined;
  set(address: string): void;
  /** Whether the build or the page decides it, so that nobody is asked. */
  fixed: boolean;
}
