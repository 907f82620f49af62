import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  mayOverrule,
  type Cancelling,
  type PlainRequest,
} from '../../../contract/approvals.ts';
import {useDirectory, useMembership} from '../../store/session';
import {Button} from '../button';
import {Card} from '../card';
import {ReasonDialog} from '../reason-dialog';
import {Text} from '../text';
import {useFormat} from '../../hooks/use-format';

interface Props {
  request: PlainRequest;
  /** Whether its owner could still withdraw it, which needs no reason. */
  withdrawable: boolean;
  cancel: (input: Cancelling) => Promise<unknown>;
}

/** Lets an approver or HR cancel with a reason, and afterwards shows it. */
export function Overrule({request, withdrawable, cancel}: Props): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {nameOf} = useDirectory();
  const me = useMembership();
  const [asking, setAsking] = useState(false);
  const {id, cancellation} = request;
  if (cancellation) {
    return (
      <Card
        title={t('approvals.status.cancelled')}
        subtitle={`${nameOf(cancellation.actor_id)} · ${format.dateTime(cancellation.at)}`}>
        <Text variant="bodyMedium">{cancellation.reason}</Text>
      </Card>
    );
  }
  const isMine = me.id === request.membership_id;
  if ((isMine && withdrawable) || !mayOverrule(request, me)) {
    return null;
  }
  return (
    <>
      <Button danger mode="outlined" onPress={() => setAsking(true)}>
        {t('approvals.overrule.action')}
      </Button>
      {asking && (
        <ReasonDialog
          danger
          title={t('approvals.overrule.action')}
          message={t('approvals.overrule.message')}
          confirmLabel={t('approvals.overrule.action')}
          onConfirm={reason => cancel({id, reason})}
          onDismiss={() => setAsking(false)}
        />
      )}
    </>
  );
}
