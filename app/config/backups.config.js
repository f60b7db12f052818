const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const plugins = require('expo/config-plugins');

const LAUNCH = '    return super.application(application, didFinishLaunchingWithOptions:';

const EXCLUDE = `    var briefings = URL.documentsDirectory.appendingPathComponent("briefings", isDirectory: true)
    try? FileManager.default.createDirectory(at: briefings, withIntermediateDirectories: true)
    var keptOutOfBackups = URLResourceValues()
    keptOutOfBackups.isExcludedFromBackup = true
    try? briefings.setResourceValues(keptOutOfBackups)

`;

// Android backs up only what is included. AsyncStorage is a database; briefings are files, and
// SecureStore is a preference that only the phone that wrote it can decrypt.
const INCLUDE = '<include domain="database" path="."/>';

const ANDROID_RULES = [
  // Up to Android 11.
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${INCLUDE}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${INCLUDE}</cloud-backup>
  <device-transfer>${INCLUDE}</device-transfer>
</data-extraction-rules>`,
  },
];

/** AsyncStorage keeps itself out of iCloud unless told otherwise. */
const withPortfoliosInICloud = (config) =>
  plugins.withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return mod;
  });

/** expo-file-system cannot mark a folder, so the app marks it at each launch. */
const withBriefingsOutOfICloud = (config) =>
  plugins.withAppDelegate(config, (mod) => {
    const file = mod.modResults;
    if (file.contents.includes(EXCLUDE)) return mod;
    if (!file.contents.includes(LAUNCH)) throw new Error('AppDelegate has no launch to add to.');
    file.contents = file.contents.replace(LAUNCH, `${EXCLUDE}${LAUNCH}`);
    return mod;
  });

const withAndroidRules = (config) =>
  plugins.withAndroidManifest(config, (mod) => {
    const application = plugins.AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const { attribute, name } of ANDROID_RULES) application.$[attribute] = `@xml/${name}`;
    return mod;
  });

function writeAndroidRules(mod) {
  const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(folder, { recursive: true });
  for (const { name, xml } of ANDROID_RULES) writeFileSync(join(folder, `${name}.xml`), xml);
  return mod;
}

/** A phone's backup holds the portfolios, and not the saved briefings, which may speak gains. */
module.exports = function withBackups(config) {
  return plugins.withPlugins(config, [
    withPortfoliosInICloud,
    withBriefingsOutOfICloud,
    withAndroidRules,
    [plugins.withDangerousMod, ['android', writeAndroidRules]],
  ]);
};
