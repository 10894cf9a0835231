const { join } = require('node:path');

module.exports = (api) => {
  if (api.env('production') && !process.env.CARAVAN_SERVER_URL?.startsWith('https://')) {
    throw new Error('A release needs CARAVAN_SERVER_URL, starting with https://');
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    overrides: [{ test: join(__dirname, 'src'), plugins: ['babel-plugin-react-compiler'] }],
    plugins: [
      ['transform-inline-environment-variables', { include: require('./build-settings') }],
      // zod uses `export * as`.
      '@babel/plugin-transform-export-namespace-from',
      // Must be last.
      'react-native-worklets/plugin',
    ],
  };
};
