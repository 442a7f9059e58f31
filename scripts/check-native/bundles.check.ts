import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import {
  createOutputDirectory,
  readText,
  ROOT_DIRECTORY,
  runReactNative,
} from './project';

const FORBIDDEN_SOURCE_PATTERN =
  /^(bench|dev|scripts|test)\/|^src\/.*\.test\.|^node_modules\/(react-dom|react-native-web)\//;

/** Builds the release bundle and returns the paths of its modules. */
async function buildBundle(platform: string): Promise<string[]> {
  const bundlePath = path.join(createOutputDirectory(platform), 'index.bundle');
  await runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    // Hermes builds are not minified.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  const sourceMap: { sources: string[] } = JSON.parse(
    readText(`${bundlePath}.map`),
  );
  return sourceMap.sources.map((source) =>
    path.relative(ROOT_DIRECTORY, source),
  );
}

for (const platform of ['android', 'ios']) {
  test(`the ${platform} release bundle builds without development code`, async () => {
    const sources = await buildBundle(platform);

    assert.ok(sources.includes('src/device/native/index.ts'));
    assert.deepEqual(
      sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
      [],
    );
  });
}
