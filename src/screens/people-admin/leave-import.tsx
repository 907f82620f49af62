import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  leaveHeadings,
  leaveImportApi,
  type ImportedLeave,
  type LeaveImportReport,
} from '../../../contract/leave-import.ts';
import {EmptyState} from '../../components/empty-state';
import {Notice} from '../../components/notice';
import {PreviewTable} from '../../components/sheet-import/preview-table';
import {SheetImport} from '../../components/sheet-import/sheet-import';
import type {Column} from '../../components/table';
import {useLanguage} from '../../context/language';
import {useFormat} from '../../hooks/use-format';
import {useGo} from '../../navigation/go';

function Preview({leaves, added, charged}: LeaveImportReport): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const title = (heading: keyof typeof leaveHeadings): string =>
    leaveHeadings[heading][language];
  const columns: Column<ImportedLeave>[] = [
    {
      title: title('display_name'),
      width: 180,
      cell: leave => leave.display_name,
    },
    {title: title('type'), width: 150, cell: leave => leave.type},
    {
      title: title('start'),
      width: 130,
      cell: leave => format.date(leave.start),
    },
    {title: title('end'), width: 130, cell: leave => format.date(leave.end)},
    {
      title: title('days'),
      width: 70,
      numeric: true,
      cell: leave => format.number(leave.days),
    },
    {
      title: t('sheetImport.leave.offBalance'),
      width: 150,
      numeric: true,
      cell: leave => (leave.charged > 0 ? format.number(leave.charged) : null),
    },
  ];
  return (
    <>
      {charged > 0 ? (
        <Notice
          tone="warning"
          text={t('sheetImport.leave.charged', {days: format.days(charged)})}
        />
      ) : (
        <Notice tone="info" text={t('sheetImport.leave.onlyHistory')} />
      )}
      <PreviewTable
        label={t('sheetImport.screens.AdminLeaveImport.title')}
        columns={columns}
        items={leaves}
        total={added}
      />
    </>
  );
}

export default function LeaveImport(): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  return (
    <SheetImport
      endpoint={leaveImportApi.import}
      headings={leaveHeadings}
      title={t('sheetImport.leave.dropTitle')}
      hint={t('sheetImport.leave.dropHint')}
      confirmLabel={count => t('sheetImport.leave.confirm', {count})}
      renderPreview={report => <Preview {...report} />}
      renderDone={({added}) => (
        <EmptyState
          icon="calendar-check-outline"
          title={t('sheetImport.leave.imported', {count: added})}
          action={{label: t('common.done'), onPress: () => go.back()}}
        />
      )}
    />
  );
}
