import expo from 'eslint-config-expo/flat.js'
import { defineConfig, globalIgnores } from 'eslint/config'
import tseslint from 'typescript-eslint'

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', '**/test/**']

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.expo', '**/expo-env.d.ts', 'apps/crm/src/api/generated', 'test-results']),
  { files: ['**/*.{ts,tsx}'], ignores: ['apps/crm/**'], plugins: { '@typescript-eslint': tseslint.plugin } },
  {
    files: ['apps/crm/**'],
    extends: [expo],
    // The type check and the import-direction check cover these, in a fraction of the time.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { react: { version: '19.2' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parser: tseslint.parser },
    rules: {
      ...Object.assign({}, ...tseslint.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/no-unused-vars': ['error', { varsIgnorePattern: '^_', argsIgnorePattern: '^_' }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-explicit-any': 'off' } },
  {
    // Each launch of the app under jest loads its modules afresh, which an import cannot do.
    files: ['apps/crm/test/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
)
