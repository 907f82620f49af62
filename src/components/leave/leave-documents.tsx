import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {LeaveDetail} from '../../../contract/leave.ts';
import {useAttachments} from '../../store/attachments';
import {useMembership} from '../../store/session';
import {AttachmentList} from '../files/attachment-list';
import {Notice} from '../notice';
import {Muted} from '../text';

interface Props {
  leave: LeaveDetail;
  /** Only what is there, with no buttons. */
  strip?: boolean;
}

function MissingDocument({leave}: Props): ReactNode {
  const {t} = useTranslation();
  const isLive = leave.status === 'pending' || leave.status === 'approved';
  return leave.needs_document && isLive ? (
    <Notice tone="warning" text={t('leave.document.missing')} />
  ) : null;
}

/** For an approver of health leave, who learns only whether there is a document. */
function PrivateDocuments({leave}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      {leave.has_document ? (
        <Notice tone="success" text={t('leave.document.attached')} />
      ) : (
        <MissingDocument leave={leave} />
      )}
      <Muted>{t('leave.document.private')}</Muted>
    </>
  );
}

function ReadableDocuments({leave, strip}: Props): ReactNode {
  const owner = {owner_type: 'leave', owner_id: leave.id} as const;
  const {loading, error, stored, queued} = useAttachments(owner);
  const isAdmin = useMembership().roles.includes('admin');
  const hasNone = !loading && !error && stored.length + queued.length === 0;
  const access = isAdmin ? 'manage' : 'attach';
  return (
    <>
      {hasNone ? <MissingDocument leave={leave} /> : null}
      <AttachmentList
        owner={owner}
        strip={strip}
        access={leave.may_attach && !strip ? access : 'read'}
      />
    </>
  );
}

export function LeaveDocuments(props: Props): ReactNode {
  return props.leave.may_read_documents ? (
    <ReadableDocuments {...props} />
  ) : (
    <PrivateDocuments {...props} />
  );
}
