import {useEffect, useState} from 'react';
import {type LocalFile, localFiles} from '../../services/local-file';

/** An address that shows the file for as long as the component is mounted. */
export function useDisplayedUri(
  file: LocalFile | undefined,
): string | undefined {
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
