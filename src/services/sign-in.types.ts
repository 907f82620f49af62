/** What the hosted page's answer is exchanged with for tokens. */
export interface Grant {
  code: string;
  code_verifier: string;
  device_name: string;
}

export interface SignInPage {
  /** Gives nothing if the user gives up, or the browser leaves for the page. */
  open(): Promise<Grant | undefined>;
  /** At launch: the grant that the browser has come back with, if it has. */
  resume(): Grant | undefined;
}
