import { defineConfig, type ProxyOptions } from 'vite';

import { createWorkletsPlugin } from './workletsPlugin.mts';

const extensions = [
  ...['.web.tsx', '.web.ts', '.web.mjs', '.web.js'],
  ...['.tsx', '.ts', '.mjs', '.js', '.json'],
];

// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Serves the API on the preview's origin, so that the server needs no CORS. */
const apiProxy: ProxyOptions = {
  configure(proxy) {
    // The sign-in stand-in is an iframe. A phone's webview is a top-level page.
    proxy.on('proxyRes', ({ headers }) => {
      delete headers['x-frame-options'];
      headers['content-security-policy'] &&= String(
        headers['content-security-policy'],
      ).replace(/frame-ancestors[^;]*/, '');
    });
    // A stopped server must produce a network error, not the proxy's 502.
    proxy.on('error', (_error, _request, response) => response.destroy());
  },
  target: process.env.API_URL ?? 'http://127.0.0.1:8000',
  ws: true,
};

export default defineConfig(({ mode }) => ({
  base: '/preview/',
  build: {
    chunkSizeWarningLimit: Infinity,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes },
  },
  // Vite allows one process per cache directory, so each stack has its own.
  cacheDir: process.env.PREVIEW_CACHE_DIRECTORY ?? '../../.local/vite',
  clearScreen: false,
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes,
      plugins: [createWorkletsPlugin()],
      resolve: { extensions },
    },
  },
  oxc: { jsx: { runtime: 'automatic' } },
  plugins: [createWorkletsPlugin()],
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions,
    tsconfigPaths: true,
  },
  root: import.meta.dirname,
  server: { host: '127.0.0.1', proxy: { '^/(?!preview/|$)': apiProxy } },
}));
