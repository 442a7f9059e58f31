import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { CHANNEL_IDS } from '../../src/device/native/notifee/channels';
import { findCaptures, readText, resolvePath } from './project';

type XmlElement = Record<string, string>;

const MAIN_DIRECTORY = 'android/app/src/main';
const KOTLIN_DIRECTORY = `${MAIN_DIRECTORY}/java/app/watchpost`;

const manifestText = readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const { manifest } = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  removeNSPrefix: true,
}).parse(manifestText);
const { application } = manifest;

test('every XML file is well formed', () => {
  const malformedFileNames = readdirSync(resolvePath(MAIN_DIRECTORY), {
    encoding: 'utf8',
    recursive: true,
  })
    .filter((fileName) => fileName.endsWith('.xml'))
    .filter(
      (fileName) =>
        XMLValidator.validate(readText(`${MAIN_DIRECTORY}/${fileName}`)) !==
        true,
    );

  assert.deepEqual(malformedFileNames, []);
});

test('the manifest requests the permissions that the app uses', () => {
  const requestedNames = (manifest['uses-permission'] as XmlElement[])
    .filter((element) => element.node !== 'remove')
    .map((element) => element.name?.replace('android.permission.', ''));

  assert.deepEqual(requestedNames.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'FOREGROUND_SERVICE_SPECIAL_USE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'USE_FULL_SCREEN_INTENT',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('the foreground service has types without a time limit', () => {
  const service = (application.service as XmlElement[]).find(
    (element) => element.name === 'app.notifee.core.ForegroundService',
  );

  assert.equal(service?.foregroundServiceType, 'specialUse|location');
  assert.equal(service.replace, 'android:foregroundServiceType');
});

test('every class in the manifest has a Kotlin file', () => {
  const missingNames = findCaptures(
    manifestText,
    /android:name="\.(\w+)"/g,
  ).filter(
    (name) => !existsSync(resolvePath(`${KOTLIN_DIRECTORY}/${name}.kt`)),
  );

  assert.deepEqual(missingNames, []);
});

test('the app handles its URL scheme', () => {
  assert.deepEqual(
    application.activity['intent-filter'].flatMap(
      (filter: { data?: XmlElement }) => filter.data?.scheme ?? [],
    ),
    ['watchpost'],
  );
});

test('backups and device transfers are off', () => {
  assert.equal(application.allowBackup, 'false');
  assert.equal(application.dataExtractionRules, '@xml/data_extraction_rules');
});

test('cleartext traffic follows the build type', () => {
  // The React Native Gradle plugin sets this placeholder to false in release builds.
  assert.equal(application.usesCleartextTraffic, '${usesCleartextTraffic}');
});

test('the Gradle file holds no signing secret', () => {
  assert.doesNotMatch(
    readText('android/app/build.gradle'),
    /Password\s*=?\s*['"]|signingConfigs\.debug/,
  );
});

test('play-services-location is at the version that maps needs', () => {
  const [expectedVersion] = findCaptures(
    readText('node_modules/react-native-maps/android/build.gradle'),
    /'googlePlayServicesLocationVersion', '([\d.]+)'/g,
  );

  assert.deepEqual(
    findCaptures(
      readText('android/build.gradle'),
      /playServicesLocationVersion = "([\d.]+)"/g,
    ),
    [expectedVersion],
  );
});

test('Kotlin creates the channels that the adapter uses', () => {
  const createdIds = findCaptures(
    readText(`${KOTLIN_DIRECTORY}/NotificationChannels.kt`),
    /NotificationChannel\(\s*"(\w+)"/g,
  );

  assert.deepEqual(createdIds.sort(), Object.values(CHANNEL_IDS).sort());
});

test('only JavaScript can show the activity over the lock screen', () => {
  assert.equal(application.activity.showWhenLocked, undefined);
});

test('Kotlin exports the lock screen method that the adapter calls', () => {
  const kotlin = readText(`${KOTLIN_DIRECTORY}/LockScreenModule.kt`);

  assert.deepEqual(
    findCaptures(kotlin, /(?:NAME = "|@ReactMethod\s+fun )(\w+)/g).sort(),
    findCaptures(
      readText('src/device/native/lockScreen.ts'),
      /(?:NativeModules|\))\.(\w+)/g,
    ),
  );
});

test('the bundled fonts and siren equal their originals', () => {
  const copies = readdirSync(resolvePath('src/assets/fonts'))
    .filter((fileName) => fileName.endsWith('.ttf'))
    .map((fileName) => ({
      copy: `assets/fonts/${fileName}`,
      original: `fonts/${fileName}`,
    }))
    .concat({ copy: 'res/raw/siren.wav', original: 'sounds/siren.wav' });

  const staleCopies = copies.filter(
    ({ copy, original }) =>
      !readFileSync(resolvePath(`${MAIN_DIRECTORY}/${copy}`)).equals(
        readFileSync(resolvePath(`src/assets/${original}`)),
      ),
  );

  assert.deepEqual(staleCopies, []);
});
