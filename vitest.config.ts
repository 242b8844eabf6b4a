import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vitest/config';

/** Plain TypeScript runs here. Files named `*.native.test.*` need React Native, and run in Jest. */
export default defineConfig({
  resolve: {alias: {'@': fileURLToPath(new URL('app/src', import.meta.url))}},
  test: {
    include: ['{core,server,app,scripts,simulation}/**/*.test.ts'],
    exclude: ['**/node_modules/**', '**/*.native.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
