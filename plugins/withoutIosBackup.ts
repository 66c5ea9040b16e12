import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

// Folders rather than files, because a file loses the mark when it is replaced.
const excludeFolders = (appGroup: string) => `    let privateFolders: [URL?] = [
      URL.documentsDirectory.appendingPathComponent("SQLite"),
      FileManager.default.containerURL(forSecurityApplicationGroupIdentifier: "${appGroup}")?
        .appendingPathComponent("Library"),
    ]
    for var folder in privateFolders.compactMap({ $0 }) {
      do {
        try FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
        var values = URLResourceValues()
        values.isExcludedFromBackup = true
        try folder.setResourceValues(values)
      } catch {
        NSLog("Cannot exclude %@ from backups: %@", folder.path, error.localizedDescription)
      }
    }`;

/** Keeps two folders out of backups: expo-sqlite's, and the app group's, where the widget's timeline holds titles. */
const withoutIosBackup: ConfigPlugin<{ appGroup: string }> = (config, { appGroup }) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'exclude-from-backup',
      src: mod.modResults.contents,
      newSrc: excludeFolders(appGroup),
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return mod;
  });

export default withoutIosBackup;
