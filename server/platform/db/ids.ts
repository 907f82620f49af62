import {v7} from 'uuid';

/** Ids rise with time, so new rows share index pages and sort by age. */
export function newId(): string {
  return v7();
}
