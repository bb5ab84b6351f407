const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/** The first statement of `application(_:didFinishLaunchingWithOptions:)`. */
const LAUNCH_ANCHOR = /let delegate = ReactNativeDelegate\(\)/;

const EXCLUSION_SOURCE = `    do {
      var databaseDirectory = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Excluding Documents/SQLite from backup failed: %@", error.localizedDescription)
    }`;

/**
 * Creates expo-sqlite's default directory and excludes it from device backups. This runs on
 * every launch, before JavaScript can open the database. Prebuild fails if the AppDelegate
 * has no match for `LAUNCH_ANCHOR`.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      tag: 'sixfold-backup-exclusion',
      anchor: LAUNCH_ANCHOR,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });
};
