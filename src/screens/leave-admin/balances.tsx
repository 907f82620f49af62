import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {yearOf} from '../../../contract/dates.ts';
import type {WorkplaceFilter} from '../../../contract/departments.ts';
import {leaveBalanceApi} from '../../../contract/leave-balances.ts';
import {leaveRecordApi} from '../../../contract/leave-records.ts';
import {Button} from '../../components/button';
import {useSaveReply} from '../../components/files/use-save-reply';
import {Chips} from '../../components/form';
import type {HeldBalance} from '../../components/leave-admin/adjust-dialog';
import {PagedTable} from '../../components/leave-admin/paged-table';
import {TermsOffer} from '../../components/leave-admin/terms-offer';
import {useBalanceActions} from '../../components/leave-admin/use-balance-actions';
import {useAmountText} from '../../components/leave/use-amount-text';
import {YearStepper} from '../../components/leave/year-stepper';
import {Screen} from '../../components/screen';
import {useSettled} from '../../components/search-box';
import type {Column} from '../../components/table';
import {WorkplaceBar} from '../../components/workplace/workplace-filter';
import {useFormat} from '../../hooks/use-format';
import {useLanguage} from '../../context/language';
import {useReadPages} from '../../store/api';
import {layout} from '../../styles';

const figures = ['entitled', 'used', 'pending', 'remaining'] as const;

function useColumns(
  buttons: (row: HeldBalance) => ReactNode,
): Column<HeldBalance>[] {
  const {t} = useTranslation();
  const format = useFormat();
  const amountText = useAmountText();
  const next = ({next_grant: grant, unit}: HeldBalance): string | null =>
    grant && `${format.date(grant.date)}\n${amountText(grant.days, unit)}`;
  const advanced = ({advance, unit}: HeldBalance): string | null =>
    advance > 0 ? amountText(advance, unit) : null;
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
    ...figures.map(figure => ({
      title: t(`leave.balance.${figure}`),
      width: 84,
      numeric: true,
      cell: (row: HeldBalance) => format.number(row[figure]),
    })),
    {title: t('leaveAdmin.balances.advance'), width: 80, cell: advanced},
    {title: t('leaveAdmin.balances.next'), width: 120, cell: next},
    {
      title: t('leaveAdmin.balances.actions'),
      width: 160,
      numeric: true,
      cell: buttons,
    },
  ];
}

export default function AdminLeaveBalances(): ReactNode {
  const {t} = useTranslation();
  const language = useLanguage();
  const [year, setYear] = useState(yearOf(useFormat().today()));
  const [query, setQuery] = useState('');
  const [workplace, setWorkplace] = useState<WorkplaceFilter>({});
  const [chosen, choose] = useState<string | null>(null);
  const q = useSettled(query);
  const read = useReadPages(leaveBalanceApi.everyone, {year, q, ...workplace});
  const types = read.items[0]?.balances ?? [];
  const typeId = chosen ?? types[0]?.leave_type_id ?? null;
  const {buttonsFor, dialog} = useBalanceActions();
  const [saveRegisters, printing] = useSaveReply(leaveRecordApi.register);
  return (
    <Screen
      wide
      read={read}
      search={{value: query, onChange: setQuery}}
      top={<YearStepper year={year} onChange={setYear} />}>
      <TermsOffer />
      <WorkplaceBar value={workplace} onChange={setWorkplace} />
      <View style={layout.wrap}>
        {(['pdf', 'xlsx'] as const).map(format => (
          <Button
            key={format}
            icon={format === 'pdf' ? 'file-pdf-box' : 'file-excel-outline'}
            mode="outlined"
            disabled={printing}
            onPress={() => saveRegisters({...workplace, format})}>
            {t(`leaveAdmin.papers.all.${format}`)}
          </Button>
        ))}
      </View>
      {types.length > 1 && (
        <Chips
          label={t('leave.type')}
          value={typeId}
          onChange={choose}
          options={types.map(({leave_type_id, type_names}) => ({
            value: leave_type_id,
            label: type_names[language],
          }))}
        />
      )}
      <PagedTable
        label={t('leaveAdmin.screens.AdminLeaveBalances.title')}
        read={read}
        items={read.items.flatMap(person =>
          person.balances
            .filter(({leave_type_id}) => leave_type_id === typeId)
            .map(balance => ({...person, ...balance})),
        )}
        columns={useColumns(buttonsFor)}
        keyOf={row => row.membership_id}
        empty={{icon: 'account-search-outline', title: t('common.noMatches')}}
      />
      {dialog}
    </Screen>
  );
}
