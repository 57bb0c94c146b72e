/** Forbids imports into `src/<layer>` from the other listed directories of `src/`. */
function forbidImports(layer, forbiddenLayers) {
  return {
    target: `./src/${layer}`,
    from: forbiddenLayers.map(name => `./src/${name}`),
  };
}

const TEST_FILES = [
  '**/*.test.ts',
  '**/*.test.tsx',
  'test/**',
  'e2e/journeys/**',
];
const HERMES_MESSAGE = 'Hermes lacks it or implements it only in part.';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: [
    '/server',
    '/android',
    '/ios',
    '/coverage',
    '/test-results',
    '/playwright-report',
    '/vendor',
  ],
  settings: {'import/resolver': {node: {extensions: ['.js', '.ts', '.tsx']}}},
  rules: {
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', 'parent', 'sibling'],
        alphabetize: {order: 'asc', caseInsensitive: true},
      },
    ],
    'import/no-duplicates': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          {argsIgnorePattern: '^_', ignoreRestSiblings: true},
        ],
      },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
      },
    },
    {
      files: TEST_FILES,
      env: {jest: true},
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
            message: 'fc.assert returns a promise: await it.',
          },
        ],
      },
    },
    {
      files: ['src/**', 'App.tsx', 'registerApp.tsx', './index.js'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...['Intl', 'Temporal', 'crypto'].map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
          'window',
          'document',
          'localStorage',
        ],
        'no-restricted-properties': [
          'error',
          ...[
            'toSorted',
            'toLocaleString',
            'toLocaleDateString',
            'toLocaleTimeString',
          ].map(property => ({property, message: HERMES_MESSAGE})),
        ],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              {
                target: [
                  './src',
                  './App.tsx',
                  './registerApp.tsx',
                  './index.js',
                ],
                from: ['./dev', './test', './e2e'],
              },
              forbidImports('model', [
                'services',
                'hooks',
                'contexts',
                'stores',
                'screens',
                'components',
                'navigation',
                'theme',
                'i18n',
              ]),
              forbidImports('services', [
                'hooks',
                'contexts',
                'stores',
                'screens',
                'components',
                'navigation',
              ]),
              forbidImports('hooks', ['screens', 'components', 'navigation']),
              forbidImports('screens', ['services', 'contexts', 'navigation']),
              forbidImports('components', [
                'model',
                'services',
                'hooks',
                'contexts',
                'screens',
                'navigation',
              ]),
              forbidImports('theme', [
                'model',
                'services',
                'hooks',
                'screens',
                'components',
              ]),
            ],
          },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
            message: 'Take the time from Clock, or as a `now` parameter.',
          },
          {
            selector:
              "ImportDeclaration[source.value='lucide-react-native'][importKind='value']",
            message:
              'Import from lucide-react-native/icons/<name>: Metro does not tree-shake.',
          },
          {
            selector:
              "JSXOpeningElement[name.name='ScrollView']:not(:has(JSXAttribute[name.name='keyboardShouldPersistTaps']))",
            message:
              'Set keyboardShouldPersistTaps, or the first tap in a descendant sheet only closes the keyboard.',
          },
        ],
      },
    },
    {
      files: ['src/services/device/Clock.ts'],
      rules: {'no-restricted-syntax': 'off'},
    },
    {
      files: ['src/model/**'],
      rules: {'no-restricted-imports': ['error', 'react', 'react-native']},
    },
  ],
};
