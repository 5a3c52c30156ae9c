const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const COMPONENT_IMPORTS = ['src/state', 'src/domain', 'src/services', 'src/ui', 'src/i18n', 'protocol'];

/** The directories that each directory may import, besides itself. See docs/architecture.md. */
const ALLOWED_IMPORTS = {
  'src/app': ['src/features', 'src/components', 'src/state', 'src/ui', 'src/i18n'],
  'src/features': ['src/components', ...COMPONENT_IMPORTS],
  'src/components': COMPONENT_IMPORTS,
  'src/state': ['src/services', 'src/domain', 'protocol'],
  'src/adapters': ['src/services', 'src/domain', 'protocol'],
  'src/services': ['src/domain', 'protocol'],
  'src/domain': ['protocol'],
  'src/ui': [],
  'src/i18n': [],
  bridge: ['protocol'],
  relay: ['protocol'],
  protocol: [],
};
const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'bench', 'scripts'];
const FEATURES = [
  'bridge',
  'capture',
  'library',
  'scanner',
  'send',
  'settings',
  'sharing',
  'templates',
  'terms',
  'tools',
];
const GLOBALS_MISSING_ON_HERMES = ['Buffer', 'crypto', 'document', 'window'];
const PROPERTIES_MISSING_ON_HERMES = [
  'toSorted',
  'groupBy',
  'withResolvers',
  'fromAsync',
  'isWellFormed',
  'toWellFormed',
  'throwIfAborted',
  'formatToParts',
  'Segmenter',
  'ListFormat',
  'RelativeTimeFormat',
  'DurationFormat',
  'DisplayNames',
  'Locale',
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'bench/**'];

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([target, allowedDirectories]) => ({
  target,
  from: [...Object.keys(ALLOWED_IMPORTS), ...TOOLING_DIRECTORIES].filter(
    (directory) => directory !== target && !allowedDirectories.includes(directory),
  ),
}));
const entryZones = [
  { target: ['index.tsx', 'src/AppRoot.tsx', 'src/AppProviders.tsx'], from: TOOLING_DIRECTORIES },
  { target: ['dev', 'src/AppRoot.tsx', 'src/AppProviders.tsx'], from: 'src/adapters' },
];
const featureZones = FEATURES.map((feature) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [feature],
  message: 'Reach another feature through its route.',
}));
const patientDataZone = {
  target: ['src/services/storage', 'src/services/sharing', 'src/domain/sharing', 'src/features/sharing'],
  from: ['src/domain/run', 'src/domain/report', 'src/state/run'],
  message: 'Storage and sharing code must not import the run.',
};

module.exports = defineConfig([
  { ignores: ['build', 'dev/dist', 'android', 'ios', '**/.expo', 'test-results'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...entryZones, ...featureZones, patientDataZone] },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      // A log line could hold patient data.
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', message: 'Import each icon by path; the index adds 2 MB.' },
        { name: 'react-native', importNames: ['Alert', 'Modal'], message: 'Use Sheet from src/ui.' },
      ],
    },
  },
  {
    files: ['src/domain/**', 'protocol/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|@?expo|node:|i18next)' }] }],
    },
  },
  {
    files: ['src/**', 'protocol/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_ON_HERMES],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_ON_HERMES.map((property) => ({ property, message: 'Hermes lacks it.' })),
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
