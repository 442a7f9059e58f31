import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

/** The entries of src/, highest layer first. A layer imports only later ones. */
const layers = [
  ['App.tsx', 'navigation', 'screens'],
  ['components', 'hooks'],
  ['runtime'],
  ['store'],
  ['data', 'outbox', 'sockets'],
  ['assets', 'device', 'utils'],
];

const testFiles = ['**/*.test.{ts,tsx}', '**/__tests__/**'];

const lucideRoot = {
  allowTypeImports: true,
  message: "Import 'lucide-react-native/icons/<name>': the index adds 1.9 MB.",
  regex: '^lucide-react-native(/icons)?$',
};

const phoneOnlyLibraries = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-ml-kit/*',
    'react-native-*',
    '!react-native-gesture-handler',
    '!react-native-keyboard-controller',
    '!react-native-qrcode-svg',
    '!react-native-reanimated',
    '!react-native-safe-area-context',
    '!react-native-screens',
    '!react-native-svg',
    '!react-native-worklets',
    '!react-native-zoom-toolkit',
  ],
  message: 'Only src/device/native imports phone-only libraries.',
};

const reactLibraries = {
  message: 'outbox and sockets run in the background, without React.',
  regex: '^(react|react-native|react-redux|@react-navigation/.*)$',
};

const navigationValues = {
  allowTypeImports: true,
  message: 'Lower layers import only types from src/navigation.',
  regex: '^(@|[./]+)/navigation(/|$)',
};

function toSourcePaths(entries) {
  return entries.map((entry) => `./src/${entry}`);
}

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
  };
}

// navigationValues covers src/navigation, because zones cannot exempt types.
const layerZones = layers.slice(1).map((layer, index) => ({
  from: toSourcePaths(
    layers
      .slice(0, index + 1)
      .flat()
      .filter((entry) => entry !== 'navigation'),
  ),
  message: `${layer.join(', ')} must not import a higher layer.`,
  target: toSourcePaths(layer),
}));

export default defineConfig(
  globalIgnores([
    '.local',
    'android',
    'coverage',
    'ios',
    'server',
    'src/data/generated',
    'vendor',
  ]),
  typescript.configs.strict,
  {
    plugins: { 'import-x': importX },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      curly: 'error',
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'object-shorthand': 'error',
    },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
  },
  {
    files: ['*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{bench,dev,scripts,src}/**/*.{mts,ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    extends: [reactHooks.configs.flat.recommended],
    files: ['{dev,src}/**/*.tsx', 'src/hooks/**/*.ts', 'src/**/use*.ts'],
    rules: { 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      // RTK Query and Redux Toolkit take `void` as the type of "no argument".
      '@typescript-eslint/no-invalid-void-type': 'off',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { from: ['./bench', './dev', './test'], target: './src' },
            {
              from: './src/device/native',
              message: 'Only index.js imports src/device/native.',
              target: ['./src/!(device)/**', './src/*.*', './src/device/*.*'],
            },
          ],
        },
      ],
      'no-console': 'error',
      ...restrictImports(lucideRoot, phoneOnlyLibraries, navigationValues),
    },
  },
  {
    files: ['src/App.tsx', 'src/{navigation,screens}/**'],
    rules: restrictImports(lucideRoot, phoneOnlyLibraries),
  },
  {
    files: ['src/{outbox,sockets}/**'],
    rules: restrictImports(
      phoneOnlyLibraries,
      navigationValues,
      reactLibraries,
    ),
  },
  {
    files: ['src/device/native/**'],
    rules: restrictImports(lucideRoot, navigationValues),
  },
);
