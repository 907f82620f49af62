import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {payslipApi, type PayslipMonth} from '../../../contract/payslips.ts';
import {Card} from '../../components/card';
import {Loaded} from '../../components/loaded';
import {Meter} from '../../components/meter';
import {MonthUpload} from '../../components/people-admin/month-upload';
import {Screen} from '../../components/screen';
import {StatusChip} from '../../components/status-chip';
import {Muted, SectionTitle} from '../../components/text';
import {useFormat} from '../../hooks/use-format';
import {useGo} from '../../navigation/go';
import {useRead} from '../../store/api';

function MonthCards({
  period,
  published,
  acknowledged,
  objected,
  batch_id,
}: PayslipMonth): ReactNode {
  const {t} = useTranslation();
  const title = useFormat().month(period);
  const go = useGo();
  return (
    <>
      {batch_id ? (
        <Card
          title={title}
          subtitle={t('peopleAdmin.months.checkIt')}
          right={
            <StatusChip
              tone="warning"
              label={t('peopleAdmin.months.unpublished')}
            />
          }
          onPress={() => go.to('AdminPayslipUpload', {id: batch_id})}
        />
      ) : null}
      {published > 0 && (
        <Card
          title={title}
          right={
            objected > 0 && (
              <StatusChip
                tone="danger"
                label={t('payslips.month.objections', {count: objected})}
              />
            )
          }
          onPress={() =>
            go.to('AdminPayslipMonth', {
              period,
              show: objected > 0 ? 'objections' : undefined,
            })
          }>
          <Meter
            label={t('payslips.month.acknowledged', {acknowledged, published})}
            fraction={acknowledged / published}
          />
        </Card>
      )}
    </>
  );
}

export default function PayslipMonths(): ReactNode {
  const {t} = useTranslation();
  const read = useRead(payslipApi.months, {});
  return (
    <Screen read={read}>
      <MonthUpload />
      <SectionTitle title={t('peopleAdmin.months.title')} />
      <Loaded read={read}>
        {({items}) =>
          items.length > 0 ? (
            items.map(month => <MonthCards key={month.period} {...month} />)
          ) : (
            <Muted variant="bodyMedium">{t('peopleAdmin.months.empty')}</Muted>
          )
        }
      </Loaded>
    </Screen>
  );
}
