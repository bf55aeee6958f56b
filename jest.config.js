const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@dr.pogodin',
  'gifted-charts-core',
  'uuid',
];

function createProject(displayName, platform, directories) {
  return {
    displayName,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    testMatch: directories.map(directory => `<rootDir>/test/${directory}/**/*.test.{ts,tsx}`),
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

const PLATFORM_DIRECTORIES = ['acceptance', 'screens', 'services'];

module.exports = {
  testTimeout: 60000,
  projects: [
    createProject('unit', 'ios', ['db', 'i18n', 'modules', 'theme']),
    createProject('ios', 'ios', PLATFORM_DIRECTORIES),
    createProject('android', 'android', PLATFORM_DIRECTORIES),
  ],
};
