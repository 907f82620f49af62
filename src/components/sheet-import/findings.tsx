import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {
  ImportProblem,
  ImportQuestion,
  RowPlace,
  SheetReport,
} from '../../../contract/sheet-import.ts';
import {layout} from '../../styles';
import {Chips, Select} from '../form';
import {Notice} from '../notice';
import {Table, type Column} from '../table';
import {Muted, Text} from '../text';

/** The first column of every table of a preview. */
export function useRowColumn(items: RowPlace[]): Column<RowPlace> {
  const {t} = useTranslation();
  return {
    title: t('sheetImport.row'),
    width: items.some(({sheet}) => sheet) ? 140 : 60,
    cell: ({sheet, row}) => (sheet ? `${sheet}, ${row}` : row),
  };
}

export function rowKey({sheet, row}: RowPlace): string {
  return `${sheet} ${row}`;
}

export function FirstOf({
  shown,
  total,
}: {
  shown: number;
  total: number;
}): ReactNode {
  const {t} = useTranslation();
  return (
    shown < total && <Muted>{t('sheetImport.firstOf', {shown, total})}</Muted>
  );
}

interface QuestionProps {
  question: ImportQuestion;
  value: string | null;
  onChange: (answer: string | null) => void;
}

const mostChips = 5;

function Question({
  question: {text, options},
  ...selection
}: QuestionProps): ReactNode {
  const {t} = useTranslation();
  return options.length > mostChips ? (
    <View style={layout.stack}>
      <Text variant="bodyMedium">{text}</Text>
      <Select
        label={t('sheetImport.answer')}
        options={options}
        {...selection}
      />
    </View>
  ) : (
    <Chips label={text} options={options} {...selection} />
  );
}

interface Props {
  report: SheetReport;
  answers: Record<string, string> | undefined;
  onAnswers: (answers: Record<string, string>) => void;
}

/** The questions that can be answered here, and the problems that must be corrected in the file. */
export function Findings({report, answers, onAnswers}: Props): ReactNode {
  const {t} = useTranslation();
  const problems = report.problems.filter(({question}) => !question);
  const open = report.problems.length - problems.length;
  const columns: Column<ImportProblem>[] = [
    useRowColumn(problems),
    {title: t('sheetImport.column'), width: 150, cell: ({column}) => column},
    {title: t('sheetImport.problem'), width: 480, cell: ({message}) => message},
  ];
  return (
    <>
      {open > 0 && <Notice tone="warning" text={t('sheetImport.questions')} />}
      {report.questions.map(question => (
        <Question
          key={question.key}
          question={question}
          value={answers?.[question.key] ?? question.answer}
          onChange={answer =>
            answer && onAnswers({...answers, [question.key]: answer})
          }
        />
      ))}
      {problems.length > 0 && (
        <>
          <Notice
            tone="danger"
            text={t('sheetImport.problems', {
              count: report.problem_count - open,
            })}
          />
          <Table
            label={t('sheetImport.problem')}
            columns={columns}
            items={problems}
            keyOf={(_, index) => String(index)}
          />
          <FirstOf
            shown={problems.length}
            total={report.problem_count - open}
          />
        </>
      )}
    </>
  );
}
