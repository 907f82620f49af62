import {hourly} from '../jobs.ts';
import type {Module} from '../module.ts';
import {deliverMail, forgetFailedMail} from './deliver-mail.ts';

export const mailModule: Module = {
  jobs: [
    {name: 'deliver mail', everyMs: 1000, run: deliverMail},
    {name: 'forget failed mail', everyMs: hourly, run: forgetFailedMail},
  ],
};
