import type {ReactNode} from 'react';
import type {LocalFile} from '../../services/local-file';
import type {Actions} from '../action-menu';
import {NotLoaded} from '../loaded';
import {Screen} from '../screen';
import {FileContent} from './file-content';
import type {DownloadedFile} from './use-downloaded-file';
import {useSharingActions} from './use-file-actions';
import {type Steps, ViewerBar} from './viewer-bar';

interface Props {
  download: DownloadedFile;
  title?: string;
  subtitle?: string;
  menu?: Actions;
  footer?: ReactNode;
  /** The other files of the same record. */
  siblings?: Steps;
  /** A smaller picture to show until the file is here, or when offline. */
  standIn?: LocalFile;
  /** An earlier copy of the file that is already open, and stays on screen. */
  opened?: LocalFile;
}

const noFile: LocalFile = {uri: '', name: '', mime: '', size: 0};

/** A whole screen for one file: a PDF or a picture with zoom, share and save. */
export function FileViewer({
  download,
  siblings,
  standIn,
  opened,
  ...header
}: Props): ReactNode {
  const {file, error, refresh} = download;
  const {share, save} = useSharingActions(file ?? noFile, () => file ?? noFile);
  const shown =
    opened ??
    file ??
    (!error || error.kind === 'offline' ? standIn : undefined);
  return (
    <Screen {...header} wide scroll={false} actions={file && [share, save]}>
      {shown ? (
        <FileContent file={shown} save={save} siblings={siblings} />
      ) : (
        <>
          <NotLoaded error={error} refresh={refresh} />
          <ViewerBar files={siblings} />
        </>
      )}
    </Screen>
  );
}
