import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

/** The first statement of `application(_:didFinishLaunchingWithOptions:)`. */
const LAUNCH_STATEMENT = /let delegate = ReactNativeDelegate\(\)/;

const EXCLUSION_SOURCE = `    do {
      var documentsUrl = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsUrl.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup on Documents: %@", error.localizedDescription)
    }`;

/**
 * Excludes Documents, which holds MMKV and every file, from iOS backups at each launch. Prebuild
 * fails if the AppDelegate template no longer contains `LAUNCH_STATEMENT`.
 */
const withBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: LAUNCH_STATEMENT,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withBackupExclusion;
