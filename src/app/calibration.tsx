import type { ReactNode } from 'react'
import { CalibrationScreen } from '../screens/calibration/CalibrationScreen'

export default function CalibrationRoute(): ReactNode {
    return <CalibrationScreen />
}
