import type {ReactNode} from 'react';
import {View, type ViewStyle} from 'react-native';
import {layout} from '../styles';
import {useAppTheme} from '../themes';
import {Icon} from './icon';
import {Text} from './text';

function initialsOf(name: string): string {
  const letters =
    name.match(/(?:^|\s)\p{L}/gu)?.map(start => start.trim()) ?? [];
  const last = letters.length > 1 ? letters.at(-1) : '';
  return `${letters[0] ?? ''}${last}`.toUpperCase();
}

function disc(size: number, backgroundColor: string): ViewStyle {
  return {width: size, height: size, borderRadius: size / 2, backgroundColor};
}

interface Props {
  name: string;
  size?: number;
}

/** Decoration: the name itself is expected beside it. */
export function Avatar({name, size = 40}: Props): ReactNode {
  const {secondaryContainer, onSecondaryContainer: color} =
    useAppTheme().colors;
  return (
    <View aria-hidden style={[layout.centred, disc(size, secondaryContainer)]}>
      <Text
        maxFontSizeMultiplier={1}
        style={{color, fontSize: size * 0.4, lineHeight: size}}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

/** A large icon on a disc, above a heading. */
export function Emblem({icon, size}: {icon: string; size: number}): ReactNode {
  const {colors} = useAppTheme();
  return (
    <View style={[layout.centred, disc(size, colors.surfaceVariant)]}>
      <Icon source={icon} size={size * 0.6} color={colors.primary} />
    </View>
  );
}
