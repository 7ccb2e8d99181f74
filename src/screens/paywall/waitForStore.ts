import type { AppStateService } from '../../services/appState'

const BILLING_TIMEOUT_MS = 15_000
const TICK_INTERVAL_MS = 250

/**
 * Resolves with true when `request` settles, or with false after `BILLING_TIMEOUT_MS`.
 * Time counts only while the app is active: the store's payment and sign-in sheets make it
 * inactive, and the user can spend minutes in them.
 */
export function waitForStore(
    request: Promise<unknown>,
    appState: Pick<AppStateService, 'getState'>,
): Promise<boolean> {
    return new Promise((resolve) => {
        let elapsedMs = 0
        const timer = setInterval(() => {
            if (appState.getState() === 'active') {
                elapsedMs += TICK_INTERVAL_MS
            }
            if (elapsedMs >= BILLING_TIMEOUT_MS) {
                stopWaiting(false)
            }
        }, TICK_INTERVAL_MS)

        function stopWaiting(hasSettled: boolean): void {
            clearInterval(timer)
            resolve(hasSettled)
        }

        void Promise.allSettled([request]).then(() => {
            stopWaiting(true)
        })
    })
}
