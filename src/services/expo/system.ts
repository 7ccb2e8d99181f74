import { randomUUID } from 'expo-crypto'
import { openSettings, openURL } from 'expo-linking'
import { getLocales } from 'expo-localization'
import { BackHandler, Platform } from 'react-native'
import type { SystemService } from '../system'

export function createSystemService(): SystemService {
    return {
        createId: () => randomUUID(),
        getLocale: () => {
            const [
                { languageCode, languageTag, regionCode, measurementSystem },
            ] = getLocales()
            // Building work in the "uk" measurement system is metric.
            const units = measurementSystem === 'us' ? 'in' : 'cm'
            return { languageCode, languageTag, regionCode, units }
        },
        interceptBackButton: (listener) => {
            if (Platform.OS !== 'android') {
                return () => undefined
            }
            const subscription = BackHandler.addEventListener(
                'hardwareBackPress',
                () => {
                    listener()
                    return true
                },
            )
            return () => {
                subscription.remove()
            }
        },
        openSettings,
        openUrl: async (url) => {
            await openURL(url)
        },
    }
}
