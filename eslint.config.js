const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const APP_FILES = ['index.tsx', '{app,components,hooks,store,lib}/**/*.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores(['dist/', '**/.expo/', 'coverage/', 'test-results/', 'playwright-report/', 'screenshots/']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      // TypeScript checks these, and they parse every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    ignores: ['locales/**'],
    rules: { 'max-lines': ['error', 300] },
  },
  {
    files: APP_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Hand stand-ins in from the dev entry.' },
      ],
      'no-restricted-properties': [
        'error',
        {
          object: 'Alert',
          property: 'alert',
          message: 'It does nothing on the web. Use a dialog from the kit.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colors from constants/theme.ts.',
        },
      ],
    },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Take the current time as an argument.',
        },
      ],
    },
  },
  {
    // These run in Node, where nothing inlines environment variables.
    files: ['{server,scripts,bench,test,dev/server}/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['server/**'],
    ignores: ['server/commands/**'],
    rules: { 'no-console': 'error' },
  },
  {
    // Playwright fixtures take a callback named `use`, which is not a React hook.
    files: ['test/{e2e,screens}/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
