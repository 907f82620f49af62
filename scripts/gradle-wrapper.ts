// The wrapper holds a binary, so it is copied from React Native, not committed.
import {cpSync} from 'node:fs';
import {join} from 'node:path';
import {root} from './project.ts';

const source = join(root, 'node_modules/@react-native/gradle-plugin');

for (const file of [
  'gradlew',
  'gradlew.bat',
  'gradle/wrapper/gradle-wrapper.jar',
]) {
  cpSync(join(source, file), join(root, 'android', file));
}
