const UNTRANSPILED = [
  '.pnpm',
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@shopify',
  '@noble',
  '@scure',
  '@bugsnag',
  '@notifee',
];

/** @param {'ios' | 'android'} platform */
function project(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    // Vitest runs these, once for both platforms.
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/native/', '<rootDir>/lib/kept/'],
    modulePathIgnorePatterns: ['<rootDir>/dist'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED.join('|')}))`, '/@react-native/babel-preset/'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // The preset's XMLHttpRequest reaches nothing, so requests go through Node.
      '^axios$': require.resolve('axios'),
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/device.ts'],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/testing/start-demo.ts',
  globalTeardown: '<rootDir>/testing/stop-demo.ts',
  // Most of the time goes to compiling libraries, which every worker would do again.
  maxWorkers: 1,
  testTimeout: 180_000,
};
