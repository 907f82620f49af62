import {useMemo, useState, type ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FlatList, Keyboard, StyleSheet, View} from 'react-native';
import {fold, searchMatcher} from '../../../contract/text.ts';
import {layout, space} from '../../styles';
import {Button} from '../button';
import {Dialog} from '../dialog';
import {ChoiceRow} from '../rows';
import {SearchBox} from '../search-box';
import type {Option} from '../tabs';
import {Muted} from '../text';
import {
  chosenIn,
  toggle,
  useSelection,
  type BoundChoice,
  type ChoiceProps,
  type Key,
  type Selection,
} from './choice';
import {FieldButton, FieldFrame} from './field';

const searchableFrom = 9;

type Props<Value extends Key> = ChoiceProps<Value> & Selection<Value>;

/** Folds each label once, so that typing stays quick among thousands. */
function useMatches<Value>(
  options: readonly Option<Value>[],
  query: string,
): Option<Value>[] {
  const folded = useMemo(
    () =>
      options.map(({label, description = ''}) =>
        fold(`${label} ${description}`),
      ),
    [options],
  );
  return useMemo(() => {
    const matches = searchMatcher(query);
    return options.filter((_, index) => matches(folded[index] ?? ''));
  }, [options, folded, query]);
}

function OptionList<Value extends Key>(
  props: Props<Value> & {onDismiss: () => void},
): ReactNode {
  const {label, options, multiple, onDismiss} = props;
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const searchable = options.length >= searchableFrom;
  const matches = useMatches(options, query);
  const chosen = chosenIn(props);
  const pick = (value: Value): void => {
    toggle(props, value);
    if (!multiple) {
      onDismiss();
    }
  };
  return (
    <>
      {searchable ? (
        <View style={styles.search}>
          <SearchBox value={query} onChange={setQuery} />
        </View>
      ) : null}
      <FlatList
        aria-label={label}
        role={multiple ? 'group' : 'radiogroup'}
        data={matches}
        extraData={chosen}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        style={[styles.list, searchable && styles.steady]}
        keyExtractor={option => String(option.value)}
        renderItem={({item}) => (
          <ChoiceRow
            title={item.label}
            description={item.description}
            icon={item.icon}
            multiple={multiple}
            checked={chosen.includes(item.value)}
            onPress={() => pick(item.value)}
          />
        )}
        ListEmptyComponent={
          <Muted variant="bodyMedium" style={layout.padded}>
            {t(query ? 'common.noMatches' : 'common.nothingToChoose')}
          </Muted>
        }
      />
    </>
  );
}

/** The list that a `Select` opens, for a screen with a trigger of its own. */
export function SelectDialog<Value extends Key>(
  props: Props<Value> & {onDismiss: () => void},
): ReactNode {
  const {label, optional, multiple, onDismiss} = props;
  const {t} = useTranslation();
  const clear = (): void => {
    if (props.multiple) {
      props.onChange([]);
    } else {
      props.onChange(null);
    }
    onDismiss();
  };
  const clearable = (optional || multiple) && chosenIn(props).length > 0;
  return (
    <Dialog
      title={label}
      scroll={false}
      onDismiss={onDismiss}
      actions={
        <>
          {clearable ? (
            <Button onPress={clear}>{t('common.clear')}</Button>
          ) : null}
          <Button onPress={onDismiss}>
            {t(multiple ? 'common.done' : 'common.cancel')}
          </Button>
        </>
      }>
      <OptionList {...props} />
    </Dialog>
  );
}

/** One or several of any number of options. A long list can be searched. */
export function Select<Value extends Key>(props: Props<Value>): ReactNode {
  const {label, hint, error, disabled, options} = props;
  const [open, setOpen] = useState(false);
  const chosen = new Set(chosenIn(props));
  const text = options
    .filter(option => chosen.has(option.value))
    .map(option => option.label)
    .join(', ');
  return (
    <FieldFrame hint={hint} error={error}>
      <FieldButton
        {...{label, error, disabled, text}}
        icon="menu-down"
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {open ? (
        <SelectDialog {...props} onDismiss={() => setOpen(false)} />
      ) : null}
    </FieldFrame>
  );
}

export function SelectField<Values extends FieldValues, Value extends Key>({
  multiple,
  ...props
}: BoundChoice<Values> & ChoiceProps<Value>): ReactNode {
  return (
    <Select {...props} {...useSelection<Values, Value>({...props, multiple})} />
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: space.lg, paddingBottom: space.sm},
  list: {flexGrow: 0, flexShrink: 1, paddingHorizontal: space.sm},
  // The dialog must not jump about while a search narrows the list.
  steady: {height: 420},
});
