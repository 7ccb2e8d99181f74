import { beforeEach, describe, expect, it, jest } from '@jest/globals'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { createKeepAwakeService } from './keepAwake'

jest.mock('expo-keep-awake')

beforeEach(() => {
    jest.mocked(activateKeepAwakeAsync).mockReset().mockResolvedValue()
    jest.mocked(deactivateKeepAwake).mockReset().mockResolvedValue()
})

describe('acquireLock', () => {
    it('activates each lock under its own tag', () => {
        const keepAwake = createKeepAwakeService()

        keepAwake.acquireLock()
        keepAwake.acquireLock()

        expect(jest.mocked(activateKeepAwakeAsync).mock.calls).toEqual([
            ['lock-1'],
            ['lock-2'],
        ])
    })

    it('deactivates only the released lock', () => {
        const keepAwake = createKeepAwakeService()
        const releaseFirstLock = keepAwake.acquireLock()
        keepAwake.acquireLock()

        releaseFirstLock()

        expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([
            ['lock-1'],
        ])
    })
})
