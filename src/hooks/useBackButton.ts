import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'
import { useServices } from '../context/ServicesContext'

/** Makes Android's back button call `onPress` instead of navigating, while the caller is mounted and focused. */
export function useBackButton(onPress: () => void): void {
    const { system } = useServices()
    const isFocused = useIsFocused()

    useEffect(
        () => (isFocused ? system.interceptBackButton(onPress) : undefined),
        [system, isFocused, onPress],
    )
}
