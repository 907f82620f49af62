import type {payslips as english} from '../en/payslips';

export const payslips: typeof english = {
  screens: {},
};
