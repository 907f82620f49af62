import type {ReactNode} from 'react';
import {payslipApi} from '../../../contract/payslips.ts';
import {FileViewer} from '../../components/files/file-viewer';
import {useDownloadedFile} from '../../components/files/use-downloaded-file';
import {usePutAway} from '../../components/files/use-put-away';
import {useFormat} from '../../components/use-format';
import {useRead} from '../../store/api';

export default function PayslipViewer({id}: {id: string}): ReactNode {
  const format = useFormat();
  const {data, error, refresh} = useRead(payslipApi.get, {id});
  // A payslip that is withdrawn while it is open leaves the screen too.
  const withdrawn = error?.kind === 'missing';
  const putAway = usePutAway();
  const download = useDownloadedFile(
    payslipApi.pdf,
    withdrawn || putAway ? undefined : id,
  );
  return (
    <FileViewer
      title={data && format.month(data.period)}
      download={withdrawn ? {error, refresh} : download}
    />
  );
}
