const shared = {
  roots: ['<rootDir>/src', '<rootDir>/scripts', '<rootDir>/test'],
  moduleNameMapper: {
    '^@react-native-async-storage/async-storage$':
      '@react-native-async-storage/async-storage/jest/async-storage-mock',
    '^expo-crypto$': '<rootDir>/test/expoCrypto.js',
  },
}

// Plain Node, because jest-expo replaces `fetch` and a network test would pass without a network.
const inNode = (displayName, tests) => ({
  ...shared,
  displayName,
  testEnvironment: 'node',
  // Global lookups are slow in Jest's sandbox, and the solver makes millions.
  sandboxInjectedGlobals: ['Math', 'Number'],
  testMatch: [`<rootDir>/${tests}`],
  // babel-preset-expo turns `process.env.EXPO_PUBLIC_*` into an import of this ES module.
  transformIgnorePatterns: ['/node_modules/(?!expo/virtual/)'],
})

const onPhone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/native/setup.js'],
  resolver: 'react-native-worklets/jest/resolver',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    '/node_modules/(?!@?(react-native|react-navigation|standard-navigation|expo|firebase))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
})

module.exports = {
  // The first render compiles React Native, which takes a while on a slow machine.
  testTimeout: 120_000,
  projects: [
    inNode('logic', '{src,scripts}/**/__tests__/**/*.test.ts'),
    onPhone('ios'),
    onPhone('android'),
    inNode('emulator', 'test/emulator/*.test.ts'),
    inNode('release', 'test/release/*.test.ts'),
  ],
}
