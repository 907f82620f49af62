import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {v4 as uuid} from 'uuid';
import {drafts} from './drafts';
import {cameraDraft} from './drafts.types';
import {
  type FileLabel,
  type LocalFile,
  type LocalFiles,
  MissingFileError,
} from './local-file.types';

export {type LocalFile, MissingFileError} from './local-file.types';

// A uri is "kind/folder/name", relative because iOS moves the app's
// container at every update. The folder lets the file keep its own name,
// which is what other apps see when it is shared.
function pathOf(uri: string): string {
  const root = uri.startsWith('kept/')
    ? DocumentDirectoryPath
    : CachesDirectoryPath;
  return `${root}/files/${uri}`;
}

function folderOf(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}

function addressOf(file: LocalFile): string {
  const parts = pathOf(file.uri).split('/');
  return `file://${parts.map(encodeURIComponent).join('/')}`;
}

function nameOnDisk({name, mime}: FileLabel): string {
  // 60 characters stay within a file system's 255 bytes.
  const safe = Array.from(name.replace(/[/\\:*?"<>|%#\s]+/g, ' ').trim())
    .slice(-60)
    .join('');
  // iOS looks for a ".png" when an image's name has no extension.
  return /.\.\w+$/.test(safe)
    ? safe
    : `${safe}.${/^\w+\/(\w+)$/.exec(mime)?.[1] ?? 'bin'}`;
}

async function removeFolder(uri: string): Promise<void> {
  await unlink(pathOf(uri)).catch(() => undefined);
}

/** The files that Android's image picker has made in the cache. */
export async function pickerCopies(): Promise<string[]> {
  const names = await readdir(CachesDirectoryPath).catch(() => []);
  return names
    .filter(name => name.startsWith('rn_image_picker_lib_temp_'))
    .map(name => `${CachesDirectoryPath}/${name}`);
}

/**
 * Android's image picker copies each gallery photo into the cache twice, and
 * hands over only one of the copies. The other still holds its position.
 */
export async function removePickerCopies(): Promise<void> {
  await Promise.allSettled((await pickerCopies()).map(path => unlink(path)));
}

async function removeUnlessInDraft(): Promise<void> {
  const names = await readdir(pathOf('temporary')).catch(() => []);
  await Promise.all(
    names
      .map(name => `temporary/${name}`)
      .filter(folder => !drafts.mention(folder))
      .map(removeFolder),
  );
}

let leftoversRemoved: Promise<void> | undefined;

function removeLeftovers(): Promise<void> {
  leftoversRemoved ??= removeUnlessInDraft();
  return leftoversRemoved;
}

async function create(
  folder: string,
  label: FileLabel,
  write: (path: string) => Promise<void>,
): Promise<LocalFile> {
  await removeLeftovers();
  const uri = `${folder}/${nameOnDisk(label)}`;
  await mkdir(pathOf(folder), {NSURLIsExcludedFromBackupKey: true});
  await write(pathOf(uri));
  const {size} = await stat(pathOf(uri));
  return {uri, name: label.name, mime: label.mime, size};
}

async function move(file: LocalFile, folder: string): Promise<LocalFile> {
  const moved = await create(folder, file, path =>
    moveFile(pathOf(file.uri), path),
  );
  await removeFolder(folderOf(file.uri));
  return moved;
}

function toBase64(content: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(content);
  });
}

/** Takes over a `file://` copy that a picker or another app handed to us. */
export function adoptFile(
  address: string,
  label: FileLabel,
): Promise<LocalFile> {
  return create(`temporary/${uuid()}`, label, path =>
    moveFile(decodeURIComponent(address), path),
  );
}

/** The share library lets other apps read the cache only, where no kept file is. */
export async function inCache(file: LocalFile): Promise<LocalFile> {
  return file.uri.startsWith('kept/')
    ? create(`temporary/${uuid()}`, file, path =>
        copyFile(pathOf(file.uri), path),
      )
    : file;
}

export const localFiles: LocalFiles = {
  saveDownload: (content, label) =>
    create(`temporary/${uuid()}`, label, async path =>
      writeFile(path, await toBase64(content), 'base64'),
    ),

  keep: async file =>
    file.uri.startsWith('kept/') ? file : move(file, `kept/${uuid()}`),

  async cache(key, file) {
    await removeFolder(`cached/${key}`);
    return move(file, `cached/${key}`);
  },

  async findCached(key, label) {
    const uri = `cached/${key}/${nameOnDisk(label)}`;
    const found = await stat(pathOf(uri)).catch(() => undefined);
    return found && {uri, name: label.name, mime: label.mime, size: found.size};
  },

  async appendTo(form, file) {
    // React Native would report a missing file as a network failure.
    if (!(await exists(pathOf(file.uri)))) {
      throw new MissingFileError(file);
    }
    form.append('file', {
      uri: addressOf(file),
      name: file.name,
      type: file.mime,
    });
  },

  display: async file => ({uri: addressOf(file), release: () => undefined}),

  remove: file => removeFolder(folderOf(file.uri)),

  async removeLeftovers() {
    await removeLeftovers();
    if (!drafts.mention(cameraDraft)) {
      await removePickerCopies();
    }
  },

  async removeUnkept() {
    await Promise.all([
      removeFolder('temporary'),
      removeFolder('cached'),
      removePickerCopies(),
    ]);
  },
};
