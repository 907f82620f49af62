import {ownEntries} from '../outbox/outbox.delivery';
import {type Receipt, receiptsTable} from '../outbox/outbox.entry';
import type {Stored} from '../tables/tables.reducer';
import {keyOf, readRows, rowKeys} from '../tables/tables.storage';

/** More rows than this would hold up the first frame. */
const mostAtOnce = 500;

/**
 * The rows that an organisation opens with: all of them, or of many only those
 * that the user changed lately, so that no frame shows a change undone.
 */
export function openingRows(orgId: string): Stored {
  const keys = rowKeys(orgId);
  if (keys.length <= mostAtOnce) {
    return {rows: readRows(keys), partial: false};
  }
  const receipts = readRows(rowKeys(orgId, receiptsTable));
  const changed = receipts
    .map(({row}) => (row as Receipt).entry)
    .concat(ownEntries())
    .flatMap(({table, record}) =>
      table ? keyOf({orgId, table, id: record}) : [],
    );
  return {rows: [...receipts, ...readRows(changed)], partial: true};
}
