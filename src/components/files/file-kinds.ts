const icons: [RegExp, string][] = [
  [/^image\//, 'image-outline'],
  [/^video\//, 'video-outline'],
  [/^audio\//, 'music-note-outline'],
  [/pdf$/, 'file-pdf-box'],
  [/spreadsheet|excel|csv/, 'file-table-outline'],
  [/zip|compressed|x-tar/, 'folder-zip-outline'],
  [/word|text/, 'file-document-outline'],
];

export function iconFor(mime: string): string {
  return icons.find(([kind]) => kind.test(mime))?.[1] ?? 'file-outline';
}
