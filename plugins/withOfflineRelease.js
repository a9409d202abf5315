const { mkdir } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

/** The last four come with the downloader behind the PDF preview, which opens local files only. */
const NETWORK_PERMISSIONS = [
  'INTERNET',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'WAKE_LOCK',
];

const releaseManifest = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': NETWORK_PERMISSIONS.map((name) => ({
      $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
    })),
  },
};

/**
 * Takes the INTERNET permission out of Android releases. A development build needs it to reach
 * Metro, so the removal goes into the manifest that Gradle merges into releases alone. No setting
 * is involved, so none can be forgotten.
 */
module.exports = function withOfflineRelease(config) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/release');
      await mkdir(folder, { recursive: true });
      await AndroidConfig.Manifest.writeAndroidManifestAsync(
        path.join(folder, 'AndroidManifest.xml'),
        releaseManifest,
      );
      return mod;
    },
  ]);
};
