// Jest projects: Node for core and tooling, and the iOS and Android presets for screens and adapters.
const ES_MODULE_PACKAGES = ['@noble', '@scure', 'pbf', 'uuid'];
const REACT_NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
];

function getTransformIgnorePatterns(packageNames) {
  return [
    `/node_modules/(?!(${packageNames.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ];
}

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{screens,services}/**/*.test.js'],
    transformIgnorePatterns: getTransformIgnorePatterns([
      ...ES_MODULE_PACKAGES,
      ...REACT_NATIVE_PACKAGES,
    ]),
  };
}

export default {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/test/(screens|services)/'],
      transformIgnorePatterns: getTransformIgnorePatterns(ES_MODULE_PACKAGES),
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
