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

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
