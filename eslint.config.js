import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', 'e2e/**', '{app,server}/test/**', '**/testing/**', '**/__mocks__/**'];

// Browsers and Jest have all of these, so nothing but a phone would notice.
const hermesGaps = [
  'MemberExpression[object.name="Intl"][property.name=/^(Segmenter|DisplayNames|RelativeTimeFormat|ListFormat)$/]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[property.name="toSorted"]',
  'Literal[regex.flags=/v/]',
  'NewExpression[callee.name="RegExp"][arguments.1.value=/v/]',
].map((selector) => ({ selector, message: 'Hermes, the engine on phones, lacks this.' }));

const sidedStyles = [
  'ObjectExpression > Property[key.name=/^(left|right|(margin|padding)(Left|Right)|border(Top|Bottom)?(Left|Right)(Width|Color|Radius)?)$/]',
  'Property[key.name="textAlign"][value.value="right"]',
].map((selector) => ({ selector, message: 'Use start and end, which mirror in right-to-left languages.' }));

const visibleName =
  '/(^|-)(title|subtitle|label|placeholder|hint|body|text|reason|error)$|(Title|Label|accessibilityHint)$/';
const shownPlaces = [
  ':matches(JSXElement, JSXFragment) > JSXExpressionContainer',
  `JSXAttribute[name.name=${visibleName}]`,
  `JSXAttribute[name.name=${visibleName}] > JSXExpressionContainer`,
  'Property[key.name=/^(title|subtitle|body|label)$/]',
];
const words = ['Literal[value=/[A-Za-z]{2}/]', 'TemplateLiteral > TemplateElement[value.raw=/[A-Za-z]{2}/]'];
const literalText = [
  'JSXText[value=/[A-Za-z]/]',
  ...shownPlaces.flatMap((place) =>
    ['', ':matches(ConditionalExpression, LogicalExpression) >'].flatMap((choice) =>
      words.map((text) => `${place} > ${choice} ${text}`),
    ),
  ),
].map((selector) => ({ selector, message: 'Text that people see or hear goes through i18n.' }));

const looseSpace = {
  selector: 'JSXElement[openingElement.name.name!="Txt"] > JSXExpressionContainer > Literal[value=" "]',
  message: 'A browser ignores a space outside a text, but a phone reports it as an error.',
};

// No rule here needs type information, which keeps a full run to seconds; tsc does the rest.
export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.cache/',
    '**/.expo/',
    '.demo/',
    'data/',
    'app/{ios,android}/',
    'e2e/test-results/',
  ]),
  js.configs.recommended,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{app,console,standin}/src/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['contract/src/**/*.ts'],
    ignores: tests,
    rules: { 'no-restricted-syntax': ['error', ...hermesGaps] },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'no-restricted-syntax': ['error', ...hermesGaps, ...sidedStyles],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import each icon from lucide-react-native/icons/NAME: the index adds 2.6 MB.',
        },
      ],
      // Metro finds fonts, images and lazily loaded catalogues through require.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['app/src/**/*.tsx'],
    ignores: tests,
    rules: {
      'no-restricted-syntax': ['error', ...hermesGaps, ...sidedStyles, ...literalText, looseSpace],
    },
  },
  {
    files: ['console/src/**/*.tsx'],
    rules: { 'no-restricted-syntax': ['error', ...literalText] },
  },
  {
    files: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      // Playwright reads a fixture's needs from its first parameter, even when it has none.
      'no-empty-pattern': 'off',
    },
  },
);
