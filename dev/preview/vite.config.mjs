import react from '@vitejs/plugin-react';
import flowRemoveTypes from 'flow-remove-types';
import { defineConfig, transformWithOxc } from 'vite';
import { getDevEnvironment } from '../scripts/environment.js';

const { API_PORT, PREVIEW_PORT } = getDevEnvironment();

// Libraries ship their browser code in `.web.*` files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const compileFlowLibraries = {
  name: 'compile-flow-libraries',
  enforce: 'pre',
  transform: {
    filter: {
      id: /node_modules\/react-native-(animatable|qrcode-svg|confetti-cannon)\/.*\.js/,
    },
    handler(code, id) {
      // Metro also drops fields such as `props: Props;`, which would reset `this.props`.
      const source = flowRemoveTypes(code, {
        all: true,
        ignoreUninitializedFields: true,
      }).toString();
      return transformWithOxc(source, id, { lang: 'jsx' });
    },
  },
};

const server = {
  port: Number(PREVIEW_PORT),
  strictPort: true,
  proxy: {
    '/api/v1': { target: `http://127.0.0.1:${API_PORT}`, ws: true },
    // For the stand-in wallet, which sends the issuer's webhooks.
    '/dev/card-token': `http://127.0.0.1:${API_PORT}`,
  },
};

export default defineConfig(({ mode }) => ({
  plugins: [compileFlowLibraries, react()],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    exclude: ['react-native-confetti-cannon'],
    rolldownOptions: {
      plugins: [compileFlowLibraries],
      resolve: { extensions },
    },
  },
  build: { outDir: '../../.local/preview', emptyOutDir: true },
  server,
  preview: server,
}));
