import fs from 'node:fs';
import {dirname, join} from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {maxAttachmentBytes} from '../../contract/attachments.ts';
import {localFiles, MissingFileError} from '../../src/services/local-file';
import {pickFiles} from '../../src/services/pickers';
import {disk, filesOnDisk, fsModule, wipeDisk} from './support/phone-disk';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./support/phone-disk').fsModule,
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  ...jest.requireActual(
    '../../node_modules/@react-native-documents/picker/src/errors',
  ),
  types: {},
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

let copies = 0;

/** A file as a picker leaves it in the cache. */
function copyOf(size: number) {
  const path = join(fsModule.CachesDirectoryPath, `copy-${copies++}`, 'picked');
  fs.mkdirSync(dirname(path), {recursive: true});
  fs.writeFileSync(path, '');
  fs.truncateSync(path, size);
  return pathToFileURL(path).href;
}

/** The second copy that Android's gallery picker makes, and never hands over. */
function leavePickerCopy() {
  fs.mkdirSync(fsModule.CachesDirectoryPath, {recursive: true});
  const name = `rn_image_picker_lib_temp_${copies++}.jpg`;
  fs.writeFileSync(join(fsModule.CachesDirectoryPath, name), 'photo');
}

/** `actualSize` is what a copy turns out to hold; without it copying fails. */
function offerDocuments(...documents) {
  jest.mocked(pick).mockResolvedValue(
    documents.map((document, index) => ({
      uri: `content://documents/${index}`,
      name: null,
      type: null,
      size: null,
      ...document,
    })),
  );
  jest.mocked(keepLocalCopy).mockImplementation(async ({files: [{uri}]}) => {
    const {actualSize} = documents[Number(uri.split('/').pop())];
    return actualSize === undefined
      ? [{status: 'error', sourceUri: uri, copyError: 'Gone'}]
      : [{status: 'success', sourceUri: uri, localUri: copyOf(actualSize)}];
  });
}

async function pickDocuments(...documents) {
  offerDocuments(...documents);
  const result = await pickFiles('files');
  if (result.outcome !== 'picked') {
    throw new Error(result.outcome);
  }
  return result;
}

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
  for (const name of fs.readdirSync(disk)) {
    fs.rmSync(join(disk, name), {recursive: true});
  }
});

afterAll(wipeDisk);

