import type { StorageServices } from '../operations/openRoomStorage'

/** `error` fails one call. `crash` also fails every later call, as if the process had been killed. */
export type FaultKind = 'error' | 'crash'

type AsyncMethod = (...parameters: unknown[]) => Promise<unknown>

/** These methods leave a file behind when they fail. */
const FILE_CREATING_METHODS = ['writeFile', 'copyFile']
const SYNCHRONOUS_METHODS = ['getUri', 'getBytes']

/** Wraps `services` so that the nth SQL statement or file operation fails. */
export function createFaultInjector(
    services: StorageServices,
    kind: FaultKind,
) {
    let remainingCallCount = Infinity

    function wrapMethod(name: string, method: AsyncMethod): AsyncMethod {
        return async (...parameters) => {
            remainingCallCount -= 1
            const isFailing =
                kind === 'crash'
                    ? remainingCallCount < 0
                    : remainingCallCount === -1
            if (!isFailing) {
                return method(...parameters)
            }
            if (FILE_CREATING_METHODS.includes(name)) {
                await method(...parameters)
            }
            throw new Error(`Injected failure in ${name}`)
        }
    }

    function wrapMethods<Target extends object>(target: Target): Target {
        const methods = Object.entries(target)
            .filter(
                ([name, value]) =>
                    typeof value === 'function' &&
                    !SYNCHRONOUS_METHODS.includes(name),
            )
            .map(
                ([name, method]) =>
                    [name, wrapMethod(name, method as AsyncMethod)] as const,
            )
        return { ...target, ...Object.fromEntries(methods) }
    }

    return {
        services: {
            ...services,
            files: wrapMethods(services.files),
            database: {
                openConnection: async () =>
                    wrapMethods(await services.database.openConnection()),
            },
        },
        /** Lets `callCount` further calls succeed before the fault. */
        scheduleFault: (callCount: number) => {
            remainingCallCount = callCount
        },
        hasInjectedFault: () => remainingCallCount < 0,
    }
}
