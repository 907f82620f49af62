import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PendingApproval} from '../../../contract/approvals.ts';
import {useGo} from '../../navigation/go';
import {useDirectory, useMembership} from '../../store/session';
import {cornerRadius, layout, space} from '../../styles';
import {useAppTheme} from '../../themes';
import {Avatar} from '../avatar';
import {IconButton} from '../button';
import {Icon} from '../icon';
import {Muted, Text} from '../text';
import {Touchable} from '../touchable';
import {useFormat} from '../../hooks/use-format';
import {LeaveOutlookLine} from './leave-outlook';
import {useDecide} from './use-decide';
import {useSummaryText} from './use-summary-text';

interface Props {
  approval: PendingApproval;
  /** While several are being chosen, the row is a check box. */
  selection?: {checked: boolean; toggle: () => void};
  /** Three short lines, without how long it has waited. */
  compact?: boolean;
}

interface ApproveProps {
  id: string;
  label: string;
  onApproved: () => void;
}

function ApproveButton({id, label, onApproved}: ApproveProps): ReactNode {
  const [decide, busy] = useDecide(onApproved);
  return (
    <IconButton
      icon="check"
      label={label}
      mode="filled"
      loading={busy}
      style={styles.approve}
      onPress={() => decide(id, {decision: 'approved'})}
    />
  );
}

/** Who asks for what and when. It opens the request, or approves in one tap. */
export function PendingApprovalRow({
  approval,
  selection,
  compact,
}: Props): ReactNode {
  const {id, approver_id, requester_name: name} = approval;
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const format = useFormat();
  const go = useGo();
  const me = useMembership().id;
  const {nameOf, leavers} = useDirectory();
  const {what, when} = useSummaryText()(approval.summary);
  // Hides the row as soon as the server confirms, before the list is fetched again.
  const [approvedId, setApprovedId] = useState<string>();
  if (approvedId === id) {
    return null;
  }
  const caption = [
    leavers.has(approval.requester_id) && t('leaving.hasLeft'),
    compact ? when : format.ago(approval.requested_at),
    approver_id &&
      approver_id !== me &&
      t('approvals.onBehalf', {name: nameOf(approver_id)}),
  ].filter(Boolean);
  const box = selection?.checked ? 'checkbox-marked' : 'checkbox-blank-outline';
  return (
    <View style={[styles.card, {backgroundColor: colors.surfaceVariant}]}>
      <Touchable
        role={selection ? 'checkbox' : 'button'}
        aria-checked={selection?.checked}
        style={styles.pressable}
        onPress={
          selection?.toggle ??
          (() => go.to('ApprovalDetail', {id: approval.subject_id}))
        }>
        <View style={[styles.content, compact && styles.compact]}>
          <Avatar name={name} />
          <View style={layout.fill}>
            <Text variant="titleMedium" style={{color: colors.primary}}>
              {name}
            </Text>
            <Text variant="bodyMedium">{what}</Text>
            {when && !compact ? <Text variant="bodyMedium">{when}</Text> : null}
            {caption.length > 0 ? <Muted>{caption.join(' · ')}</Muted> : null}
            {approval.outlook && (
              <LeaveOutlookLine outlook={approval.outlook} />
            )}
          </View>
          {selection ? (
            <Icon source={box} size={24} color={colors.primary} />
          ) : null}
        </View>
      </Touchable>
      {selection ? null : (
        <ApproveButton
          key={id}
          id={id}
          onApproved={() => setApprovedId(id)}
          label={t('approvals.approveOne', {name, what})}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: cornerRadius,
  },
  pressable: {flex: 1, borderRadius: cornerRadius},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
  compact: {paddingVertical: space.sm},
  approve: {marginRight: space.md},
});
