import { execFileSync } from 'node:child_process'
import { beforeAll, describe, expect, it } from '@jest/globals'
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins'
import appConfig from '../../app.config'

interface NativeProjects {
    android: {
        manifest: AndroidConfig.Manifest.AndroidManifest
        gradleProperties: unknown[]
    }
    ios: { infoPlist: InfoPlist }
}

interface AutolinkingResult {
    modules: { packageName: string }[]
    configuration?: { buildFromSource: string[] }
}

function runExpoCommand(
    executable: 'cli' | 'autolinking',
    args: string[],
): unknown {
    const executablePath = require.resolve(`expo/bin/${executable}`)
    return JSON.parse(
        execFileSync(process.execPath, [executablePath, ...args, '--json'], {
            encoding: 'utf8',
        }),
    )
}

describe('the projects that app.config.ts generates', () => {
    let projects: NativeProjects

    beforeAll(() => {
        const config = runExpoCommand('cli', [
            'config',
            '--type=introspect',
        ]) as {
            _internal: { modResults: NativeProjects }
        }
        projects = config._internal.modResults
    })

    function getPermissionNames(mergeRule: 'remove' | undefined) {
        return projects.android.manifest.manifest['uses-permission']
            ?.filter(({ $ }) => $['tools:node'] === mergeRule)
            .map(({ $ }) => $['android:name'])
    }

    it('declare only the Android permissions that the app needs', () => {
        expect(new Set(getPermissionNames(undefined))).toEqual(
            new Set([
                'android.permission.CAMERA',
                'android.permission.HIGH_SAMPLING_RATE_SENSORS',
                'android.permission.INTERNET',
                'android.permission.MODIFY_AUDIO_SETTINGS',
                'android.permission.VIBRATE',
                'com.android.vending.BILLING',
            ]),
        )
    })

    it.each([
        'RECORD_AUDIO',
        'SYSTEM_ALERT_WINDOW',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
    ])('remove %s from the manifests of libraries', (name) => {
        expect(getPermissionNames('remove')).toContain(
            `android.permission.${name}`,
        )
    })

    it('turn off Android backup and device transfer', () => {
        expect(
            projects.android.manifest.manifest.application?.[0].$,
        ).toMatchObject({
            'android:allowBackup': 'false',
            'android:dataExtractionRules': '@xml/data_extraction_rules',
        })
    })

    it.each(['barcode', 'document'])(
        'exclude the ML Kit %s scanner',
        (scanner) => {
            expect(projects.android.gradleProperties).toContainEqual({
                type: 'property',
                key: `expo.camera.${scanner}-scanner-enabled`,
                value: 'false',
            })
        },
    )

    it('request no iOS background mode', () => {
        expect(projects.ios.infoPlist).not.toHaveProperty('UIBackgroundModes')
    })

    it('use the English permission texts by default', () => {
        const { ios: texts } = appConfig.locales?.en as { ios: InfoPlist }

        expect(projects.ios.infoPlist).toMatchObject(texts)
    })

    it('have a German text for every iOS permission', () => {
        const { ios: texts } = appConfig.locales?.de as { ios: InfoPlist }
        const permissionKeys = Object.keys(projects.ios.infoPlist).filter(
            (key) => key.endsWith('UsageDescription'),
        )

        expect(new Set(Object.keys(texts))).toEqual(new Set(permissionKeys))
    })
})

describe('autolinking', () => {
    let apple: AutolinkingResult
    let android: AutolinkingResult

    function resolveModules(platform: string) {
        return runExpoCommand('autolinking', [
            'resolve',
            '--platform',
            platform,
        ]) as AutolinkingResult
    }

    function findModule({ modules }: AutolinkingResult, name: string) {
        return modules.find(({ packageName }) => packageName === name)
    }

    beforeAll(() => {
        apple = resolveModules('apple')
        android = resolveModules('android')
    })

    it('finds store-billing for iOS', () => {
        expect(findModule(apple, 'store-billing')).toMatchObject({
            pods: [{ podName: 'StoreBilling' }],
            modules: [{ class: 'StoreBillingModule' }],
        })
    })

    it('finds store-billing for Android', () => {
        expect(findModule(android, 'store-billing')).toHaveProperty(
            'projects[0].modules[0].classifier',
            'com.wallgauss.storebilling.StoreBillingModule',
        )
    })

    it('finds backup-exclusion for iOS', () => {
        expect(findModule(apple, 'backup-exclusion')).toMatchObject({
            pods: [{ podName: 'BackupExclusion' }],
            appDelegateSubscribers: ['BackupExclusionSubscriber'],
        })
    })

    it('builds expo-camera from source, so that its scanner properties apply', () => {
        expect(android.configuration?.buildFromSource).toContain('expo-camera')
    })
})
