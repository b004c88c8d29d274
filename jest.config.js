const ESM_ONLY_PACKAGES = [
  '@noble',
  '@scure',
  'd3-[a-z]+',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'htmlparser2',
  'marked',
  'uuid',
];
const REACT_NATIVE_PACKAGES = [
  '(lucide-)?react-native[a-z-]*',
  '@react-native[a-z-]*',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@shopify',
  'standard-navigation',
];
const SHARED_SETUP_FILES = ['<rootDir>/test/setupConsole.ts', '<rootDir>/test/setupWebSocket.ts'];

function ignoreDependenciesExcept(packageNames) {
  return [`/node_modules/(?!(${packageNames.join('|')})/)`];
}

const sharedOptions = {
  roots: ['src', 'dev', 'test', 'scripts'].map((directory) => `<rootDir>/${directory}`),
  moduleNameMapper: {
    // The CommonJS build of the same release needs no transform.
    '^lodash-es(/.*)?$': 'lodash$1',
    // Jest 29 cannot resolve this package's `exports` patterns.
    '^chrono-node/en$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/en',
  },
};

// Node runs modern syntax as it is, so this skips the much slower React Native preset.
const nodeBabelOptions = {
  configFile: false,
  presets: ['@babel/preset-typescript'],
  plugins: [
    ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-modules-commonjs',
  ],
};

module.exports = {
  watchman: false,
  testTimeout: 30_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      transform: { '\\.(m?js|tsx?)$': ['babel-jest', nodeBabelOptions] },
      transformIgnorePatterns: ignoreDependenciesExcept(ESM_ONLY_PACKAGES),
      setupFilesAfterEnv: SHARED_SETUP_FILES,
    },
    {
      ...sharedOptions,
      displayName: 'react-native',
      testMatch: ['**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: ignoreDependenciesExcept([
        ...ESM_ONLY_PACKAGES,
        ...REACT_NATIVE_PACKAGES,
      ]),
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: [...SHARED_SETUP_FILES, '<rootDir>/test/setupReactNative.ts'],
    },
  ],
};
