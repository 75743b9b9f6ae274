import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const ROOT = path.resolve(__dirname, '../..');
const MAIN = 'android/app/src/main';
const IOS = 'ios/Tasselhand';

let copy: string;

// On a copy, because prebuild rewrites package.json and any android/ and ios/ that it finds.
beforeAll(() => {
  copy = fs.mkdtempSync(path.join(os.tmpdir(), 'tasselhand-prebuild-'));
  for (const input of ['app.json', 'package.json', 'plugins', 'assets']) {
    fs.cpSync(path.join(ROOT, input), path.join(copy, input), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copy,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 180_000);

afterAll(() => fs.rmSync(copy, { recursive: true, force: true }));

const read = (file: string) => fs.readFileSync(path.join(copy, file), 'utf8');
const list = (folder: string) => fs.readdirSync(path.join(copy, folder));

/** Stands in for Gradle's merge: of the manifests that name a permission, the last one decides. */
function permissionsOf(variant: 'debug' | 'release') {
  const libraries = list('node_modules')
    .flatMap((name) =>
      name.startsWith('@') ? list(`node_modules/${name}`).map((own) => `${name}/${own}`) : name,
    )
    .map((name) => `node_modules/${name}/android`);
  const tags = [...libraries, 'node_modules/react-native/ReactAndroid', 'android/app']
    .flatMap((folder) => ['main', variant].map((set) => `${folder}/src/${set}/AndroidManifest.xml`))
    .filter((file) => fs.existsSync(path.join(copy, file)))
    .flatMap((file) => read(file).match(/<uses-permission[^>]*>/g) ?? []);
  const deciding = new Map(tags.map((tag) => [/android:name="[\w.]+\.(\w+)"/.exec(tag)![1], tag]));
  return Object.fromEntries(
    [...deciding]
      .filter(([, tag]) => !tag.includes('tools:node="remove"'))
      .map(([name, tag]) => [name, /maxSdkVersion="(\d+)"/.exec(tag)?.[1] ?? 'always']),
  );
}

describe('Android', () => {
  const manifest = () => read(`${MAIN}/AndroidManifest.xml`);

  test('a release build may use Bluetooth, sound its alarms and stay with the bar, and nothing else', () => {
    expect(permissionsOf('release')).toEqual({
      BLUETOOTH_SCAN: 'always',
      BLUETOOTH_CONNECT: 'always',
      VIBRATE: 'always',
      MODIFY_AUDIO_SETTINGS: 'always',
      POST_NOTIFICATIONS: 'always',
      FOREGROUND_SERVICE: 'always',
      FOREGROUND_SERVICE_CONNECTED_DEVICE: 'always',
      WAKE_LOCK: 'always',
      BLUETOOTH: '30',
      BLUETOOTH_ADMIN: '30',
      ACCESS_COARSE_LOCATION: '30',
      ACCESS_FINE_LOCATION: '30',
    });
  });

  test('a debug build can still reach Metro and show its overlay', () => {
    expect(permissionsOf('debug')).toMatchObject({
      INTERNET: 'always',
      SYSTEM_ALERT_WINDOW: 'always',
    });
  });

  test('scanning is declared as never for location', () => {
    expect(manifest()).toMatch(/BLUETOOTH_SCAN"[^>]*usesPermissionFlags="neverForLocation"/);
  });

  test('its one foreground service is for a connected device, and outlives a swipe to switch off', () => {
    const services = manifest().match(/<service[^>]*>/g);
    expect(services).toEqual([expect.stringContaining('"app.notifee.core.ForegroundService"')]);
    expect(services![0]).toContain('android:foregroundServiceType="connectedDevice"');
    expect(services![0]).not.toContain('stopWithTask');
  });

  test('the notification has its sound and its icon', () => {
    expect(list(`${MAIN}/res/raw`)).toContain('alarm.wav');
    expect(list(`${MAIN}/res/drawable-xxxhdpi`)).toContain('notification_icon.png');
  });

  test('nothing goes to cloud backup', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
  });

  test('it rotates and is light', () => {
    expect(manifest()).toContain('android:screenOrientation="unspecified"');
    expect(read(`${MAIN}/res/values/styles.xml`)).toMatch(/"AppTheme" parent="[^"]*\.Light\./);
  });

  test('it has its own name, id and scheme', () => {
    expect(read(`${MAIN}/res/values/strings.xml`)).toContain('"app_name">Tasselhand<');
    expect(read('android/app/build.gradle')).toContain("applicationId 'com.tasselhand.app'");
    expect(manifest()).toContain('android:scheme="tasselhand"');
  });

  test('it has an adaptive icon, a monochrome icon and a splash', () => {
    expect(list(`${MAIN}/res/mipmap-xxxhdpi`)).toEqual(
      expect.arrayContaining(['ic_launcher_foreground.webp', 'ic_launcher_monochrome.webp']),
    );
    expect(list(`${MAIN}/res/drawable-xxxhdpi`)).toContain('splashscreen_logo.png');
    expect(read(`${MAIN}/res/values/colors.xml`)).toContain('"splashscreen_background">#F1F4EC<');
  });
});

describe('iOS', () => {
  const plist = () => read(`${IOS}/Info.plist`);

  /** The string, or the strings of the array, under the first such key. */
  function info(key: string) {
    const entry = new RegExp(`<key>${key}</key>\\s*<(string|array)>[^]*?</\\1>`).exec(plist());
    return entry?.[0].match(/(?<=<string>)[^<]*/g);
  }

  test('it asks for Bluetooth in plain words', () => {
    expect(info('NSBluetoothAlwaysUsageDescription')).toEqual([
      'Tasselhand uses Bluetooth to find your detasseling bar and control it.',
    ]);
  });

  test('in the background it may hear the bar and sound the alarm, and nothing else', () => {
    expect(info('UIBackgroundModes')?.sort()).toEqual(['audio', 'bluetooth-central']);
  });

  test('its notifications have their sound and get through a Focus, with no push entitlement', () => {
    expect(list(IOS)).toContain('alarm.wav');
    expect(read(`${IOS}.xcodeproj/project.pbxproj`)).toContain('alarm.wav in Resources');
    expect(read(`${IOS}/Tasselhand.entitlements`).match(/(?<=<key>)[^<]*/g)).toEqual([
      'com.apple.developer.usernotifications.time-sensitive',
    ]);
  });

  test('its one other prompt is for reaching Metro, and a release build strips it', () => {
    expect(plist().match(/\w+UsageDescription/g)).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
    expect(read(`${IOS}.xcodeproj/project.pbxproj`)).toContain(
      'Delete :NSLocalNetworkUsageDescription',
    );
  });

  test('it is light, and rotates on an iPhone and an iPad', () => {
    expect(info('UIUserInterfaceStyle')).toEqual(['Light']);
    expect(info('UISupportedInterfaceOrientations')).toHaveLength(4);
    expect(info('UISupportedInterfaceOrientations~ipad')).toHaveLength(4);
  });

  test('it has its own name, id and scheme', () => {
    expect(info('CFBundleDisplayName')).toEqual(['Tasselhand']);
    expect(read(`${IOS}.xcodeproj/project.pbxproj`)).toContain(
      'PRODUCT_BUNDLE_IDENTIFIER = "com.tasselhand.app"',
    );
    expect(info('CFBundleURLSchemes')).toContain('tasselhand');
  });

  test('it has an icon and a splash', () => {
    const images = `${IOS}/Images.xcassets`;
    expect(list(`${images}/AppIcon.appiconset`)).toContain('App-Icon-1024x1024@1x.png');
    expect(list(`${images}/SplashScreenLogo.imageset`)).toContain('image@3x.png');
    expect(read(`${IOS}/SplashScreen.storyboard`)).toContain('image="SplashScreenLogo"');
  });
});
