import type { ScanNoticeType } from '../components/ScanNotice'
import { isCalibrationStale } from '../domain/signal/calibration'
import { useAppSelector } from '../store/hooks'
import type { Scanner } from './useScanner'

/** Returns the most urgent notice that applies to `scanner`, or null. */
export function useScanNoticeType({
    readout,
    fault,
    hasAudioFailed,
}: Scanner): ScanNoticeType | null {
    const calibration = useAppSelector((state) => state.calibration.current)
    if (!calibration) {
        return 'notCalibrated'
    }
    if (!readout) {
        return fault
    }

    const { reading, live, receivedAtMs } = readout
    const isWireIdle = live.mode === 'wire' && !live.pulsing
    if (isWireIdle && reading.mayMissMains) {
        return 'mayMissMains'
    }
    if (hasAudioFailed) {
        return 'audioFailed'
    }
    if (reading.hasDrifted) {
        return 'drifted'
    }
    if (isCalibrationStale(calibration, receivedAtMs)) {
        return 'stale'
    }
    return isWireIdle ? 'wireIdle' : null
}
