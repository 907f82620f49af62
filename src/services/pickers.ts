import {stat, unlink} from '@dr.pogodin/react-native-fs';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types as pickerTypes,
} from '@react-native-documents/picker';
import moment from 'moment';
import {Platform} from 'react-native';
import {
  type Asset,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import {
  adoptFile,
  type LocalFile,
  localFiles,
  pickerCopies,
  removePickerCopies,
} from './local-file';
import {type FileLabel, unknownMime} from './local-file.types';
import {
  type Picked,
  type PickFiles,
  type PickOptions,
  type PickResult,
  type RefusedFile,
  sizeProblem,
  sortPicked,
} from './pickers.types';

// Sharp enough to read a rating plate, small enough for a weak signal. These
// also make the picker turn HEIC into JPEG.
const photoOptions: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 3072,
  maxHeight: 3072,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

function nameByTime(mime: string): string {
  const stamp = moment().format('YYYY-MM-DD HH.mm.ss');
  const subtype = /^\w+\/([a-z]{3,4})$/.exec(mime)?.[1];
  return subtype ? `${stamp}.${subtype.replace('jpeg', 'jpg')}` : stamp;
}

/** Measures the copy, since a picker's own figure can be missing or stale. */
async function take(
  address: string | undefined,
  label: FileLabel,
  options: PickOptions,
): Promise<LocalFile | RefusedFile> {
  const file =
    address && (await adoptFile(address, label).catch(() => undefined));
  if (!file) {
    return {name: label.name, reason: 'unreadable'};
  }
  const reason = sizeProblem(file.size, options);
  if (reason) {
    await localFiles.remove(file);
    return {name: label.name, reason};
  }
  return file;
}

function photoLabel({type, fileName}: Asset): FileLabel {
  const mime = type?.replace('image/jpg', 'image/jpeg') ?? 'image/jpeg';
  // The picker names its own copies by UUID, which tells a reader nothing.
  const isMeaningful = fileName && !/[\da-f]{8}-[\da-f]{4}-/i.test(fileName);
  return {mime, name: isMeaningful ? fileName : nameByTime(mime)};
}

async function takePhotos(
  {didCancel, errorCode, assets = []}: ImagePickerResponse,
  options: PickOptions,
): Promise<PickResult> {
  if (errorCode) {
    return {outcome: errorCode === 'permission' ? 'denied' : 'unavailable'};
  }
  if (didCancel) {
    return {outcome: 'cancelled'};
  }
  return sortPicked(
    await Promise.all(
      assets.map(asset => take(asset.uri, photoLabel(asset), options)),
    ),
  );
}

async function fromCamera(options: PickOptions): Promise<PickResult> {
  // The picker never reports a denial on iOS. On Android the camera app takes
  // the photo, which needs no permission of ours.
  if (Platform.OS === 'ios') {
    const permission = await request(PERMISSIONS.IOS.CAMERA);
    if (permission !== RESULTS.GRANTED) {
      const isAbsent = permission === RESULTS.UNAVAILABLE;
      return {outcome: isAbsent ? 'unavailable' : 'denied'};
    }
  }
  // `recoverPhoto` must find no older photo.
  await removePickerCopies();
  return takePhotos(await launchCamera(photoOptions), options);
}

/**
 * Android may kill the app while the camera is open. The picker then forgets the
 * photo, but the camera has written it to the empty file that the picker made.
 */
export async function recoverPhoto(
  options: PickOptions,
): Promise<Picked | undefined> {
  for (const path of await pickerCopies()) {
    if ((await stat(path)).size > 0) {
      return sortPicked([await take(encodeURI(path), photoLabel({}), options)]);
    }
  }
  return undefined;
}

async function fromGallery(options: PickOptions): Promise<PickResult> {
  const selectionLimit = options.multiple === false ? 1 : 0;
  const response = await launchImageLibrary({...photoOptions, selectionLimit});
  return takePhotos(response, options).finally(removePickerCopies);
}

async function takeDocument(
  {uri, name, type, size}: DocumentPickerResponse,
  options: PickOptions,
): Promise<LocalFile | RefusedFile> {
  const mime = type || unknownMime;
  const label = {mime, name: name || nameByTime(mime)};
  if (size && sizeProblem(size, options)) {
    if (Platform.OS === 'ios') {
      // iOS has already copied the file into the app's temporary folder.
      await unlink(decodeURIComponent(uri)).catch(() => undefined);
    }
    return {name: label.name, reason: 'too_large'};
  }
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    return {name: label.name, reason: 'unreadable'};
  }
  const result = await take(copy.localUri, label, options);
  const copyFolder = copy.localUri.replace(/\/picked$/, '');
  await unlink(decodeURIComponent(copyFolder)).catch(() => undefined);
  return result;
}

/** iOS filters by its own identifiers, Android by media type. */
function pickerType(mime: string): string {
  if (mime === 'application/pdf') {
    return pickerTypes.pdf;
  }
  return mime.startsWith('image/') ? pickerTypes.images : pickerTypes.allFiles;
}

async function fromFiles(options: PickOptions): Promise<PickResult> {
  const documents = await pick({
    allowMultiSelection: options.multiple !== false,
    type: options.types?.map(pickerType),
  });
  return sortPicked(
    await Promise.all(documents.map(each => takeDocument(each, options))),
  );
}

const pickers = {camera: fromCamera, gallery: fromGallery, files: fromFiles};

export const pickFiles: PickFiles = async (source, options = {}) => {
  try {
    return await pickers[source](options);
  } catch (error) {
    const wasClosed =
      isErrorWithCode(error) &&
      (error.code === errorCodes.OPERATION_CANCELED ||
        error.code === errorCodes.IN_PROGRESS);
    return {outcome: wasClosed ? 'cancelled' : 'unavailable'};
  }
};
