import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'e2e/**', 'apps/mobile/testing/**'];
// Only Expo's own rules and React's: the compiler checks imports, and typescript-eslint is set up below.
const reactNative = expo.filter(({ rules = {} }) => 'react/jsx-key' in rules || 'expo/no-dynamic-env-var' in rules);

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', '.data/', 'test-results/', 'playwright-report/']),
  { files: ['apps/mobile/**/*.{ts,tsx}'], extends: reactNative },
  typescript.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/no-meaningless-void-operator': 'off',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/no-misused-spread': 'off',
      '@typescript-eslint/use-unknown-in-catch-callback-variable': 'off',
      // Interfaces here are records of closures, which never use `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    // A named import would put the whole of zod into the web app's first download.
    files: ['packages/**/*.ts', 'apps/mobile/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportDeclaration[source.value="zod"][importKind="value"] > ImportSpecifier',
          message: "Keep schemas in core, and write `import * as z from 'zod'` there.",
        },
        {
          selector:
            ':not(ImportSpecifier, FunctionDeclaration, JSXExpressionContainer) > Identifier[name="reloadScreen"]',
          message: 'This is for pull to refresh. A write names what it changes: `updates`, `invalidates` or `changes`.',
        },
        {
          selector: 'ImportSpecifier[imported.name="PanResponder"]',
          message: 'A ScrollView on Android takes its drags. Use react-native-gesture-handler.',
        },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}', ...TESTS],
    extends: [typescript.configs.disableTypeChecked],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
);
