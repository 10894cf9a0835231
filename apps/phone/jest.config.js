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

// Libraries go through SWC, since Babel takes a minute over them.
const library = (extension) => `node_modules/.*\\.${extension}$`;
const swc = (parser) => [
  '@swc/jest',
  {
    jsc: {
      target: 'es2022',
      parser,
      transform: { react: { runtime: 'automatic' }, useDefineForClassFields: false },
    },
    module: { type: 'commonjs' },
  },
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: './test/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '../../jest.seed.js', './test/setup.js'],
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  transform: {
    [library('m?js')]: swc({ syntax: 'flow', jsx: true, components: true, enums: true }),
    [library('ts')]: swc({ syntax: 'typescript' }),
    [library('tsx')]: swc({ syntax: 'typescript', tsx: true }),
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
