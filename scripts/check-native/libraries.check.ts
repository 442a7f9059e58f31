import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { before, test } from 'node:test';

import {
  createOutputDirectory,
  findCaptures,
  readText,
  resolvePath,
  runReactNative,
} from './project';

interface LinkedLibrary {
  name: string;
  platforms: { android: object | null; ios: { podspecPath: string } | null };
}

// `s.platform = :ios, '15.1'`, `:ios => 15.5`, `ios: '15.1'`, `s.ios.deployment_target = '15.1'`,
// and the variables that some podspecs use.
const IOS_TARGET_PATTERN =
  /(?::ios\s*(?:,|=>)|\bios:|(?:ios\.deployment_target|ios_\w*version)\s*=)\s*['"]?(\d+\.\d+)/g;
// `s.dependency 'GoogleMLKit/BarcodeScanning', '9.0.0'`. Subspecs share their pod's version.
const EXACT_PIN_PATTERN =
  /\.dependency\s+['"]([\w-]+)[^'"]*['"],\s*['"](?:= )?(\d[\d.]*)['"]/g;

let libraries: LinkedLibrary[];

before(async () => {
  const config: { dependencies: Record<string, LinkedLibrary> } = JSON.parse(
    await runReactNative(['config']),
  );
  libraries = Object.values(config.dependencies);
});

function readPodspec({ platforms }: LinkedLibrary): string {
  return platforms.ios ? readText(platforms.ios.podspecPath) : '';
}

function readIosTarget(): string {
  const [target] = findCaptures(readText('ios/Podfile'), IOS_TARGET_PATTERN);
  assert.ok(target, 'ios/Podfile has no `platform :ios` version');
  return target;
}

test('every dependency with native code is linked on both platforms', () => {
  const { dependencies } = JSON.parse(readText('package.json'));
  const expectedNames = Object.keys(dependencies).filter((name) =>
    existsSync(resolvePath(`node_modules/${name}/android`)),
  );

  const linkedNames = libraries
    .filter(({ platforms }) => platforms.android && platforms.ios)
    .map(({ name }) => name);

  assert.deepEqual(linkedNames.sort(), expectedNames.sort());
});

test('no pod is pinned to two versions', () => {
  const versionsByPod = new Map<string, Set<string>>();
  for (const library of libraries) {
    for (const [, pod = '', version = ''] of readPodspec(library).matchAll(
      EXACT_PIN_PATTERN,
    )) {
      versionsByPod.set(
        pod,
        (versionsByPod.get(pod) ?? new Set<string>()).add(version),
      );
    }
  }

  assert.ok(versionsByPod.has('GoogleMLKit'));
  assert.deepEqual(
    [...versionsByPod].filter(([, versions]) => versions.size > 1),
    [],
  );
});

test('no pod needs a later iOS than the Podfile targets', () => {
  const target = readIosTarget();

  const incompatibleNames = libraries
    .filter((library) =>
      findCaptures(readPodspec(library), IOS_TARGET_PATTERN).some(
        (required) =>
          required.localeCompare(target, 'en', { numeric: true }) > 0,
      ),
    )
    .map(({ name }) => name);

  assert.deepEqual(incompatibleNames, []);
});

test('the Xcode project targets the same iOS as the Podfile', () => {
  const targets = findCaptures(
    readText('ios/Watchpost.xcodeproj/project.pbxproj'),
    /IPHONEOS_DEPLOYMENT_TARGET = ([\d.]+);/g,
  );

  assert.deepEqual(new Set(targets), new Set([readIosTarget()]));
});

for (const platform of ['android', 'ios']) {
  test(`codegen accepts every library on ${platform}`, async () => {
    const outputDirectory = createOutputDirectory(`codegen-${platform}`);

    await runReactNative([
      'codegen',
      `--platform=${platform}`,
      `--outputPath=${outputDirectory}`,
    ]);

    const fileNames = readdirSync(outputDirectory, {
      encoding: 'utf8',
      recursive: true,
    });
    assert.ok(fileNames.some((fileName) => fileName.endsWith('.h')));
  });
}
