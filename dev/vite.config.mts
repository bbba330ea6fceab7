import {defineConfig} from 'vite';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];
// React Native libraries publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  cacheDir: '../build/vite',
  clearScreen: false,
  logLevel: 'warn',
  define: {global: 'globalThis', __DEV__: mode === 'development'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {rolldownOptions: {resolve: {extensions}, moduleTypes}},
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    // Unminified code keeps the stack traces of failed tests readable.
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    // The 'use client' directives of libraries mean nothing here.
    rolldownOptions: {moduleTypes, checks: {moduleLevelDirective: false}},
  },
  server: {
    host: '127.0.0.1',
    strictPort: true,
    proxy: {
      // Matches API_PROXY_PATH in previewSettings.ts.
      '/api/': {
        target: process.env.KAHA_API_URL,
        rewrite: path => path.replace(/^\/api/, ''),
        ws: true,
      },
    },
  },
}));
