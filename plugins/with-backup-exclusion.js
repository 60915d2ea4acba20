const { AndroidConfig, CodeGenerator, withAndroidManifest, withAppDelegate } = require('expo/config-plugins');
const withAndroidSourceFile = require('./with-android-source-file');

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="."/>`)
  .join('');

// From Android 12, allowBackup="false" no longer stops a device-to-device transfer.
const DATA_EXTRACTION_RULES = `<data-extraction-rules>
  <cloud-backup>${EXCLUSIONS}</cloud-backup>
  <device-transfer>${EXCLUSIONS}</device-transfer>
</data-extraction-rules>
`;

// The flag on Documents covers the Inbox, which only the system may create. The database and the file store
// also get their own. It is set at every launch, because file operations can reset it.
const EXCLUDE_FROM_BACKUP = `    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    let documents = URL.documentsDirectory
    for var directory in [documents, documents.appendingPathComponent("SQLite"), documents.appendingPathComponent("data")] {
      try? FileManager.default.createDirectory(at: directory, withIntermediateDirectories: true)
      try? directory.setResourceValues(backupValues)
    }`;

function withAndroidExclusion(config) {
  const configWithRules = withAndroidSourceFile(
    config,
    'main/res/xml/data_extraction_rules.xml',
    DATA_EXTRACTION_RULES,
  );
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}

function withIosExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    // Throws if the template no longer has the anchor.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_FROM_BACKUP,
      tag: 'backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });
}

/** Keeps the app's data out of cloud backups and device transfers. */
module.exports = function withBackupExclusion(config) {
  return withIosExclusion(withAndroidExclusion(config));
};
