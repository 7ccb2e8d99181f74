import type { ExpoConfig } from 'expo/config'
import { version } from './package.json'

const APPLICATION_ID = 'com.wallgauss.app'
const BRAND_COLOR = '#1F6FEB'

/** Both stores require a higher value for each upload. */
const BUILD_NUMBER = 1

/**
 * The app never requests the microphone. Its text exists because expo-audio and expo-camera link
 * the recording API, for which App Store Connect can demand a purpose string.
 */
const PERMISSION_TEXTS = {
    en: {
        NSCameraUsageDescription:
            'Wallgauss uses the camera so that you can mark your finds on a photo of the wall. Photos stay on this device.',
        NSMotionUsageDescription:
            'Wallgauss counts your steps to estimate the length of each wall as you walk around a room.',
        NSMicrophoneUsageDescription:
            'Wallgauss only plays scanner sounds. It does not record audio.',
    },
    de: {
        NSCameraUsageDescription:
            'Wallgauss nutzt die Kamera, damit du deine Funde auf einem Foto der Wand markieren kannst. Fotos bleiben auf diesem Gerät.',
        NSMotionUsageDescription:
            'Wallgauss zählt deine Schritte, um die Länge jeder Wand zu schätzen, während du einen Raum abgehst.',
        NSMicrophoneUsageDescription:
            'Wallgauss spielt nur Scannertöne ab und nimmt keinen Ton auf.',
    },
}

const config: ExpoConfig = {
    name: 'Wallgauss',
    slug: 'wallgauss',
    scheme: 'wallgauss',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    experiments: { reactCompiler: true },
    locales: {
        en: { ios: PERMISSION_TEXTS.en },
        de: { ios: PERMISSION_TEXTS.de },
    },
    ios: {
        bundleIdentifier: APPLICATION_ID,
        buildNumber: String(BUILD_NUMBER),
        config: { usesNonExemptEncryption: false },
    },
    android: {
        package: APPLICATION_ID,
        versionCode: BUILD_NUMBER,
        adaptiveIcon: {
            foregroundImage: './assets/images/adaptive-icon.png',
            monochromeImage: './assets/images/monochrome-icon.png',
            backgroundColor: BRAND_COLOR,
        },
        allowBackup: false,
        permissions: [
            // Without this permission, expo-sensors registers at 5 Hz on Android 12 and later.
            'android.permission.HIGH_SAMPLING_RATE_SENSORS',
            'com.android.vending.BILLING',
        ],
        blockedPermissions: [
            'android.permission.RECORD_AUDIO',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
        ],
    },
    plugins: [
        ['expo-router', { sitemap: false }],
        ['expo-localization', { supportedLocales: ['en', 'de'] }],
        [
            'expo-splash-screen',
            {
                image: './assets/images/splash-icon.png',
                imageWidth: 200,
                backgroundColor: BRAND_COLOR,
            },
        ],
        [
            'expo-sensors',
            { motionPermission: PERMISSION_TEXTS.en.NSMotionUsageDescription },
        ],
        [
            'expo-audio',
            {
                enableBackgroundPlayback: false,
                recordAudioAndroid: false,
                microphonePermission:
                    PERMISSION_TEXTS.en.NSMicrophoneUsageDescription,
            },
        ],
        [
            'expo-camera',
            {
                cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
                microphonePermission:
                    PERMISSION_TEXTS.en.NSMicrophoneUsageDescription,
                recordAudioAndroid: false,
                barcodeScannerEnabled: false,
            },
        ],
        './src/plugins/withDataExtractionDisabled',
        './src/plugins/withDocumentScannerDisabled',
    ],
}

export default config
