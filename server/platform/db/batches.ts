/** Slices rows so that no statement has more parameters than a database allows. */
export function batches<Item>(items: readonly Item[], size = 500): Item[][] {
  return Array.from({length: Math.ceil(items.length / size)}, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
