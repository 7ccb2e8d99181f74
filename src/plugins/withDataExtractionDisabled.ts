import path from 'node:path'
import {
    AndroidConfig,
    withAndroidManifest,
    withDangerousMod,
    withPlugins,
    XML,
    type ConfigPlugin,
} from 'expo/config-plugins'

const RESOURCE_NAME = 'data_extraction_rules'

/** Every storage domain of an app. Excluding `root` does not exclude the others. */
const STORAGE_DOMAINS = [
    'root',
    'file',
    'database',
    'sharedpref',
    'external',
    'device_root',
    'device_file',
    'device_database',
    'device_sharedpref',
]

const exclusions = {
    exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })),
}

const withRulesResource: ConfigPlugin = (config) =>
    withDangerousMod(config, [
        'android',
        async (modConfig) => {
            await XML.writeXMLAsync({
                path: path.join(
                    modConfig.modRequest.platformProjectRoot,
                    `app/src/main/res/xml/${RESOURCE_NAME}.xml`,
                ),
                xml: {
                    'data-extraction-rules': {
                        'cloud-backup': exclusions,
                        'device-transfer': exclusions,
                    },
                },
            })
            return modConfig
        },
    ])

const withRulesAttribute: ConfigPlugin = (config) =>
    withAndroidManifest(config, (modConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
            modConfig.modResults,
        )
        application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`
        return modConfig
    })

/**
 * Excludes all app data from cloud backup and device-to-device transfer.
 * On Android 12 and later, `allowBackup: false` alone leaves the transfer enabled.
 */
const withDataExtractionDisabled: ConfigPlugin = (config) =>
    withPlugins(config, [withRulesResource, withRulesAttribute])

export default withDataExtractionDisabled
