import type {ReactNode} from 'react';
import {payslipBatchApi} from '../../../contract/payslip-batches.ts';
import {FileViewer} from '../../components/files/file-viewer';
import {useDownloadedFile} from '../../components/files/use-downloaded-file';

export default function PayslipPart({id}: {id: string}): ReactNode {
  return (
    <FileViewer download={useDownloadedFile(payslipBatchApi.partPdf, id)} />
  );
}
