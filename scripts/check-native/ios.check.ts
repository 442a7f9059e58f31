import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { parse, type PlistObject } from 'plist';

import { findCaptures, readText, resolvePath } from './project';

const info = parse(readText('ios/Watchpost/Info.plist')) as PlistObject;
const xcodeProject = readText('ios/Watchpost.xcodeproj/project.pbxproj');

function listFileNames(directory: string, extension: string): string[] {
  return readdirSync(resolvePath(directory))
    .filter((fileName) => fileName.endsWith(extension))
    .sort();
}

test('every permission has its usage text', () => {
  const missingNames = [
    'Camera',
    'LocationAlwaysAndWhenInUse',
    'LocationWhenInUse',
    'Microphone',
    'PhotoLibrary',
  ].filter((name) => !info[`NS${name}UsageDescription`]);

  assert.deepEqual(missingNames, []);
});

test('the app handles its URL scheme', () => {
  assert.deepEqual(info.CFBundleURLTypes, [
    { CFBundleURLName: 'app.watchpost', CFBundleURLSchemes: ['watchpost'] },
  ]);
});

test('location is the only background mode', () => {
  assert.deepEqual(info.UIBackgroundModes, ['location']);
});

test('the only transport security exception is the one that a release build removes', () => {
  assert.deepEqual(info.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  assert.match(xcodeProject, /enforce-https\.sh/);
});

test('the app is entitled to time-sensitive notifications', () => {
  const entitlements = parse(
    readText('ios/Watchpost/Watchpost.entitlements'),
  ) as PlistObject;

  assert.equal(
    entitlements['com.apple.developer.usernotifications.time-sensitive'],
    true,
  );
  assert.match(
    xcodeProject,
    /CODE_SIGN_ENTITLEMENTS = Watchpost\/Watchpost\.entitlements;/,
  );
});

test('every font is registered', () => {
  assert.deepEqual(info.UIAppFonts, listFileNames('src/assets/fonts', '.ttf'));
});

test('every font, sound and Swift file is in a build phase', () => {
  const builtFileNames = findCaptures(
    xcodeProject,
    /\/\* (\S+) in (?:Resources|Sources) \*\/,/g,
  );

  const missingFileNames = [
    ...listFileNames('src/assets/fonts', '.ttf'),
    ...listFileNames('src/assets/sounds', '.wav'),
    ...listFileNames('ios/Watchpost', '.swift'),
  ].filter((fileName) => !builtFileNames.includes(fileName));

  assert.deepEqual(missingFileNames, []);
});

test('every file in the Xcode project exists', () => {
  const missingPaths = findCaptures(
    xcodeProject,
    /path = "?((?:\.\.|Watchpost)\/[^";]+)/g,
  ).filter((filePath) => !existsSync(resolvePath(`ios/${filePath}`)));

  assert.deepEqual(missingPaths, []);
});

test('the Xcode project has the version in app.json', () => {
  const versions = findCaptures(xcodeProject, /MARKETING_VERSION = ([\d.]+);/g);

  assert.deepEqual(
    new Set(versions),
    new Set([JSON.parse(readText('app.json')).version]),
  );
});
