import type { ComponentType } from 'react'
import type { AppearanceService } from './appearance'
import type { AppStateService } from './appState'
import type { AudioService } from './audio'
import type { Billing } from './billing'
import type { CameraService } from './camera'
import type { DatabaseService } from './database'
import type { FileService } from './files'
import type { HapticsService } from './haptics'
import type { ImageService } from './images'
import type { KeepAwakeService } from './keepAwake'
import type { KeyValueStorage } from './keyValueStorage'
import type { MagnetometerService } from './magnetometer'
import type { MotionService } from './motion'
import type { PdfViewerProps } from './pdfViewer'
import type { PrinterService } from './printer'
import type { SharingService } from './sharing'
import type { SystemService } from './system'

/** Every device capability that the app uses. An entry point passes them to `createApp`. */
export interface Services {
    appearance: AppearanceService
    appState: AppStateService
    audio: AudioService
    billing: Billing
    camera: CameraService
    database: DatabaseService
    files: FileService
    haptics: HapticsService
    images: ImageService
    keepAwake: KeepAwakeService
    keyValueStorage: KeyValueStorage
    magnetometer: MagnetometerService
    motion: MotionService
    PdfViewer: ComponentType<PdfViewerProps>
    printer: PrinterService
    sharing: SharingService
    system: SystemService
}
