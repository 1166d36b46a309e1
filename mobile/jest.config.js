const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
  // The simulation and the manifest do not depend on the platform, so they run once.
  testPathIgnorePatterns: platform === 'ios' ? ['/simulation/', '/native-config'] : [],
  testEnvironment: '<rootDir>/test/support/environment.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/real-network.js'],
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|uuid|supercluster|kdbush))',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000, maxWorkers: 2 };
