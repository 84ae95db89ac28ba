const path = require('node:path');

const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Prefixes of the packages that ship ES modules, JSX, Flow or TypeScript to React Native. */
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@gorhom',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

function createProject({ watchPlugins: _globalOption, ...preset }) {
  const babelOptions = {
    presets: [require.resolve('expo/internal/babel-preset')],
    // Jest runs CommonJS, in which `import()` throws.
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'jest', platform: preset.haste.defaultPlatform },
  };
  return {
    ...preset,
    rootDir: PROJECT_ROOT,
    roots: ['<rootDir>/test/native'],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: [...preset.setupFiles, '<rootDir>/test/native/support/mockLibraries.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/failOnConsoleOutput.ts'],
    fakeTimers: { enableGlobally: true },
  };
}

module.exports = {
  projects: [getIOSPreset(), getAndroidPreset()].map(createProject),
  // More workers would only compile the same modules at the same time.
  maxWorkers: 2,
  // The first test of a file also compiles the app, unless Jest has it cached.
  testTimeout: 300_000,
};
