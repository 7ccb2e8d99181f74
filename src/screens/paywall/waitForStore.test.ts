import { beforeEach, describe, expect, it, jest } from '@jest/globals'
import { createFakeAppState } from '../../../dev/appState.fake'
import { waitForStore } from './waitForStore'

function startUnansweredRequest() {
    const appState = createFakeAppState()
    const onResult = jest.fn()
    void waitForStore(new Promise(() => undefined), appState).then(onResult)
    return { appStateControl: appState.controls.appState, onResult }
}

describe('waitForStore', () => {
    beforeEach(() => {
        jest.useFakeTimers()
    })

    it('resolves with true when the request rejects', async () => {
        const request = Promise.reject(new Error('refused'))

        await expect(waitForStore(request, createFakeAppState())).resolves.toBe(
            true,
        )
    })

    it('clears its timer when the request resolves', async () => {
        await waitForStore(Promise.resolve(), createFakeAppState())

        expect(jest.getTimerCount()).toBe(0)
    })

    it('is still waiting 1 ms before 15 s', async () => {
        const { onResult } = startUnansweredRequest()

        await jest.advanceTimersByTimeAsync(14_999)

        expect(onResult).not.toHaveBeenCalled()
    })

    it.each(['inactive', 'background'] as const)(
        'does not count time while appState is %s',
        async (state) => {
            const { appStateControl, onResult } = startUnansweredRequest()

            appStateControl.setValue(state)
            await jest.advanceTimersByTimeAsync(120_000)

            expect(onResult).not.toHaveBeenCalled()
        },
    )

    it('resolves with false when the active time adds up to 15 s', async () => {
        const { appStateControl, onResult } = startUnansweredRequest()
        await jest.advanceTimersByTimeAsync(5000)
        appStateControl.setValue('inactive')
        await jest.advanceTimersByTimeAsync(1000)

        appStateControl.setValue('active')
        await jest.advanceTimersByTimeAsync(10_000)

        expect(onResult).toHaveBeenCalledWith(false)
    })
})
