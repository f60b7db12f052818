import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { widgetSnapshot } from '#core/widget/snapshot.js';
import { prebuild } from './testing/prebuild.js';
import { syntaxFaults } from './testing/swift.js';

const APP = join(import.meta.dirname, '../app');
const TARGET = join(APP, 'targets/widget');
const read = (...path) => readFileSync(join(...path), 'utf8');
const filesIn = (folder, ending) =>
  readdirSync(folder, { recursive: true }).filter((name) => name.endsWith(ending));
const { appGroup, snapshotKey, androidWidgets, scheme } = JSON.parse(
  read(APP, 'config/widgets.json'),
);
const sources = filesIn(TARGET, '.swift').map((name) => read(TARGET, name));

test('check 11: the Swift parses', () => {
  assert.equal(sources.length, 2);
  assert.deepEqual(sources.flatMap(syntaxFaults), []);
  for (const broken of ['struct A { let x = f( }', 'struct A { let x = 1 ']) {
    assert.notDeepEqual(syntaxFaults(broken), []);
  }
});

test('check 11: the Swift reads the fields that core writes, from where the app writes them', () => {
  const source = sources.join('\n');
  const fieldsOf = (name) =>
    [...source.match(`struct ${name}: Decodable {[^{}]*`)[0].matchAll(/^ {2}let (\w+):/gm)].map(
      ([, field]) => field,
    );
  const holdings = [{ type: 'stock', symbol: 'AAPL' }];
  const snapshot = widgetSnapshot({ portfolio: { id: 'p', name: 'Tech' }, holdings, quotes: [] });
  assert.deepEqual(fieldsOf('Snapshot'), Object.keys(snapshot));
  assert.deepEqual(fieldsOf('Face'), Object.keys(snapshot.medium));
  assert.deepEqual(fieldsOf('Ticker'), Object.keys(snapshot.medium.rows[0]));
  for (const line of [
    `appGroup = "${appGroup}"`,
    `key = "${snapshotKey}"`,
    `snapshot.version == ${snapshot.version}`,
    '[.systemSmall, .systemMedium]',
  ]) {
    assert.ok(source.includes(line), line);
  }
});

test("check 11: prebuild yields both phones' widgets, with the app's own app group", async () => {
  const app = await prebuild({ EXPO_PUBLIC_SERVER_URL: 'https://podcast.example' });
  const project = read(app, filesIn(app, 'project.pbxproj')[0]);
  assert.match(project, /name = Tickers;[^}]*"com\.apple\.product-type\.app-extension"/);
  assert.match(read(app, 'targets/widget/Info.plist'), /com\.apple\.widgetkit-extension/);
  const paths = new Set(project.match(/(?<=CODE_SIGN_ENTITLEMENTS = "?)[^";]+/g));
  const entitlements = [...paths].map((path) => read(app, 'ios', path));
  assert.deepEqual(
    entitlements.map(
      (text) => text.match(/application-groups<\/key>\s*<array>\s*<string>(.*?)</)[1],
    ),
    [appGroup, appGroup],
  );
  const colours = [...sources.join().matchAll(/Color\("(.+?)"\)/g)].map(([, name]) => name);
  for (const colour of [...colours, 'gain', 'loss']) {
    assert.equal(filesIn(join(app, 'targets'), `${colour}.colorset`).length, 1, colour);
  }
  const info = read(app, 'ios/PortfolioPodcast/Info.plist');
  assert.match(
    info,
    /UIBackgroundModes<\/key>\s*<array>(\s*<string>\w+<\/string>)*?\s*<string>fetch</,
  );
  assert.match(entitlements.join(), /applinks:podcast\.example/);

  const main = join(app, 'android/app/src/main');
  const manifest = read(main, 'AndroidManifest.xml');
  for (const name of Object.values(androidWidgets)) {
    assert.match(manifest, new RegExp(`<receiver android:name="[^"]*\\.${name}"`));
    assert.equal(filesIn(main, `${name}.java`).length, 1);
  }
  assert.ok(manifest.includes(`android:scheme="${scheme}"`));
  assert.match(manifest, /android:host="podcast\.example" android:pathPrefix="\/s\/"/);
});
