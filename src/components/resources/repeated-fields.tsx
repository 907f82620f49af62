import type {ReactNode} from 'react';
import {useFieldArray, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../styles';
import {Button, IconButton} from '../button';
import {FieldFrame} from '../form';
import {SectionTitle} from '../text';
import type {InputProps} from './view';

interface Props extends InputProps {
  blank: object;
  least?: number;
  most: number;
  addLabel: string;
  titleOf: (position: number) => string;
  /** The inputs of one element, whose names begin with `path`. */
  children: (path: string) => ReactNode;
}

/** A list of like groups of fields, such as a survey's questions. */
export function RepeatedFields({
  control,
  name,
  least = 0,
  ...props
}: Props): ReactNode {
  const {t} = useTranslation();
  const {fields, append, remove} = useFieldArray({control, name});
  const error = useFormState({control, name}).errors[name]?.message;
  return (
    <>
      {fields.map(({id}, index) => {
        const title = props.titleOf(index + 1);
        const removeButton = fields.length > least && (
          <IconButton
            icon="close"
            label={t('resources.removePart', {title})}
            onPress={() => remove(index)}
          />
        );
        return (
          <View key={id} role="group" aria-label={title} style={layout.stack}>
            <SectionTitle title={title} right={removeButton} />
            {props.children(`${name}.${index}`)}
          </View>
        );
      })}
      <FieldFrame error={typeof error === 'string' ? error : undefined}>
        <Button
          mode="outlined"
          icon="plus"
          disabled={fields.length >= props.most}
          onPress={() => append(props.blank)}>
          {props.addLabel}
        </Button>
      </FieldFrame>
    </>
  );
}
