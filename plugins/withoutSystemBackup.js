const { AndroidConfig, withAndroidManifest, withAppDelegate } = require('expo/config-plugins');
const withAndroidFile = require('./withAndroidFile');

/** @typedef {import('expo/config-plugins').ConfigPlugin} ConfigPlugin */

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

const LAUNCH_RETURN_STATEMENT =
  'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

const EXCLUDE_DOCUMENTS_STATEMENTS = `var documentsUrl = URL.documentsDirectory
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(resourceValues)

    `;

/**
 * From Android 12, allowBackup="false" no longer stops device-to-device transfer.
 * @type {ConfigPlugin}
 */
const withoutDeviceTransfer = (config) =>
  withAndroidManifest(
    withAndroidFile(config, {
      filePath: 'app/src/main/res/xml/data_extraction_rules.xml',
      contents: DATA_EXTRACTION_RULES,
    }),
    (modConfig) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
      application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
      return modConfig;
    },
  );

/**
 * Documents holds the MMKV store, the images and the exports.
 * @type {ConfigPlugin}
 */
const withoutICloudBackup = (config) =>
  withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(EXCLUDE_DOCUMENTS_STATEMENTS)) return modConfig;
    if (!contents.includes(LAUNCH_RETURN_STATEMENT))
      throw new Error(`AppDelegate.swift lacks "${LAUNCH_RETURN_STATEMENT}"`);

    modConfig.modResults.contents = contents.replace(
      LAUNCH_RETURN_STATEMENT,
      EXCLUDE_DOCUMENTS_STATEMENTS + LAUNCH_RETURN_STATEMENT,
    );
    return modConfig;
  });

/** @type {ConfigPlugin} */
const withoutSystemBackup = (config) => withoutICloudBackup(withoutDeviceTransfer(config));

module.exports = withoutSystemBackup;
