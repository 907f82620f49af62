// Nearly every View and Text only has a style. Drawn as a bare element it costs
// a fraction of react-native-web's, which prepares each for gestures and layout.
import type {ReactNode} from 'react';
import {
  Text as WebText,
  type TextProps,
  View as WebView,
  type ViewProps,
} from 'react-native-web';
import {domStyle} from '../../src/styles/dom-style.web';

/** By name and not by value, so that an element stays of one kind for life. */
function hasOnly(props: object, names: Set<string>): boolean {
  for (const name in props) {
    if (!names.has(name)) {
      return false;
    }
  }
  return true;
}

const viewProps = new Set(['style', 'children']);

export function View(props: ViewProps): ReactNode {
  return hasOnly(props, viewProps) ? (
    <div {...domStyle('view', props.style)}>{props.children}</div>
  ) : (
    <WebView {...props} />
  );
}

const textProps = new Set([
  ...viewProps,
  'numberOfLines',
  // The browser's text can always be selected, and follows the browser's zoom.
  'selectable',
  'maxFontSizeMultiplier',
]);

export function Text(props: TextProps): ReactNode {
  if (!hasOnly(props, textProps)) {
    return <WebText {...props} />;
  }
  const {numberOfLines: lines = 0, style, children} = props;
  const look =
    lines > 1
      ? domStyle('text lines', {WebkitLineClamp: lines}, style)
      : domStyle(lines === 1 ? 'text line' : 'text', style);
  return (
    <div dir="auto" {...look}>
      {children}
    </div>
  );
}
