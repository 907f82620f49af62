import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Phrase} from '../../../contract/language.ts';
import {
  dateOrders,
  type ImportChoices,
  type SheetLayout,
} from '../../../contract/sheet-import.ts';
import {useLanguage} from '../../context/language';
import {layout as common, space} from '../../styles';
import {Button} from '../button';
import {Chips, Select} from '../form';
import {Notice} from '../notice';
import {SectionTitle} from '../text';

interface Props {
  layout: SheetLayout;
  choices: ImportChoices;
  /** What a column can hold. */
  headings: Record<string, Phrase>;
  /** The file cannot be read until something is chosen. */
  blocked: boolean;
  onChoose: (choices: ImportChoices) => void;
}

const leftOut = '-';

function Columns({
  layout: {columns, slashed_date},
  choices,
  headings,
  blocked,
  onChoose,
}: Props): ReactNode {
  const {t} = useTranslation();
  const language = useLanguage();
  const [opened, setOpened] = useState(false);
  const ignored = columns.filter(({holds}) => !holds).map(({title}) => title);
  const options = [
    {value: leftOut, label: t('sheetImport.leftOut')},
    ...Object.entries(headings).map(([value, title]) => ({
      value,
      label: title[language],
    })),
  ];
  const map = (title: string, heading: string | null): void => {
    setOpened(true);
    onChoose({
      columns: {
        ...choices.columns,
        [title]: heading === leftOut ? null : heading,
      },
    });
  };
  if (!opened && (!blocked || slashed_date?.order === null)) {
    return (
      <Notice
        tone={ignored.length > 0 ? 'warning' : 'neutral'}
        text={
          ignored.length > 0
            ? t('sheetImport.ignored', {columns: ignored.join(', ')})
            : t('sheetImport.allKnown')
        }
        action={{
          label: t('sheetImport.matchColumns'),
          onPress: () => setOpened(true),
        }}
      />
    );
  }
  return (
    <>
      <View style={styles.heading}>
        <SectionTitle title={t('sheetImport.columns')} />
        {blocked ? null : (
          <Button onPress={() => setOpened(false)}>{t('common.done')}</Button>
        )}
      </View>
      <View style={styles.grid}>
        {columns.map(({title, holds, example}) => (
          <View key={title} style={styles.column}>
            <Select
              label={title}
              hint={example ? t('sheetImport.example', {example}) : undefined}
              options={options}
              value={holds ?? leftOut}
              onChange={heading => map(title, heading)}
            />
          </View>
        ))}
      </View>
    </>
  );
}

/** Which sheets are read, what each column holds, and how slashed dates go. */
export function FileChoices(props: Props): ReactNode {
  const {t} = useTranslation();
  const {choices, onChoose} = props;
  const {sheets, columns, slashed_date} = props.layout;
  return (
    <>
      {sheets.length > 1 && (
        <Chips
          multiple
          label={t('sheetImport.sheets')}
          options={sheets.map(({name, rows}) => ({
            value: name,
            label: t('sheetImport.sheet', {name, count: rows}),
          }))}
          value={
            choices.sheets ??
            sheets.filter(({read}) => read).map(({name}) => name)
          }
          onChange={names =>
            onChoose({sheets: names.length > 0 ? names : undefined})
          }
        />
      )}
      {slashed_date && (
        <Chips
          label={t('sheetImport.dateOrder', {example: slashed_date.example})}
          options={dateOrders.map(value => ({
            value,
            label: t(`sheetImport.${value}`),
          }))}
          value={choices.date_order ?? slashed_date.order}
          onChange={order => onChoose({date_order: order ?? undefined})}
        />
      )}
      {columns.length > 0 && <Columns {...props} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {...common.row, justifyContent: 'space-between'},
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: space.md},
  column: {flexGrow: 1, flexBasis: 220, maxWidth: 400},
});
