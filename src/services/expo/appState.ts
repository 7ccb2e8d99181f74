import { AppState as NativeAppState } from 'react-native'
import type { AppState, AppStateService } from '../appState'

/** React Native can report `unknown` at launch, when the app is in the foreground. */
function normalizeState(state: string | null | undefined): AppState {
    return state === 'background' || state === 'inactive' ? state : 'active'
}

export function createAppStateService(): AppStateService {
    return {
        getState: () => normalizeState(NativeAppState.currentState),
        subscribe: (listener) => {
            const subscription = NativeAppState.addEventListener(
                'change',
                (state) => {
                    listener(normalizeState(state))
                },
            )
            return () => {
                subscription.remove()
            }
        },
    }
}
