const ES_MODULE_PACKAGES =
  'arktype|arkregex|@ark|immer|@noble|@scure|@shopify/flash-list|lucide-react-native|cookie|@op-engineering';

/** Screen and adapter tests run on the preset of each phone platform. */
function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [nodeModulesPattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/adapters/**/*.test.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      nodeModulesPattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
      ...otherPatterns,
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setUpPhoneTests.ts'],
    // The in-process bridge and relay servers need the real task queues.
    fakeTimers: { doNotFake: ['nextTick', 'setImmediate', 'clearImmediate', 'queueMicrotask'] },
  };
}

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/adapters/'],
      transform: { '\\.m?[jt]sx?$': '@swc/jest' },
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES}))`],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
