import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const testFiles = ['**/*.{test,spec}.{ts,tsx}', 'test/**', 'mobile/test/**'];

export default defineConfig(
  globalIgnores(['**/dist*/', '**/.expo/', '**/test-results/', 'mobile/{ios,android}/']),
  {
    files: ['mobile/**/*.{ts,tsx}'],
    extends: [expo],
    rules: {
      // TypeScript checks imports; these rules would parse every dependency again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: ['tsconfig.json', 'mobile/tsconfig.json'] } },
  },
  {
    files: ['**/*.{js,cjs}', ...testFiles],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
