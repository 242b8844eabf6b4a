import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {brotliCompressSync} from 'node:zlib';
import tailwindcss from 'tailwindcss';
import {defineConfig, type Plugin} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';
import {rnw} from 'vite-plugin-rnw';

const here = import.meta.dirname;

/** The server sends a `.br` file where one lies beside the original. */
function precompress(): Plugin {
  return {
    name: 'precompress',
    writeBundle({dir = ''}, bundle) {
      for (const [name, output] of Object.entries(bundle)) {
        if (!/\.(js|css)$/.test(name)) continue;
        writeFileSync(
          join(dir, `${name}.br`),
          brotliCompressSync(output.type === 'chunk' ? output.code : output.source),
        );
      }
    },
  };
}

/**
 * Stores the whole app at the first visit, lazy chunks and fonts included. A new release is fetched
 * in the background and waits until every tab is closed, so it never reloads an open survey.
 */
const serviceWorker = VitePWA({
  injectRegister: 'script-defer',
  manifest: {
    name: 'Accessibility Audit',
    short_name: 'Audit',
    theme_color: '#0E64D3',
    icons: [192, 512].map(size => ({
      src: `icon-${size}.png`,
      sizes: `${size}x${size}`,
      type: 'image/png',
    })),
  },
  strategies: 'injectManifest',
  srcDir: 'src',
  filename: 'sw.ts',
  injectManifest: {
    globPatterns: ['**/*.{html,js,css,woff2,svg,png}'],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    rollupFormat: 'iife',
  },
});

export default defineConfig({
  root: here,
  base: '/app/',
  plugins: [rnw({jsxImportSource: 'nativewind'}), precompress(), serviceWorker],
  resolve: {alias: {'@': join(here, 'src')}},
  css: {postcss: {plugins: [tailwindcss(join(here, 'tailwind.config.ts'))]}},
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    rolldownOptions: {checks: {bundlerTimings: false}},
    reportCompressedSize: false,
    chunkSizeWarningLimit: 2000,
  },
});
