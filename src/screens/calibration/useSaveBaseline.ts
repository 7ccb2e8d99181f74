import { useServices } from '../../context/ServicesContext'
import type { Baseline } from '../../domain/signal/calibration'
import { saveCalibration } from '../../store/calibrationSlice'
import { useAppDispatch } from '../../store/hooks'

/** Returns a function that stores `baseline` as a new, active calibration. */
export function useSaveBaseline(): (baseline: Baseline) => void {
    const { system } = useServices()
    const dispatch = useAppDispatch()
    return (baseline) => {
        dispatch(
            saveCalibration({
                ...baseline,
                id: system.createId(),
                createdAt: new Date().toISOString(),
            }),
        )
    }
}
