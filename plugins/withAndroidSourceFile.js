const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/**
 * Writes `contents` to `relativePath` under android/app/src.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ relativePath: string, contents: string }>}
 */
function withAndroidSourceFile(config, { relativePath, contents }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const filePath = path.join(platformProjectRoot, 'app', 'src', relativePath);
      await fs.mkdir(path.dirname(filePath), { recursive: true });
      await fs.writeFile(filePath, contents);
      return modConfig;
    },
  ]);
}

module.exports = { withAndroidSourceFile };
