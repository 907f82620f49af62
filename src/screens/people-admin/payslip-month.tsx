import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {payslipApi, type Receipt} from '../../../contract/payslips.ts';
import {useSaveReply} from '../../components/files/use-save-reply';
import {List} from '../../components/list';
import {
  ReceiptRow,
  useReceiptActions,
} from '../../components/people-admin/receipt-row';
import {ReminderBar} from '../../components/people-admin/reminder-bar';
import {Screen} from '../../components/screen';
import {useSettled} from '../../components/search-box';
import {Tabs} from '../../components/tabs';
import {useAction} from '../../hooks/use-action';
import {useFormat} from '../../hooks/use-format';
import {useConfirm} from '../../context/feedback';
import {useGo} from '../../navigation/go';
import {useRead, useReadPages, useWrite} from '../../store/api';

const tabs = [
  'all',
  'unacknowledged',
  'objected',
  'acknowledged',
  'missing',
] as const;

const idOf = ({membership_id}: Receipt): string => membership_id;

export default function PayslipMonth({
  period,
  show,
}: {
  period: string;
  show?: 'objections';
}): ReactNode {
  const {t} = useTranslation();
  const month = useFormat().month(period);
  const confirm = useConfirm();
  const go = useGo();
  const [query, setQuery] = useState('');
  const [tab, setTab] = useState<(typeof tabs)[number]>(
    show === 'objections' ? 'objected' : 'all',
  );
  const q = useSettled(query);
  const read = useReadPages(payslipApi.receipts, {
    period,
    q,
    state: tab === 'all' ? undefined : tab,
  });
  const actionsFor = useReceiptActions(period);
  const [withdrawMonth] = useWrite(payslipApi.withdrawMonth);
  const label = t('peopleAdmin.month.withdrawAll');
  const [withdrawAll] = useAction(async () => {
    const message = t('peopleAdmin.month.withdrawAllText', {month});
    if (
      await confirm({
        title: label,
        message,
        confirmLabel: t('peopleAdmin.month.withdraw'),
        danger: true,
      })
    ) {
      await withdrawMonth({period});
      go.back();
    }
  });
  const [saveReceipts] = useSaveReply(payslipApi.receiptsFile);
  const {
    published = 0,
    acknowledged = 0,
    objected = 0,
  } = useRead(payslipApi.months, {}).data?.items.find(
    each => each.period === period,
  ) ?? {};
  const waiting = published - acknowledged;
  const options = tabs.map(value => ({
    value,
    label: t(`payslips.month.tabs.${value}`, {waiting, objected, acknowledged}),
  }));
  return (
    <Screen
      scroll={false}
      title={month}
      search={{value: query, onChange: setQuery}}
      footer={<ReminderBar period={period} waiting={waiting} />}
      menu={[
        ...(['pdf', 'xlsx'] as const).map(format => ({
          icon: 'download-outline',
          label: t('payslips.month.export', {format: format.toUpperCase()}),
          onPress: () => saveReceipts({period, format}),
        })),
        {icon: 'undo-variant', label, danger: true, onPress: withdrawAll},
      ]}
      top={<Tabs options={options} value={tab} onChange={setTab} />}>
      <List
        rows
        read={read}
        items={read.items}
        keyOf={idOf}
        renderItem={receipt => (
          <ReceiptRow receipt={receipt} actions={actionsFor(receipt)} />
        )}
        empty={{
          icon: 'account-search-outline',
          title: t(q ? 'common.noMatches' : 'peopleAdmin.month.nobody'),
        }}
      />
    </Screen>
  );
}
