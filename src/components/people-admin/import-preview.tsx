import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  columnTitles,
  type Difference,
  type ImportedPerson,
  type ImportReport,
} from '../../../contract/people-import.ts';
import {useLanguage} from '../../context/language';
import {Notice} from '../notice';
import {PreviewTable} from '../sheet-import/preview-table';
import {StatusChip} from '../status-chip';
import type {Column} from '../table';
import {Muted, Text} from '../text';
import {useFormat} from '../../hooks/use-format';

function DifferenceLine({column, before, after}: Difference): ReactNode {
  const format = useFormat();
  const language = useLanguage();
  function written(value: Difference['before']): string {
    if (typeof value === 'number') {
      return format.number(value);
    }
    return value && column.endsWith('_date')
      ? format.date(value)
      : (value ?? '—');
  }
  return (
    <Text variant="bodyMedium">
      <Muted variant="bodyMedium">{columnTitles[column][language]}: </Muted>
      {written(before)} → {written(after)}
    </Text>
  );
}

function People({people, added, changed}: ImportReport): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const title = (column: keyof typeof columnTitles): string =>
    columnTitles[column][language];
  const columns: Column<ImportedPerson>[] = [
    {
      title: title('display_name'),
      width: 160,
      cell: ({display_name}) => display_name,
    },
    {
      title: t('sheetImport.people.change'),
      width: people.some(({changes}) => changes) ? 300 : 130,
      cell: ({changes, differences, leaving_date}) =>
        changes ? (
          <View style={styles.differences}>
            {differences.map(difference => (
              <DifferenceLine key={difference.column} {...difference} />
            ))}
          </View>
        ) : (
          <>
            <StatusChip tone="success" label={t('sheetImport.people.new')} />
            {leaving_date && (
              <Muted>
                {t('sheetImport.people.leaver', {
                  date: format.date(leaving_date),
                })}
              </Muted>
            )}
          </>
        ),
    },
    {title: title('staff_no'), width: 90, cell: ({staff_no}) => staff_no},
    {
      title: t('sheetImport.people.signsInAs'),
      width: 230,
      cell: ({login}) => login,
    },
    {
      title: title('hire_date'),
      width: 130,
      cell: ({hire_date}) => hire_date && format.date(hire_date),
    },
    {
      title: title('department_id'),
      width: 150,
      cell: ({department}) => department,
    },
    {title: title('site'), width: 110, cell: ({site}) => site},
    {
      title: title('manager_id'),
      width: 140,
      cell: ({manager_name}) => manager_name,
    },
    ...(['opening_balance', 'remaining_leave'] as const).map(
      (column): Column<ImportedPerson> => ({
        title: title(column),
        width: 110,
        numeric: true,
        cell: ({[column]: days}) =>
          days === null ? null : format.number(days),
      }),
    ),
  ];
  return (
    <PreviewTable
      label={t('peopleAdmin.screens.AdminPeople.title')}
      columns={columns}
      items={people}
      total={added + changed}
    />
  );
}

export function ImportPreview({report}: {report: ImportReport}): ReactNode {
  const {t} = useTranslation();
  const {new_departments} = report;
  return (
    <>
      {(['deactivated', 'reactivated', 'starting_at_zero'] as const).map(
        change => {
          const {count, names} = report[change];
          const listed = [...names, ...(count > names.length ? ['…'] : [])];
          return (
            count > 0 && (
              <Notice
                key={change}
                tone="warning"
                text={t(`sheetImport.people.${change}`, {
                  count,
                  names: listed.join(', '),
                })}
              />
            )
          );
        },
      )}
      {new_departments.length > 0 && (
        <Notice
          tone="info"
          text={t('sheetImport.people.newDepartments', {
            names: new_departments.join(', '),
          })}
        />
      )}
      <People {...report} />
    </>
  );
}

const styles = StyleSheet.create({differences: {maxWidth: '100%'}});
