import {payslipBatchApi} from '../../../contract/payslip-batches.ts';
import {payslipApi} from '../../../contract/payslips.ts';
import {
  edit,
  heavyRead,
  read,
  staged,
  write,
} from '../../platform/http/routes.ts';
import {hourly} from '../../platform/jobs.ts';
import type {Module} from '../../platform/module.ts';
import {printUnreachable, publishBatch} from './batch-publishing.ts';
import {resumeBatches} from './batch-reader.ts';
import {
  describeBatch,
  listMissing,
  listParts,
  loadPart,
} from './batches.queries.ts';
import {
  assignPart,
  confirmSuggestions,
  continuePages,
  discardBatch,
  discardOldBatches,
  startBatch,
  viewPart,
} from './batches.service.ts';
import {
  listMonths,
  listOwnPayslips,
  showOwnPayslip,
} from './payslips.queries.ts';
import {
  openPayslip,
  publishOne,
  withdrawMonth,
  withdrawPayslip,
} from './payslips.service.ts';
import {receiptsFile} from './receipts-file.ts';
import {listMemberReceipts, listReceipts} from './receipts.queries.ts';
import {acknowledge, remind} from './receipts.service.ts';
import {unseal} from './seals.ts';

export const payslipsModule: Module = {
  routes: [
    read(payslipApi.list, listOwnPayslips),
    read(payslipApi.get, showOwnPayslip),
    read(payslipApi.pdf, openPayslip),
    staged(payslipApi.acknowledge, acknowledge),
    write(payslipApi.unseal, unseal),
    read(payslipApi.months, listMonths),
    read(payslipApi.receipts, listReceipts),
    read(payslipApi.memberReceipts, listMemberReceipts),
    heavyRead(payslipApi.receiptsFile, receiptsFile),
    write(payslipApi.remind, remind),
    staged(payslipApi.publish, publishOne),
    write(payslipApi.withdraw, withdrawPayslip),
    write(payslipApi.withdrawMonth, withdrawMonth),
    staged(payslipBatchApi.upload, startBatch),
    read(payslipBatchApi.get, describeBatch),
    read(payslipBatchApi.parts, listParts),
    read(payslipBatchApi.missing, listMissing),
    read(payslipBatchApi.partPdf, viewPart),
    heavyRead(payslipBatchApi.printout, printUnreachable),
    write(payslipBatchApi.confirmSuggestions, confirmSuggestions),
    edit(payslipBatchApi.assign, {
      current: async (tx, {id}) => ({
        ...(await loadPart(tx, id)),
        merge: undefined,
      }),
      save: assignPart,
    }),
    write(payslipBatchApi.continuePages, continuePages),
    staged(payslipBatchApi.publish, publishBatch),
    write(payslipBatchApi.discard, discardBatch),
  ],
  jobs: [
    {name: 'resume payslip uploads', everyMs: 15_000, run: resumeBatches},
    {
      name: 'discard old payslip uploads',
      everyMs: hourly,
      run: discardOldBatches,
    },
  ],
};
