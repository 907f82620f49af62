import type {Endpoint, InputOf} from '../../../contract/endpoint.ts';
import {localFiles} from '../../services/local-file';
import {fileSharing} from '../../services/share-file';
import {useDownload} from '../../store/api';
import {useAction} from '../../hooks/use-action';

/** A large export is made before its first byte is sent. */
const timeoutMs = 300_000;

/** Saves an endpoint's file reply where the user chooses, and keeps no copy. */
export function useSaveReply<E extends Endpoint>(
  endpoint: E,
): [save: (input: InputOf<E>) => Promise<void>, busy: boolean] {
  const download = useDownload();
  return useAction(async (input: InputOf<E>) => {
    const file = await download(endpoint, input, {timeoutMs});
    await fileSharing.save(file).finally(() => localFiles.remove(file));
  });
}
