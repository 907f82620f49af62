import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Phrase} from '../../../contract/language.ts';
import {
  importLimits,
  type SheetReport,
} from '../../../contract/sheet-import.ts';
import {layout} from '../../styles';
import {Button} from '../button';
import {Spinner} from '../loaded';
import {Notice} from '../notice';
import {DropZone} from '../people-admin/drop-zone';
import {Screen} from '../screen';
import {StatusChip} from '../status-chip';
import {FileChoices} from './file-choices';
import {Findings} from './findings';
import {useSheetImport, type ImportEndpoint} from './use-sheet-import';

const picking = {
  multiple: false,
  // An XLS file is taken so that the server can say what it is.
  types: ['.xlsx', '.xlsm', '.xls', '.csv', '.tsv', '.txt'],
  maxBytes: importLimits.bytes,
};

type AnyReport = SheetReport & {changed?: number};

function Counts({added, changed, unchanged}: AnyReport): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={layout.wrap}>
      <StatusChip
        tone="success"
        label={t('sheetImport.added', {count: added})}
      />
      {changed !== undefined && (
        <StatusChip
          tone="info"
          label={t('sheetImport.changed', {count: changed})}
        />
      )}
      <StatusChip
        tone="neutral"
        label={t('sheetImport.unchanged', {count: unchanged})}
      />
    </View>
  );
}

interface Props<Report> {
  endpoint: ImportEndpoint<Report>;
  /** What a column can hold. */
  headings: Record<string, Phrase>;
  title: string;
  hint: string;
  confirmLabel: (count: number) => string;
  /** What a file without problems would save. */
  renderPreview: (report: Report) => ReactNode;
  renderDone: (report: Report) => ReactNode;
  /** Shown until a file is chosen. */
  children?: ReactNode;
}

/** The whole screen of an import: choose a file, settle what is unclear, check, save. */
export function SheetImport<Report extends AnyReport>({
  endpoint,
  headings,
  title,
  hint,
  confirmLabel,
  renderPreview,
  renderDone,
  children,
}: Props<Report>): ReactNode {
  const {t} = useTranslation();
  const {attempt, open, choose, save} = useSheetImport(endpoint);
  const {report, failure, waiting} = attempt ?? {};
  if (report && !report.dry_run) {
    return <Screen>{renderDone(report)}</Screen>;
  }
  const isSound = report?.problem_count === 0;
  const count = isSound ? report.added + (report.changed ?? 0) : 0;
  return (
    <Screen
      wide={Boolean(attempt?.layout)}
      footer={
        count > 0 ? (
          <Button mode="contained" busy={waiting} onPress={save}>
            {confirmLabel(count)}
          </Button>
        ) : undefined
      }>
      <DropZone
        {...picking}
        compact={Boolean(attempt)}
        title={attempt?.file.name ?? title}
        hint={attempt ? t('sheetImport.nothingSavedYet') : hint}
        button={t(attempt ? 'sheetImport.chooseAnother' : 'sheetImport.choose')}
        onFiles={open}
      />
      {failure && (
        <Notice
          tone={failure.needsChoice ? 'warning' : 'danger'}
          text={failure.message}
        />
      )}
      {attempt?.layout && (
        <FileChoices
          layout={attempt.layout}
          choices={attempt.choices}
          headings={headings}
          blocked={Boolean(failure?.needsChoice)}
          onChoose={choose}
        />
      )}
      {report && (
        <Findings
          report={report}
          answers={attempt?.choices.answers}
          onAnswers={answers => choose({answers})}
        />
      )}
      {isSound && <Counts {...report} />}
      {isSound &&
        (count > 0 ? (
          renderPreview(report)
        ) : (
          <Notice tone="success" text={t('sheetImport.upToDate')} />
        ))}
      {!report && (waiting ? <Spinner /> : children)}
    </Screen>
  );
}
