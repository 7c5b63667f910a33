import { readdirSync } from 'node:fs';
import reactNativeConfig from '@react-native/eslint-config/flat';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';

const featureZones = readdirSync('src/features').map((featureName) => ({
  target: [
    './src/*.tsx',
    './src/navigation/**',
    `./src/features/!(${featureName})/**`,
  ],
  from: `./src/features/${featureName}`,
  except: ['./index.ts'],
  message: 'Import a feature through its index.ts.',
}));

export default [
  {
    ignores: [
      'server/.venv/',
      'server/staticfiles/',
      '.local/',
      'src/api/schema.d.ts',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.mjs'],
    languageOptions: { parserOptions: { ecmaVersion: 'latest' } },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.json'] }),
      ],
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...featureZones,
            {
              target:
                './src/{api,components,hooks,i18n,services,theme,utils}/**',
              from: './src/features',
              message: 'Shared code does not import a feature.',
            },
            { target: './src', from: './dev' },
          ],
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message:
            'Import each icon by path; the barrel adds 1.6 MB of bytecode.',
        },
      ],
    },
  },
];
