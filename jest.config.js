const commonConfig = {
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/emptyModule.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json', '<rootDir>/dist'],
  transformIgnorePatterns: [
    '/node_modules/(?!(.pnpm|react-native|@react-native|expo|@expo|standard-navigation|nativewind|fluentui-emoji))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
}

/** Tests that depend on React Native run once for each platform. */
function createPlatformProject(platform) {
  return {
    ...commonConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'],
  }
}

module.exports = {
  // With a cold cache, the first test of a file also transforms the routes and the libraries that they load.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      moduleNameMapper: commonConfig.moduleNameMapper,
      modulePathIgnorePatterns: commonConfig.modulePathIgnorePatterns,
      transform: { '\\.[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
      testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/services/'],
    },
    createPlatformProject('android'),
    createPlatformProject('ios'),
  ],
}
