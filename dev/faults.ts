import { createControl, type Control } from './control'

const SLOW_DELAY_MS = 10_000

export type FaultControl = Control<'ok' | 'fails' | 'slow'>

export function createFaultControl(): FaultControl {
    return createControl(['ok', 'fails', 'slow'])
}

function waitForChange(control: Control, timeoutMs: number): Promise<void> {
    return new Promise((resolve) => {
        const stopWaiting = (): void => {
            clearTimeout(timer)
            unsubscribe()
            resolve()
        }
        const timer = setTimeout(stopWaiting, timeoutMs)
        const unsubscribe = control.subscribe(stopWaiting)
    })
}

/**
 * Applies the fault that `control` selects: `fails` rejects, `hangs` never settles, and `slow` waits
 * for 10 s or until the value changes. Any other value resolves.
 */
export async function applyFault(control: Control): Promise<void> {
    if (control.getValue() === 'hangs') {
        await new Promise(() => undefined)
    }
    if (control.getValue() === 'slow') {
        await waitForChange(control, SLOW_DELAY_MS)
    }
    if (control.getValue() === 'fails') {
        throw new Error('Injected I/O failure')
    }
}
