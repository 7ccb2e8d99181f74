import { readdirSync } from 'node:fs'
import eslint from '@eslint/js'
import prettier from 'eslint-config-prettier/flat'
import { createNodeResolver, importX } from 'eslint-plugin-import-x'
import jest from 'eslint-plugin-jest'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import sonarjs from 'eslint-plugin-sonarjs'
import testingLibrary from 'eslint-plugin-testing-library'
import unusedImports from 'eslint-plugin-unused-imports'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const JEST_FILES = ['**/*.test.{ts,tsx}']

/** Directories of src/, highest layer first. A layer imports only from itself and lower layers. */
const LAYERS = [
    ['app'],
    ['screens'],
    ['components', 'hooks'],
    ['context'],
    ['store'],
    ['operations'],
    ['db', 'report'],
    ['services', 'theme', 'i18n'],
    ['domain'],
].map((directories) => directories.map((directory) => `./src/${directory}`))

const layerZones = LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'A layer must not import a higher layer.',
}))

const screenZones = readdirSync(new URL('src/screens', import.meta.url)).map(
    (directory) => ({
        target: `./src/screens/${directory}`,
        from: './src/screens',
        except: [`./${directory}`],
        message: 'A screen must not import another screen.',
    }),
)

const entryZones = [
    {
        target: LAYERS.flat().filter((path) => path !== './src/services'),
        from: './src/services/expo',
        message: 'Only the entries import services/expo.',
    },
    {
        target: ['./src', './index.ts'],
        from: './dev',
        message: 'Only tests import dev/.',
    },
]

export default defineConfig(
    globalIgnores(['**/.expo', 'build', '{.,dev}/{android,ios}']),
    eslint.configs.recommended,
    sonarjs.configs.recommended,
    {
        files: ['**/*.{ts,tsx}'],
        extends: [
            tseslint.configs.strictTypeChecked,
            react.configs.flat.recommended,
            react.configs.flat['jsx-runtime'],
            reactHooks.configs.flat.recommended,
        ],
        plugins: { 'unused-imports': unusedImports },
        languageOptions: { parserOptions: { project: './tsconfig.json' } },
        settings: { react: { version: 'detect' } },
        rules: {
            'unused-imports/no-unused-imports': 'error',
            '@typescript-eslint/consistent-type-imports': 'error',
            '@typescript-eslint/restrict-template-expressions': [
                'error',
                { allowNumber: true },
            ],
            // React Compiler skips a function with syntax that it cannot compile, which leaves it without memoization.
            'react-hooks/todo': 'error',
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: [...JEST_FILES, 'src/test/**', 'e2e/**'],
        plugins: { 'import-x': importX },
        settings: {
            'import-x/resolver-next': [
                createNodeResolver({ extensions: ['.ts', '.tsx'] }),
            ],
        },
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
            'import-x/no-restricted-paths': [
                'error',
                { zones: [...layerZones, ...screenZones, ...entryZones] },
            ],
        },
    },
    {
        files: ['src/{domain,report,db,operations}/**'],
        rules: {
            'no-restricted-imports': [
                'error',
                { patterns: [{ regex: '^@?(react|expo)' }] },
            ],
        },
    },
    {
        files: JEST_FILES,
        extends: [jest.configs['flat/recommended']],
        rules: {
            '@typescript-eslint/unbound-method': 'off',
            'jest/unbound-method': 'error',
        },
    },
    {
        files: ['**/*.test.tsx'],
        extends: [testingLibrary.configs['flat/react']],
        rules: {
            // fireEvent returns a promise in React Native Testing Library 14.
            'testing-library/no-await-sync-events': 'off',
            // renderApp returns the app's services and store, not a view.
            'testing-library/render-result-naming-convention': 'off',
        },
    },
    {
        // These files produce images to look at, and the end of a JavaScript animation is not observable.
        files: ['e2e/screenshots/**', 'e2e/support/screenshots.ts'],
        rules: {
            'sonarjs/assertions-in-tests': 'off',
            'sonarjs/no-fixed-wait-in-tests': 'off',
        },
    },
    { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
    prettier,
    { rules: { curly: 'error' } },
)
