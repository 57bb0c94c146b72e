import babel from '@rolldown/plugin-babel';
import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';

// The browser preview. The phone app is bundled by Metro.
export default defineConfig({
  root: 'dev/preview',
  plugins: [
    rnw(),
    babel({
      include:
        /src[/\\](components|screens|hooks|services[/\\]db[/\\]migrations)[/\\].*\.tsx?$/,
      plugins: [
        ['inline-import', {extensions: ['.sql']}],
        'react-native-worklets/plugin',
      ],
    }),
  ],
  server: {port: 5173, strictPort: true},
  build: {
    outDir: '../../.cache/preview',
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
});
