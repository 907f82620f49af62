import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {maxAttachmentBytes} from '../../../contract/attachments.ts';
import {localFiles} from '../../services/local-file';
import {sizeProblem} from '../../services/pickers.types';
import {shareInbox} from '../../services/shared-content';
import type {SharedContent} from '../../services/shared-content.types';
import {useFormat} from '../../hooks/use-format';

export interface Shared extends SharedContent {
  /** Why something that was shared is not among the files. */
  problems: string[];
}

/** Takes a share from the inbox, without the files that could not be attached. */
export function useSharedContent(
  shareId: string | undefined,
  onShared: (shared: Shared) => void,
): void {
  const {t} = useTranslation();
  const limit = useFormat().bytes(maxAttachmentBytes);
  const receive = (content: SharedContent): void => {
    const shared: Shared = {text: content.text, files: [], problems: []};
    for (const file of content.files) {
      const problem = sizeProblem(file.size, {});
      if (problem) {
        const {name} = file;
        shared.problems.push(t(`files.refused.${problem}`, {name, limit}));
        void localFiles.remove(file);
      } else {
        shared.files.push(file);
      }
    }
    onShared(shared);
  };
  const fail = (): void =>
    onShared({text: '', files: [], problems: [t('tasks.quick.shareFailed')]});
  const latest = useRef({receive, fail});
  latest.current = {receive, fail};
  useEffect(() => {
    if (shareId) {
      shareInbox.take(shareId).then(
        content => content && latest.current.receive(content),
        () => latest.current.fail(),
      );
    }
  }, [shareId]);
}
