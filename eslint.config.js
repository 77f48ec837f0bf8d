const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A directory may import from its own layer and from the layers after it. */
const LAYERS = [
  ['app'],
  ['src/components', 'src/hooks'],
  ['src/store'],
  ['src/sync'],
  ['src/firebase', 'src/services'],
  ['src/theme', 'src/constants'],
  ['src/video'],
  ['src/logic'],
];

const layerZones = LAYERS.slice(1).map((target, layerIndex) => ({
  target,
  from: LAYERS.slice(0, layerIndex + 1).flat(),
  message: 'Imports point one way; see docs/architecture.md.',
}));

module.exports = defineConfig([
  globalIgnores([
    '**/lib/',
    '**/dist/',
    '**/.expo/',
    '{,dev/}{android,ios}/',
    'expo-env.d.ts',
    'test-results/',
  ]),
  expoConfig,
  {
    settings: {
      'import/internal-regex': '^@/',
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
    },
    rules: {
      // tsc checks the same, and these rules parse every dependency to do it.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: 'functions',
              from: LAYERS.slice(0, -1).flat(),
              message: 'functions/ imports only src/logic.',
            },
            {
              target: ['app', 'src'],
              from: 'functions',
              message: 'The app does not import server code.',
            },
            {
              target: ['index.ts', 'app', 'src', 'functions', 'modules'],
              from: ['dev', 'test', 'bench'],
              message: 'Code that ships does not import dev tooling.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', '**/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowedNames: ['createStyles'] },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-empty': 'error',
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import each icon from lucide-react-native/icons/NAME.',
            },
            { name: 'date-fns', message: 'Import each function from date-fns/NAME.' },
            { name: 'firebase/firestore', message: 'Use firebase/firestore/lite.' },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy'].map((property) => ({
          property,
          message: 'Not every Hermes version implements it; use d3-array.',
        })),
      ],
    },
  },
  {
    files: ['test/**', '**/__tests__/**'],
    rules: { 'import/no-restricted-paths': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
]);
