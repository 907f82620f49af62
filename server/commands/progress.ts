import type {OnProgress, Totals} from './backup-file/format.ts';

export function describeTotals({rows, files}: Totals): string {
  return `${rows} rows and ${files} files`;
}

/** Prints a line at most every two seconds. */
export function progressPrinter(): OnProgress {
  let last = Date.now();
  return totals => {
    if (Date.now() - last >= 2000) {
      last = Date.now();
      console.error(`${describeTotals(totals)} so far`);
    }
  };
}
