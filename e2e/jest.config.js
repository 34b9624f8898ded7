module.exports = {
  rootDir: '..',
  testMatch: ['<rootDir>/e2e/*.test.js'],
  transform: { '\\.m?js$': 'babel-jest' },
  globalSetup: '<rootDir>/e2e/startServer.js',
  globalTeardown: '<rootDir>/e2e/stopServer.js',
  testTimeout: 180_000,
  maxWorkers: 2,
};
