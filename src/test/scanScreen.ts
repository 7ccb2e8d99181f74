import { screen } from '@testing-library/react-native'
import type { SensorScenarioName } from '../../dev/magnetometer.fake'
import {
    advanceTime,
    renderApp,
    type RenderedApp,
    type RenderOptions,
} from './renderApp'

export const POWERED_LINE_LABEL = 'possible powered line (estimate)'

/** Starts the app on Scan, with the phone at rest on an empty wall. */
export async function renderScan(options: RenderOptions = {}) {
    const app = await renderApp({
        ...options,
        controls: { sensorScenario: 'rest', ...options.controls },
    })
    await advanceTime(200)
    return app
}

export async function playScenario(
    app: RenderedApp,
    sensorScenario: SensorScenarioName,
    durationMs: number,
) {
    await app.setControls({ sensorScenario })
    await advanceTime(durationMs)
}

export function getGauge() {
    return screen.getByRole('progressbar', { name: 'Signal strength' })
}

/** Returns undefined when the gauge shows no reading. */
export function getGaugeStrength() {
    return getGauge().props['aria-valuenow'] as number | undefined
}

export function countFeedbackEvents({
    services: { audio, haptics },
}: RenderedApp) {
    return audio.beeps.length + audio.cues.length + haptics.vibrations.length
}
