const withAndroidFile = require('./withAndroidFile');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/**
 * Removes INTERNET from the release variant only; debug variants need it to reach Metro.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withReleaseManifest = (config) =>
  withAndroidFile(config, { filePath: 'app/src/release/AndroidManifest.xml', contents: RELEASE_MANIFEST });

module.exports = withReleaseManifest;
