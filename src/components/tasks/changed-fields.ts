/** What differs from the values that a form began with. */
export function changedFields<Values extends object>(
  before: Partial<Values>,
  after: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const field of Object.keys(after) as (keyof Values)[]) {
    if (JSON.stringify(before[field]) !== JSON.stringify(after[field])) {
      changes[field] = after[field];
    }
  }
  return changes;
}
