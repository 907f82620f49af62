// Stands in for the icon package, whose font and names weigh 1.5 MB.
import type {ReactNode} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {fontUrl, glyphs} from 'virtual:icons';

const fontFamily = 'MaterialDesignIcons';

document.fonts.add(
  new FontFace(fontFamily, `url(${fontUrl})`, {display: 'block'}),
);

interface Props extends TextProps {
  name: string;
  size: number;
  color: string;
}

export default function Icon({name, size, color, style}: Props): ReactNode {
  const glyph = glyphs[name];
  if (!glyph) {
    console.error(`No icon "${name}": write its whole name in quotes in src/.`);
  }
  return (
    <Text aria-hidden style={[styles.icon, {color, fontSize: size}, style]}>
      {glyph ? String.fromCodePoint(glyph) : '?'}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: {fontFamily, userSelect: 'none', pointerEvents: 'none'},
});
