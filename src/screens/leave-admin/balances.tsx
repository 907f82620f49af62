import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {yearOf} from '../../../contract/dates.ts';
import {leaveBalanceApi} from '../../../contract/leave-balances.ts';
import {IconButton} from '../../components/button';
import {
  AdjustDialog,
  type HeldBalance,
} from '../../components/leave-admin/adjust-dialog';
import {PagedTable} from '../../components/leave-admin/paged-table';
import {YearStepper} from '../../components/leave/year-stepper';
import {Screen} from '../../components/screen';
import {useSettled} from '../../components/search-box';
import type {Column} from '../../components/table';
import {useFormat} from '../../hooks/use-format';
import {useLanguage} from '../../context/language';
import {useGo} from '../../navigation/go';
import {useReadPages} from '../../store/api';
import {layout} from '../../styles';

const figures = ['entitled', 'used', 'pending', 'remaining'] as const;

function useColumns(
  onAdjust: (row: HeldBalance) => void,
): Column<HeldBalance>[] {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const language = useLanguage();
  const buttons = (row: HeldBalance): ReactNode => {
    const {membership_id, leave_type_id, year, display_name: name} = row;
    return (
      <View style={layout.row}>
        <IconButton
          icon="book-open-outline"
          label={t('leaveAdmin.balances.ledgerOf', {name})}
          onPress={() =>
            go.to('LeaveLedger', {membership_id, leave_type_id, year})
          }
        />
        <IconButton
          icon="plus-minus-variant"
          label={t('leaveAdmin.balances.adjustFor', {name})}
          onPress={() => onAdjust(row)}
        />
      </View>
    );
  };
  return [
    {
      title: t('leave.person'),
      width: 150,
      cell: ({active, display_name: name}) =>
        active ? name : t('leaveAdmin.balances.left', {name}),
    },
    {
      title: t('leaveAdmin.balances.staffNo'),
      width: 80,
      cell: row => row.staff_no,
    },
    {
      title: t('leaveAdmin.balances.hired'),
      width: 110,
      cell: row => row.hire_date && format.date(row.hire_date),
    },
    {
      title: t('leave.type'),
      width: 130,
      cell: ({type_names, advance}) =>
        advance > 0
          ? `${type_names[language]}\n${t('leaveAdmin.balances.advanced', {days: format.days(advance)})}`
          : type_names[language],
    },
    ...figures.map(figure => ({
      title: t(`leave.balance.${figure}`),
      width: 96,
      numeric: true,
      cell: (row: HeldBalance) => format.number(row[figure]),
    })),
    {
      title: t('leaveAdmin.balances.actions'),
      width: 120,
      numeric: true,
      cell: buttons,
    },
  ];
}

export default function AdminLeaveBalances(): ReactNode {
  const {t} = useTranslation();
  const [year, setYear] = useState(yearOf(useFormat().today()));
  const [query, setQuery] = useState('');
  const [adjusting, setAdjusting] = useState<HeldBalance>();
  const q = useSettled(query);
  const read = useReadPages(leaveBalanceApi.everyone, {year, q});
  return (
    <Screen
      wide
      read={read}
      search={{value: query, onChange: setQuery}}
      top={<YearStepper year={year} onChange={setYear} />}>
      <PagedTable
        label={t('leaveAdmin.screens.AdminLeaveBalances.title')}
        read={read}
        items={read.items.flatMap(person =>
          person.balances.map(balance => ({...person, ...balance})),
        )}
        columns={useColumns(setAdjusting)}
        keyOf={row => row.membership_id + row.leave_type_id}
        empty={{icon: 'account-search-outline', title: t('common.noMatches')}}
      />
      {adjusting && (
        <AdjustDialog
          balance={adjusting}
          onDismiss={() => setAdjusting(undefined)}
        />
      )}
    </Screen>
  );
}
