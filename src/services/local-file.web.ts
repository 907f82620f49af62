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

function storeOf(uri: string): UseStore {
  return uri.startsWith('kept/') ? kept : cached;
}

/** Makes a temporary file of what was picked, dropped or downloaded. */
export function holdBlob(content: Blob, {name, mime}: FileLabel): LocalFile {
  const uri = `temporary/${uuid()}`;
  temporary.set(uri, content);
  return {uri, name, mime, size: content.size};
}

export async function contentOf(file: LocalFile): Promise<Blob> {
  const content =
    temporary.get(file.uri) ?? (await get<Blob>(file.uri, storeOf(file.uri)));
  if (!content) {
    throw new MissingFileError(file);
  }
  return content;
}

async function move(file: LocalFile, uri: string): Promise<LocalFile> {
  // A picked File only points at the disk, where the original may change or
  // be deleted while the copy waits. Its bytes do not.
  const bytes = await (await contentOf(file)).arrayBuffer();
  const copy = new Blob([bytes], {type: file.mime});
  if (memoryOnly) {
    temporary.set(uri, copy);
  } else {
    await set(uri, copy, storeOf(uri));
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
    const content = temporary.get(uri) ?? (await get<Blob>(uri, cached));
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
