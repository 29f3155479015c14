const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
  'image-dimensions',
  'make-plural',
  'i18n-js',
];

const alias = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/dist/', '<rootDir>/public/'];

// Pure rules run once, on plain Node. Whatever touches the device runs under both phone presets.
const PURE = [
  'src/**/domain/**/*.test.ts',
  'src/{shops,utils}/**/*.test.ts',
  'server/**/*.test.ts',
  'test/node/**/*.test.ts',
];

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'node',
      transformIgnorePatterns: ['/node_modules/(?!image-dimensions)'],
      testMatch: PURE.map((pattern) => `<rootDir>/${pattern}`),
      moduleNameMapper: alias,
      modulePathIgnorePatterns,
    },
    ...['ios', 'android'].map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/{src,components,test}/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['/domain/', '<rootDir>/src/(shops|utils)/', '<rootDir>/test/node/'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
      moduleNameMapper: alias,
      modulePathIgnorePatterns,
      transformIgnorePatterns: [
        `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
        '/node_modules/react-native-reanimated/plugin/',
      ],
    })),
  ],
};
