const roots = ['src', 'test', 'dev', 'tools'].map((directory) => `<rootDir>/${directory}`);

/** Packages that publish ES modules or JSX, which Jest must transform. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  '@formatjs',
];

const logicProject = {
  displayName: 'logic',
  roots,
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  // Reading a global through Jest's sandbox is slow, and the solver reads these in inner loops.
  sandboxInjectedGlobals: ['Math'],
  transform: {
    '\\.tsx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
};

/** Runs the component tests, except those named for the other platform: `*.android.test.tsx`. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    testMatch: ['**/*.test.tsx'],
    testPathIgnorePatterns: [`\\.${platform === 'ios' ? 'android' : 'ios'}\\.test\\.tsx$`],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpComponentTests.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
  // The first test of a component file also transforms the screens that it opens.
  testTimeout: 120_000,
};
