import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const FEATURES = ['canvas', 'device', 'plan', 'results', 'report', 'sync'];

/** Within src, `folder` may import only from itself and from `allowed`. */
const mayImport = (folder, allowed) => ({
  target: `./src/${folder}`,
  from: './src',
  except: [folder, ...allowed].map((path) => `./${path}`),
});

const SHARED = ['core', 'components', 'utils'];
const DIRECTIONS = [
  mayImport('utils', []),
  mayImport('core', ['utils']),
  mayImport('components', ['utils']),
  mayImport('features/designs', SHARED),
  ...FEATURES.map((feature) => mayImport(`features/${feature}`, [...SHARED, 'features/designs/index.js'])),
  mayImport('screens', ['components', ...['designs', ...FEATURES].map((feature) => `features/${feature}/index.js`)]),
  { target: ['./src', './index.js'], from: ['./dev', './test', './bench', './screens'] },
];

// Text outside a Text component crashes on phones, while the web shows it.
const BARE_TEXT = {
  selector: 'JSXElement[openingElement.name.name!=/Text$/] > JSXText[value=/\\S/]',
  message: 'Put text inside <Text>.',
};

export default [
  { ignores: ['dist*', 'generated', '**/public/pdfjs', '**/.expo', 'test-results'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,cjs}'],
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals['shared-node-browser'],
        window: 'readonly',
        document: 'readonly',
        requestAnimationFrame: 'readonly',
        cancelAnimationFrame: 'readonly',
      },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createNodeResolver()],
      'import-x/ignore': ['node_modules', '\\.(json|jpg|ttf|css)$'],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import-x/named': 'error',
      'import-x/no-duplicates': 'error',
    },
  },
  { ignores: ['src/**'], languageOptions: { globals: { ...globals.node, ...globals.browser } } },
  { files: ['**/*.test.js', 'test/phone/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['src/**', 'index.js'],
    ignores: ['**/*.test.js'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      ...reactHooks.configs.recommended.rules,
      'react-hooks/exhaustive-deps': 'error',
      'import-x/no-restricted-paths': ['error', { zones: DIRECTIONS }],
      'no-restricted-syntax': ['error', BARE_TEXT],
    },
  },
  {
    files: ['src/core/**', 'src/utils/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@react*', '@expo*', '@reduxjs/*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
    },
  },
];
