import type {Module} from '../module.ts';
import {deliverMail} from './deliver-mail.ts';

export const mailModule: Module = {
  jobs: [{name: 'deliver mail', everyMs: 1000, run: deliverMail}],
};
