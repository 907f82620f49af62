// Stands in for the icon package, whose font and names weigh 1.5 MB.
import type {ReactNode} from 'react';
import {fontUrl, glyphs} from 'virtual:icons';

document.fonts.add(
  new FontFace('MaterialDesignIcons', `url(${fontUrl})`, {display: 'block'}),
);

interface Props {
  name: string;
  size: number;
  color: string;
}

/** Paper's style is left out: its transform makes every icon costly to paint. */
export default function Icon({name, size, color}: Props): ReactNode {
  const glyph = glyphs[name];
  if (!glyph) {
    console.error(`No icon "${name}": write its whole name in quotes in src/.`);
  }
  return (
    <span aria-hidden className="icon" style={{color, fontSize: size}}>
      {glyph ? String.fromCodePoint(glyph) : '?'}
    </span>
  );
}
