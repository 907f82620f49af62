import {useState, type ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {maxQuestions, type Question} from '../../../contract/portal.ts';
import {TextBox, TextField, useBinding} from '../form';
import {RepeatedFields} from '../resources/repeated-fields';
import type {FieldKind, InputProps} from '../resources/view';

export const blankQuestion: Question = {text: '', options: []};

function OptionLines(props: Pick<InputProps, 'control' | 'name'>): ReactNode {
  const {t} = useTranslation();
  const {
    value = [],
    onChange,
    error,
  } = useBinding<FieldValues, string[]>(props);
  const [typed, setTyped] = useState(value.join('\n'));
  return (
    <TextBox
      multiline
      label={t('portal.survey.options')}
      hint={t('portal.survey.optionsHint')}
      error={error}
      value={typed}
      onChangeText={text => {
        setTyped(text);
        onChange(text.split('\n').filter(option => option.trim()));
      }}
    />
  );
}

function QuestionsInput(props: InputProps): ReactNode {
  const {t} = useTranslation();
  const {control} = props;
  return (
    <RepeatedFields
      {...props}
      blank={blankQuestion}
      least={1}
      most={maxQuestions}
      addLabel={t('portal.survey.addQuestion')}
      titleOf={position => t('portal.survey.questionNumber', {position})}>
      {path => (
        <>
          <TextField
            control={control}
            name={`${path}.text`}
            label={t('portal.survey.question')}
          />
          <OptionLines control={control} name={`${path}.options`} />
        </>
      )}
    </RepeatedFields>
  );
}

export const questions: FieldKind<Question[]> = {Input: QuestionsInput};
