import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {RequestRecord} from '../../../contract/approvals.ts';
import {useConfirm} from '../../context/feedback';
import {useDirectory, useMembership} from '../../store/session';
import {Button} from '../button';
import {Card} from '../card';
import {useAction} from '../../hooks/use-action';
import {ApprovalTimeline} from './approval-timeline';
import {RequestStatusChip} from './request-status-chip';

interface Props {
  request: RequestRecord;
  /** Whether its owner could still withdraw it. */
  cancellable: boolean;
  cancel: (key: {id: string}) => Promise<unknown>;
  /** The facts. */
  children: ReactNode;
  /** Further cards, below the timeline. */
  more?: ReactNode;
}

/** The page of a leave, overtime or vehicle request. */
export function RequestDetail({
  request,
  cancellable,
  cancel,
  children,
  more,
}: Props): ReactNode {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {nameOf} = useDirectory();
  const isMine = useMembership().id === request.membership_id;
  const [withdraw, busy] = useAction(async () => {
    const sure = await confirm({
      title: t('approvals.withdraw.title'),
      message: t('approvals.withdraw.message'),
      confirmLabel: t('approvals.withdraw.confirm'),
      danger: true,
    });
    if (sure) {
      await cancel({id: request.id});
    }
  });
  return (
    <>
      <Card
        title={nameOf(request.membership_id)}
        at={request.created_at}
        right={<RequestStatusChip status={request.status} />}>
        {children}
      </Card>
      <Card title={t('approvals.timeline.title')}>
        <ApprovalTimeline
          steps={request.steps}
          requestedAt={request.created_at}
        />
      </Card>
      {more}
      {isMine && cancellable ? (
        <Button danger mode="outlined" busy={busy} onPress={() => withdraw()}>
          {t('approvals.withdraw.action')}
        </Button>
      ) : null}
    </>
  );
}
