import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAppearanceService } from '../../src/services/expo/appearance'
import { createAppStateService } from '../../src/services/expo/appState'
import { createAudioService } from '../../src/services/expo/audio'
import { createDatabaseService } from '../../src/services/expo/database'
import { createSystemService } from '../../src/services/expo/system'
import { createFakeAudio } from '../audio.fake'
import { createFakeBilling } from '../billing.fake'
import { createFakeCamera } from '../camera.fake'
import { addDatabaseControls } from '../databaseControls'
import type { DevServices } from '../devServices'
import { createFakeHaptics } from '../haptics.fake'
import { createFakeKeepAwake } from '../keepAwake.fake'
import { createFakeKeyValueStorage } from '../keyValueStorage.fake'
import { createFakeMagnetometer } from '../magnetometer.fake'
import { createFakeMotion } from '../motion.fake'
import { createBrowserFiles } from './files'
import { createBrowserImages } from './images'
import { createBrowserPdfViewer } from './pdfViewer'
import { createBrowserPrinter } from './printer'
import { createBrowserSharing } from './sharing'

/** Uses the real service where it runs in a browser, and a stand-in elsewhere. */
export function createBrowserServices(): DevServices {
    const files = createBrowserFiles()
    const haptics = createFakeHaptics()
    const magnetometer = createFakeMagnetometer(haptics)
    return {
        appearance: createAppearanceService(),
        appState: createAppStateService(),
        audio: createFakeAudio(createAudioService()),
        billing: createFakeBilling(),
        camera: createFakeCamera(files),
        database: addDatabaseControls(createDatabaseService()),
        files,
        haptics,
        images: createBrowserImages(files),
        keepAwake: createFakeKeepAwake(),
        keyValueStorage: createFakeKeyValueStorage(AsyncStorage),
        magnetometer,
        motion: createFakeMotion(magnetometer),
        PdfViewer: createBrowserPdfViewer(files),
        printer: createBrowserPrinter(files),
        sharing: createBrowserSharing(files),
        // A browser has no system settings, and expo-linking rejects there.
        system: {
            ...createSystemService(),
            openSettings: () => Promise.resolve(),
        },
    }
}
