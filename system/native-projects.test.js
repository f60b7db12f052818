import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import test from 'node:test';
import { XMLParser } from 'fast-xml-parser';
import { prebuild, runExpo } from './testing/prebuild.js';
import { syntaxFaults } from './testing/swift.js';

const folder = await prebuild();
const read = (path) => readFileSync(join(folder, path), 'utf8');
const plist = read('ios/PortfolioPodcast/Info.plist');
const manifest = read('android/app/src/main/AndroidManifest.xml');

test('iOS has a scene manifest, and the scene delegate that it names', () => {
  const [, name] = plist.match(
    /UIApplicationSceneManifest.*UISceneDelegateClassName<\/key>\s*<string>[^<]*\.(\w+)</s,
  );
  assert.match(read(`ios/PortfolioPodcast/${name}.swift`), new RegExp(`class ${name}:`));
});

test('iOS says why it uses the local network, and may reach it over plain HTTP', () => {
  assert.match(plist, /NSLocalNetworkUsageDescription<\/key>\s*<string>[^<]*Podcast server/);
  assert.match(plist, /NSAllowsLocalNetworking<\/key>\s*<true/);
});

test("iCloud's backup takes the portfolios, and not the saved briefings", () => {
  const asyncStorage = '../node_modules/@react-native-async-storage/async-storage';
  const [, key] = read(`${asyncStorage}/ios/RNCAsyncStorage.mm`).match(/Key:@"(\w+Backup)"/);
  assert.match(plist, new RegExp(`<key>${key}</key>\\s*<false`));

  const [, name] = read('src/services/briefing/files.js').match(/Paths\.document, '(\w+)'/);
  const delegate = read('ios/PortfolioPodcast/AppDelegate.swift');
  const marked = `didFinishLaunching.*"${name}".*isExcludedFromBackup = true.*return super`;
  assert.match(delegate, new RegExp(marked, 's'));
  assert.deepEqual(syntaxFaults(delegate), []);
});

test("Android's backups take AsyncStorage's database, and no briefing or secret", () => {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  function rulesIn(attribute) {
    const [, name] = manifest.match(`android:${attribute}="@xml/(\\w+)"`);
    return parser.parse(read(`android/app/src/main/res/xml/${name}.xml`), true);
  }
  const onlyDatabases = { include: { domain: 'database', path: '.' } };
  assert.match(manifest, /android:allowBackup="true"/);
  assert.deepEqual(rulesIn('fullBackupContent'), { 'full-backup-content': onlyDatabases });
  assert.deepEqual(rulesIn('dataExtractionRules'), {
    'data-extraction-rules': { 'cloud-backup': onlyDatabases, 'device-transfer': onlyDatabases },
  });
});

for (const [platform, address] of [
  ['ios', ''],
  ['android', 'http://podcast.example'],
]) {
  test(`a release bundle for ${platform} fails with the server address "${address}"`, async () => {
    // The command that Xcode and Gradle run.
    const args = ['export:embed', '--platform', platform, '--dev', 'false'];
    await assert.rejects(
      runExpo([...args, '--bundle-output', join(folder, 'bundle.js')], {
        env: { EXPO_PUBLIC_SERVER_URL: address },
      }),
      /needs the server's HTTPS address\. Set EXPO_PUBLIC_SERVER_URL/,
    );
  });
}

test('check 10: the native projects may play while locked, and ask for no microphone', () => {
  const [, modes] = plist.match(/<key>UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/s);
  assert.match(modes, /<string>audio<\/string>/);
  assert.doesNotMatch(plist, /NSMicrophoneUsageDescription/);

  const granted = [
    ...manifest.matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"\s*\/>/g),
  ].map(([, name]) => name);
  assert.ok(granted.includes('FOREGROUND_SERVICE'));
  assert.ok(granted.includes('FOREGROUND_SERVICE_MEDIA_PLAYBACK'));
  assert.ok(!granted.includes('RECORD_AUDIO'));
  assert.match(
    manifest,
    /<service[^>]*AudioControlsService[^>]*foregroundServiceType="mediaPlayback"/,
  );
});
