import js from '@eslint/js'
import query from '@tanstack/eslint-plugin-query'
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript'
import { importX } from 'eslint-plugin-import-x'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig } from 'eslint/config'
import globals from 'globals'
import { readdirSync } from 'node:fs'
import typescript from 'typescript-eslint'

/** Each layer may import only those after it. */
const oneWay = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: `${root}/${layer}`,
    from: layers.slice(0, index + 1).map((above) => `${root}/${above}`),
  }))

const throughIndex = (root) =>
  readdirSync(`${root}/features`).map((feature, _, all) => ({
    target: [
      `${root}/app`,
      `${root}/screens`,
      ...all
        .filter((other) => other !== feature)
        .map((other) => `${root}/features/${other}`),
    ],
    from: `${root}/features/${feature}`,
    except: ['./index.ts'],
    message: 'Reach a feature through its index.',
  }))

const onlyEntryPoints = (root, layers) => [
  {
    target: layers.map((layer) => `${root}/${layer}`),
    from: `${root}/services`,
    message: 'Only an entry point hands services in.',
  },
  {
    target: `${root}/services`,
    from: [`${root}/app`, `${root}/screens`, `${root}/features`],
  },
]

const layered = (root, layers) => [
  ...oneWay(root, layers),
  ...throughIndex(root),
  ...onlyEntryPoints(root, layers),
]

const zones = [
  { target: 'src', from: ['dev', 'test', 'bench', 'scripts'] },
  { target: ['src/core', 'src/backend'], from: 'src/mobile' },
  { target: ['src/core', 'src/mobile'], from: 'src/backend' },
  ...layered('src/mobile/src', [
    'app',
    'screens',
    'features',
    'components',
    'i18n',
    'theme',
    'navigation',
    'api',
    'db',
    'ports',
  ]),
  ...layered('src/backend/src', ['app', 'features', 'http', 'ports']),
]

export default defineConfig(
  { ignores: ['**/dist', '.cache', 'src/mobile/{android,ios}'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: globals.node },
    // Metro and Babel load their configuration as CommonJS.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src/mobile/src,dev}/**/*.{ts,tsx}'],
    extends: [
      reactHooks.configs.flat.recommended,
      query.configs['flat/recommended'],
    ],
  },
  {
    files: ['src/**/*.{js,ts,tsx}'],
    ignores: ['**/*.test.*'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ project: 'src/mobile/tsconfig.json' }),
      ],
    },
    rules: {
      'import-x/no-restricted-paths': ['error', { zones }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  { files: ['src/{core,mobile}/src/**'], rules: { 'no-console': 'error' } },
  {
    files: ['src/mobile/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=" "]',
          message: 'A space outside Text is an error on a phone.',
        },
      ],
    },
  },
  {
    files: ['src/core/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', 'react*'] }],
      'no-restricted-properties': [
        'error',
        {
          object: 'Date',
          property: 'now',
          message: 'Take the time as an argument.',
        },
      ],
    },
  }
)
