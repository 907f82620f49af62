import type {ReactNode} from 'react';
import {payslipApi} from '../../../contract/payslips.ts';
import {FileViewer} from '../../components/files/file-viewer';
import {useDownloadedFile} from '../../components/files/use-downloaded-file';
import {useHasLeftApp} from '../../components/files/use-has-left-app';
import {ReceiptBar} from '../../components/payslips/receipt-bar';
import {SealedPayslip} from '../../components/payslips/sealed-payslip';
import {
  useHiddenFromPictures,
  useOpenedCopy,
} from '../../components/payslips/use-on-android';
import {Screen} from '../../components/screen';
import {useFormat} from '../../hooks/use-format';
import {useRead} from '../../store/api';

export default function PayslipViewer({id}: {id: string}): ReactNode {
  const format = useFormat();
  const {data, error, refresh} = useRead(payslipApi.get, {id});
  // A payslip that is withdrawn while it is open leaves the screen too.
  const withdrawn = error?.kind === 'missing';
  const hasLeftApp = useHasLeftApp();
  const download = useDownloadedFile(
    payslipApi.pdf,
    withdrawn || hasLeftApp || data?.seal_code ? undefined : id,
  );
  const opened = useOpenedCopy(download.file);
  useHiddenFromPictures();
  if (data?.seal_code && !withdrawn) {
    return (
      <Screen title={format.month(data.period)}>
        <SealedPayslip code={data.seal_code} />
      </Screen>
    );
  }
  return (
    <FileViewer
      title={data && format.month(data.period)}
      footer={
        data && !withdrawn && (opened ?? download.file) ? (
          <ReceiptBar payslip={data} />
        ) : undefined
      }
      opened={withdrawn ? undefined : opened}
      download={withdrawn ? {error, refresh} : download}
    />
  );
}
