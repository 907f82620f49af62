import type {Attachment} from '../../../contract/attachments.ts';

let last: {memberId: string; attachments: Attachment[]} | undefined;

/**
 * A route carries only ids, and a list that came inside its owner's reply is
 * in no cache of its own. This lends it to the viewer, which may be offline.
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
