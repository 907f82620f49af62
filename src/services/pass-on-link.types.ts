/** Hands a link to another app: by the share sheet, or by the clipboard. */
export type PassOnLink = (url: string) => Promise<'shared' | 'copied'>;
