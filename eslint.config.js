const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** Each source folder, and the others that it may import. */
const LAYERS = {
  app: ['hooks', 'store', 'components', 'theme', 'i18n', 'core'],
  components: ['theme', 'i18n', 'core'],
  hooks: ['store', 'services', 'core'],
  store: ['services', 'core'],
  services: ['core'],
  core: [],
  theme: [],
  i18n: [],
};
const FOLDERS = Object.keys(LAYERS);
const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const zones = FOLDERS.map((folder) => ({
  target: `./${folder}`,
  from: [...FOLDERS, 'test', 'e2e', 'bench', 'scripts']
    .filter((other) => other !== folder && !LAYERS[folder].includes(other))
    .map((other) => `./${other}`),
}));

const colourLiteral = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\()/]',
  message: 'Take colours from theme/.',
};
const clockOrChance = [
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'MemberExpression[object.name="Date"][property.name="now"]',
  'MemberExpression[object.name="Math"][property.name="random"]',
  'Identifier[name=/^(setTimeout|setInterval|performance)$/]',
].map((selector) => ({
  selector,
  message: 'In core/, time and chance are arguments.',
}));

module.exports = defineConfig([
  expo,
  prettier,
  { ignores: ['dist/', '.expo/', 'android/', 'ios/', 'test-results/'] },
  { settings: { 'import/resolver': { typescript: true } } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: FOLDERS.filter((folder) => folder !== 'theme').map(
      (folder) => `${folder}/**/*.{ts,tsx}`,
    ),
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', colourLiteral] },
  },
  {
    files: ['store/**/*.ts'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['@/services/**', '!@/services/errorLog'],
              allowTypeImports: true,
            },
          ],
        },
      ],
    },
  },
  {
    files: ['core/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': ['error', colourLiteral, ...clockOrChance],
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', 'expo*', '@expo/*', 'zustand', 'node:*'] },
      ],
    },
  },
]);
