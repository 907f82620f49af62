import {useEffect, useState} from 'react';
import type {Endpoint} from '../../../contract/endpoint.ts';
import {type LocalFile, localFiles} from '../../services/local-file';
import {type ApiError, toApiError, useDownload} from '../../store/api';
import {useOnline} from '../../store/connection';

export interface DownloadedFile {
  file?: LocalFile;
  error?: ApiError;
  refresh(): void;
}

/** Downloads a file by id, and deletes it when the component goes. */
export function useDownloadedFile(
  endpoint: Endpoint,
  id: string | undefined,
): DownloadedFile {
  const download = useDownload();
  const online = useOnline();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<Omit<DownloadedFile, 'refresh'>>({});
  const refresh = (): void => setAttempt(count => count + 1);

  useEffect(() => {
    if (!id) {
      return;
    }
    const closing = new AbortController();
    const {signal} = closing;
    const fetching = download(endpoint, {id}, {signal}).then(
      file => ({file}),
      (error: unknown) => ({file: undefined, error: toApiError(error)}),
    );
    void fetching.then(outcome => signal.aborted || setResult(outcome));
    return () => {
      closing.abort();
      setResult({});
      void fetching.then(({file}) => file && localFiles.remove(file));
    };
  }, [download, endpoint, id, attempt]);

  const [wasOnline, setWasOnline] = useState(online);
  if (online !== wasOnline) {
    setWasOnline(online);
    if (online && result.error?.kind === 'offline') {
      refresh();
    }
  }

  return {...result, refresh};
}
