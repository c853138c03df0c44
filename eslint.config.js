import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/*.spec.ts'];
const APP = 'apps/mobile/src';

const forbidImports = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const layers = (...names) => ({
  regex: `^(@/|(\\.\\./)+)(${names.join('|')})(/|$)`,
  message: 'Imports point one way: routes, features, then components, store and platform, then shared.',
});
const featureInternals = {
  regex: '^@/features/[^/]+/',
  message: 'Use another feature through its index.ts.',
};
const outOfFeature = (depth) => ({
  regex: `^(\\.\\./){${depth},}(?!.*assets/)`,
  message: 'Reach outside this feature with "@/".',
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'apps/mobile/{android,ios}', 'data', 'data-demo', 'test-results']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['apps/mobile/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly', jest: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },

  forbidImports(['packages/shared/src/**'], {
    regex: '^(react|expo|node:|@/|@multisport/|drizzle|axios|\\.\\./[^./]+/)',
    message: 'Shared rules are pure, and use another folder through its index.ts.',
  }),
  {
    files: ['packages/shared/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "CallExpression[callee.object.name='Date'][callee.property.name='now'], NewExpression[callee.name='Date'][arguments.length=0], CallExpression[callee.object.name='Math'][callee.property.name='random']",
          message: 'Shared rules take the time and any randomness as arguments.',
        },
      ],
    },
  },
  {
    files: ['apps/api/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "ClassDeclaration[decorators.length>0] MethodDefinition[kind='constructor'] TSParameterProperty[decorators.length=0]",
          message: 'Add @Inject(): there is no decorator metadata, so Nest would pass undefined.',
        },
      ],
    },
  },

  {
    files: [`${APP}/**`],
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.property.name=/^(exec|run|getFirst|getAll|getEach|prepare|withTransaction)Sync$/], ImportSpecifier[imported.name=/DatabaseSync$/]',
          message: "expo-sqlite's sync API cuts results short in a browser.",
        },
        { selector: 'JSXText[value=/[A-Za-z]{2}/]', message: 'Text goes through i18next.' },
        {
          selector:
            "JSXElement[openingElement.name.name!=/Text$/] > JSXExpressionContainer > Literal[value=' ']",
          message: 'A phone crashes on text outside <Text>.',
        },
        {
          selector:
            'CallExpression[callee.property.name=/^(toSorted|groupBy)$/][callee.object.name!=/^(query|db)$/]',
          message: 'Hermes may lack this method.',
        },
      ],
    },
  },
  forbidImports([`${APP}/app/**`], layers('db', 'store', 'platform')),
  forbidImports([`${APP}/features/*/*`], layers('app', 'db'), featureInternals, outOfFeature(1)),
  forbidImports([`${APP}/features/*/*/**/*`], layers('app', 'db'), featureInternals, outOfFeature(2)),
  forbidImports([`${APP}/components/**`], layers('app', 'features', 'store', 'db')),
  forbidImports([`${APP}/store/**`], layers('app', 'features', 'components')),
  forbidImports([`${APP}/{db,platform,theme,i18n}/**`], layers('app', 'features', 'components', 'store')),
);
