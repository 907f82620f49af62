import {useEffect, useRef, useState} from 'react';
import {type LocalFile, localFiles} from '../../services/local-file';

/** The outbox makes new objects of the same files whenever it changes. */
export function useSameFile<File extends LocalFile | undefined>(
  file: File,
): File {
  const same = useRef(file);
  if (same.current?.uri !== file?.uri) {
    same.current = file;
  }
  return same.current;
}

/** An address that shows the file for as long as the component is mounted. */
export function useDisplayedUri(
  source: LocalFile | undefined,
): string | undefined {
  const file = useSameFile(source);
  const [shown, setShown] = useState<{file: LocalFile; uri: string}>();

  useEffect(() => {
    if (!file) {
      return;
    }
    let isWanted = true;
    // A queued file can be delivered, and so deleted, before it is drawn.
    const displayed = localFiles.display(file).catch(() => undefined);
    void displayed.then(result => {
      if (result && isWanted) {
        setShown({file, uri: result.uri});
      }
    });
    return () => {
      isWanted = false;
      void displayed.then(result => result?.release());
    };
  }, [file]);

  return shown && shown.file === file ? shown.uri : undefined;
}
