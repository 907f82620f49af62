import {cpSync, existsSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {AppState, Linking, Platform} from 'react-native';
import {localFiles} from '../../src/services/local-file';
import {shareInbox} from '../../src/services/shared-content';
import {receiveShare, wipeDisk} from './support/phone-disk';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./support/phone-disk').fsModule,
);

const photo = {name: 'Arıza şeması.jpg', mime: 'image/jpeg', content: 'photo'};
const report = {
  name: '../../rapor.pdf',
  mime: 'application/pdf',
  content: 'report',
};

const fire = (source, event) => source.addEventListener.mock.lastCall[1](event);
const comeToFront = () => fire(AppState, 'active');
const openLink = url => fire(Linking, {url});

function watch() {
  const ids = [];
  return {ids, stop: shareInbox.watch(id => ids.push(id))};
}

async function contentOf(file) {
  const {uri} = await localFiles.display(file);
  return readFileSync(fileURLToPath(uri), 'utf8');
}

describe.each(['android', 'ios'])('sharing into the app on %s', platform => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));
  afterEach(wipeDisk);

  test('shares from before the launch are announced, oldest first', async () => {
    const shares = [receiveShare({text: 'a'}), receiveShare({text: 'b'})];
    const ids = [];
    await new Promise(done =>
      shareInbox.watch(id => ids.push(id) === 2 && done()),
    );
    expect(ids).toEqual(shares.map(({id}) => id));
  });

  test('a share to the running app is announced once', async () => {
    const {ids} = watch();
    await comeToFront();
    expect(ids).toEqual([]);
    const {id} = receiveShare({text: 'https://demo.example/a?b=1'});
    await Promise.all([openLink('hrtaskapproval://shared'), comeToFront()]);
    expect(ids).toEqual([id]);
  });

  test('a share waits until it is taken, and is taken once', async () => {
    const {id, folder} = receiveShare({text: 'Vanayı değiştir'});
    const earlier = watch();
    earlier.stop();
    const later = watch();
    await comeToFront();
    expect([earlier.ids, later.ids]).toEqual([[], [id]]);
    const results = await Promise.all([
      shareInbox.take(id),
      shareInbox.take(id),
    ]);
    expect(results.filter(Boolean)).toEqual([
      {text: 'Vanayı değiştir', files: []},
    ]);
    expect(existsSync(folder)).toBe(false);
  });

  test('files keep their order, names, types and content', async () => {
    const {id} = receiveShare({files: [photo, report]});
    const {files} = await shareInbox.take(id);
    expect(files).toMatchObject([
      {name: photo.name, mime: photo.mime, size: 5},
      {name: report.name, mime: report.mime, size: 6},
    ]);
    expect(await Promise.all(files.map(contentOf))).toEqual([
      'photo',
      'report',
    ]);
  });

  test('a link or an id cannot name anything outside the inbox', async () => {
    const {id, folder} = receiveShare({files: [report]});
    const outside = join(folder, '../../private');
    cpSync(folder, outside, {recursive: true});
    const {ids} = watch();
    await openLink(`hrtaskapproval://shared?id=../private&file=${outside}/0`);
    expect(ids).toEqual([id]);
    expect(await shareInbox.take('../private')).toBeUndefined();
    expect(existsSync(join(outside, '0'))).toBe(true);
  });

  test('a damaged share is reported, and does not come back', async () => {
    const {id, folder} = receiveShare({text: 'a'});
    writeFileSync(join(folder, 'share.json'), '{"te');
    await expect(shareInbox.take(id)).rejects.toThrow(/JSON/);
    expect(existsSync(folder)).toBe(false);
  });
});
