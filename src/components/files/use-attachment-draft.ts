import {useCallback, useEffect, useRef, useState} from 'react';
import type {AttachmentOwner} from '../../../contract/attachments.ts';
import {useDraft, wasLeftByUser} from '../../hooks/use-draft';
import {type LocalFile, localFiles} from '../../services/local-file';
import {useAppDispatch} from '../../store';
import {enqueueAttachments} from '../../store/attachments';

export interface AttachmentDraft {
  files: LocalFile[];
  add(files: LocalFile[]): void;
  remove(file: LocalFile): void;
  /** Queues the files and empties the draft. Resolves to the attachments' ids. */
  attachTo(owner: AttachmentOwner, needs?: string[]): Promise<string[]>;
}

/** Files for a record that does not exist yet. Those never attached are deleted. */
export function useAttachmentDraft(): AttachmentDraft {
  const dispatch = useAppDispatch();
  const [files, setFiles] = useState<LocalFile[]>([]);
  // The files to delete when the screen closes. One that is being queued is not
  // among them.
  const unclaimed = useRef(new Set<LocalFile>()).current;
  useEffect(
    () => () => {
      if (wasLeftByUser()) {
        unclaimed.forEach(file => void localFiles.remove(file));
      }
    },
    [unclaimed],
  );

  const add = useCallback(
    (added: LocalFile[]) => {
      added.forEach(file => unclaimed.add(file));
      setFiles([...unclaimed]);
    },
    [unclaimed],
  );
  useDraft('files', files.length > 0 ? files : undefined, add);

  return {
    files,
    add,
    remove(file) {
      unclaimed.delete(file);
      setFiles([...unclaimed]);
      void localFiles.remove(file);
    },
    async attachTo(owner, needs) {
      const claimed = [...unclaimed];
      unclaimed.clear();
      const ids: string[] = [];
      try {
        for (const file of claimed) {
          ids.push(
            ...(await dispatch(
              enqueueAttachments({owner, files: [file], needs}),
            )),
          );
        }
      } finally {
        add(claimed.slice(ids.length));
      }
      return ids;
    },
  };
}
