const reactNative = require('@react-native/eslint-config/flat');
const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const {importX} = require('eslint-plugin-import-x');

const tests = ['**/*.test.{ts,tsx}', 'e2e/**', 'dev/testing/**'];

// A folder of src/ may import only from its own line and the lines below.
const layers = [
  ['Navigation'],
  ['Screens'],
  ['Components'],
  ['hooks'],
  ['context'],
  ['redux'],
  ['service'],
  ['documents'],
  ['device'],
  ['i18n', 'constants', 'lib', 'types'],
];

const noDev = {
  regex: '(^|/)dev/',
  message: 'Shipped code holds nothing from dev/.',
};
const noApp = {
  regex: '^(\\.\\./)+src/',
  message: 'The app and the server share only contract/.',
};
const appWalls = [
  noDev,
  {regex: '(^|/)server/', message: noApp.message},
  {
    regex: '^(@al-corriente/contract|zod)$',
    allowTypeImports: true,
    message: 'Import only types from here, which keeps zod out of the phone.',
  },
];
const noNativeLibraries = {
  regex:
    '^(@react-native-(async-storage|camera-roll|clipboard|community)/|react-native-' +
    '(config|fs|haptic-feedback|html-to-pdf|keychain|localize|nitro|permissions|print|share|view-shot|vision-camera|web))',
  message:
    'Reach the phone through Device; only src/device/native/ imports this.',
};

function walls(files, patterns) {
  return {
    files,
    ignores: tests,
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

function noLayersAbove(folder) {
  const above = layers
    .slice(
      0,
      layers.findIndex(layer => layer.includes(folder)),
    )
    .flat();
  return above.map(name => ({
    regex: `^(\\.\\./)+${name}(/|$)`,
    message: `${folder}/ sits below ${name}/.`,
  }));
}

module.exports = [
  {ignores: ['android', 'ios', '**/dist', '**/build', 'test-results']},
  ...reactNative,
  {
    files: ['dev/**/*.js'],
    languageOptions: {globals: {__filename: 'readonly'}},
  },
  {
    files: ['**/*.{ts,tsx}'],
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/order': [
        'error',
        {
          alphabetize: {order: 'asc', caseInsensitive: true},
          groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'],
        },
      ],
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  walls(['server/src/**', 'contract/**'], [noDev, noApp]),
  walls(['App.tsx', 'index.js'], appWalls),
  ...layers
    .flat()
    .map(folder =>
      walls(
        [`src/${folder}/**`],
        [...appWalls, noNativeLibraries, ...noLayersAbove(folder)],
      ),
    ),
  walls(['src/device/native/**'], [...appWalls, ...noLayersAbove('device')]),
];
