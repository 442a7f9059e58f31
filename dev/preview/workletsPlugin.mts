import { createHash, randomUUID } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { transformSync } from '@babel/core';
import type { Plugin } from 'vite';

// `npm ci` clears it, so an entry never outlives the plugin version that wrote it.
const CACHE_DIRECTORY = path.join(
  import.meta.dirname,
  '../../node_modules/.cache/worklets',
);

function transformWorklets(code: string, filename: string): string {
  const result = transformSync(code, {
    babelrc: false,
    configFile: false,
    filename,
    parserOpts: {
      plugins: filename.endsWith('.ts')
        ? ['typescript']
        : ['typescript', 'jsx'],
    },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    retainLines: true,
  });
  return result?.code ?? code;
}

/** Babel takes 90% of an uncached build. */
function transformWithCache(code: string, filename: string): string {
  const cachePath = path.join(
    CACHE_DIRECTORY,
    createHash('sha256').update(filename).update(code).digest('hex'),
  );
  if (!existsSync(cachePath)) {
    // The rename keeps a concurrent build from reading a partial file.
    const temporaryPath = path.join(CACHE_DIRECTORY, randomUUID());
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    writeFileSync(temporaryPath, transformWorklets(code, filename));
    renameSync(temporaryPath, cachePath);
  }
  return readFileSync(cachePath, 'utf8');
}

/**
 * Runs the worklets Babel plugin, as Metro does. Without it, animated styles
 * have no dependency list and never update.
 */
export function createWorkletsPlugin(): Plugin {
  return {
    enforce: 'pre',
    name: 'worklets',
    transform: {
      filter: {
        code: /['"]worklet['"]|from ['"]react-native-(reanimated|gesture-handler)['"]/,
        id: /\.[jt]sx?$/,
      },
      handler: transformWithCache,
    },
  };
}
