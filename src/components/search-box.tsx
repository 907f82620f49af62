import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Searchbar} from 'react-native-paper';
import {layout, touchTarget} from '../styles';

export interface SearchProps {
  value: string;
  onChange: (value: string) => void;
  label?: string;
}

export function SearchBox({
  value,
  onChange,
  label,
  autoFocus,
}: SearchProps & {autoFocus?: boolean}): ReactNode {
  const {t} = useTranslation();
  const name = label ?? t('common.search');
  return (
    <Searchbar
      role="searchbox"
      aria-label={name}
      placeholder={name}
      searchAccessibilityLabel={name}
      clearAccessibilityLabel={t('common.clear')}
      // Without this, an empty box keeps an invisible Clear button.
      right={value ? undefined : () => null}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoCapitalize="none"
      maxLength={200}
      value={value}
      onChangeText={onChange}
      style={styles.box}
      inputStyle={layout.touchable}
    />
  );
}

/** Follows `value` once typing pauses, for searches that ask the server. */
export function useSettled<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), 250);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}

const styles = StyleSheet.create({box: {height: touchTarget + 4}});
