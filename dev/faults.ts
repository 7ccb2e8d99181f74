import { createControl, type Control } from './control'

const SLOW_DELAY_MS = 10_000

export type FaultControl = Control<'ok' | 'fails' | 'slow'>

export function createFaultControl(): FaultControl {
    return createControl(['ok', 'fails', 'slow'])
}

function waitForChange(
    control: FaultControl,
    timeoutMs: number,
): Promise<void> {
    return new Promise((resolve) => {
        const finish = (): void => {
            clearTimeout(timer)
            unsubscribe()
            resolve()
        }
        const timer = setTimeout(finish, timeoutMs)
        const unsubscribe = control.subscribe(finish)
    })
}

/** Rejects if `control` is `fails`. If it is `slow`, first waits 10 s or until it changes. */
export async function applyFault(control: FaultControl): Promise<void> {
    if (control.getValue() === 'slow') {
        await waitForChange(control, SLOW_DELAY_MS)
    }
    if (control.getValue() === 'fails') {
        throw new Error('Injected I/O failure')
    }
}
