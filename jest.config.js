const {
    getAndroidPreset,
    getIOSPreset,
} = require('jest-expo/config/getPlatformPreset')

const PRESET_TRANSFORM_PATTERN = '\\.[jt]sx?$'
const TRANSFORM_PATTERN = '\\.m?[jt]sx?$'

/** Name prefixes of the packages that ship ES modules or Flow, which Jest has to transform. */
const TRANSFORMED_PACKAGES = [
    '@?react-native',
    '@?expo',
    'standard-navigation',
    'react-redux',
    '@reduxjs',
    'immer',
    'd3-',
    'fast-check',
    'pure-rand',
    'internmap',
    'nanoevents',
    'markdown-table',
    'p-limit',
    'p-timeout',
    'yocto-queue',
]

const commonOptions = {
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    transformIgnorePatterns: [
        `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
        '/node_modules/react-native-(reanimated|worklets)/plugin/',
        '/node_modules/@react-native/babel-preset/',
    ],
}

/** Returns a project that runs `testMatch` on `preset`, with React Compiler as in the app. */
function createNativeProject(displayName, preset, testMatch) {
    const [transformer, options] = preset.transform[PRESET_TRANSFORM_PATTERN]
    const caller = { ...options.caller, supportsReactCompiler: true }
    // Metro resolves import() itself, and Jest cannot run it in CommonJS.
    const plugins = [require.resolve('@babel/plugin-transform-dynamic-import')]
    return {
        ...commonOptions,
        displayName,
        testMatch,
        preset: `jest-expo/${caller.platform}`,
        transform: {
            [TRANSFORM_PATTERN]: [transformer, { ...options, caller, plugins }],
        },
        resolver: 'react-native-reanimated/jest/resolver',
        setupFilesAfterEnv: ['<rootDir>/src/test/setup.ts'],
    }
}

const BOTH_PLATFORM_TESTS = [
    '**/src/test/acceptance/*.test.tsx',
    '**/src/services/expo/**/*.test.{ts,tsx}',
]

module.exports = {
    testTimeout: 180_000,
    workerIdleMemoryLimit: '2GB',
    projects: [
        {
            ...commonOptions,
            displayName: 'node',
            testMatch: ['**/*.test.ts', '!**/src/services/expo/**'],
            transform: {
                [TRANSFORM_PATTERN]: [
                    '@swc/jest',
                    { jsc: { target: 'es2022' } },
                ],
            },
        },
        createNativeProject('ios', getIOSPreset(), [
            '**/*.test.tsx',
            ...BOTH_PLATFORM_TESTS,
        ]),
        createNativeProject('android', getAndroidPreset(), BOTH_PLATFORM_TESTS),
        createNativeProject('bench', getIOSPreset(), ['**/*.bench.tsx']),
    ],
}
