const fs = require('node:fs/promises');
const path = require('node:path');

const { withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// react-native-ble-plx's plugin asks for these on every version, though Android 12 replaced them.
const UNTIL_ANDROID_11 = ['android.permission.BLUETOOTH', 'android.permission.BLUETOOTH_ADMIN'];

// `blockedPermissions` would take these from debug builds too, which need them for Metro.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove"/>
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove"/>
</manifest>
`;

const withLegacyBluetoothCapped = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(
        ({ $ }) => !UNTIL_ANDROID_11.includes($['android:name']),
      ),
      ...UNTIL_ANDROID_11.map((name) => ({
        $: { 'android:name': name, 'android:maxSdkVersion': '30' },
      })),
    ];
    return mod;
  });

const withOfflineRelease = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/release');
      await fs.mkdir(folder, { recursive: true });
      await fs.writeFile(path.join(folder, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return mod;
    },
  ]);

module.exports = (config) => withOfflineRelease(withLegacyBluetoothCapped(config));
