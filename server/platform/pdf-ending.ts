/** A PDF's first and last marks lie within this many bytes of its ends. */
export const pdfMarkerBytes = 2048;

/** A file that was cut short, as by a broken download, has lost this mark. */
export function hasPdfEnding(bytes: Buffer): boolean {
  return bytes.subarray(-pdfMarkerBytes).includes('%%EOF');
}
