import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { DEFAULT_PORT, HOST } from './bin/address.mjs';

const projectRoot = fileURLToPath(new URL('.', import.meta.url));

const extensions = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];

// These ship JSX in .js files, or worklets that Babel has yet to mark.
const RAW_PACKAGES =
  /node_modules\/react-native-(picker-select|reanimated|worklets|gesture-handler|sortables|drawer-layout)\//;

const needsBabel = (path) =>
  path.endsWith('.js') &&
  (RAW_PACKAGES.test(path) || !/node_modules\/|^\0/.test(path.replace(projectRoot, '')));

const jsxAndWorklets = {
  name: 'jsx-and-worklets',
  enforce: 'pre',
  async transform(source, id) {
    const [filename] = id.split('?');
    if (!needsBabel(filename)) return null;
    const { code, map } = await transformAsync(source, {
      filename,
      cwd: projectRoot,
      configFile: false,
      babelrc: false,
      sourceMaps: true,
      presets: [['@babel/preset-react', { runtime: 'automatic' }]],
      plugins: ['babel-plugin-react-compiler', 'react-native-worklets/plugin'],
    });
    return { code, map };
  },
};

export default defineConfig(({ mode }) => ({
  root: 'web',
  plugins: [jsxAndWorklets],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: { extensions, alias: { 'react-native': 'react-native-web' } },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, plugins: [jsxAndWorklets] } },
  server: { host: HOST, port: DEFAULT_PORT, strictPort: true },
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: { checks: { moduleLevelDirective: false, pluginTimings: false } },
  },
}));
