const babelParser = require('@babel/eslint-parser');
const js = require('@eslint/js');
const importPlugin = require('eslint-plugin-import-x');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const reactNative = require('eslint-plugin-react-native');
const globals = require('globals');

const MOBILE_SOURCE = [
  'frontend/mobile/src',
  'frontend/mobile/App.jsx',
  'frontend/mobile/index.js',
];
const TOOLING = [
  'dev',
  'test',
  'backend/test',
  'domain/test',
  'frontend/mobile/test',
];

/** Imports run one way: frontend/mobile → domain ← backend. Product code never imports tooling. */
const IMPORT_ZONES = [
  { target: 'domain/src', from: ['backend', 'frontend', ...TOOLING] },
  { target: 'backend/src', from: ['frontend', ...TOOLING] },
  { target: MOBILE_SOURCE, from: ['backend', ...TOOLING] },
];

const DEVICE_LIBRARIES = [
  '@bam.tech/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'react-native-file-access',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-permissions',
  'react-native-vision-camera*',
  '**/device/*',
];

module.exports = [
  {
    ignores: [
      '**/dist',
      '.cache',
      'frontend/mobile/android',
      'frontend/mobile/ios',
    ],
  },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx}'],
    languageOptions: {
      parser: babelParser,
      parserOptions: { babelOptions: { parserOpts: { plugins: ['jsx'] } } },
    },
    plugins: { 'import-x': importPlugin },
    settings: {
      'import-x/extensions': ['.js', '.jsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        importPlugin.createNodeResolver({
          extensions: ['.js', '.jsx', '.json'],
        }),
      ],
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_' },
      ],
      'prefer-const': 'error',
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: IMPORT_ZONES },
      ],
      'import-x/no-unresolved': ['error', { ignore: ['^@env$'] }],
      'import-x/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: [
            'builtin',
            ['external', 'internal', 'unknown'],
            'parent',
            ['sibling', 'index'],
          ],
        },
      ],
    },
  },
  {
    files: [
      '*.js',
      'backend/**',
      'dev/**',
      'test/**',
      '**/test/**',
      'frontend/mobile/*.config.js',
    ],
    languageOptions: { globals: globals.node },
  },
  { files: ['**/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['dev/preview/**', 'test/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['frontend/mobile/**/*.{js,jsx}', 'dev/preview/**/*.jsx'],
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: [
      'frontend/mobile/{App.jsx,index.js}',
      'frontend/mobile/src/**/*.{js,jsx}',
    ],
    // Only the globals that Hermes and React Native provide.
    languageOptions: {
      globals: Object.fromEntries(
        [
          '__DEV__',
          'AbortController',
          'clearInterval',
          'clearTimeout',
          'FileReader',
          'FormData',
          'setInterval',
          'setTimeout',
        ].map(name => [name, 'readonly']),
      ),
    },
    plugins: { 'react-native': reactNative },
    rules: {
      'react/jsx-no-literals': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: ['frontend/mobile/App.jsx', 'frontend/mobile/src/**/*.{js,jsx}'],
    ignores: ['frontend/mobile/src/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: DEVICE_LIBRARIES,
              message: 'Use the device that index.js hands to App.',
            },
          ],
        },
      ],
    },
  },
];
