const SHARED_OPTIONS = {
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dev/dist/'],
  clearMocks: true,
};

/** Compiles for Hermes, as Metro does. The presets' default is an older engine, and slower. */
function createTransform(platform) {
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };
  return { '\\.[jt]sx?$': ['babel-jest', { caller }] };
}

/** Code that imports nothing from React Native is the same on both platforms. */
const logicProject = {
  ...SHARED_OPTIONS,
  displayName: 'logic',
  testMatch: ['**/__tests__/*.test.ts', '!**/lib/device/**'],
  transform: createTransform(),
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  fakeTimers: { enableGlobally: true },
};

function createPlatformProject(platform) {
  return {
    ...SHARED_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/__tests__/*.test.tsx', '**/lib/device/__tests__/*.test.ts'],
    transform: createTransform(platform),
    moduleNameMapper: { '\\.css$': '<rootDir>/testing/emptyModule.js' },
    setupFilesAfterEnv: ['./jest.setup.js'],
  };
}

module.exports = {
  projects: [logicProject, ...['ios', 'android'].map(createPlatformProject)],
  // With a cold cache, the first test of a worker also waits for Babel to compile the app.
  testTimeout: 180_000,
  // Each test file leaves about 40 MB behind, so workers are restarted.
  workerIdleMemoryLimit: '2GB',
};
