import {useEffect, useState} from 'react';
import {Platform} from 'react-native';
import {useInFront} from '../../hooks/use-in-front';
import {androidSystem} from '../../services/android-system';
import type {LocalFile} from '../../services/local-file';

/** Android stores its picture for the recent apps on disk. */
export function useHiddenFromPictures(): void {
  const inFront = useInFront();
  useEffect(() => {
    if (!inFront) {
      return undefined;
    }
    androidSystem()?.hideFromPictures(true);
    return () => androidSystem()?.hideFromPictures(false);
  }, [inFront]);
}

/**
 * The first copy that was shown. Android's PDF view keeps reading it after its
 * deletion, so a switch of app need not close the view, which can crash.
 */
export function useOpenedCopy(file?: LocalFile): LocalFile | undefined {
  const [opened, setOpened] = useState<LocalFile>();
  // A covered view lets go of its file, and opens one again on return.
  const wanted =
    useInFront() && Platform.OS === 'android' ? (opened ?? file) : undefined;
  if (wanted !== opened) {
    setOpened(wanted);
  }
  return wanted;
}
