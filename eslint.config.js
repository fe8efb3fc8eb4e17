const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'e2e/**', 'integration/**', 'playwright.config.ts'];

/** Maps each directory to the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  domain: ['mobile', 'server', 'dev'],
  server: ['mobile', 'dev'],
  mobile: ['server', 'dev'],
  'mobile/features': ['mobile/app'],
  'mobile/services': ['mobile/app', 'mobile/features', 'mobile/shared'],
  'mobile/repositories': ['mobile/app', 'mobile/features', 'mobile/services', 'mobile/shared'],
  'mobile/shared': ['mobile/app', 'mobile/features', 'mobile/services', 'mobile/repositories'],
};

const HERMES_RESTRICTIONS = [
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
    message: 'Hermes implements only Intl.Collator, Intl.NumberFormat and Intl.DateTimeFormat.',
  },
  {
    selector: 'MemberExpression[property.name=/^(formatToParts|formatRange|toSorted)$/]',
    message: 'Hermes does not implement this method on both platforms.',
  },
  {
    selector: 'Property[key.name=/^(signDisplay|notation|compactDisplay|trailingZeroDisplay)$/]',
    message: 'Hermes on iOS does not implement this Intl.NumberFormat option.',
  },
];

const COLOR_PATTERN = String.raw`/#([0-9a-f]{6}|[0-9a-f]{8})\b|^#[0-9a-f]{3}$|\b(rgb|hsl)a?\(/i`;
const COLOR_RESTRICTION = {
  selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
  message: 'Color literals belong in mobile/shared/theme.',
};

const BROWSER_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'sessionStorage',
  'indexedDB',
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'dev/public/sqlite', 'mobile/android', 'mobile/ios']),
  expoConfig,
  {
    files: ['*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // tsc checks these; the rules would parse every imported package again.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({ target, from })),
        },
      ],
    },
  },
  {
    files: ['{mobile,domain}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', ...BROWSER_GLOBALS],
      'no-restricted-syntax': ['error', ...HERMES_RESTRICTIONS, COLOR_RESTRICTION],
      // Metro bundles a package's whole index; import single modules such as lodash/groupBy.
      'no-restricted-imports': [
        'error',
        'lodash',
        '@expo/vector-icons',
        '@expo-google-fonts/outfit',
      ],
    },
  },
  {
    files: ['mobile/shared/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ...HERMES_RESTRICTIONS] },
  },
]);
