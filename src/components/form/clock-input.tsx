import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Platform} from 'react-native';
import {useLanguage} from '../../context/language';
import {useAppTheme} from '../../themes';
import {Button} from '../button';
import {Dialog} from '../dialog';
import {useFormat} from '../../hooks/use-format';
import type {ClockInputProps} from './clock-input.types';
import {FieldButton} from './field';

const patterns = {date: 'YYYY-MM-DD', time: 'HH:mm'};

/** The system's picker. It works in the device's zone, so only its digits are kept. */
export function ClockInput({
  mode,
  value,
  onChange,
  ...field
}: ClockInputProps): ReactNode {
  const {t} = useTranslation();
  const theme = useAppTheme();
  const format = useFormat();
  const language = useLanguage();
  const [turning, setTurning] = useState<Date>();
  const choose = (picked: Date): void => {
    setTurning(undefined);
    onChange(moment(picked).format(patterns[mode]));
  };
  const open = (): void => {
    Keyboard.dismiss();
    const start = value ? moment(value, patterns[mode]).toDate() : new Date();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value: start,
        is24Hour: true,
        firstDayOfWeek: 1,
        onValueChange: (_, picked) => choose(picked),
      });
    } else {
      setTurning(start);
    }
  };
  return (
    <>
      <FieldButton
        {...field}
        text={value && mode === 'date' ? format.date(value) : value}
        icon={mode === 'date' ? 'calendar-outline' : 'clock-outline'}
        onPress={open}
      />
      {turning ? (
        <Dialog
          title={field.label}
          scroll={false}
          onDismiss={() => setTurning(undefined)}
          actions={
            <Button onPress={() => choose(turning)}>{t('common.done')}</Button>
          }>
          <DateTimePicker
            mode={mode}
            value={turning}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={language === 'tr' ? 'tr-TR' : 'en-GB'}
            themeVariant={theme.dark ? 'dark' : 'light'}
            accentColor={theme.colors.primary}
            onValueChange={(_, picked) => setTurning(picked)}
          />
        </Dialog>
      ) : null}
    </>
  );
}
