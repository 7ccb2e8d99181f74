import { useRef, useState } from 'react'

interface ExclusiveAction {
    isRunning: boolean
    /** Runs `action` unless an earlier one is still running. `action` handles its own errors. */
    runExclusively: (action: () => Promise<unknown>) => void
}

/** Makes a double tap run an asynchronous action once. */
export function useExclusiveAction(): ExclusiveAction {
    // A second tap can arrive before the state has rendered, so the lock is a ref.
    const isLockedRef = useRef(false)
    const [isRunning, setIsRunning] = useState(false)

    function runExclusively(action: () => Promise<unknown>): void {
        if (isLockedRef.current) {
            return
        }
        isLockedRef.current = true
        setIsRunning(true)
        void action().finally(() => {
            isLockedRef.current = false
            setIsRunning(false)
        })
    }

    return { isRunning, runExclusively }
}
