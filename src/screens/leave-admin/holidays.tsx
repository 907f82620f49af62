import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {yearOf} from '../../../contract/dates.ts';
import {holidayApi, type Holiday} from '../../../contract/holidays.ts';
import {organisationApi} from '../../../contract/organisations.ts';
import {IconButton} from '../../components/button';
import {HolidayDialog} from '../../components/leave-admin/holiday-dialog';
import {PagedTable} from '../../components/leave-admin/paged-table';
import {useEffectCheck} from '../../components/leave-admin/use-effect-check';
import {YearStepper} from '../../components/leave/year-stepper';
import {Notice} from '../../components/notice';
import {Screen} from '../../components/screen';
import type {Column} from '../../components/table';
import {Muted} from '../../components/text';
import {useAction} from '../../hooks/use-action';
import {useFormat} from '../../hooks/use-format';
import {useLanguage} from '../../context/language';
import {useRead, useWrite} from '../../store/api';
import {layout} from '../../styles';

function useColumns(
  onEdit: (holiday: Holiday) => void,
  remove: (holiday: Holiday) => void,
): Column<Holiday>[] {
  const {t} = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const buttons = (holiday: Holiday): ReactNode => {
    const date = format.date(holiday.date);
    return (
      <View style={layout.row}>
        <IconButton
          icon="pencil-outline"
          label={t('leaveAdmin.holidays.editOne', {date})}
          onPress={() => onEdit(holiday)}
        />
        <IconButton
          icon="delete-outline"
          label={t('leaveAdmin.holidays.removeOne', {date})}
          onPress={() => remove(holiday)}
        />
      </View>
    );
  };
  return [
    {
      title: t('leaveAdmin.holidays.date'),
      width: 220,
      cell: ({date}) => format.longDate(date),
    },
    {
      title: t('leaveAdmin.holidays.name'),
      width: 340,
      cell: ({names}) => names[language],
    },
    {
      title: t('leave.length'),
      width: 200,
      cell: ({half_day}) =>
        t(half_day ? 'leaveAdmin.holidays.half' : 'leaveAdmin.holidays.whole'),
    },
    {
      title: t('leaveAdmin.balances.actions'),
      width: 120,
      numeric: true,
      cell: buttons,
    },
  ];
}

export default function AdminHolidays(): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const [year, setYear] = useState(yearOf(format.today()));
  const [editing, setEditing] = useState<{holiday?: Holiday}>();
  const read = useRead(holidayApi.list, {year});
  const gaps = useRead(holidayApi.missingYears, {}).data;
  const country = useRead(organisationApi.get, {}).data?.country;
  const {agrees, dialog} = useEffectCheck();
  const [send] = useWrite(holidayApi.remove);
  const [remove] = useAction(async ({id, date}: Holiday) => {
    const question = {
      title: t('leaveAdmin.holidays.removeTitle'),
      warning: () =>
        t('leaveAdmin.holidays.removeMessage', {date: format.date(date)}),
      confirmLabel: t('common.remove'),
    };
    if (await agrees({removed_holiday: {date}}, question)) {
      await send({id});
    }
  });
  return (
    <Screen
      wide
      read={read}
      top={<YearStepper year={year} onChange={setYear} />}
      fab={{
        icon: 'plus',
        label: t('leaveAdmin.holidays.add'),
        onPress: () => setEditing({}),
      }}>
      {gaps?.is_draft && read.data?.items[0] && (
        <Notice tone="warning" text={t('leaveAdmin.holidays.draft')} />
      )}
      {gaps?.years.map(missing => (
        <Notice
          key={missing}
          tone="warning"
          text={t('leaveAdmin.holidays.missing', {year: missing})}
        />
      ))}
      <PagedTable
        label={t('leaveAdmin.screens.AdminHolidays.title')}
        read={read}
        items={read.data?.items ?? []}
        columns={useColumns(holiday => setEditing({holiday}), remove)}
        keyOf={holiday => holiday.id}
        empty={{
          icon: 'flag-off-outline',
          title: t('leaveAdmin.holidays.none', {year}),
        }}
      />
      {country && country !== 'TR' ? (
        <Muted>{t('leaveAdmin.holidays.source')}</Muted>
      ) : null}
      {editing && (
        <HolidayDialog
          {...editing}
          onSaved={({date}) => setYear(yearOf(date))}
          onDismiss={() => setEditing(undefined)}
        />
      )}
      {dialog}
    </Screen>
  );
}
