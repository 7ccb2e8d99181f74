import type { Sample } from '../sample'

export interface WindowSample extends Sample {
    /** True if the phone's haptic actuator may have been active. */
    isDisturbed: boolean
}

/** The input of both wire tests: up to one second of consecutive samples. */
export interface SampleWindow {
    samples: readonly WindowSample[]
    sampleRateHz: number
}
