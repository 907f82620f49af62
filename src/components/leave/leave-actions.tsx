import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {leaveApi, type LeaveDetail} from '../../../contract/leave.ts';
import {useWrite} from '../../store/api';
import {useMembership} from '../../store/session';
import {Button} from '../button';
import {ReasonDialog} from '../reason-dialog';
import {AskToCancel} from './ask-to-cancel';
import {ShortenDialog} from './shorten-dialog';

/** Cancelling with a reason and shortening, as far as the reader may. */
export function LeaveActions({leave}: {leave: LeaveDetail}): ReactNode {
  const {t} = useTranslation();
  const [cancel] = useWrite(leaveApi.cancel);
  const [dialog, setDialog] = useState<'cancel' | 'shorten'>();
  const isMine = useMembership().id === leave.membership_id;
  const {id, status, may_cancel, may_shorten} = leave;
  const close = (): void => setDialog(undefined);
  if (isMine && status === 'pending') {
    return null;
  }
  if (isMine && status === 'approved' && !may_cancel) {
    return <AskToCancel leave={leave} />;
  }
  return (
    <>
      {may_shorten ? (
        <Button mode="outlined" onPress={() => setDialog('shorten')}>
          {t('leave.shorten.title')}
        </Button>
      ) : null}
      {may_cancel ? (
        <Button danger mode="outlined" onPress={() => setDialog('cancel')}>
          {t('leave.cancel.title')}
        </Button>
      ) : null}
      {dialog === 'shorten' && (
        <ShortenDialog leave={leave} onDismiss={close} />
      )}
      {dialog === 'cancel' && (
        <ReasonDialog
          danger
          title={t('leave.cancel.title')}
          message={t(
            leave.health
              ? 'leave.cancel.healthMessage'
              : 'leave.cancel.message',
          )}
          confirmLabel={t('leave.cancel.confirm')}
          onConfirm={reason => cancel({id, reason})}
          onDismiss={close}
        />
      )}
    </>
  );
}
