import {drawPayslip, type Payee} from '../../server/demo/draw-payslip.ts';
import {newPdf} from '../../server/platform/pdf-document.ts';

/** The one PDF that a payroll program prints: a fictional page for each person. */
export async function payrollPdf(
  people: Payee[],
  period: string,
): Promise<Buffer> {
  const {document, font} = await newPdf();
  for (const person of people) {
    drawPayslip(document, font, {
      employer: 'Örnek Sanayi A.Ş.',
      period,
      person,
    });
  }
  return Buffer.from(await document.save({objectsPerTick: Infinity}));
}
