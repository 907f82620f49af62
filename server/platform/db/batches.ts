/** Slices rows so that a statement stays below both engines' value limits. */
export function batches<Item>(items: readonly Item[], size = 500): Item[][] {
  return Array.from({length: Math.ceil(items.length / size)}, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
