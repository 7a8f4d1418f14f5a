const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/phone/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/phoneSetup.js'],
  // Metro takes this from the library's source too. Its built copy has no worklets.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify/flash-list|standard-navigation))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
});

/** Jest's sandbox is slow to look up a global. Handing these to each module halves the time of a simulation. */
const sandboxInjectedGlobals = ['Array', 'Infinity', 'Math', 'Number', 'Object', 'Promise'];

module.exports = {
  testTimeout: 120_000,
  projects: [
    phone('ios'),
    phone('android'),
    { displayName: 'logic', testMatch: ['<rootDir>/tests/logic/**/*.test.js'] },
    { displayName: 'bluetooth', testMatch: ['<rootDir>/tests/bluetooth/**/*.test.js'] },
  ].map((project) => ({ ...project, sandboxInjectedGlobals })),
};
