import { use, type Context } from 'react'

/** Returns the value of `context`, and throws outside its provider. */
export function useRequiredContext<Value>(
    context: Context<Value | null>,
): Value {
    const value = use(context)
    if (value === null) {
        throw new Error(
            'context has no value; render the component inside AppProviders',
        )
    }
    return value
}
