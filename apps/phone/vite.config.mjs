import { fileURLToPath } from 'node:url';
import babel from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import buildSettings from './build-settings.js';

const here = (path) => fileURLToPath(new URL(path, import.meta.url));

// Without this step gestures register but nothing moves, and no error says why.
const worklets = {
  name: 'worklets',
  transform(code, id) {
    const hasWorklets = /react-native-(reanimated|worklets|gesture-handler)|["']worklet["']/.test(
      code,
    );
    if (id.includes('node_modules') || !/\.tsx?$/.test(id) || !hasWorklets) return null;
    return babel.transformAsync(code, {
      cwd: here('.'),
      filename: id,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    });
  },
};

export default defineConfig(({ mode }) => ({
  root: here('web'),
  base: '/app/',
  plugins: [react(), worklets],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
    ...Object.fromEntries(
      buildSettings.map((name) => [`process.env.${name}`, JSON.stringify(process.env[name] ?? '')]),
    ),
  },
  resolve: {
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^@caravan\/(rules|schema)$/, replacement: here('../../packages/$1/src/index.ts') },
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
