import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../styles';
import {IconButton} from '../button';
import {Text} from '../text';

interface Props {
  year: number;
  onChange: (year: number) => void;
}

export function YearStepper({year, onChange}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={[layout.row, layout.centred]}>
      <IconButton
        repeatable
        icon="chevron-left"
        label={t('leave.previousYear')}
        onPress={() => onChange(year - 1)}
      />
      <Text variant="titleMedium" aria-live="polite">
        {year}
      </Text>
      <IconButton
        repeatable
        icon="chevron-right"
        label={t('leave.nextYear')}
        onPress={() => onChange(year + 1)}
      />
    </View>
  );
}
