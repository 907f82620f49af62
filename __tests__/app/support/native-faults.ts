import {readFileSync} from 'node:fs';

// Android throws at any other `accessibilityRole`.
const androidRoles = readFileSync(
  'node_modules/react-native/ReactAndroid/src/main/java/com/facebook/react/uimanager/ReactAccessibilityDelegate.kt',
  'utf8',
).match(/enum class AccessibilityRole \{([^;]+);/)![1];

const knownStyles = jest.requireActual(
  'react-native/Libraries/Components/View/ReactNativeStyleAttributes',
).default;

const textHolders = /^(Text|RNSVG(Text|TSpan))$/;

function faultsOfView({type, props, children}) {
  const {StyleSheet} = require('react-native');
  const role = props.accessibilityRole;
  const styles = Object.entries(StyleSheet.flatten(props.style) ?? {});
  return [
    ...children
      .filter(child => typeof child === 'string' && !textHolders.test(type))
      .map(text => `"${text}" is outside a Text`),
    ...styles
      .filter(
        ([name, value]) =>
          value !== undefined &&
          (!(name in knownStyles) || /^[\d.]+(px|r?em|v[hw])$/.test(value)),
      )
      .map(([name, value]) => `${name}: ${value} is a browser's style`),
    ...(role && !androidRoles.includes(` ${role.toUpperCase()}`)
      ? [`${role} is no role on Android`]
      : []),
  ];
}

const isInside = (node, type) =>
  Boolean(node) && (node.type === type || isInside(node.parent, type));

/** What is on screen that a browser and Jest accept, and a phone does not. */
export function nativeFaults(root): string[] {
  const gestures = require('react-native-gesture-handler');
  return [
    ...root
      .findAll(node => typeof node.type === 'string')
      .flatMap(faultsOfView),
    ...root
      .findAllByType(gestures.GestureDetector)
      .filter(node => !isInside(node, gestures.GestureHandlerRootView))
      .map(() => 'A gesture has no GestureHandlerRootView above it'),
  ];
}
