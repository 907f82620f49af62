import {maxPendingListed, monthEndApi} from '../../../contract/month-end.ts';
import {heavyRead, read, write} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {exportMonth} from './export-month.ts';
import {pendingIn} from './month-end.queries.ts';
import {showOverview} from './month-lines.ts';
import {markSent, showSending, unmarkSent} from './sending.ts';

export const monthEndModule: Module = {
  routes: [
    read(monthEndApi.overview, showOverview),
    read(monthEndApi.pending, async (context, scope) => ({
      items: (await pendingIn(context, scope)).slice(0, maxPendingListed),
    })),
    heavyRead(monthEndApi.file, exportMonth),
    heavyRead(monthEndApi.sending, showSending),
    write(monthEndApi.markSent, markSent),
    write(monthEndApi.unmarkSent, unmarkSent),
  ],
};
