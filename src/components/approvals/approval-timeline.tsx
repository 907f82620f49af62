import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ApprovalStep} from '../../../contract/approvals.ts';
import {useDirectory} from '../../store/session';
import {space} from '../../styles';
import {useAppTheme, type Tone} from '../../themes';
import {Icon} from '../icon';
import {Linked} from '../linked-text';
import {Muted, Text} from '../text';
import {useFormat} from '../../hooks/use-format';
import {statusLooks} from './request-status-chip';

interface StopProps {
  tone: Tone;
  icon: string;
  title: string;
  caption: string;
  note?: string | null;
  isLast: boolean;
}

function Stop({
  tone,
  icon,
  title,
  caption,
  note,
  isLast,
}: StopProps): ReactNode {
  const {colors, tones} = useAppTheme();
  return (
    <View role="listitem" style={styles.stop}>
      <View style={styles.track}>
        <View style={[styles.dot, {backgroundColor: tones[tone].fill}]}>
          <Icon source={icon} size={18} color={tones[tone].text} />
        </View>
        {isLast ? null : (
          <View style={[styles.line, {backgroundColor: colors.outline}]} />
        )}
      </View>
      <View style={[styles.texts, !isLast && styles.spaced]}>
        <Text variant="titleSmall">{title}</Text>
        {caption ? <Muted>{caption}</Muted> : null}
        {note ? (
          <Text selectable variant="bodyMedium">
            <Linked text={note} />
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const notReached = {
  upcoming: {tone: 'neutral', icon: 'dots-horizontal'},
  skipped: {tone: 'neutral', icon: 'minus'},
} as const;

function StepStop({
  step,
  isLast,
}: {
  step: ApprovalStep;
  isLast: boolean;
}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {nameOf} = useDirectory();
  const {state, decision, approver_id, decided_by, decided_at} = step;
  const isUnreached = state === 'upcoming' || state === 'skipped';
  const isAutomatic = step.kind === 'automatic';
  const who = (): string => {
    if (decided_by && decided_by !== approver_id) {
      const [name, principal] = [nameOf(decided_by), nameOf(approver_id)];
      return t('approvals.timeline.decidedFor', {name, principal});
    }
    return isAutomatic
      ? t('approvals.timeline.automatic')
      : nameOf(approver_id) || t('approvals.links.admin');
  };
  return (
    <Stop
      {...(isUnreached ? notReached[state] : statusLooks[decision])}
      title={t('approvals.timeline.step', {
        order: step.order,
        state: t(`approvals.timeline.${isUnreached ? state : decision}`),
      })}
      caption={[who(), decided_at && format.dateTime(decided_at)]
        .filter(Boolean)
        .join(' · ')}
      note={
        isAutomatic && decision === 'approved'
          ? t('approvals.timeline.nobodyElse')
          : step.reason
      }
      isLast={isLast}
    />
  );
}

interface Props {
  steps: ApprovalStep[];
  /** Adds a first entry for when the request was made. */
  requestedAt?: string;
}

/** Where a request stands along its chain, with every round of a task. */
export function ApprovalTimeline({steps, requestedAt}: Props): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const isRecorded = steps[0]?.round !== 1;
  return (
    <View role="list" aria-label={t('approvals.timeline.title')}>
      {requestedAt ? (
        <Stop
          tone="info"
          icon="send-outline"
          title={t(
            isRecorded
              ? 'approvals.timeline.recorded'
              : 'approvals.timeline.requested',
          )}
          caption={format.dateTime(requestedAt)}
          isLast={steps.length === 0}
        />
      ) : null}
      {steps.map((step, index) => (
        <Fragment key={step.id}>
          {step.round > 1 && step.order === 1 ? (
            <Stop
              tone="info"
              icon="replay"
              title={t(
                step.subject_type === 'leave'
                  ? 'approvals.timeline.changeAsked'
                  : 'approvals.timeline.sentAgain',
              )}
              caption={
                step.subject_type === 'leave'
                  ? ''
                  : t('approvals.timeline.round', {round: step.round})
              }
              isLast={false}
            />
          ) : null}
          <StepStop step={step} isLast={index === steps.length - 1} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stop: {flexDirection: 'row', gap: space.md},
  track: {alignItems: 'center'},
  dot: {
    width: 32,
    height: 32,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: {flex: 1, width: 1, marginVertical: 2},
  texts: {flex: 1, gap: 2},
  spaced: {paddingBottom: space.lg},
});
