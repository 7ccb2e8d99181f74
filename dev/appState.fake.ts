import type { AppState, AppStateService } from '../src/services/appState'
import { createControl, type Control } from './control'

export interface FakeAppState extends AppStateService {
    controls: { appState: Control<AppState> }
}

export function createFakeAppState(): FakeAppState {
    const appState = createControl(['active', 'inactive', 'background'])
    return {
        controls: { appState },
        getState: () => appState.getValue(),
        subscribe: (listener) => appState.subscribe(listener),
    }
}
