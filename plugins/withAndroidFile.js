const fs = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/**
 * Writes contents to filePath, which is relative to the generated Android project.
 * @type {import('expo/config-plugins').ConfigPlugin<{ filePath: string, contents: string }>}
 */
const withAndroidFile = (config, { filePath, contents }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const absolutePath = path.join(modConfig.modRequest.platformProjectRoot, filePath);
      await fs.mkdir(path.dirname(absolutePath), { recursive: true });
      await fs.writeFile(absolutePath, contents);
      return modConfig;
    },
  ]);

module.exports = withAndroidFile;
