import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {SubjectType} from '../../../contract/approvals.ts';
import type {Home} from '../../../contract/home.ts';
import {useGo} from '../../navigation/go';
import {destinationOf} from '../../navigation/subjects';
import {useDirectory} from '../../store/session';
import {useIsWide} from '../../styles';
import {PendingApprovalRow} from '../approvals/pending-approval-row';
import {useSummaryText} from '../approvals/use-summary-text';
import {Row} from '../rows';
import {Panel, Section} from './section';

export function ApprovalsSection({home}: {home: Home}): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const count = home.pending_approvals;
  // On a phone a third would push the chart out of the first screenful.
  const shown = home.oldest_approvals.slice(0, useIsWide() ? undefined : 2);
  return count > 0 ? (
    <Section
      title={t('home.approvals.waiting', {amount: count})}
      link={{onPress: () => go.toTab('Approvals')}}>
      <Panel>
        {shown.map(approval => (
          <PendingApprovalRow key={approval.id} approval={approval} compact />
        ))}
      </Panel>
    </Section>
  ) : (
    <Section title={t('home.approvals.title')}>
      <Panel>
        <Row
          icon="check-decagram-outline"
          title={t('approvals.empty')}
          description={t('approvals.emptyHint')}
        />
      </Panel>
    </Section>
  );
}

const icons: Record<SubjectType, string> = {
  leave: 'calendar-clock-outline',
  overtime: 'clock-plus-outline',
  vehicle: 'car-outline',
  task: 'clipboard-clock-outline',
};

/** The user's own requests, and whom each waits for. */
export function OwnRequestsSection({home}: {home: Home}): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const {nameOf} = useDirectory();
  const textOf = useSummaryText();
  if (home.waiting_requests.length === 0) {
    return null;
  }
  return (
    <Section title={t('home.approvals.mine')}>
      <Panel>
        {home.waiting_requests.map(
          ({subject_type, subject_id, summary, asked_ids}) => {
            const {what, when} = textOf(summary);
            const whom = t('approvals.waitingFor', {
              name: asked_ids.map(nameOf).join(', '),
            });
            return (
              <Row
                key={subject_id}
                icon={icons[subject_type]}
                title={what}
                description={when ? `${when}\n${whom}` : whom}
                onPress={() =>
                  go.to(...destinationOf({subject_type, subject_id}))
                }
              />
            );
          },
        )}
      </Panel>
    </Section>
  );
}
