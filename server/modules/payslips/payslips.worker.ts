import {serveTasks} from '../../platform/workers/serve-tasks.ts';
import {drawReceipts} from './draw-receipts.ts';
import {checkPayslip, joinParts} from './reading/one-payslip.ts';
import {splitUpload} from './reading/split-upload.ts';

const tasks = {splitUpload, checkPayslip, joinParts, drawReceipts};

export type PdfTasks = typeof tasks;

serveTasks(tasks);
