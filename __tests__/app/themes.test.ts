import {themes} from '../../src/themes';

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(digits => {
    const value = parseInt(digits, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries(themes))(
  '%s text is readable on every ground',
  (_, {colors, tones}) => {
    const grounds = [colors.background, colors.surface, colors.surfaceVariant];
    const inks = [
      colors.primary,
      colors.error,
      colors.onSurface,
      colors.onSurfaceVariant,
      ...Object.values(tones).map(tone => tone.text),
    ];
    const pairs = [
      ...inks.flatMap(ink => grounds.map(ground => [ink, ground])),
      ...Object.values(tones).map(({text, fill}) => [text, fill]),
      ...Object.keys(colors)
        .filter(name => /^on[A-Z]/.test(name) && !name.endsWith('Disabled'))
        .map(name => [
          colors[name],
          colors[name[2].toLowerCase() + name.slice(3)],
        ]),
      [colors.inversePrimary, colors.inverseSurface],
    ];
    expect(pairs.filter(pair => !(contrast(...pair) >= 4.5))).toEqual([]);
  },
);
