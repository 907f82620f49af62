/** Reading or writing so many takes about a frame on a slow phone. */
const rowsPerSlice = 100;

/** Works through rows with pauses, in which taps and frames have their turn. */
export async function inSlices<Item>(
  items: readonly Item[],
  work: (some: Item[]) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += rowsPerSlice) {
    if (items.length > rowsPerSlice) {
      await new Promise<void>(resolve => setTimeout(resolve));
    }
    work(items.slice(start, start + rowsPerSlice));
  }
}
