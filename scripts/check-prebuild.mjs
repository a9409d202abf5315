// Generates the native projects in a temporary copy and checks what no test can see in them.
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from './lib/expo.mjs';

const INPUTS = ['package.json', 'app.config.ts', 'assets', 'plugins', 'src/theme'];

const copy = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
process.on('exit', () => rmSync(copy, { recursive: true, force: true }));
for (const input of INPUTS) cpSync(input, path.join(copy, input), { recursive: true });
symlinkSync(path.resolve('node_modules'), path.join(copy, 'node_modules'), 'junction');

runExpo(['prebuild', copy, '--no-install']);

const { AndroidConfig } = createRequire(import.meta.url)('expo/config-plugins');
const read = (file) => readFileSync(path.join(copy, file), 'utf8');

async function manifestOf(sourceSet) {
  const file = path.join(copy, 'android/app/src', sourceSet, 'AndroidManifest.xml');
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;
}

const [main, debug, release] = await Promise.all(['main', 'debug', 'release'].map(manifestOf));

/**
 * What Gradle does with a permission: the build type's manifest outranks the main one.
 * "unmentioned" is not safe, since any library may then add the permission.
 */
function fateOf(permission, buildType) {
  const entry = [buildType, main]
    .flatMap((manifest) => manifest['uses-permission'] ?? [])
    .find(({ $ }) => $['android:name'] === `android.permission.${permission}`);
  if (!entry) return 'unmentioned';
  return entry.$['tools:node'] === 'remove' ? 'removed' : 'granted';
}

const iosApp = readdirSync(path.join(copy, 'ios')).find((name) => name.endsWith('.xcodeproj'));
const readIos = (file) => read(`ios/${path.parse(iosApp).name}/${file}`);
const infoPlist = readIos('Info.plist');
const germanTexts = readIos('Supporting/de.lproj/InfoPlist.strings');
// Only a development build asks for the local network.
const iosPermissions = infoPlist.match(/NS(?!LocalNetwork)\w+UsageDescription/g);

assert.deepEqual(
  {
    androidSqlCipher: /^expo\.sqlite\.useSQLCipher=true$/m.test(read('android/gradle.properties')),
    iosSqlCipher: JSON.parse(read('ios/Podfile.properties.json'))['expo.sqlite.useSQLCipher'],
    allowBackup: main.application[0].$['android:allowBackup'],
    releaseInternet: fateOf('INTERNET', release),
    releaseWifiState: fateOf('ACCESS_WIFI_STATE', release),
    releaseMicrophone: fateOf('RECORD_AUDIO', release),
    releaseOverlay: fateOf('SYSTEM_ALERT_WINDOW', release),
    releaseAllPhotos: fateOf('READ_MEDIA_IMAGES', release),
    developmentInternet: fateOf('INTERNET', debug),
    iosFaceId: infoPlist.includes('Face ID unlocks your records.'),
    iosMicrophone: infoPlist.includes('NSMicrophoneUsageDescription'),
    iosSceneManifest: /UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/.test(infoPlist),
    iosSceneStartsApp: readIos('AppDelegate.swift').includes('ExpoReactNativeFactoryProvider'),
    iosPermissionsWithoutGerman: iosPermissions.filter((key) => !germanTexts.includes(key)),
  },
  {
    androidSqlCipher: true,
    iosSqlCipher: 'true',
    allowBackup: 'false',
    releaseInternet: 'removed',
    releaseWifiState: 'removed',
    releaseMicrophone: 'removed',
    releaseOverlay: 'removed',
    releaseAllPhotos: 'removed',
    developmentInternet: 'granted',
    iosFaceId: true,
    iosMicrophone: false,
    iosSceneManifest: true,
    iosSceneStartsApp: true,
    iosPermissionsWithoutGerman: [],
  },
);
console.log('SQLCipher is on, system backup is off, and a release has no network or microphone.');
console.log('iOS uses scenes, and asks for its permissions in German too.');
