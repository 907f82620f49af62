/** `Promise.all` with names, for reads that do not depend on each other. */
export async function together<Reads extends object>(
  reads: Reads,
): Promise<{[Name in keyof Reads]: Awaited<Reads[Name]>}> {
  const results = await Promise.all(Object.values(reads));
  const named: Record<string, unknown> = {};
  Object.keys(reads).forEach((name, index) => (named[name] = results[index]));
  return named as {[Name in keyof Reads]: Awaited<Reads[Name]>};
}
