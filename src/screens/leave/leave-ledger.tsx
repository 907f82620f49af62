import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {yearOf} from '../../../contract/dates.ts';
import {
  leaveBalanceApi,
  type LedgerLine,
} from '../../../contract/leave-balances.ts';
import {Divider} from '../../components/divider';
import {BalanceCard} from '../../components/leave/balance-card';
import {YearStepper} from '../../components/leave/year-stepper';
import {Loaded} from '../../components/loaded';
import {Row} from '../../components/rows';
import {Screen} from '../../components/screen';
import {Text} from '../../components/text';
import {useFormat} from '../../hooks/use-format';
import {useGo} from '../../navigation/go';
import {useRead} from '../../store/api';
import {useDirectory} from '../../store/session';
import {layout} from '../../styles';
import {useAppTheme} from '../../themes';

const icons: Record<LedgerLine['kind'], string> = {
  carry_over: 'arrow-right-bottom',
  lapsed: 'timer-off-outline',
  grant: 'calendar-plus',
  advance: 'calendar-arrow-left',
  advance_repaid: 'calendar-arrow-right',
  opening: 'book-open-outline',
  brought_in: 'book-open-outline',
  paid_out: 'cash-check',
  adjustment: 'pencil-outline',
  pending: 'clock-outline',
  taken: 'beach',
  refund: 'undo',
  recount: 'calculator',
};

function Line({line}: {line: LedgerLine}): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const {tones} = useAppTheme();
  const {nameOf} = useDirectory();
  const {kind, date, days, reason, request_id, actor_id} = line;
  return (
    <Row
      icon={icons[kind]}
      title={t(`leave.ledger.${kind}`)}
      description={[format.date(date), nameOf(actor_id), reason]
        .filter(Boolean)
        .join(' · ')}
      right={
        <Text
          variant="titleMedium"
          style={days > 0 && {color: tones.success.text}}>
          {(days > 0 ? '+' : '−') + format.number(Math.abs(days))}
        </Text>
      }
      onPress={
        request_id ? () => go.to('LeaveDetail', {id: request_id}) : undefined
      }
    />
  );
}

interface Props {
  leave_type_id: string;
  year?: number;
  /** Someone else's, for their manager or an administrator. */
  membership_id?: string;
}

export default function LeaveLedger(props: Props): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const {nameOf} = useDirectory();
  const {leave_type_id, membership_id, year = yearOf(format.today())} = props;
  const read = useRead(leaveBalanceApi.ledger, {
    leave_type_id,
    membership_id,
    year,
  });
  return (
    <Screen
      read={read}
      subtitle={membership_id && nameOf(membership_id)}
      top={
        <YearStepper
          year={year}
          onChange={next => go.setParams({year: next})}
        />
      }>
      <Loaded read={read}>
        {({balance, lines}) => (
          <>
            <BalanceCard balance={balance} />
            <View style={layout.bleed}>
              {lines.map((line, index) => (
                <Line key={index} line={line} />
              ))}
              <Divider />
              <Row
                icon="equal"
                title={t('leave.balance.remaining')}
                right={
                  <Text variant="titleMedium" style={styles.total}>
                    {format.number(balance.remaining)}
                  </Text>
                }
              />
            </View>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({total: {fontWeight: '700'}});
