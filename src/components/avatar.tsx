import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Avatar as PaperAvatar} from 'react-native-paper';
import {useAppTheme} from '../themes';

function initialsOf(name: string): string {
  const letters =
    name.match(/(?:^|\s)\p{L}/gu)?.map(start => start.trim()) ?? [];
  const last = letters.length > 1 ? letters.at(-1) : '';
  return `${letters[0] ?? ''}${last}`.toUpperCase();
}

interface Props {
  name: string;
  size?: number;
}

/** Decoration: the name itself is expected beside it. */
export function Avatar({name, size = 40}: Props): ReactNode {
  const {colors} = useAppTheme();
  return (
    <View aria-hidden>
      <PaperAvatar.Text
        label={initialsOf(name)}
        size={size}
        color={colors.onSecondaryContainer}
        maxFontSizeMultiplier={1}
        labelStyle={{fontSize: size * 0.4}}
        style={{backgroundColor: colors.secondaryContainer}}
      />
    </View>
  );
}
