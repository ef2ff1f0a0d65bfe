import { join } from 'node:path';
import react from '@vitejs/plugin-react';

// React Native libraries keep their own browser code in .web.js files.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];
// react-native-toast-message ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' };

export const viteConfig = {
  configFile: false,
  root: __dirname,
  cacheDir: join(__dirname, '../../node_modules/.vite'),
  logLevel: 'error',
  plugins: [react()],
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  build: {
    rolldownOptions: { input: join(__dirname, 'phone.html'), moduleTypes },
  },
};
