import type {CSSProperties} from 'react';
import {StyleSheet} from 'react-native-web';
import './dom-style.css';

interface DomStyle {
  className: string;
  style?: CSSProperties;
}

// In the browser, StyleSheet is also the function that applies styles.
const resolve = StyleSheet as unknown as (
  styles: unknown[],
) => [classNames: string, inline: CSSProperties | null];

/** The props that make a plain element look like a View or a Text with these styles. */
export function domStyle(
  kind: 'view' | 'text' | 'text line' | 'text lines',
  ...styles: unknown[]
): DomStyle {
  const [classNames, inline] = resolve(styles);
  return {className: `${kind} ${classNames}`, style: inline ?? undefined};
}
