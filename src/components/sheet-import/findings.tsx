import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {
  ImportProblem,
  ImportQuestion,
  SheetReport,
} from '../../../contract/sheet-import.ts';
import {space} from '../../styles';
import {Select} from '../form';
import {Notice} from '../notice';
import {ChoiceRow} from '../rows';
import type {Column} from '../table';
import {Text} from '../text';
import {PreviewTable} from './preview-table';

interface QuestionProps {
  question: ImportQuestion;
  value: string | null;
  onChange: (answer: string | null) => void;
}

const mostInView = 5;

function Question({
  question: {text, options},
  value,
  onChange,
}: QuestionProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={styles.question}>
      <Text variant="titleSmall">{text}</Text>
      {options.length > mostInView ? (
        <Select
          label={t('sheetImport.answer')}
          {...{options, value, onChange}}
        />
      ) : (
        <View role="radiogroup" aria-label={text}>
          {options.map(option => (
            <ChoiceRow
              key={option.value}
              title={option.label}
              checked={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </View>
      )}
    </View>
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
          <PreviewTable
            label={t('sheetImport.problem')}
            columns={columns}
            items={problems}
            total={report.problem_count - open}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({question: {gap: space.sm, maxWidth: 640}});
