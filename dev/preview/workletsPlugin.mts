import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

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
      async handler(code, filename) {
        const result = await transformAsync(code, {
          babelrc: false,
          configFile: false,
          filename,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
          retainLines: true,
        });
        return result?.code;
      },
    },
  };
}
