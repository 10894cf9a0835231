const shippedAsEsm = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@shopify',
  '@reduxjs',
  'standard-navigation',
  'uuid',
  'immer',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: './test/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '../../jest.seed.js', './test/setup.js'],
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  transform: {
    '\\.(m?js|tsx?)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
  },
  transformIgnorePatterns: [`node_modules/(?!(\\.pnpm|${shippedAsEsm.join('|')})/)`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@react-native-vector-icons/material-design-icons$': '<rootDir>/src/theme/PaperIcon.tsx',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  modulePaths: ['<rootDir>/node_modules'],
};
