import {promises as fs, existsSync, mkdtempSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const plain = (path: string) => path.replace(/^file:\/\//, '');

/** The part of react-native-fs that the app uses, on a real temporary folder. */
export function createDisk() {
  // The space and the Turkish letter must survive being put in an address.
  const root = mkdtempSync(join(tmpdir(), 'phone ş-'));
  return {
    root,
    CachesDirectoryPath: join(root, 'first/caches'),
    DocumentDirectoryPath: join(root, 'first/documents'),
    exists: async path => existsSync(plain(path)),
    mkdir: path => fs.mkdir(plain(path), {recursive: true}),
    moveFile: (from, to) => fs.rename(plain(from), plain(to)),
    stat: path => fs.stat(plain(path)),
    unlink: path => fs.rm(plain(path), {recursive: true}),
    writeFile: (path, text, encoding) =>
      fs.writeFile(plain(path), text, encoding),
  };
}
