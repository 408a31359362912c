const support = name => `<rootDir>/test/app/support/${name}`;

// Packages that ship JSX, Flow or ES modules.
const UNCOMPILED = [
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'immer',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
];

const project = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  roots: ['<rootDir>/test/app'],
  testEnvironment: support('environment.cjs'),
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [support('setup.js')],
  transform: {'^.+\\.(js|ts|tsx)$': support('transformer.cjs')},
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  clearMocks: true,
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalTeardown: support('stopServer.cjs'),
  // One process, so that tests hold the server and its fakes themselves.
  maxWorkers: 1,
  testTimeout: 120000,
};
