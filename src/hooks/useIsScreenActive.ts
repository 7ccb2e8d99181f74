import { useIsFocused } from 'expo-router'
import { useSyncExternalStore } from 'react'
import { useServices } from '../context/ServicesContext'

/** Returns true while the screen is focused and the app is not in the background. */
export function useIsScreenActive(): boolean {
    const { appState } = useServices()
    const state = useSyncExternalStore(appState.subscribe, appState.getState)
    return useIsFocused() && state !== 'background'
}
