import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  columnTitles,
  type Difference,
  type ImportedPerson,
  type ImportProblem,
  type ImportReport,
} from '../../../contract/people-import.ts';
import {useLanguage} from '../../context/language';
import {layout} from '../../styles';
import {Notice} from '../notice';
import {StatusChip} from '../status-chip';
import {Table, type Column} from '../table';
import {Muted, Text} from '../text';
import {useFormat} from '../../hooks/use-format';

function Problems({problems}: {problems: ImportProblem[]}): ReactNode {
  const {t} = useTranslation();
  const columns: Column<ImportProblem>[] = [
    {title: t('peopleAdmin.import.row'), width: 60, cell: ({row}) => row},
    {
      title: t('peopleAdmin.import.column'),
      width: 150,
      cell: ({column}) => column,
    },
    {
      title: t('peopleAdmin.import.problem'),
      width: 480,
      cell: ({message}) => message,
    },
  ];
  return (
    <Table
      label={t('peopleAdmin.import.problem')}
      columns={columns}
      items={problems}
      keyOf={(_, index) => String(index)}
    />
  );
}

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

function People({people}: {people: ImportedPerson[]}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const title = (column: keyof typeof columnTitles): string =>
    columnTitles[column][language];
  const columns: Column<ImportedPerson>[] = [
    {title: t('peopleAdmin.import.row'), width: 60, cell: ({row}) => row},
    {
      title: title('display_name'),
      width: 160,
      cell: ({display_name}) => display_name,
    },
    {
      title: t('peopleAdmin.import.change'),
      width: people.some(({changes}) => changes) ? 300 : 90,
      cell: ({changes, differences}) =>
        changes ? (
          <View style={styles.differences}>
            {differences.map(difference => (
              <DifferenceLine key={difference.column} {...difference} />
            ))}
          </View>
        ) : (
          <StatusChip tone="success" label={t('peopleAdmin.import.new')} />
        ),
    },
    {title: title('staff_no'), width: 90, cell: ({staff_no}) => staff_no},
    {
      title: t('peopleAdmin.import.signsInAs'),
      width: 230,
      cell: ({login}) => login,
    },
    {
      title: title('hire_date'),
      width: 130,
      cell: ({hire_date}) => hire_date && format.date(hire_date),
    },
    {
      title: title('manager_id'),
      width: 140,
      cell: ({manager_name}) => manager_name,
    },
    {
      title: title('opening_balance'),
      width: 110,
      numeric: true,
      cell: ({opening_balance: days}) =>
        days === null ? null : format.number(days),
    },
  ];
  return (
    <Table
      label={t('peopleAdmin.screens.AdminPeople.title')}
      columns={columns}
      items={people}
      keyOf={({row}) => String(row)}
    />
  );
}

export function ImportPreview({report}: {report: ImportReport}): ReactNode {
  const {t} = useTranslation();
  const {
    problems,
    problem_count,
    people,
    added,
    changed,
    unchanged,
    ignored_columns,
  } = report;
  const [shown, total] =
    problem_count > 0
      ? [problems.length, problem_count]
      : [people.length, added + changed];
  return (
    <>
      {problem_count > 0 ? (
        <Notice
          tone="danger"
          text={t('peopleAdmin.import.problems', {count: problem_count})}
        />
      ) : (
        <View style={layout.wrap}>
          <StatusChip
            tone="success"
            label={t('peopleAdmin.import.added', {count: added})}
          />
          <StatusChip
            tone="info"
            label={t('peopleAdmin.import.changed', {count: changed})}
          />
          <StatusChip
            tone="neutral"
            label={t('peopleAdmin.import.unchanged', {count: unchanged})}
          />
        </View>
      )}
      {ignored_columns.length > 0 && (
        <Notice
          tone="warning"
          text={t('peopleAdmin.import.ignored', {
            columns: ignored_columns.join(', '),
          })}
        />
      )}
      {total === 0 && (
        <Notice tone="success" text={t('peopleAdmin.import.upToDate')} />
      )}
      {problem_count > 0 ? (
        <Problems problems={problems} />
      ) : (
        total > 0 && <People people={people} />
      )}
      {shown < total && (
        <Muted>{t('peopleAdmin.import.firstOf', {shown, total})}</Muted>
      )}
    </>
  );
}

const styles = StyleSheet.create({differences: {maxWidth: '100%'}});
