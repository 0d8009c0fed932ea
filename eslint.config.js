import reactNative from '@react-native/eslint-config/flat';
import typescript from 'typescript-eslint';

const forbidImports = (files, ...group) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group, message: 'The app and the server share code through core alone.' }] },
    ],
  },
});
const workspace = name => [
  `@school-safety/${name}`,
  `@school-safety/${name}/*`,
  `**/${name}/src/**`,
];

export default [
  { ignores: ['**/dist/', 'app/android/', 'app/ios/', 'data/', '**/test-results/'] },
  // Its rules for Flow are left out: there is no Flow here, and they fail under ESLint 9.
  ...reactNative
    .filter(config => !config.plugins?.['ft-flow'])
    .map(config => ({
      ...config,
      files: (config.files ?? ['**/*.{js,ts,tsx}']).map(pattern => `app/${pattern}`),
    })),
  ...typescript.configs.strict.map(config => ({
    ...config,
    files: ['**/*.{js,mjs,ts,tsx}'],
    ignores: ['app/**/*.js'],
  })),
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-invalid-void-type': 'off',
      'no-void': 'off',
    },
  },
  forbidImports(
    ['core/src/**'],
    'node:*',
    ...workspace('app'),
    ...workspace('server'),
    ...workspace('tools'),
  ),
  forbidImports(['server/src/**'], ...workspace('app'), ...workspace('tools')),
  forbidImports(['app/src/**'], ...workspace('server'), ...workspace('tools')),
];
