import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import test from 'node:test';
import { prebuild } from './testing/prebuild.js';

const folder = await prebuild();
const read = (path) => readFileSync(join(folder, path), 'utf8');

test('saved briefings are marked at launch to stay out of iCloud backups', () => {
  assert.match(
    read('ios/PortfolioPodcast/AppDelegate.swift'),
    /didFinishLaunching.*"briefings".*isExcludedFromBackup = true.*return super/s,
  );
});

test('check 10: the native projects may play while locked, and ask for no microphone', () => {
  const plist = read('ios/PortfolioPodcast/Info.plist');
  const [, modes] = plist.match(/<key>UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/s);
  assert.match(modes, /<string>audio<\/string>/);
  assert.doesNotMatch(plist, /NSMicrophoneUsageDescription/);

  const manifest = read('android/app/src/main/AndroidManifest.xml');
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
