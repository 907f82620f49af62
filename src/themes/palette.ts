import type {MD3Theme} from 'react-native-paper';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

/** `text` is readable on its `fill`, on the page and on a card. */
interface ToneColors {
  text: string;
  fill: string;
}

export interface Palette {
  colors: Partial<MD3Theme['colors']>;
  tones: Record<Tone, ToneColors>;
}
