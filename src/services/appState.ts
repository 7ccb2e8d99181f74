import type { Unsubscribe } from './unsubscribe'

/** iOS reports `inactive` while a system sheet or prompt covers the app. */
export type AppState = 'active' | 'inactive' | 'background'

export interface AppStateService {
    getState: () => AppState
    subscribe: (listener: (state: AppState) => void) => Unsubscribe
}
