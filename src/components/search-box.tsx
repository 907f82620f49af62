import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {layout, space, touchTarget} from '../styles';
import {useAppTheme} from '../themes';
import {IconButton} from './button';
import {Icon} from './icon';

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
  const {colors} = useAppTheme();
  const name = label ?? t('common.search');
  return (
    <View
      style={[
        layout.row,
        styles.box,
        {backgroundColor: colors.surfaceVariant},
      ]}>
      <Icon source="magnify" size={22} color={colors.onSurfaceVariant} />
      <TextInput
        role="searchbox"
        aria-label={name}
        placeholder={name}
        placeholderTextColor={colors.onSurfaceVariant}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        maxLength={200}
        value={value}
        onChangeText={onChange}
        style={[styles.input, {color: colors.onSurface}]}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          size={18}
          label={t('common.clear')}
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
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

const styles = StyleSheet.create({
  box: {borderRadius: touchTarget / 2, paddingLeft: space.md},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
