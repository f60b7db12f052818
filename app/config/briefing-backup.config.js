const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = '    return super.application(application, didFinishLaunchingWithOptions:';

const EXCLUDE = `    var briefings = URL.documentsDirectory.appendingPathComponent("briefings", isDirectory: true)
    try? FileManager.default.createDirectory(at: briefings, withIntermediateDirectories: true)
    var keptOutOfBackups = URLResourceValues()
    keptOutOfBackups.isExcludedFromBackup = true
    try? briefings.setResourceValues(keptOutOfBackups)

`;

/**
 * Keeps saved briefings, which may speak the listener's gains, out of iCloud backups.
 * expo-file-system cannot mark a folder, so the app marks it at each launch.
 */
module.exports = function withBriefingsOutOfBackups(config) {
  return withAppDelegate(config, (mod) => {
    const file = mod.modResults;
    if (file.contents.includes(EXCLUDE)) return mod;
    if (!file.contents.includes(LAUNCH)) throw new Error('AppDelegate has no launch to add to.');
    file.contents = file.contents.replace(LAUNCH, `${EXCLUDE}${LAUNCH}`);
    return mod;
  });
};
