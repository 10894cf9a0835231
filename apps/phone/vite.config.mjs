import { fileURLToPath } from 'node:url';
import babel from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, normalizePath } from 'vite';
import buildSettings from './build-settings.js';

const here = (path) => normalizePath(fileURLToPath(new URL(path, import.meta.url)));

// The phone build's two Babel steps. Without the second, gestures register but nothing moves.
const compile = {
  name: 'compile',
  enforce: 'pre',
  transform(code, id) {
    if (!id.startsWith(here('src')) || !/\.tsx?$/.test(id)) return null;
    return babel.transformAsync(code, {
      cwd: here('.'),
      filename: id,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: id.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] },
      plugins: [
        'babel-plugin-react-compiler',
        ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
      ],
    });
  },
};

export default defineConfig(({ mode }) => ({
  root: here('web'),
  base: '/app/',
  plugins: [compile, react()],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
    ...Object.fromEntries(
      buildSettings.map((name) => [`process.env.${name}`, JSON.stringify(process.env[name] ?? '')]),
    ),
  },
  resolve: {
    alias: [
      { find: '@', replacement: here('src') },
      { find: /^react-native$/, replacement: 'react-native-web' },
      // The same icons as plain SVG, which cost a fraction of react-native-svg's.
      { find: /^lucide-react-native\/icons\/(.*)$/, replacement: 'lucide-react/icons/$1' },
      {
        find: /^@caravan\/(rules|schema)(\/.+)?$/,
        replacement: here('../../packages/$1/src$2/index.ts'),
      },
      {
        find: '@react-native-vector-icons/material-design-icons',
        replacement: here('src/theme/PaperIcon.tsx'),
      },
    ],
    extensions: [
      '.web.tsx',
      '.web.ts',
      '.web.mjs',
      '.web.js',
      '.tsx',
      '.ts',
      '.mjs',
      '.js',
      '.json',
    ],
  },
  build: {
    outDir: here('dist'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    // react-native-raw-bottom-sheet ships JSX in .js files.
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
  },
}));
