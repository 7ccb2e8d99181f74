import { createNanoEvents } from 'nanoevents'
import type { Unsubscribe } from '../src/services/unsubscribe'

/** A switch on a fake, which the dev panel, the tests and the screenshots all operate. */
export interface Control<Option extends string = string> {
    readonly options: readonly Option[]
    getValue(): Option
    setValue(option: Option): void
    subscribe(listener: (option: Option) => void): Unsubscribe
}

/** Creates a control whose initial value is `options[0]`. */
export function createControl<const Option extends string>(
    options: readonly Option[],
): Control<Option> {
    const emitter = createNanoEvents<{ change: (option: Option) => void }>()
    let value = options[0]

    return {
        options,
        getValue: () => value,
        setValue: (option) => {
            if (!options.includes(option)) {
                throw new Error(
                    `option must be one of ${options.join(', ')}, got ${option}`,
                )
            }
            value = option
            emitter.emit('change', option)
        },
        subscribe: (listener) => emitter.on('change', listener),
    }
}
