import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {payslipApi, type Payslip} from '../../../contract/payslips.ts';
import {EmptyState} from '../../components/empty-state';
import {List} from '../../components/list';
import {ConfirmColleague} from '../../components/payslips/confirm-colleague';
import {Row} from '../../components/rows';
import {Screen} from '../../components/screen';
import {StatusChip} from '../../components/status-chip';
import {useFormat} from '../../hooks/use-format';
import {useGo} from '../../navigation/go';
import {useReadPages} from '../../store/api';
import {useMembership} from '../../store/session';

const yearOf = ({period}: Payslip): string => period.slice(0, 4);
const idOf = ({id}: Payslip): string => id;

export default function PayslipList(): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const go = useGo();
  const read = useReadPages(payslipApi.list, {});
  const [confirming, setConfirming] = useState(false);
  const isAdministrator = useMembership().roles.includes('admin');
  const markOf = ({
    seal_code,
    opened_at,
    acknowledged_at,
    corrected,
  }: Payslip): ReactNode => {
    if (seal_code) {
      return <StatusChip tone="warning" label={t('payslips.sealed.mark')} />;
    }
    const mark = opened_at ? 'toAcknowledge' : corrected ? 'corrected' : 'new';
    return acknowledged_at ? undefined : (
      <StatusChip tone="info" label={t(`payslips.${mark}`)} />
    );
  };
  if (read.items.length === 0 && read.error?.kind === 'offline') {
    return (
      <Screen>
        <EmptyState
          icon="cloud-lock-outline"
          title={t('common.errors.offlineTitle')}
          hint={t('payslips.offline')}
          action={{label: t('common.retry'), onPress: read.refresh}}
        />
      </Screen>
    );
  }
  return (
    <Screen
      scroll={false}
      menu={[
        !isAdministrator && {
          icon: 'account-check-outline',
          label: t('payslips.confirm.title'),
          onPress: () => setConfirming(true),
        },
      ]}>
      {confirming && (
        <ConfirmColleague onDismiss={() => setConfirming(false)} />
      )}
      <List
        rows
        read={read}
        items={read.items}
        keyOf={idOf}
        sectionOf={yearOf}
        empty={{
          icon: 'file-document-outline',
          title: t('payslips.empty'),
          hint: t('payslips.emptyHint'),
        }}
        renderItem={payslip => (
          <Row
            icon={payslip.opened_at ? 'file-document-outline' : 'file-document'}
            title={format.month(payslip.period)}
            description={t('payslips.publishedOn', {
              date: format.date(format.dateOf(payslip.published_at)),
            })}
            right={markOf(payslip)}
            onPress={() => go.to('PayslipViewer', {id: payslip.id})}
          />
        )}
      />
    </Screen>
  );
}
