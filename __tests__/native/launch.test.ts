import assert from 'node:assert/strict';
import {test} from 'node:test';
import {dark} from '../../src/themes/dark.ts';
import {light} from '../../src/themes/light.ts';
import {captures, read} from './project-files.ts';

const backgrounds = [light, dark].map(({colors}) => colors.background);

test("Android launches on the app's own background, light or dark", () => {
  const colours = ['values', 'values-night'].map(folder =>
    read(`android/app/src/main/res/${folder}/colors.xml`),
  );
  assert.deepEqual(
    captures(colours.join(), /"background">(#\w+)/g),
    backgrounds,
  );
});

test("iOS launches on the app's own background, light or dark", () => {
  const {colors} = JSON.parse(
    read(
      'ios/HrTaskApproval/Images.xcassets/Background.colorset/Contents.json',
    ),
  );
  const asHex = ({
    color: {
      components: {red, green, blue},
    },
  }) => `#${red}${green}${blue}`.replaceAll('0x', '');
  assert.deepEqual(colors.map(asHex), backgrounds);
});

// Jest loads every import at once, and Metro only when a name is first used.
test('a launch with no screen still sets the language of its alerts', () => {
  assert.match(read('index.js'), /^import '.\/src\/context\/language';$/m);
});
