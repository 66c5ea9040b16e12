const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Each layer may import only the ones after it. */
const LAYERS = ['app', 'components', 'hooks', 'context', 'services', 'i18n', 'constants', 'rules'];
const PHONE_ONLY = ['device', 'widget'];
const within = (...folders) => folders.map((folder) => `${folder}/**`);

const layerZones = [
  ...LAYERS.map((target, index) => ({ target, from: [...LAYERS.slice(0, index), ...PHONE_ONLY] })),
  { target: PHONE_ONLY, from: LAYERS.slice(0, LAYERS.indexOf('services')) },
  { target: [...LAYERS, ...PHONE_ONLY, 'index.ts'], from: ['dev', 'test', 'scripts'] },
];

const offline = (name) => ({ name, message: 'Dinbaki has no network code.' });
const notInHermes = { message: 'Hermes, the JavaScript engine on phones, lacks this.' };
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_METHODS = [
  'sendBeacon',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
  'openURL',
];
const MISSING_METHODS = [
  'toSorted',
  'groupBy',
  'formatToParts',
  'toArray',
  'RelativeTimeFormat',
  'PluralRules',
  'ListFormat',
  'Segmenter',
];

const bannedImports = (...group) => [
  'error',
  {
    paths: [
      offline('expo/fetch'),
      { name: 'expo-notifications', message: 'Its root bundles a push-token uploader; import from build/.' },
      ...['date-fns', 'date-fns/locale', '@expo/vector-icons'].map((name) => ({
        name,
        message: 'Import only the part you use.',
      })),
    ],
    patterns:
      group.length > 0 ? [{ group, message: 'This layer takes it as an adapter, or does without.' }] : [],
  },
];

module.exports = defineConfig([
  globalIgnores(['dist', 'dev/dist', 'dev/public', '**/.expo', 'android', 'ios', 'test-results']),
  expo,
  {
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      // The type check covers these, without parsing every library.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: [...within(...LAYERS, ...PHONE_ONLY), 'index.ts'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: layerZones }],
      'no-restricted-imports': bannedImports(),
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map(offline),
        ...['Buffer', 'crypto', 'Iterator', 'document', 'localStorage'].map((name) => ({
          name,
          ...notInHermes,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, ...NETWORK_METHODS].map((property) => ({
          property,
          message: offline(property).message,
        })),
        ...MISSING_METHODS.map((property) => ({ property, ...notInHermes })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          // Iterator helpers, as in `map.values().filter(…)`.
          selector:
            "MemberExpression[property.name!='next'] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!='Object']",
          ...notInHermes,
        },
      ],
    },
  },
  {
    files: within('app', 'components', 'hooks', 'context'),
    rules: { 'no-restricted-imports': bannedImports('expo-*', '!expo-font', '!expo-status-bar') },
  },
  {
    files: within('services', 'i18n', 'rules'),
    rules: { 'no-restricted-imports': bannedImports('react', 'react-*', 'expo', 'expo-*') },
  },
]);
