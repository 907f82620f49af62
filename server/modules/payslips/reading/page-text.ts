import {fold} from '../../../../contract/text.ts';

/** A run of folded text, and where it starts and ends along its line. */
export interface Cell {
  text: string;
  from: number;
  to: number;
}

/** A page's lines from top to bottom, each from left to right. */
export type PageText = Cell[][];

export interface TextItem {
  str: string;
  width: number;
  transform: number[];
}

interface Placed extends Cell {
  level: number;
  size: number;
}

// As fractions of the letters' height.
const sameLine = 0.4;
const sameWord = 0.15;
const sameCell = 0.7;

/** Fonts that declare no Turkish encoding give these for ı, ş and ğ. */
const misreadLetters: Record<string, string> = {ý: 'i', þ: 's', ð: 'g'};

/** Measured along the text's own direction, so that a turned page reads alike. */
function place({str, width, transform}: TextItem): Placed {
  const [a = 1, b = 0, c = 0, d = 1, x = 0, y = 0] = transform;
  const angle = Math.atan2(b, a);
  const from = x * Math.cos(angle) + y * Math.sin(angle);
  return {
    text: fold(
      str
        .toLowerCase()
        .replace(/[ýþð]/g, letter => misreadLetters[letter] ?? letter),
    ),
    from,
    to: from + width,
    level: y * Math.cos(angle) - x * Math.sin(angle),
    size: Math.hypot(c, d),
  };
}

function joinCells(line: Placed[]): Cell[] {
  const cells: Cell[] = [];
  for (const {text, from, to, size} of line.sort((a, b) => a.from - b.from)) {
    const last = cells.at(-1);
    const gap = last ? (from - last.to) / size : Infinity;
    if (!last || Math.abs(gap) > sameCell) {
      cells.push({text, from, to});
    } else {
      last.text += gap > sameWord ? ` ${text}` : text;
      last.to = to;
    }
  }
  return cells;
}

export function layOutText(items: TextItem[]): PageText {
  const placed = items
    .filter(item => item.str.trim())
    .map(place)
    .sort((a, b) => b.level - a.level);
  const lines: Placed[][] = [];
  for (const item of placed) {
    const line = lines.at(-1);
    if (line?.[0] && line[0].level - item.level < item.size * sameLine) {
      line.push(item);
    } else {
      lines.push([item]);
    }
  }
  return lines.map(joinCells);
}

export function lineText(line: Cell[]): string {
  return line.map(cell => cell.text).join('  ');
}
