const { mkdir } = require('node:fs/promises');
const { join } = require('node:path');

const { withDangerousMod, XML } = require('expo/config-plugins');

/**
 * Takes Android permissions out of release builds only, which Expo's
 * `blockedPermissions` cannot. Gradle ranks the manifest of a build type above
 * the app's own and every library's.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<string[]>}
 */
module.exports = (config, permissions) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(
        mod.modRequest.platformProjectRoot,
        'app/src/release',
      );
      const manifest = {
        $: {
          'xmlns:android': 'http://schemas.android.com/apk/res/android',
          'xmlns:tools': 'http://schemas.android.com/tools',
        },
        'uses-permission': permissions.map((name) => ({
          $: { 'android:name': name, 'tools:node': 'remove' },
        })),
      };
      await mkdir(folder, { recursive: true });
      await XML.writeXMLAsync({
        path: join(folder, 'AndroidManifest.xml'),
        xml: { manifest },
      });
      return mod;
    },
  ]);
