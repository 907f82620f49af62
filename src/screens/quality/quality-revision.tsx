import type {ReactNode} from 'react';
import {revisionApi} from '../../../contract/quality.ts';
import {FileViewer} from '../../components/files/file-viewer';
import {useDownloadedFile} from '../../components/files/use-downloaded-file';

export default function QualityRevision({id}: {id: string}): ReactNode {
  const download = useDownloadedFile(revisionApi.pdf, id);
  return <FileViewer title={download.file?.name} download={download} />;
}