describe('the camera and the gallery', () => {
  test.each([
    ['blocked', 'denied'],
    ['denied', 'denied'],
    ['unavailable', 'unavailable'],
  ] as const)('a camera that iOS calls %s is %s', async (status, outcome) => {
    jest.mocked(request).mockResolvedValueOnce(status);
    expect(await pickFiles('camera')).toEqual({outcome});
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test('Android opens its camera app without asking', async () => {
    Platform.OS = 'android';
    jest.mocked(launchCamera).mockResolvedValue({didCancel: true});
    expect(await pickFiles('camera')).toEqual({outcome: 'cancelled'});
    expect(request).not.toHaveBeenCalled();
  });

  test.each([
    [{didCancel: true}, 'cancelled'],
    [{errorCode: 'permission'}, 'denied'],
    [{errorCode: 'others'}, 'unavailable'],
  ] as const)('the reply %j means %s', async (reply, outcome) => {
    jest.mocked(launchImageLibrary).mockResolvedValue(reply);
    expect(await pickFiles('gallery')).toEqual({outcome});
  });

  test("Android's own copy of a gallery photo is deleted at once", async () => {
    leavePickerCopy();
    jest.mocked(launchImageLibrary).mockResolvedValue({
      assets: [{uri: copyOf(10), fileName: 'pump.jpg'}],
    });
    await pickFiles('gallery');
    expect(filesOnDisk()).toEqual(['pump.jpg']);
  });

  test('photos keep a name of their own, or are named by the time', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({
      assets: [
        {uri: copyOf(10), fileName: 'Arıza.png', type: 'image/png'},
        {
          uri: copyOf(20),
          fileName: '5F0C2B1E-7A44-4E0B-9C55-0D6B1E0A9F11.jpg',
          type: 'image/jpg',
        },
        {uri: copyOf(30)},
        {fileName: 'in the cloud.jpg'},
      ],
    });
    const byTime = expect.stringMatching(/^\d{4}-\d\d-\d\d [\d.]{8}\.jpg$/);
    expect(await pickFiles('gallery')).toMatchObject({
      files: [
        {name: 'Arıza.png', mime: 'image/png', size: 10},
        {name: byTime, mime: 'image/jpeg', size: 20},
        {name: byTime, mime: 'image/jpeg', size: 30},
      ],
      refused: [{name: 'in the cloud.jpg', reason: 'unreadable'}],
    });
  });
});

describe('the file picker', () => {
  test.each([
    ['OPERATION_CANCELED', 'cancelled'],
    ['UNABLE_TO_OPEN_FILE_TYPE', 'unavailable'],
  ])('%s means %s', async (code, outcome) => {
    jest.mocked(pick).mockRejectedValue(Object.assign(new Error(), {code}));
    expect(await pickFiles('files')).toEqual({outcome});
  });

  test('a file with no name, size or type is measured and named', async () => {
    const {files} = await pickDocuments({actualSize: 7});
    expect(files).toMatchObject([
      {name: expect.stringMatching(/^\d{4}-/), size: 7},
    ]);
    expect(files[0].mime).toBe('application/octet-stream');
  });

  test('a file said to be over 25 MB is not even copied', async () => {
    const {refused} = await pickDocuments({
      name: 'film.mp4',
      size: maxAttachmentBytes + 1,
    });
    expect(refused).toEqual([{name: 'film.mp4', reason: 'too_large'}]);
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test("iOS's own copy of such a file is deleted", async () => {
    await pickDocuments({uri: copyOf(1), size: maxAttachmentBytes + 1});
    expect(filesOnDisk()).toEqual([]);
  });

  test('bad files are refused one by one and leave nothing behind', async () => {
    const {files, refused} = await pickDocuments(
      {name: 'unsized.zip', actualSize: maxAttachmentBytes + 1},
      {name: 'understated.zip', size: 5, actualSize: maxAttachmentBytes + 1},
      {name: 'exactly.zip', actualSize: maxAttachmentBytes},
      {name: 'gone.pdf'},
      {name: 'blank.txt', actualSize: 0},
    );
    expect(files.map(file => file.name)).toEqual(['exactly.zip']);
    expect(refused.map(file => file.reason)).toEqual([
      'too_large',
      'too_large',
      'unreadable',
      'empty',
    ]);
    expect(filesOnDisk()).toEqual(['exactly.zip']);
  });

  test.each(['../../up.txt', '..', '%41 #1?.pdf', `${'ğ'.repeat(250)}.pdf`])(
    'the name %s is kept and its file can be found',
    async name => {
      const {files} = await pickDocuments({name, actualSize: 3});
      const kept = await localFiles.keep(files[0]);
      const path = fileURLToPath((await localFiles.display(kept)).uri);
      expect(kept.name).toBe(name);
      expect(dirname(dirname(path))).toBe(
        join(fsModule.DocumentDirectoryPath, 'files/kept'),
      );
      expect(fs.statSync(path).size).toBe(3);
    },
  );
});

describe('files on the phone', () => {
  async function oneOfEachLifetime() {
    const {files} = await pickDocuments(
      ...['kept.pdf', 'cached.jpg', 'payslip.pdf'].map(name => ({
        name,
        actualSize: 3,
      })),
    );
    leavePickerCopy();
    await localFiles.cache('picture', files[1]);
    return localFiles.keep(files[0]);
  }

  test('signing out leaves only what waits to be sent', async () => {
    await oneOfEachLifetime();
    await localFiles.removeUnkept();
    expect(filesOnDisk()).toEqual(['kept.pdf']);
  });

  test('a launch deletes the temporary files of the run before', async () => {
    await oneOfEachLifetime();
    jest.doMock('@dr.pogodin/react-native-fs', () => fsModule);
    await jest.isolateModulesAsync(() =>
      require('../../src/services/local-file').localFiles.removeLeftovers(),
    );
    expect(filesOnDisk()).toEqual(['cached.jpg', 'kept.pdf']);
  });

  test('a kept file is found after iOS has moved the app', async () => {
    const kept = await oneOfEachLifetime();
    fs.renameSync(join(disk, 'documents'), join(disk, 'moved'));
    fsModule.DocumentDirectoryPath = join(disk, 'moved');
    const form = {append: jest.fn()};
    await localFiles.appendTo(form as never, kept);
    const [, part] = form.append.mock.calls[0];
    expect(fs.statSync(fileURLToPath(part.uri)).size).toBe(3);
  });

  test('a file that is gone is not mistaken for a network fault', async () => {
    const kept = await oneOfEachLifetime();
    await localFiles.remove(kept);
    await expect(localFiles.appendTo(new FormData(), kept)).rejects.toThrow(
      MissingFileError,
    );
  });
});
