/** Runs a job that two browser tabs must not run at once. A phone has one. */
export function exclusively<Result>(
  _name: string,
  job: () => Promise<Result>,
): Promise<Result> {
  return job();
}
