export interface KeepAwakeService {
    /** Prevents auto-lock until the returned function is called. Locks may overlap. */
    acquireLock(): () => void
}
