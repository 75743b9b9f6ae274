// The layers under the screens are plain TypeScript and run in Node. Screens are tested in Chromium.
module.exports = {
  testEnvironment: 'node',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: require('jest-expo/node/jest-preset').transform,
  transformIgnorePatterns: ['/node_modules/(?!uuid/|react-native-notify-kit/)'],
};
