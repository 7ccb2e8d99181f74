import type { Services } from '../services/services'
import { createFakeAppearance } from '../../dev/appearance.fake'
import { createFakeAppState } from '../../dev/appState.fake'
import { createFakeAudio } from '../../dev/audio.fake'
import { createFakeBilling } from '../../dev/billing.fake'
import { createFakeCamera } from '../../dev/camera.fake'
import { createFakeDatabase } from '../../dev/database.fake'
import { createFakeFiles } from '../../dev/files.fake'
import { createFakeHaptics } from '../../dev/haptics.fake'
import { createFakeImages } from '../../dev/images.fake'
import { createFakeKeepAwake } from '../../dev/keepAwake.fake'
import { createFakeKeyValueStorage } from '../../dev/keyValueStorage.fake'
import { createFakeMagnetometer } from '../../dev/magnetometer.fake'
import { createFakeMotion } from '../../dev/motion.fake'
import { createFakePdfViewer } from '../../dev/pdfViewer.fake'
import { createFakePrinter } from '../../dev/printer.fake'
import { createFakeSharing } from '../../dev/sharing.fake'
import { createFakeSystem } from '../../dev/system.fake'

export type FakeServices = ReturnType<typeof createFakeServices>

/** Creates an in-memory fake of every service. */
export function createFakeServices() {
    const files = createFakeFiles()
    const haptics = createFakeHaptics()
    const magnetometer = createFakeMagnetometer(haptics)
    return {
        appearance: createFakeAppearance(),
        appState: createFakeAppState(),
        audio: createFakeAudio(),
        billing: createFakeBilling(),
        camera: createFakeCamera(files),
        database: createFakeDatabase(),
        files,
        haptics,
        images: createFakeImages(files),
        keepAwake: createFakeKeepAwake(),
        keyValueStorage: createFakeKeyValueStorage(),
        magnetometer,
        motion: createFakeMotion(magnetometer),
        PdfViewer: createFakePdfViewer(),
        printer: createFakePrinter(files),
        sharing: createFakeSharing(files),
        system: createFakeSystem(),
    } satisfies Services
}
