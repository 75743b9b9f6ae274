// The layers under the screens are plain TypeScript and run in Node. Screens are tested in Chromium.
module.exports = {
  testEnvironment: 'node',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: {
    // Node's preset would point the adapters at react-native-web, and their tests fake a phone.
    '/phone/\\w+\\.ts$|/node_modules/react-native(-notify-kit)?/': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform: 'android' } },
    ],
    ...require('jest-expo/node/jest-preset').transform,
  },
  transformIgnorePatterns: ['/node_modules/(?!uuid/|react-native(-notify-kit)?/)'],
};
