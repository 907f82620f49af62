import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {leaveBalanceApi} from '../../../contract/leave-balances.ts';
import {leaveApi} from '../../../contract/leave.ts';
import {overtimeApi} from '../../../contract/overtime.ts';
import {notASignature, payslipApi} from '../../../contract/payslips.ts';
import {statusNames} from '../../../contract/resources.ts';
import {inventoryApi} from '../../../contract/services.ts';
import {useLanguage} from '../../context/language';
import {useFormat} from '../../hooks/use-format';
import {useGo} from '../../navigation/go';
import {useRead} from '../../store/api';
import {layout} from '../../styles';
import {RequestStatusChip} from '../approvals/request-status-chip';
import {Button} from '../button';
import {Card} from '../card';
import {Loaded} from '../loaded';
import {useReceiptText} from '../payslips/use-receipt-text';
import {Row} from '../rows';
import {Muted} from '../text';

interface Props {
  membership_id: string;
}

interface CardProps<Item> {
  title: string;
  read: Parameters<typeof Loaded<{items: Item[]}>>[0]['read'];
  /** Rows that come before the records. */
  lead?: ReactNode;
  note?: string;
  row: (item: Item) => ReactNode;
}

const shownAtFirst = 3;

const limit = 200;

/** The latest few of a person's records, and the rest on request. */
function RecordsCard<Item>({
  title,
  read,
  lead,
  note,
  row,
}: CardProps<Item>): ReactNode {
  const {t} = useTranslation();
  const [shown, setShown] = useState(shownAtFirst);
  const hasMore = (read.data?.items.length ?? 0) > shown;
  return (
    <Card
      title={title}
      subtitle={note}
      actions={
        hasMore && (
          <Button onPress={() => setShown(limit)}>
            {t('personPage.more')}
          </Button>
        )
      }>
      <Loaded read={read}>
        {({items}) =>
          items.length === 0 && !lead ? (
            <Muted variant="bodyMedium">{t('personPage.none')}</Muted>
          ) : (
            <View style={layout.bleed}>
              {lead}
              {items.slice(0, shown).map(row)}
            </View>
          )
        }
      </Loaded>
    </Card>
  );
}

function LeaveRecords({membership_id}: Props): ReactNode {
  const {t} = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const go = useGo();
  // Annual leave comes first. Another balance shows once it has been used.
  const balances = useRead(leaveBalanceApi.list, {
    membership_id,
  }).data?.items.filter(
    ({used, pending}, index) => index === 0 || used + pending > 0,
  );
  return (
    <RecordsCard
      title={t('personPage.leave')}
      read={useRead(leaveApi.list, {membership_id, limit})}
      lead={balances?.map(({leave_type_id, type_names, remaining}) => (
        <Row
          key={leave_type_id}
          title={t('personPage.balance', {
            type: type_names[language],
            days: format.days(remaining),
          })}
          description={t('personPage.ledger')}
          onPress={() => go.to('LeaveLedger', {leave_type_id, membership_id})}
        />
      ))}
      row={({id, start, end, type_names, status}) => (
        <Row
          key={id}
          title={format.range(start, end)}
          description={type_names[language]}
          right={<RequestStatusChip status={status} />}
          onPress={() => go.to('LeaveDetail', {id})}
        />
      )}
    />
  );
}

/** A person's leave, overtime, payslip receipts and inventory, for HR. */
export function PersonRecords({membership_id}: Props): ReactNode {
  const {t} = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const go = useGo();
  const receiptText = useReceiptText();
  return (
    <>
      <LeaveRecords membership_id={membership_id} />
      <RecordsCard
        title={t('personPage.overtime')}
        read={useRead(overtimeApi.list, {membership_id, limit})}
        row={({id, date, minutes, status}) => (
          <Row
            key={id}
            title={format.date(date)}
            description={format.minutes(minutes)}
            right={<RequestStatusChip status={status} />}
            onPress={() => go.to('OvertimeDetail', {id})}
          />
        )}
      />
      <RecordsCard
        title={t('personPage.payslips')}
        read={useRead(payslipApi.memberReceipts, {membership_id, limit})}
        note={notASignature[language]}
        row={receipt => (
          <Row
            key={receipt.id}
            title={format.month(receipt.period)}
            description={receiptText(receipt, [
              receipt.ended_as && t(`payslips.endings.${receipt.ended_as}`),
            ])}
            onPress={() => go.to('AdminPayslipMonth', {period: receipt.period})}
          />
        )}
      />
      <RecordsCard
        title={t('personPage.inventory')}
        read={useRead(inventoryApi.list, {assignee_id: membership_id, limit})}
        row={({id, title, serial_no, status}) => (
          <Row
            key={id}
            title={title}
            description={[statusNames[status][language], serial_no]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => go.to('ServiceEntry', {tab: 'inventory', id})}
          />
        )}
      />
    </>
  );
}
