import { useEffect, useState } from 'react'
import { useServices } from '../context/ServicesContext'
import { useIsScreenActive } from './useIsScreenActive'

/** Returns true unless the device has reported that it has no magnetometer. */
export function useHasMagnetometer(): boolean {
    const { magnetometer } = useServices()
    const isScreenActive = useIsScreenActive()
    const [hasMagnetometer, setHasMagnetometer] = useState(true)

    useEffect(() => {
        if (!isScreenActive) {
            return
        }
        // A failed check does not show that the sensor is missing. The sample timeout covers that case.
        magnetometer.isAvailable().then(setHasMagnetometer, () => undefined)
    }, [magnetometer, isScreenActive])

    return hasMagnetometer
}
