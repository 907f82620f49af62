import type {ReactNode} from 'react';
import {leaveApi} from '../../../contract/leave.ts';
import {FileViewer} from '../../components/files/file-viewer';
import {useDownloadedFile} from '../../components/files/use-downloaded-file';

export default function LeavePrint({id}: {id: string}): ReactNode {
  return <FileViewer download={useDownloadedFile(leaveApi.form, id)} />;
}
