export interface Row {
  id: string;
}

/** An immutable set of records by id, in no particular order. */
export class Rows<Item extends Row = Row> {
  static readonly none = new Rows<never>(new Map<string, never>());

  private constructor(private readonly byId: ReadonlyMap<string, Item>) {}

  get size(): number {
    return this.byId.size;
  }

  get(id: string): Item | undefined {
    return this.byId.get(id);
  }

  values(): Item[] {
    return [...this.byId.values()];
  }

  /** Sets each id to its row, or removes it. Returns itself if nothing differs. */
  with(changes: ReadonlyMap<string, Item | undefined>): Rows<Item> {
    if ([...changes].every(([id, row]) => row === this.get(id))) {
      return this;
    }
    const copy = new Map(this.byId);
    changes.forEach((row, id) => (row ? copy.set(id, row) : copy.delete(id)));
    return new Rows(copy);
  }
}
