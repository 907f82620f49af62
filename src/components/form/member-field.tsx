import {useMemo, useState, type ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import type {Colleague} from '../../../contract/members.ts';
import {useDirectory} from '../../store/session';
import type {Option} from '../tabs';
import {
  chosenIn,
  useSelection,
  type BoundChoice,
  type ChoiceProps,
  type Selection,
} from './choice';
import {Select} from './select-field';

interface MemberProps extends Omit<ChoiceProps<string>, 'options'> {
  /** Narrows the list. Keep it the same function from render to render. */
  only?: (colleague: Colleague) => boolean;
}

const nobody: readonly string[] = [];

/** Active colleagues, after those in `first`, who are listed even if they have left. */
export function useMemberOptions(
  first = nobody,
  only?: MemberProps['only'],
): Option<string>[] {
  const {colleagues, nameOf} = useDirectory();
  return useMemo(() => {
    const others = colleagues.filter(
      colleague => !first.includes(colleague.id) && (only?.(colleague) ?? true),
    );
    return [...first, ...others.map(({id}) => id)].map(id => ({
      value: id,
      label: nameOf(id),
    }));
  }, [colleagues, nameOf, first, only]);
}

/** Picks from the directory on the device, so it works offline. */
export function MemberSelect(
  props: MemberProps & Selection<string>,
): ReactNode {
  const [atFirst] = useState(chosenIn(props));
  return <Select {...props} options={useMemberOptions(atFirst, props.only)} />;
}

export function MemberField<Values extends FieldValues>({
  multiple,
  ...props
}: BoundChoice<Values> & MemberProps): ReactNode {
  return (
    <MemberSelect
      {...props}
      {...useSelection<Values, string>({...props, multiple})}
    />
  );
}
