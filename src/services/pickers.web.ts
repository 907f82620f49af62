import {unknownMime} from './local-file.types';
import {holdBlob} from './local-file.web';
import {
  type Picked,
  type PickFiles,
  type PickOptions,
  sizeProblem,
  sortPicked,
} from './pickers.types';

/** Checks files that were chosen, dropped or pasted. */
export function takeFiles(files: FileList, options: PickOptions): Picked {
  const count = options.multiple === false ? 1 : files.length;
  return sortPicked(
    Array.from(files)
      .slice(0, count)
      .map(file => {
        const {name} = file;
        const reason = sizeProblem(file.size, options);
        return reason
          ? {name, reason}
          : holdBlob(file, {name, mime: file.type || unknownMime});
      }),
  );
}

export const pickFiles: PickFiles = (source, options = {}) =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    input.multiple = source !== 'camera' && options.multiple !== false;
    input.accept =
      source === 'files' ? (options.types?.join(',') ?? '') : 'image/*';
    if (source === 'camera') {
      input.setAttribute('capture', 'environment');
    }
    const finish = (): void => {
      input.remove();
      resolve(
        input.files?.length
          ? takeFiles(input.files, options)
          : {outcome: 'cancelled'},
      );
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari sends no events to an input that is outside the page.
    document.body.append(input);
    input.click();
  });

/** A page that the browser reloads does not get the camera's photo. */
export const recoverPhoto = async (): Promise<undefined> => undefined;
