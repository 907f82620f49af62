import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {LeaveDetail} from '../../../contract/leave.ts';
import {useAttachments} from '../../store/attachments';
import {useMembership} from '../../store/session';
import {AttachmentList} from '../files/attachment-list';
import {Notice} from '../notice';

interface Props {
  leave: LeaveDetail;
  /** Only what is there, with no buttons. */
  strip?: boolean;
}

export function LeaveDocuments({leave, strip}: Props): ReactNode {
  const {t} = useTranslation();
  const owner = {owner_type: 'leave', owner_id: leave.id} as const;
  const {loading, error, stored, queued} = useAttachments(owner);
  const isAdmin = useMembership().roles.includes('admin');
  const isLive = leave.status === 'pending' || leave.status === 'approved';
  const hasNone = !loading && !error && stored.length + queued.length === 0;
  const access = isAdmin ? 'manage' : 'attach';
  return (
    <>
      {leave.needs_document && isLive && hasNone ? (
        <Notice tone="warning" text={t('leave.document.missing')} />
      ) : null}
      <AttachmentList
        owner={owner}
        strip={strip}
        access={leave.may_attach && !strip ? access : 'read'}
      />
    </>
  );
}
