// Stands in for the icon package, whose font and names weigh 1.5 MB.
import type {ReactNode} from 'react';
import {fontUrl, glyphs} from 'virtual:icons';

const fontFamily = 'MaterialDesignIcons';

document.fonts.add(
  new FontFace(fontFamily, `url(${fontUrl})`, {display: 'block'}),
);

interface Props {
  name: string;
  size: number;
  color: string;
  testID?: string;
}

const look = {
  fontFamily,
  lineHeight: 1,
  userSelect: 'none',
  pointerEvents: 'none',
} as const;

/** Paper's style is left out: its transform makes every icon costly to paint. */
export default function Icon({name, size, color, testID}: Props): ReactNode {
  const glyph = glyphs[name];
  if (!glyph) {
    console.error(`No icon "${name}": write its whole name in quotes in src/.`);
  }
  return (
    <span
      aria-hidden
      data-testid={testID}
      style={{...look, color, fontSize: size}}>
      {glyph ? String.fromCodePoint(glyph) : '?'}
    </span>
  );
}
