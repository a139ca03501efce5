import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withAppDelegate } from 'expo/config-plugins';

const EXCLUSION_SOURCE = `    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    var documentsDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    try? documentsDirectory.setResourceValues(backupValues)`;

/**
 * Keeps the Documents directory out of iCloud and computer backups. It holds the database, and a copy on a second
 * phone would share this one's device id and invoice number suffix.
 */
export function withIosBackupExclusion(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
}
