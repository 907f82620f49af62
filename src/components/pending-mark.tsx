import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAppTheme} from '../themes';
import {Icon} from './icon';

interface Props {
  state: 'pending' | 'failed' | false | null | undefined;
}

/** Marks something that the server does not have yet. */
export function PendingMark({state}: Props): ReactNode {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  if (!state) {
    return null;
  }
  const failed = state === 'failed';
  return (
    <View accessible role="img" aria-label={t(`common.sync.${state}`)}>
      <Icon
        source={failed ? 'cloud-alert-outline' : 'cloud-upload-outline'}
        size={18}
        color={failed ? colors.error : colors.onSurfaceVariant}
      />
    </View>
  );
}
