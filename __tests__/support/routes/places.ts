type Path = string[];

/** Every field of an input, nested ones too, with its value. */
export function placesIn(value: unknown, path: Path = []): [Path, unknown][] {
  return typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([name, part]) => [
        [[...path, name], part],
        ...placesIn(part, [...path, name]),
      ])
    : [];
}

export function valueAt(input: object, path: Path) {
  return path.reduce((part, name) => part?.[name], input);
}

/** A copy of the input with another value in one place. */
export function withValue(input: object, path: Path, value: unknown) {
  const copy = structuredClone(input);
  valueAt(copy, path.slice(0, -1))[path.at(-1)] = value;
  return copy;
}

/** Ids that the server made are version 7; a client's new ones are not. */
export function isRecordId(value: unknown) {
  return typeof value === 'string' && /^\w{8}-\w{4}-7\w{3}-/.test(value);
}
