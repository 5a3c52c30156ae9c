import { findBundleProblems } from './bundleSources';

test('accepts the entry, the app, its packages and the modules that Metro generates', () => {
  const sources = [
    '__prelude__',
    '/index.tsx',
    '/src/AppRoot.tsx',
    '/protocol/bridgeApi.ts',
    '/node_modules/react-native/index.js',
  ];

  expect(findBundleProblems(sources)).toEqual([]);
});

test.each([
  'dev/fakes/fakeWifi.ts',
  'test/builders.ts',
  'relay/main.ts',
  'src/app/terms.test.tsx',
  'node_modules/sql.js/dist/sql-wasm.js',
  'node_modules/expo/node_modules/react-native-web/dist/index.js',
])('rejects %s', (source) => {
  expect(findBundleProblems(['/index.tsx', `/${source}`])).toEqual([`contains ${source}`]);
});

test('rejects a source map without the production entry', () => {
  expect(findBundleProblems([])).toEqual(['does not contain index.tsx']);
});
