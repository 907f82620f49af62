/**
 * JSON with nothing but ASCII in it. Node moves such text from the database to
 * the socket several times faster than text that it must decode and encode.
 */
export function asciiJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    letter => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** A reply that is already JSON, for a hot route that need not build objects. */
export class WrittenJson<Reply> {
  constructor(readonly text: string) {}

  parse(): Reply {
    return JSON.parse(this.text);
  }
}
