import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  isExplained,
  maxReasonLength,
  type Verdict,
} from '../../../contract/approvals.ts';
import {useOnline} from '../../store/connection';
import {layout} from '../../styles';
import {Button} from '../button';
import {TextBox, useLeaveGuard} from '../form';
import {Notice} from '../notice';
import {useDecide} from './use-decide';

export function DecisionBar({stepId}: {stepId: string}): ReactNode {
  const {t} = useTranslation();
  const online = useOnline();
  const [reason, setReason] = useState('');
  const [sending, setSending] = useState<Verdict['decision']>();
  const [decide, busy] = useDecide(() => setReason(''));
  const canReject = isExplained({decision: 'rejected', reason});
  useLeaveGuard(canReject);
  const send = (decision: Verdict['decision']): void => {
    setSending(decision);
    decide(stepId, {decision, reason});
  };
  return (
    <>
      {online ? null : (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          text={t('approvals.needsConnection')}
        />
      )}
      <TextBox
        label={t('approvals.reason')}
        maxLength={maxReasonLength}
        value={reason}
        onChangeText={setReason}
      />
      <View style={layout.row}>
        <Button
          danger
          mode="outlined"
          style={layout.fill}
          disabled={!canReject || busy}
          busy={busy && sending === 'rejected'}
          onPress={() => send('rejected')}>
          {t('approvals.reject')}
        </Button>
        <Button
          mode="contained"
          style={layout.fill}
          disabled={busy}
          busy={busy && sending === 'approved'}
          onPress={() => send('approved')}>
          {t('approvals.approve')}
        </Button>
      </View>
    </>
  );
}
