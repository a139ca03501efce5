import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const testFiles = ['test/**', '**/*.test.{ts,tsx}'];

/** These pass every test in Node and crash on the phone. */
function banOnHermes(object, property, replacement) {
  return { ...(object && { object }), property, message: `Hermes lacks it. Use ${replacement}.` };
}

export default defineConfig(
  globalIgnores(['.cache', 'screenshots', 'test-results', '**/.expo', '**/ios', '**/android']),
  javascript.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: ['tsconfig.app.json', 'tsconfig.node.json'] } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unnecessary-condition': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      // An async function without await is how a synchronous adapter implements an asynchronous interface.
      '@typescript-eslint/require-await': 'off',
    },
  },
  { files: ['{apps/mobile,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['{apps/mobile,packages}/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: 'Hermes lacks it. Use services.getRandomBytes or @noble/ciphers.' },
        { name: 'Temporal', message: 'Hermes lacks it. Use the domain’s time module.' },
        { name: 'Buffer', message: 'Hermes lacks it. Use Uint8Array.' },
      ],
      'no-restricted-properties': [
        'error',
        banOnHermes(null, 'toSorted', 'sortBy from es-toolkit'),
        banOnHermes(null, 'toBase64', 'bytesToHex from @noble/ciphers'),
        banOnHermes('Uint8Array', 'fromBase64', 'hexToBytes from @noble/ciphers'),
        banOnHermes('Array', 'fromAsync', 'a for await loop'),
        banOnHermes('RegExp', 'escape', 'escapeRegExp from es-toolkit'),
        banOnHermes('Symbol', 'dispose', 'try and finally'),
        banOnHermes('Intl', 'PluralRules', 'formatCount'),
        banOnHermes('Intl', 'RelativeTimeFormat', 'formatPastInstant'),
        banOnHermes('Intl', 'ListFormat', 'joinNames'),
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import from lucide-react-native/icons/<name>.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.cjs', '**/metro.config.js'],
    languageOptions: { globals: { jest: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
