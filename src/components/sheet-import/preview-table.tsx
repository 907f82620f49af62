import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {RowPlace} from '../../../contract/sheet-import.ts';
import {Table, type Column} from '../table';
import {Muted} from '../text';

interface Props<Item> {
  label: string;
  /** One whose cells are all null is not shown. */
  columns: Column<Item>[];
  items: Item[];
  /** How many there are, with those that the report does not list. */
  total: number;
}

/** Rows of the file, each under the number that the spreadsheet gives it. */
export function PreviewTable<Item extends RowPlace>({
  label,
  columns,
  items,
  total,
}: Props<Item>): ReactNode {
  const {t} = useTranslation();
  const place: Column<Item> = {
    title: t('sheetImport.row'),
    width: items.some(({sheet}) => sheet) ? 140 : 60,
    cell: ({sheet, row}) => (sheet ? `${sheet}, ${row}` : row),
  };
  const filled = columns.filter(({cell}) =>
    items.some(item => cell(item) !== null),
  );
  return (
    <>
      <Table
        label={label}
        columns={[place, ...filled]}
        items={items}
        keyOf={(_, index) => String(index)}
      />
      {items.length < total && (
        <Muted>{t('sheetImport.firstOf', {shown: items.length, total})}</Muted>
      )}
    </>
  );
}
