import type {Attachment} from '../../../contract/attachments.ts';

let last: {memberId: string; attachments: Attachment[]} | undefined;

/**
 * Passes a record's list of files to the viewer, so that it works offline. A
 * route carries only ids, and the list may not be cached by itself.
 */
export const openedFrom = {
  set(memberId: string, attachments: Attachment[]): void {
    last = {memberId, attachments};
  },
  get(memberId: string, ownerId: string | undefined): Attachment[] {
    return last?.memberId === memberId
      ? last.attachments.filter(each => each.owner_id === ownerId)
      : [];
  },
};
