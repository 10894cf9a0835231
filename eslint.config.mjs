import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import { importRules } from './eslint.imports.mjs';

const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

export default tseslint.config(
  {
    ignores: [
      '**/dist/',
      '**/release/',
      '**/test-results/',
      'data/',
      'data-demo/',
      'apps/phone/{android,ios}/',
    ],
  },
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: 'error',
      // The x and y of an SVG shape are sound; only their use as a transform is deprecated.
      '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
      '@typescript-eslint/no-confusing-void-expression': 'off',
      // Nest declares its option types as classes.
      '@typescript-eslint/no-unsafe-class-instance-assignment': 'off',
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['apps/phone/src/**'],
    plugins: { 'react-hooks': reactHooks },
    ignores: tests,
    rules: {
      // React Compiler reuses what a render worked out, which is only right for pure renders.
      ...reactHooks.configs.recommended.rules,
      'no-restricted-syntax': [
        'error',
        {
          selector: "CallExpression[callee.property.name='watch']:not(:has(> :function))",
          message: 'Use useWatch: React Compiler would keep the first value.',
        },
        {
          selector:
            ":matches(JSXElement[openingElement.name.name!=/Text$/], JSXFragment) > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type='Literal'])",
          message: 'A phone shows text only inside AppText.',
        },
      ],
    },
  },
  {
    files: [
      'apps/phone/src/**/*-*.{ts,tsx}',
      'apps/phone/src/features/*/{,components/**/}use[A-Z]*',
    ],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Program',
          message: "Name a file in camel case, and keep a feature's hooks in its hooks/.",
        },
      ],
    },
  },
  importRules.map((config) => ({ ...config, ignores: [...(config.ignores ?? []), ...tests] })),
  {
    files: ['**/*.{js,mjs,cjs}', '**/*.config.ts', ...tests],
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
