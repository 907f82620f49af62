import type {FieldValues} from 'react-hook-form';
import type {Option} from '../tabs';
import {useBinding, type Bound, type InputProps} from './field';

export type Key = string | number;

export interface ChoiceProps<Value extends Key> extends InputProps {
  options: readonly Option<Value>[];
  /** The choice can be taken back, which gives null. */
  optional?: boolean;
}

/** One value, or with `multiple` a list of them. */
export type Selection<Value extends Key> =
  | {
      multiple?: false;
      value: Value | null | undefined;
      onChange: (value: Value | null) => void;
    }
  | {
      multiple: true;
      value: readonly Value[] | undefined;
      onChange: (value: Value[]) => void;
    };

export function chosenIn<Value extends Key>(
  selection: Selection<Value>,
): readonly Value[] {
  if (selection.multiple) {
    return selection.value ?? [];
  }
  return selection.value === null ||
    selection.value === undefined ||
    selection.value === ''
    ? []
    : [selection.value];
}

export function toggle<Value extends Key>(
  selection: Selection<Value>,
  value: Value,
): void {
  const chosen = chosenIn(selection);
  if (selection.multiple) {
    selection.onChange(
      chosen.includes(value)
        ? chosen.filter(other => other !== value)
        : [...chosen, value],
    );
  } else {
    selection.onChange(value);
  }
}

export type BoundChoice<Values extends FieldValues> = Bound<Values> & {
  multiple?: boolean;
};

/**
 * Ties a choice to a form. Only the form's schema checks that `multiple`
 * matches the value's type.
 */
export function useSelection<Values extends FieldValues, Value extends Key>(
  props: BoundChoice<Values>,
): Selection<Value> & Pick<InputProps, 'error'> {
  const binding = useBinding<Values, unknown>(props);
  return {...binding, multiple: props.multiple} as Selection<Value>;
}
