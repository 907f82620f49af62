import {clear, createStore, del, get, set, type UseStore} from 'idb-keyval';
import {v4 as uuid} from 'uuid';
import {
  type FileLabel,
  isPicture,
  type LocalFile,
  type LocalFiles,
  MissingFileError,
  unknownMime,
} from './local-file.types';

export {type LocalFile, MissingFileError} from './local-file.types';

const temporary = new Map<string, Blob>();
const kept = createStore('kept-files', 'files');
const cached = createStore('cached-files', 'files');

let memoryOnly = false;

/** For a shared computer: from now on no file is written to disk. */
export function keepFilesInMemory(): void {
  memoryOnly = true;
}

export const areFilesInMemory = (): boolean => memoryOnly;

function storeOf(uri: string): UseStore {
  return uri.startsWith('kept/') ? kept : cached;
}

/** Makes a temporary file of what was picked, dropped or downloaded. */
export function holdBlob(content: Blob, {name, mime}: FileLabel): LocalFile {
  const uri = `temporary/${uuid()}`;
  temporary.set(uri, content);
  return {uri, name, mime, size: content.size};
}

async function find(uri: string, type: string): Promise<Blob | undefined> {
  // Version 0.1 stored Blobs, and those may still be waiting to be sent.
  const content =
    temporary.get(uri) ?? (await get<ArrayBuffer | Blob>(uri, storeOf(uri)));
  return content instanceof ArrayBuffer ? new Blob([content], {type}) : content;
}

export async function contentOf(file: LocalFile): Promise<Blob> {
  const content = await find(file.uri, file.mime);
  if (!content) {
    throw new MissingFileError(file);
  }
  return content;
}

async function move(file: LocalFile, uri: string): Promise<LocalFile> {
  // A picked File only points at the disk, where the original may change or
  // be deleted while the copy waits. Its bytes do not.
  const bytes = await (await contentOf(file)).arrayBuffer();
  if (memoryOnly) {
    temporary.set(uri, new Blob([bytes], {type: file.mime}));
  } else {
    // A private Safari tab can store bytes, but not a Blob.
    await set(uri, bytes, storeOf(uri));
  }
  if (file.uri !== uri) {
    temporary.delete(file.uri);
  }
  return {...file, uri};
}

// A blob: address has our origin, so HTML or SVG opened from one would run as
// a page of ours. Only pictures keep their type.
function harmlessType(mime: string): string {
  return isPicture(mime) ? mime : unknownMime;
}

export const localFiles: LocalFiles = {
  saveDownload: async (content, label) => holdBlob(content, label),

  keep: async file =>
    file.uri.startsWith('kept/') ? file : move(file, `kept/${uuid()}`),

  cache: (key, file) => move(file, `cached/${key}`),

  async findCached(key, {name, mime}) {
    const uri = `cached/${key}`;
    const content = await find(uri, mime);
    return content && {uri, name, mime, size: content.size};
  },

  async appendTo(form, file) {
    form.append('file', await contentOf(file), file.name);
  },

  async display(file) {
    const content = await contentOf(file);
    const uri = URL.createObjectURL(
      new Blob([content], {type: harmlessType(file.mime)}),
    );
    return {uri, release: () => URL.revokeObjectURL(uri)};
  },

  async remove({uri}) {
    if (!temporary.delete(uri)) {
      await del(uri, storeOf(uri)).catch(() => undefined);
    }
  },

  // Memory does not outlive the page.
  removeLeftovers: async () => undefined,

  async removeUnkept() {
    temporary.clear();
    await clear(cached);
  },
};
