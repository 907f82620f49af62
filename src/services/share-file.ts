import {
  errorCodes,
  isErrorWithCode,
  saveDocuments,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import {inCache, localFiles} from './local-file';
import type {FileSharing} from './share-file.types';

let handOvers = 0;

/** Whether a share sheet or a save dialog has yet to read its file. */
export function isHandingOver(): boolean {
  return handOvers > 0;
}

async function handOver<Result>(dialog: Promise<Result>): Promise<Result> {
  handOvers += 1;
  try {
    return await dialog;
  } finally {
    handOvers -= 1;
  }
}

export const fileSharing: FileSharing = {
  canShare: () => true,

  async share(file) {
    const {uri} = await localFiles.display(await inCache(file));
    await handOver(
      Share.open({url: uri, type: file.mime, failOnCancel: false}),
    );
  },

  async save(file) {
    const {uri} = await localFiles.display(file);
    try {
      const [saved] = await handOver(
        saveDocuments({
          sourceUris: [uri],
          fileName: file.name,
          mimeType: file.mime,
          copy: true,
        }),
      );
      if (saved.error) {
        throw new Error(saved.error);
      }
    } catch (error) {
      if (
        !isErrorWithCode(error) ||
        error.code !== errorCodes.OPERATION_CANCELED
      ) {
        throw error;
      }
    }
  },
};
