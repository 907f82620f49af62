import type {ReactNode} from 'react';
import {payslipApi, type Payslip} from '../../../contract/payslips.ts';
import {EmptyState} from '../../components/empty-state';
import {List} from '../../components/list';
import {Row} from '../../components/rows';
import {Screen} from '../../components/screen';
import {StatusChip} from '../../components/status-chip';
import {useFormat} from '../../components/use-format';
import {useTranslation} from '../../context/translation';
import {useGo} from '../../navigation/go';
import {useReadPages} from '../../store/api';

const yearOf = ({period}: Payslip): string => period.slice(0, 4);
const idOf = ({id}: Payslip): string => id;

export default function PayslipList(): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const go = useGo();
  const read = useReadPages(payslipApi.list, {});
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
    <Screen scroll={false}>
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
        renderItem={({id, period, published_at, opened_at}) => (
          <Row
            icon={opened_at ? 'file-document-outline' : 'file-document'}
            title={format.month(period)}
            description={t('payslips.publishedOn', {
              date: format.date(format.dateOf(published_at)),
            })}
            right={
              opened_at ? undefined : (
                <StatusChip tone="info" label={t('payslips.new')} />
              )
            }
            onPress={() => go.to('PayslipViewer', {id})}
          />
        )}
      />
    </Screen>
  );
}
