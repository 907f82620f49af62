import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {addDays, instantAt} from '../../../contract/dates.ts';
import {date as dateSchema} from '../../../contract/fields.ts';
import {layout} from '../../styles';
import {IconButton} from '../button';
import {ClockBox, useBinding} from '../form';
import type {Format} from '../format';
import type {FieldKind, InputProps} from '../resources/view';
import {Text} from '../text';
import {useFormat} from '../../hooks/use-format';
import {useGo} from '../../navigation/go';

export function noonOf(date: string, {zone}: Format): string {
  return instantAt(date, '12:00', zone);
}

function MenuDateInput(props: InputProps): ReactNode {
  const format = useFormat();
  const {value, onChange, error} = useBinding(props);
  const [typed, setTyped] = useState(value ? format.dateOf(value) : null);
  return (
    <ClockBox
      mode="date"
      label={props.label}
      error={error}
      value={typed}
      onChange={next => {
        const {data: date} = dateSchema.safeParse(next);
        setTyped(next);
        onChange(date ? noonOf(date, format) : null);
      }}
    />
  );
}

/** A menu's date is stored as noon on that day. */
export const menuDate: FieldKind<string | null> = {Input: MenuDateInput};

/** The day whose menus are listed, and the arrows that change it. */
export function useMenuDay(day: string): {
  filters: {kind: 'menu'; day: string};
  header: ReactNode;
} {
  const {t} = useTranslation();
  const format = useFormat();
  const go = useGo();
  const header = (
    <View style={layout.row}>
      <IconButton
        repeatable
        icon="chevron-left"
        label={t('portal.previousDay')}
        onPress={() => go.setParams({day: addDays(day, -1)})}
      />
      <Text
        variant="titleMedium"
        aria-live="polite"
        style={[layout.fill, layout.centredText]}>
        {format.longDate(day)}
      </Text>
      <IconButton
        repeatable
        icon="chevron-right"
        label={t('portal.nextDay')}
        onPress={() => go.setParams({day: addDays(day, 1)})}
      />
    </View>
  );
  return {filters: {kind: 'menu', day}, header};
}
