import assert from 'node:assert/strict';
import {basename} from 'node:path';
import {test} from 'node:test';
import {appRedirectUri} from '../../contract/accounts.ts';
import {maxAttachmentBytes} from '../../contract/attachments.ts';
import {filesUnder} from '../../scripts/project.ts';
import {appSettings, captures, read} from './project-files.ts';

const main = 'android/app/src/main';
const manifest = read(`${main}/AndroidManifest.xml`);
const kotlin = name => read(`${main}/java/com/hrtaskapproval/${name}.kt`);
const permission =
  /<uses-permission\s+android:name="android\.permission\.(\w+)"/g;

const networkRules = build =>
  read(`android/app/src/${build}/res/xml/network_security_config.xml`);

function libraryManifests() {
  const {devDependencies} = JSON.parse(read('package.json'));
  return Object.keys(devDependencies)
    .flatMap(name =>
      filesUnder(`node_modules/${name}/android/src/main/AndroidManifest.xml`),
    )
    .map(read);
}

test('with its libraries merged in, the app asks for these permissions only', () => {
  const removed = captures(manifest, /permission\.(\w+)" tools:node="remove"/g);
  const asked = new Set(
    captures([manifest, ...libraryManifests()].join(), permission),
  );
  assert.deepEqual([...asked].filter(name => !removed.includes(name)).sort(), [
    'ACCESS_NETWORK_STATE',
    'ACCESS_NOTIFICATION_POLICY',
    'ACCESS_WIFI_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_SPECIAL_USE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('a release has no backup, no cleartext and no debug key', () => {
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(networkRules('main'), /cleartextTrafficPermitted="false"/);
  assert.match(networkRules('debug'), /cleartextTrafficPermitted="true"/);
  assert.doesNotMatch(
    read('android/app/build.gradle'),
    /signingConfigs\.debug/,
  );
});

test('the sign-in page and a share both lead back into the app', () => {
  const [scheme] = appRedirectUri.split(':');
  assert.ok(manifest.includes(`<data android:scheme="${scheme}" />`));
  assert.ok(kotlin('ShareActivity').includes(`"${scheme}://shared"`));
});

test('the activity shows the component that index.js registers', () => {
  assert.ok(kotlin('MainActivity').includes(`= "${appSettings.name}"`));
});

test('the share target takes one file or many, and knows the size limit', () => {
  assert.deepEqual(captures(manifest, /intent\.action\.(SEND\w*)/g), [
    'SEND',
    'SEND_MULTIPLE',
  ]);
  assert.ok(kotlin('ShareActivity').includes(`BYTES = ${maxAttachmentBytes}L`));
});

test("a company's own certificate authority is trusted", () => {
  assert.match(
    manifest,
    /networkSecurityConfig="@xml\/network_security_config"/,
  );
  assert.deepEqual(captures(networkRules('main'), /src="(\w+)"/g), [
    'system',
    'user',
  ]);
});

test('the connection service has a type, and starts again after a reboot', () => {
  assert.match(manifest, /name="\.ConnectionService"[^>]*"specialUse"/);
  assert.match(manifest, /"\.RestartReceiver"[^/]*action\.BOOT_COMPLETED/);
  const code = filesUnder(`${main}/java`).map(read).join();
  for (const name of captures(manifest, /android:name="\.(\w+)"/g)) {
    assert.ok(code.includes(`class ${name} `), name);
  }
});

test('Kotlin and JavaScript agree on the names that they share', () => {
  const alerts = read('src/services/push-alerts.ts');
  const [task] = captures(kotlin('ConnectionService'), /TaskConfig\("(\w+)"/g);
  assert.ok(alerts.includes(`registerHeadlessTask('${task}'`), task);
  const [channel] = captures(
    kotlin('ConnectionService'),
    /Builder\(this, "(\w+)"/g,
  );
  assert.ok(alerts.includes(`id: '${channel}'`), channel);
  const module = kotlin('AndroidSystemModule');
  const declared = read('src/services/android-system.ts');
  assert.deepEqual(
    captures(module, /NAME = "(\w+)"/g),
    captures(declared, /NativeModules\.(\w+)/g),
  );
  assert.deepEqual(
    captures(module, /@ReactMethod\s+fun (\w+)/g),
    captures(declared, /^ {2}(\w+)\(/gm),
  );
});

test('every resource that is named exists', () => {
  const files = filesUnder(main).filter(file => /\.(xml|kt)$/.test(file));
  const text = files.map(read).join();
  const defined = [
    ...captures(text, /<(?:string|color|style) name="(\w+)"/g),
    ...files.map(file => basename(file, '.xml')),
  ];
  const named = captures(text, /(?:"@|>@|\bR\.)[a-z]+[/.](\w+)/g);
  const missing = [...named, 'ic_notification'].filter(
    name => !defined.includes(name),
  );
  assert.ok(named.length > 5);
  assert.deepEqual(missing, []);
});

test('every text has a Turkish version', () => {
  const names = folder =>
    captures(read(`${main}/res/${folder}/strings.xml`), /name="(\w+)">/g);
  assert.deepEqual(names('values-tr'), names('values'));
});
