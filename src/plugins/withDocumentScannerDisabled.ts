import {
    AndroidConfig,
    withGradleProperties,
    type ConfigPlugin,
} from 'expo/config-plugins'

/**
 * Removes ML Kit's document scanner, which sends usage metrics, from expo-camera. The property
 * applies only while package.json lists expo-camera in `expo.autolinking.android.buildFromSource`.
 */
const withDocumentScannerDisabled: ConfigPlugin = (config) =>
    withGradleProperties(config, (modConfig) => {
        modConfig.modResults =
            AndroidConfig.BuildProperties.updateAndroidBuildProperty(
                modConfig.modResults,
                'expo.camera.document-scanner-enabled',
                'false',
            )
        return modConfig
    })

export default withDocumentScannerDisabled
