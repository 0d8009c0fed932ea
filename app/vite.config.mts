import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
// React Native libraries ship JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: 'preview',
  plugins: [react()],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: [...extensions.map(extension => `.web${extension}`), ...extensions, '.json'],
  },
  build: {
    outDir: '../../dist/preview',
    emptyOutDir: true,
    // The server's content security policy allows no inline fonts or scripts.
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: { moduleTypes },
  },
}));
