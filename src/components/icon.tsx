import Glyph, {
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type {ReactNode} from 'react';

interface Props {
  /** A name from Material Design Icons. */
  source: string;
  size: number;
  color: string;
}

/** Decoration: what it means is expected in words beside it, or in a label. */
export function Icon({source, size, color}: Props): ReactNode {
  return (
    <Glyph
      aria-hidden
      name={source as MaterialDesignIconsIconName}
      size={size}
      color={color}
      style={{lineHeight: size}}
    />
  );
}
