import { describe, expect, it, jest } from '@jest/globals'
import { createControl } from './control'

describe('createControl', () => {
    it('starts at the first option', () => {
        expect(createControl(['granted', 'denied']).getValue()).toBe('granted')
    })

    it('passes a new value to its listeners', () => {
        const control = createControl(['granted', 'denied'])
        const listener = jest.fn()
        control.subscribe(listener)

        control.setValue('denied')

        expect(listener).toHaveBeenCalledWith('denied')
    })

    it('rejects a value that is not an option', () => {
        const control = createControl<string>(['granted', 'denied'])

        expect(() => {
            control.setValue('blocked')
        }).toThrow('option must be one of granted, denied, got blocked')
    })
})
