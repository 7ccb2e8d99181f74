import AsyncStorage from '@react-native-async-storage/async-storage'
import type { Services } from '../services'
import { createAppearanceService } from './appearance'
import { createAppStateService } from './appState'
import { createAudioService } from './audio'
import { createBilling } from './billing'
import { createCameraService } from './camera'
import { createDatabaseService } from './database'
import { createFileService } from './files'
import { createHapticsService } from './haptics'
import { createImageService } from './images'
import { createKeepAwakeService } from './keepAwake'
import { createMagnetometerService } from './magnetometer'
import { createMotionService } from './motion'
import { PdfViewer } from './PdfViewer'
import { createPrinterService } from './printer'
import { createSharingService } from './sharing'
import { createSystemService } from './system'

export function createExpoServices(): Services {
    return {
        appearance: createAppearanceService(),
        appState: createAppStateService(),
        audio: createAudioService(),
        billing: createBilling(),
        camera: createCameraService(),
        database: createDatabaseService(),
        files: createFileService(),
        haptics: createHapticsService(),
        images: createImageService(),
        keepAwake: createKeepAwakeService(),
        keyValueStorage: AsyncStorage,
        magnetometer: createMagnetometerService(),
        motion: createMotionService(),
        PdfViewer,
        printer: createPrinterService(),
        sharing: createSharingService(),
        system: createSystemService(),
    }
}
