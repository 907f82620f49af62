import {noSeries} from '../../../contract/tasks-series.ts';
import type {Row} from './rows';

/** By table, the fields that rows stored by an earlier release lack. */
const newerFields: Record<string, object> = {
  tasks: {...noSeries, checklist: [], labels: [], number: null},
};

/** Lets a stored row be shown offline, before the server has sent it again. */
export function withNewerFields<Item extends Row>(
  table: string,
  row: Item,
): Item {
  const fields = newerFields[table];
  return fields && Object.keys(fields).some(name => !(name in row))
    ? {...fields, ...row}
    : row;
}
