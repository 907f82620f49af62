import {mkdirSync, mkdtempSync, readdirSync, writeFileSync} from 'node:fs';
import * as fs from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {Platform} from 'react-native';
import appSettings from '../../../app.json';

// The space and the Turkish letter must survive being put in an address.
export const disk = mkdtempSync(join(tmpdir(), 'phone ş-'));
const plain = path => path.replace(/^file:\/\//, '');

/** Stands in for react-native-fs, on a real folder. */
export const fsModule = {
  DocumentDirectoryPath: join(disk, 'documents'),
  CachesDirectoryPath: join(disk, 'caches'),
  pathForGroup: async group => join(disk, group),
  exists: path => fs.stat(plain(path)).then(Boolean, () => false),
  mkdir: path => fs.mkdir(plain(path), {recursive: true}),
  moveFile: (from, to) => fs.rename(plain(from), plain(to)),
  copyFile: (from, to) => fs.copyFile(plain(from), plain(to)),
  readdir: path => fs.readdir(plain(path)),
  readFile: path => fs.readFile(plain(path), 'utf8'),
  writeFile: (path, text, encoding) =>
    fs.writeFile(plain(path), text, encoding),
  stat: path => fs.stat(plain(path)),
  unlink: path => fs.rm(plain(path), {recursive: true}),
};

export const wipeDisk = () => fs.rm(disk, {recursive: true, force: true});

export const filesOnDisk = () =>
  readdirSync(disk, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(entry => entry.name)
    .sort();

let shareCount = 0;

/** Writes what ShareActivity.kt or ShareInbox.swift writes for a share. */
export function receiveShare({text = '', files = []}) {
  const id = `${1_700_000_000_000 + ++shareCount}-share`;
  const container =
    Platform.OS === 'ios' ? appSettings.ios_app_group : 'documents';
  const folder = join(disk, container, 'shares', id);
  mkdirSync(folder, {recursive: true});
  files.forEach(({content}, index) =>
    writeFileSync(join(folder, `${index}`), content),
  );
  const labels = files.map(({name, mime}) => ({name, mime}));
  writeFileSync(
    join(folder, 'share.json'),
    JSON.stringify({text, files: labels}),
  );
  return {id, folder};
}
