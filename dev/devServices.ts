import type { Services } from '../src/services/services'
import type { createFakeBilling } from './billing.fake'
import type { Control } from './control'
import type { FakeMagnetometer } from './magnetometer.fake'

/** The services of the dev entry. The store is always a fake; the magnetometer is one in a browser. */
export interface DevServices extends Services {
    billing: ReturnType<typeof createFakeBilling>
    magnetometer: Services['magnetometer'] | FakeMagnetometer
}

/** Returns the controls of every fake in `services`, by name. */
export function getControls(services: Services): Map<string, Control> {
    const fakes = Object.values(services) as {
        controls?: Record<string, Control>
    }[]
    return new Map(fakes.flatMap((fake) => Object.entries(fake.controls ?? {})))
}

/** Selects an option on each named control. */
export function setControls(
    services: Services,
    options: Record<string, string>,
): void {
    const controls = getControls(services)
    for (const [name, option] of Object.entries(options)) {
        const control = controls.get(name)
        if (control === undefined) {
            throw new Error(
                `name must be one of ${[...controls.keys()].join(', ')}, got ${name}`,
            )
        }
        control.setValue(option)
    }
}
