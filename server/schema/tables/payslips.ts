import type {Phrase} from '../../../contract/language.ts';
import type {
  BatchPart,
  PayslipBatch,
} from '../../../contract/payslip-batches.ts';
import type {KeptReceipt, Payslip} from '../../../contract/payslips.ts';

export interface PayslipRow extends Omit<Payslip, 'seal_code'> {
  org_id: string;
  /** Kept for the record, and shown to no later account. */
  account_deleted: boolean;
  pdf_path: string;
  sha256: string | null;
  wording: string | null;
  reminded_at: string | null;
}

/** A payslip's receipt, whether the payslip stands or has been replaced or withdrawn. */
export type ReceiptRow = KeptReceipt &
  Pick<PayslipRow, 'org_id' | 'membership_id' | 'account_deleted'>;

export interface BatchRow extends Pick<
  PayslipBatch,
  'id' | 'period' | 'status' | 'progress' | 'revision'
> {
  org_id: string;
  failure: Phrase | null;
  /** The run that is reading it. Another may take over after `claimed_until`. */
  reader_id: string | null;
  claimed_until: string;
  attempts: number;
  created_at: string;
}

interface InBatch {
  org_id: string;
  batch_id: string;
}

export interface PartRow extends Omit<BatchPart, 'obstacle'>, InBatch {
  /** The part before it, for a page that could be that one's continuation. */
  follows_id: string | null;
  printed_period: string | null;
  pdf_path: string | null;
  sha256: string | null;
  size_bytes: number;
}

export interface PayslipsTables {
  payslips: PayslipRow;
  earlier_receipts: ReceiptRow;
  payslip_batches: BatchRow;
  payslip_sources: InBatch & {id: string; name: string; storage_path: string};
  payslip_parts: PartRow;
}
