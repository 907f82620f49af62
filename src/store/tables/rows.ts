export interface Row {
  id: string;
}

/** A row as it was and as it is. A side is absent for one that came or went. */
export interface Difference<Item> {
  before?: Item;
  after?: Item;
}

type Shelf<Item> = ReadonlyMap<string, Item>;

const shelfCount = 128;

/** By the end of the id, which is its random part. */
function placeOf(id: string): number {
  const codeAt = (back: number): number => id.charCodeAt(id.length - back) || 0;
  return (codeAt(1) + 17 * codeAt(2) + 289 * codeAt(3)) % shelfCount;
}

/** Keys that end in an id, so ordered that neighbours share a shelf. */
export function inShelfOrder(keys: string[]): string[] {
  const shelves = Array.from({length: shelfCount}, (): string[] => []);
  keys.forEach(key => shelves[placeOf(key)]?.push(key));
  return shelves.flat();
}

/**
 * An immutable set of records by id, in no order. They lie on shelves that
 * versions share, so changing one copies its shelf and not thousands of rows,
 * and two versions are compared only where their shelves differ.
 */
export class Rows<Item extends Row = Row> {
  static readonly none = new Rows<never>(
    new Array<Shelf<never>>(shelfCount).fill(new Map<string, never>()),
  );

  private constructor(private readonly shelves: readonly Shelf<Item>[]) {}

  get size(): number {
    return this.shelves.reduce((sum, shelf) => sum + shelf.size, 0);
  }

  get(id: string): Item | undefined {
    return this.shelves[placeOf(id)]?.get(id);
  }

  values(): Item[] {
    const rows: Item[] = [];
    this.shelves.forEach(shelf => shelf.forEach(row => rows.push(row)));
    return rows;
  }

  /** With these rows, and without the ids that have none. Itself if none differs. */
  with(changes: ReadonlyMap<string, Item | undefined>): Rows<Item> {
    const copies = new Map<number, Map<string, Item>>();
    changes.forEach((row, id) => {
      if (row !== this.get(id)) {
        const place = placeOf(id);
        const shelf = copies.get(place) ?? new Map(this.shelves[place]);
        copies.set(place, shelf);
        if (row) {
          shelf.set(id, row);
        } else {
          shelf.delete(id);
        }
      }
    });
    return copies.size > 0
      ? new Rows(this.shelves.map((shelf, place) => copies.get(place) ?? shelf))
      : this;
  }

  differencesFrom(older: Rows<Item>): Difference<Item>[] {
    const found: Difference<Item>[] = [];
    this.shelves.forEach((shelf, place) => {
      const old = older.shelves[place];
      if (old !== shelf) {
        shelf.forEach((after, id) => {
          const before = old?.get(id);
          if (before !== after) {
            found.push({before, after});
          }
        });
        old?.forEach((before, id) => shelf.has(id) || found.push({before}));
      }
    });
    return found;
  }
}
