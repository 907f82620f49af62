import path from 'node:path';
import {defineConfig} from 'vite';
import {offlinePlugin} from './offline-plugin.ts';
import {projectRoot} from './plugins/cache.ts';
import {icons} from './plugins/icons.ts';
import {precompress} from './plugins/precompress.ts';
import {worklets} from './plugins/worklets.ts';

const root = path.join(projectRoot, 'web');
const extensions = ['.tsx', '.ts', '.mjs', '.js'];

export default defineConfig({
  root,
  plugins: [worklets(), icons(), offlinePlugin(), precompress()],
  define: {__DEV__: 'false', global: 'globalThis'},
  resolve: {
    extensions: [
      ...extensions.map(end => `.web${end}`),
      ...extensions,
      '.json',
    ],
    alias: [
      {
        find: /^react-native$/,
        replacement: path.join(root, 'shims/react-native.tsx'),
      },
      {
        find: /^@react-native-vector-icons\/material-design-icons$/,
        replacement: path.join(root, 'shims/icon.tsx'),
      },
      // The other copy of the locales registers with a second moment.
      {find: /^moment\/locale\//, replacement: 'moment/dist/locale/'},
    ],
  },
  build: {
    outDir: path.join(projectRoot, 'dist/web'),
    emptyOutDir: true,
    license: {fileName: 'licenses.md'},
    reportCompressedSize: false,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: {
      checks: {
        moduleLevelDirective: false,
        bundlerTimings: false,
        ineffectiveDynamicImport: false,
      },
    },
  },
});
