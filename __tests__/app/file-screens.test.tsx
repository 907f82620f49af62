import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {saveDocuments} from '@react-native-documents/picker';
import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import Share from 'react-native-share';
import {Provider} from 'react-redux';
import {attachmentApi} from '../../contract/attachments.ts';
import {AttachButtons} from '../../src/components/files/attach-buttons';
import {FileContent} from '../../src/components/files/file-content';
import {useDownloadedFile} from '../../src/components/files/use-downloaded-file';
import {FeedbackProvider} from '../../src/context/feedback';
import {chooseLanguage} from '../../src/context/language';
import {ThemeProvider} from '../../src/context/theme';
import {store} from '../../src/store';
import {adoptFile} from '../../src/services/local-file';
import {fileSharing} from '../../src/services/share-file';
import {disk, filesOnDisk, wipeDisk} from './support/phone-disk';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./support/phone-disk').fsModule,
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  ...jest.requireActual(
    '../../node_modules/@react-native-documents/picker/src/errors',
  ),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('../../src/store/session', () => ({
  useMembership: () => ({time_zone: 'Europe/Istanbul'}),
}));
jest.mock('../../src/store/connection', () => ({useOnline: () => true}));
const mockDownload = jest.fn();
jest.mock('../../src/store/api', () => ({
  ...jest.requireActual('../../src/services/api-error'),
  useDownload: () => mockDownload,
}));

function written(bytes: number) {
  const path = join(disk, 'incoming');
  writeFileSync(path, Buffer.alloc(bytes));
  return `file://${encodeURI(path)}`;
}

const payslip = () =>
  adoptFile(written(3), {name: 'Bordro.pdf', mime: 'application/pdf'});

function show(element) {
  chooseLanguage('en');
  render(
    <Provider store={store}>
      <ThemeProvider>
        <FeedbackProvider>{element}</FeedbackProvider>
      </ThemeProvider>
    </Provider>,
  );
}

const press = async name => {
  const button = await screen.findByRole('button', {name});
  await act(async () => void fireEvent.press(button));
};

beforeEach(() => mkdirSync(disk, {recursive: true}));
afterEach(wipeDisk);

test('a denied camera leads to the system settings', async () => {
  jest.mocked(request).mockResolvedValueOnce('blocked');
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  show(<AttachButtons onFiles={jest.fn()} />);
  await press('Camera');
  expect(screen.getByText('The camera is not allowed')).toBeTruthy();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
});

test('a photo that is too large is named, and goes no further', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [{uri: written(2049), fileName: 'plan.jpg'}],
  });
  const onFiles = jest.fn();
  show(<AttachButtons maxBytes={2048} onFiles={onFiles} />);
  await press('Gallery');
  await screen.findByText('plan.jpg was not added: it is larger than 2 KB.');
  expect(onFiles).not.toHaveBeenCalled();
});

test('a PDF is shown from the disk, with pages, zoom and its problems', async () => {
  const save = {icon: 'download-outline', label: 'Save', onPress: jest.fn()};
  show(<FileContent file={await payslip()} save={save} />);
  const pdf = await waitFor(() => screen.UNSAFE_getByType('Pdf' as never));
  expect(pdf.props.source.uri).toMatch(/^file:\/\/.*\/Bordro\.pdf$/);
  expect(pdf.props.trustAllCerts).toBe(false);
  act(() => pdf.props.onPageChanged(2, 3));
  expect(screen.getByText('Page 2 of 3')).toBeTruthy();
  await press('Zoom in');
  expect(pdf.props.scale).toBe(1.5);
  act(() =>
    pdf.props.onError(new Error('Password required or incorrect password.')),
  );
  expect(screen.getByText('This PDF is locked with a password')).toBeTruthy();
});

test.each(['after', 'before'])(
  'a download is deleted when its screen closes %s it arrives',
  async when => {
    const file = await payslip();
    let arrive;
    mockDownload.mockReturnValue(new Promise(resolve => (arrive = resolve)));
    const {result, unmount} = renderHook(() =>
      useDownloadedFile(attachmentApi.file, 'id'),
    );
    if (when === 'after') {
      await act(async () => arrive(file));
      expect(result.current.file).toBe(file);
    }
    expect(filesOnDisk()).toEqual(['Bordro.pdf']);
    unmount();
    arrive(file);
    await waitFor(() => expect(filesOnDisk()).toEqual([]));
  },
);

test('backing out of sharing or saving is no failure, a failed write is', async () => {
  const file = await payslip();
  await fileSharing.share(file);
  expect(Share.open).toHaveBeenCalledWith({
    url: expect.stringContaining('/caches/'),
    type: 'application/pdf',
    failOnCancel: false,
  });
  jest
    .mocked(saveDocuments)
    .mockRejectedValueOnce({code: 'OPERATION_CANCELED'})
    .mockResolvedValueOnce([{uri: '', name: null, error: 'No room'}]);
  await fileSharing.save(file);
  await expect(fileSharing.save(file)).rejects.toThrow('No room');
});
