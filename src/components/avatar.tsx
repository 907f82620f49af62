import type {ReactNode} from 'react';
import {Avatar as PaperAvatar} from 'react-native-paper';
import {useAppTheme} from '../themes';

function initialsOf(name: string): string {
  const letters =
    name.match(/(?:^|\s)\p{L}/gu)?.map(start => start.trim()) ?? [];
  const last = letters.length > 1 ? letters.at(-1) : '';
  return `${letters[0] ?? ''}${last}`.toUpperCase();
}

/** Decoration: the name itself is expected beside it. */
export function Avatar({
  name,
  size = 40,
}: {
  name: string;
  size?: number;
}): ReactNode {
  const {colors} = useAppTheme();
  return (
    <PaperAvatar.Text
      aria-hidden
      label={initialsOf(name)}
      size={size}
      color={colors.onSecondaryContainer}
      maxFontSizeMultiplier={1}
      labelStyle={{fontSize: size * 0.4}}
      style={{backgroundColor: colors.secondaryContainer}}
    />
  );
}

/** A large icon on a disc, above a heading. */
export function Emblem(props: {icon: string; size: number}): ReactNode {
  const {primary, surfaceVariant: backgroundColor} = useAppTheme().colors;
  return (
    <PaperAvatar.Icon {...props} color={primary} style={{backgroundColor}} />
  );
}
