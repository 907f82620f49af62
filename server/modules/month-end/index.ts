import {monthEndApi} from '../../../contract/month-end.ts';
import {heavyRead, read} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {loadMonth, totalsOf} from './month-end.queries.ts';
import {exportMonth} from './month-end.sheets.ts';

export const monthEndModule: Module = {
  routes: [
    read(monthEndApi.overview, async (context, {period}) =>
      totalsOf(await loadMonth(context, period)),
    ),
    heavyRead(monthEndApi.file, exportMonth),
  ],
};
