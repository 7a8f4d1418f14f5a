const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Development builds need these to reach their bundler and show errors, so they cannot be blocked everywhere. */
const DEVELOPMENT_ONLY = ['INTERNET', 'SYSTEM_ALERT_WINDOW'];
/** The Bluetooth library's own dependency asks for location on every Android version. */
const UP_TO_ANDROID_11 = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'];

const named = (permission) => `android:name="android.permission.${permission}"`;

const RELEASE_MANIFEST = [
  '<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">',
  ...DEVELOPMENT_ONLY.map((permission) => `  <uses-permission ${named(permission)} tools:node="remove"/>`),
  ...UP_TO_ANDROID_11.flatMap((permission) => [
    `  <uses-permission ${named(permission)} tools:node="remove"/>`,
    `  <uses-permission-sdk-23 ${named(permission)} android:maxSdkVersion="30" tools:node="replace"/>`,
  ]),
  '</manifest>\n',
].join('\n');

/** Writes a manifest that Android merges over the main one in release builds only. */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app', 'src', 'release');
      await fs.mkdir(folder, { recursive: true });
      await fs.writeFile(path.join(folder, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return mod;
    },
  ]);
