import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {addDays, addMonths} from '../../../contract/dates.ts';
import {payslipBatchApi} from '../../../contract/payslip-batches.ts';
import {payslipLimits} from '../../../contract/payslips.ts';
import {useGo} from '../../navigation/go';
import {localFiles, type LocalFile} from '../../services/local-file';
import {toApiError, useWrite} from '../../store/api';
import {Select} from '../form';
import {Notice} from '../notice';
import {useFormat} from '../../hooks/use-format';
import {DropZone} from './drop-zone';
import {Meter} from '../meter';

/** Until the 20th, the payroll at hand is usually last month's. */
const daysInArrears = 20;
const monthsOffered = 61;
/** A long time limit, because the server stores every file before it answers. */
const timeoutMs = 600_000;

export function MonthUpload(): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const go = useGo();
  const today = format.today();
  const [period, setPeriod] = useState(
    addDays(today, -daysInArrears).slice(0, 7),
  );
  const [sent, setSent] = useState(0);
  const [failure, setFailure] = useState<string>();
  const [send, {busy}] = useWrite(payslipBatchApi.upload);
  const options = Array.from({length: monthsOffered}, (_, ago) => {
    const value = addMonths(today, 1 - ago).slice(0, 7);
    return {value, label: format.month(value)};
  });
  const upload = async (files: LocalFile[]): Promise<void> => {
    setFailure(undefined);
    setSent(0);
    await send({period}, {files, onProgress: setSent, timeoutMs}).then(
      ({id}) => go.to('AdminPayslipUpload', {id}),
      (error: unknown) => setFailure(toApiError(error).message),
    );
    await Promise.all(files.map(localFiles.remove));
  };
  return (
    <>
      <Select
        label={t('peopleAdmin.months.period')}
        options={options}
        value={period}
        disabled={busy}
        onChange={value => setPeriod(value ?? period)}
      />
      {failure ? <Notice tone="danger" text={failure} /> : null}
      {busy ? (
        <Meter
          label={t('peopleAdmin.months.sending', {
            percent: Math.round(sent * 100),
          })}
          fraction={sent}
        />
      ) : (
        <DropZone
          title={t('peopleAdmin.months.dropTitle', {
            month: format.month(period),
          })}
          hint={t('peopleAdmin.months.dropHint')}
          button={t('peopleAdmin.months.choose')}
          types={['.pdf', '.zip']}
          maxBytes={payslipLimits.uploadBytes}
          onFiles={upload}
        />
      )}
    </>
  );
}
