function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['./jest.setup.js'],
    testMatch: ['**/__tests__/*.test.ts?(x)'],
    modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dev/dist/'],
    moduleNameMapper: { '\\.css$': '<rootDir>/testing/emptyModule.js' },
    clearMocks: true,
  };
}

// With a cold cache, the first test of a worker also waits for Babel to compile the app.
module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 180_000 };
