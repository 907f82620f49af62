import assert from 'node:assert/strict';
import {basename, join} from 'node:path';
import {test} from 'node:test';
import plist from 'plist';
import xcode from 'xcode';
import {appRedirectUri} from '../../contract/accounts.ts';
import {filesUnder, root} from '../../scripts/project.ts';
import {appSettings, captures, read} from './project-files.ts';

const projectFile = 'ios/HrTaskApproval.xcodeproj/project.pbxproj';
const {objects} = xcode.project(join(root, projectFile)).parseSync()
  .hash.project;
const byId = Object.assign({}, ...Object.values(objects));
const all = kind => Object.values(objects[kind]).filter(entry => entry.isa);
const listed = references => references.map(({value}) => byId[value]);
const settingsOf = owner =>
  listed(byId[owner.buildConfigurationList].buildConfigurations).map(
    configuration => configuration.buildSettings,
  );
const builtBy = (target, kind) =>
  listed(target.buildPhases)
    .filter(phase => phase.isa === kind)
    .flatMap(phase => listed(phase.files))
    .map(({fileRef}) => basename(byId[fileRef].name ?? byId[fileRef].path))
    .sort();

const [project] = all('PBXProject');
const [app, extension] = listed(project.targets);
const readPlist = path => plist.parse(read(`ios/${path}`));
const info = readPlist('HrTaskApproval/Info.plist');
const readStrings = path =>
  Object.fromEntries(
    [...read(`ios/${path}`).matchAll(/^"(\w+)" = "(.+)";$/gm)].map(match =>
      match.slice(1),
    ),
  );

function pathsIn(group, parent) {
  return listed(group.children).flatMap(child => {
    const path = join(parent, child.path ?? '');
    return child.children ? pathsIn(child, path) : [path];
  });
}

test('every reference in the project resolves', () => {
  const ids = captures(read(projectFile), /\b([0-9A-F]{24})\b/g);
  assert.deepEqual(
    ids.filter(id => !byId[id]),
    [],
  );
});

for (const target of [app, extension]) {
  test(`${target.name} lists the files on disk and compiles every source`, () => {
    const onDisk = filesUnder(`ios/${target.name}`);
    const group = all('PBXGroup').find(
      ({name, path}) => (name ?? path) === target.name,
    );
    assert.deepEqual(
      pathsIn(group, join('ios', group.path ?? '')).sort(),
      [
        ...new Set(onDisk.map(file => file.replace(/(?<=xcassets).*/, ''))),
      ].sort(),
    );
    assert.deepEqual(
      builtBy(target, 'PBXSourcesBuildPhase'),
      onDisk
        .filter(file => file.endsWith('.swift'))
        .map(file => basename(file)),
    );
  });

  test(`${target.name} may use the group that the app reads shares from`, () => {
    const [{APP_ID}] = settingsOf(project);
    for (const {CODE_SIGN_ENTITLEMENTS} of settingsOf(target)) {
      const [group] = readPlist(CODE_SIGN_ENTITLEMENTS)[
        'com.apple.security.application-groups'
      ];
      assert.equal(
        group.replace('$(APP_ID)', APP_ID),
        appSettings.ios_app_group,
      );
      assert.equal(group, readPlist('ShareExtension/Info.plist').ShareGroup);
    }
  });
}

test('the app builds and embeds the share extension', () => {
  assert.equal(extension.productType, '"com.apple.product-type.app-extension"');
  assert.deepEqual(
    listed(app.dependencies).map(({target}) => byId[target]),
    [extension],
  );
  assert.deepEqual(builtBy(app, 'PBXCopyFilesBuildPhase'), [
    'ShareExtension.appex',
  ]);
  for (const settings of settingsOf(extension)) {
    assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, '"$(APP_ID).share"');
  }
});

test('the classes that the property lists name exist', () => {
  const text =
    read('ios/HrTaskApproval/Info.plist') +
    read('ios/ShareExtension/Info.plist');
  const classes = captures(text, /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g);
  assert.deepEqual(classes, ['SceneDelegate', 'ShareViewController']);
  [app, extension].forEach(({name}, index) =>
    assert.ok(
      read(`ios/${name}/${classes[index]}.swift`).includes(
        `class ${classes[index]}:`,
      ),
    ),
  );
  assert.ok(
    read('ios/HrTaskApproval/AppDelegate.swift').includes(
      `"${appSettings.name}"`,
    ),
  );
});

test('each usage text is there in English and Turkish', () => {
  const usage = Object.entries(info).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  const turkish = readStrings('HrTaskApproval/tr.lproj/InfoPlist.strings');
  assert.ok(info.NSCameraUsageDescription);
  assert.deepEqual(
    readStrings('HrTaskApproval/en.lproj/InfoPlist.strings'),
    Object.fromEntries(usage),
  );
  assert.deepEqual(
    usage.filter(([key, text]) => !turkish[key] || turkish[key] === text),
    [],
  );
  assert.ok(
    builtBy(app, 'PBXResourcesBuildPhase').includes('InfoPlist.strings'),
  );
  assert.deepEqual(info.CFBundleLocalizations, ['en', 'tr']);
});

test("the extension's texts are there in English and Turkish", () => {
  const source = read('ios/ShareExtension/ShareViewController.swift');
  const used = captures(source, /NSLocalizedString\("(\w+)"/g).sort();
  for (const language of ['en', 'tr']) {
    const texts = readStrings(
      `ShareExtension/${language}.lproj/Localizable.strings`,
    );
    assert.deepEqual(Object.keys(texts).sort(), used);
  }
});

test('the sign-in page and a share both lead back into the app', () => {
  const [scheme] = appRedirectUri.split(':');
  assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes, [scheme]);
  assert.ok(
    read('ios/ShareExtension/ShareViewController.swift').includes(
      `"${scheme}://shared"`,
    ),
  );
});

test('the icon font is the one that its pod ships', () => {
  const fonts = filesUnder(
    'node_modules/@react-native-vector-icons/material-design-icons/fonts',
  );
  assert.deepEqual(
    info.UIAppFonts,
    fonts.map(file => basename(file)),
  );
});

test('plain HTTP is refused, and the cache stays out of the shared folder', () => {
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  // MMKV moves its files into the group that this key names.
  assert.equal(info.AppGroupIdentifier, undefined);
});

test('every pod target, resource bundles too, is raised to the least iOS version', () => {
  assert.match(
    read('ios/Podfile'),
    /react_native_post_install[^]*pods_project\.targets[^]*\['IPHONEOS_DEPLOYMENT_TARGET'\] = min_ios_version_supported/,
  );
});
