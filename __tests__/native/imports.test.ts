import assert from 'node:assert/strict';
import {basename} from 'node:path';
import {test} from 'node:test';
import {filesUnder} from '../../scripts/project.ts';
import {captures, read} from './project-files.ts';

const libraries = Object.keys(JSON.parse(read('package.json')).devDependencies)
  .filter(name => name !== 'react-native' && /react-native/.test(name))
  .map(name => `node_modules/${name}`);

/** Examples, tests and code for the old architecture are not compiled. */
const notCompiled = /\/(examples?|test|androidTest|oldarch|paper|windows)\//i;

function sources(folders: string[], kind: RegExp) {
  return folders
    .flatMap(filesUnder)
    .filter(file => kind.test(file) && !notCompiled.test(file));
}

const reactNative = (...folders: string[]) =>
  folders.flatMap(folder => filesUnder(`node_modules/react-native/${folder}`));

function importsOf(files: string[], pattern: RegExp) {
  return files.flatMap(file =>
    captures(read(file), pattern).map(name => ({file, name})),
  );
}

/** "package.Name" for each class, function and constant that the files declare. */
function declaredIn(files: string[]) {
  return new Set(
    files.flatMap(file => {
      const text = read(file);
      const [within] = captures(text, /^package ([\w.]+)/gm);
      return captures(
        text,
        /\b(?:class|interface|object|enum|typealias|fun|val) (?:class |interface )?(?:[\w<>?]+\.)?(\w+)/g,
      ).map(name => `${within}.${name}`);
    }),
  );
}

/** Gradle writes these during the build. */
const generated =
  /^com\.facebook\.react\.(PackageList|ReactNativeApplicationEntryPoint|viewmanagers|R$|BuildConfig)/;

test('every React Native class that Android code imports is in the installed version', () => {
  const code = /\.(kt|java)$/;
  const files = sources(
    ['android', ...libraries.map(each => `${each}/android/src`)],
    code,
  );
  const known = declaredIn([
    ...reactNative('ReactAndroid/src/main/java').filter(file =>
      code.test(file),
    ),
    ...files,
  ]);
  // The name is cut after its class, since a member or an inner class may follow.
  const imports = importsOf(
    files,
    /^import (?:static )?(com\.facebook\.react(?:\.[a-z]\w*)*(?:\.[A-Z]\w*)?)(?![\w]|\.\*|\.[a-z.]+\*)/gm,
  );
  assert.ok(imports.length > 500, `${imports.length} imports`);
  assert.deepEqual(
    imports.filter(({name}) => !known.has(name) && !generated.test(name)),
    [],
  );
});

/** Libraries import these only when they are built for React Native on macOS. */
const macOnly = /^React\/(RCTUIKit|RCTPlatformDisplayLink)\.h$/;

test('every React Native header that iOS and C++ code imports is in the installed version', () => {
  const headers = new Set(
    reactNative(
      'React',
      'Libraries',
      'ReactCommon',
      'ReactApple',
      'ReactAndroid/src/main/jni',
    ).map(file => basename(file)),
  );
  const folders = libraries.flatMap(each =>
    ['ios', 'apple', 'cpp', 'common', 'Common'].map(part => `${each}/${part}`),
  );
  const files = sources(['ios', ...folders], /\.(h|hpp|m|mm|cpp)$/);
  files.forEach(file => headers.add(basename(file)));
  const imports = importsOf(
    files,
    /^\s*#\s*(?:import|include) <((?:React|ReactCommon|react|jsi|cxxreact)\/[\w/+.-]+)>/gm,
  );
  assert.ok(imports.length > 500, `${imports.length} imports`);
  assert.deepEqual(
    imports.filter(
      ({file, name}) =>
        !headers.has(basename(name)) &&
        !macOnly.test(name) &&
        !read(file).includes(`__has_include(<${name}>)`),
    ),
    [],
  );
});
