const transformed = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@bacons',
  '@noble',
  '@scure',
  '@reduxjs',
  'react-redux',
  'immer',
  'n2words',
  'p-limit',
  'yocto-queue',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/jest.setup.js'],
  moduleNameMapper: {
    '^#core/(.*)$': '<rootDir>/../core/$1',
  },
  transform: {
    '\\.mp3$': '<rootDir>/testing/soundTransformer.js',
    '\\.m?js$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${transformed.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/(dist|ios|android)/'],
  testTimeout: 30_000,
};
