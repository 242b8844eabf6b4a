import js from '@eslint/js';
import jsxA11y from 'eslint-plugin-jsx-a11y';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig} from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/*.spec.ts', '**/test/**', 'e2e/**', '**/jest.*'];

const NOT_SERVER = {
  regex: '(^@audit/|/)server/|^@audit/server$',
  message: 'The app never imports the server.',
};
const NOT_APP = {regex: '^@/|^@audit/app|/app/src', message: 'The server never imports the app.'};
const NO_IO = {regex: '^(?!\\.|zod$)', message: 'core has no I/O and depends on zod alone.'};
const NO_PLATFORM = {
  regex: '^(react|@react|jotai|@/)',
  message: 'sync is plain TypeScript: pass what it needs in.',
};
const THROUGH_HOOKS = {
  regex:
    '^(axios|idb-keyval|leaflet|@react-native-community/|@d11/|react-native-(mmkv|fs|keychain|config|share|maps|permissions|compressor|image-picker|html-to-pdf))',
  message: 'Screens reach storage, the network and native modules through hooks and device/.',
};
const LABELLED_CONTROLS = {
  name: 'react-native',
  importNames: [
    'Alert',
    'Button',
    'Pressable',
    'Switch',
    'Text',
    'TextInput',
    'TouchableHighlight',
    'TouchableOpacity',
    'TouchableWithoutFeedback',
  ],
  allowTypeImports: true,
  message: 'Use the control from components/, which needs a role and a label and scales its text.',
};

/** The app's folders, lowest first. Each may import only from those before it. */
const LAYERS = ['sync', 'data', 'report', 'features', 'screens', 'navigation'];
const GENERIC = 'components,hooks,modals,theme,device,api';

const notFrom = (folders, message) => ({
  // Any screen or part may navigate, and name a route.
  regex: `^(@/|(\\.\\./)+)(${folders.join('|')})(/(?!(useAppNavigation|routes)$)|$)`,
  message,
});
const above = layer =>
  notFrom(LAYERS.slice(LAYERS.indexOf(layer) + 1), `Imports go one way: ${LAYERS.join(' < ')}.`);
const NO_PRODUCT = notFrom(LAYERS, 'This folder is generic: pass what it needs in.');
const NO_VIEWS = notFrom(['components', 'modals'], 'This layer draws nothing.');

const restrict = (files, patterns, paths = []) => ({
  files,
  ignores: TESTS,
  rules: {'no-restricted-imports': ['error', {patterns, paths}]},
});

export default defineConfig(
  {ignores: ['**/dist', '**/build', 'app/android', 'app/ios', 'test-results', 'data', 'demo-data']},
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: {globals: globals.node},
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
    },
  },
  {
    files: ['{core,app,server}/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: {parserOptions: {projectService: true}},
    rules: {'@typescript-eslint/no-floating-promises': 'error'},
  },
  {
    files: ['app/*.js', '**/jest.*', '**/*.native.test.*', 'app/test/**'],
    languageOptions: {globals: globals.jest},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    extends: [jsxA11y.flatConfigs.strict],
    rules: {'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error'},
  },
  restrict(['core/src/**'], [NO_IO]),
  restrict(['server/src/**'], [NOT_APP]),
  restrict(['app/src/**'], [NOT_SERVER]),
  restrict([`app/src/{${GENERIC}}/**`], [NOT_SERVER, NO_PRODUCT]),
  restrict(['app/src/components/**'], [NOT_SERVER, NO_PRODUCT, THROUGH_HOOKS]),
  restrict(['app/src/modals/**'], [NOT_SERVER, NO_PRODUCT, THROUGH_HOOKS], [LABELLED_CONTROLS]),
  restrict(['app/src/i18n/**'], [NOT_SERVER, above('sync')]),
  restrict(['app/src/sync/**'], [NOT_SERVER, NO_PLATFORM, NO_VIEWS, above('sync')]),
  restrict(['app/src/data/**'], [NOT_SERVER, NO_VIEWS, above('data')]),
  restrict(['app/src/report/**'], [NOT_SERVER, NO_VIEWS, above('report')]),
  ...['features', 'screens'].map(layer =>
    restrict(
      [`app/src/${layer}/**`],
      [NOT_SERVER, THROUGH_HOOKS, above(layer)],
      [LABELLED_CONTROLS],
    ),
  ),
);
