import type {ParseKeys} from 'i18next';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ChipsField,
  DateField,
  DateTimeField,
  MemberField,
  TextField,
} from '../form';
import {Linked} from '../linked-text';
import {Text} from '../text';
import type {FieldKind, InputProps} from './view';

function Line({control, name, label}: InputProps): ReactNode {
  return <TextField {...{control, name, label}} />;
}

/** Text that the summary already shows. */
export const heading: FieldKind<string> = {Input: Line};

export const line: FieldKind<string> = {Input: Line, fact: text => text};

export const paragraph: FieldKind<string> = {
  Input: ({control, name, label}) => (
    <TextField {...{control, name, label}} multiline />
  ),
  section: text =>
    text ? (
      <Text selectable variant="bodyLarge">
        <Linked text={text} />
      </Text>
    ) : null,
};

export const day: FieldKind<string | null> = {
  Input: DateField,
  fact: (date, {format}) => date && format.longDate(date),
};

export const dayAndTime: FieldKind<string | null> = {
  Input: props => <DateTimeField {...props} defaultTime="09:00" />,
  fact: (instant, {format}) => instant && format.dateTime(instant),
};

export const member: FieldKind<string | null> = {
  Input: MemberField,
  fact: (id, {nameOf}) => nameOf(id),
};

export const members: FieldKind<string[]> = {
  Input: props => <MemberField {...props} multiple />,
  fact: (ids, {nameOf}) => ids.map(nameOf).join(', '),
};

/** One of a few values, which the summary shows. */
export function choice<Value extends string>(
  values: readonly Value[],
  keyOf: (value: Value) => ParseKeys,
): FieldKind<Value> {
  return {
    Input: function Choice(props: InputProps): ReactNode {
      const {t} = useTranslation();
      const options = values.map(value => ({value, label: t(keyOf(value))}));
      return <ChipsField {...props} options={options} />;
    },
    inWords: (value, {t}) => t(keyOf(value)),
  };
}

/** For a field whose value the summary shows. */
export function inputOnly<Value>({
  Input,
  fact,
}: FieldKind<Value>): FieldKind<Value> {
  return {Input, inWords: fact};
}
