const NEEDS_TRANSFORM =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|immer|react-redux|@reduxjs|@exodus';

const createPhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/*.test.js', `<rootDir>/test/phone/${platform}/*.test.js`],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/setup.js'],
  transformIgnorePatterns: [`node_modules/(?!(${NEEDS_TRANSFORM}))`],
});

export default {
  // With a cold cache, the first phone test also transforms the modules that React Native loads lazily.
  testTimeout: 240_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/(src|test)/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/test/phone/'],
      transform: { '\\.js$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }] },
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
