import { beforeEach, describe, expect, it, jest } from '@jest/globals'
import {
    createAudioPlayer,
    setAudioModeAsync,
    type AudioPlayer,
} from 'expo-audio'
import { createAudioService } from './audio'

jest.mock('expo-audio', () => ({
    createAudioPlayer: jest.fn(),
    setAudioModeAsync: jest.fn(),
}))

let methodCalls: string[]
let nativePlayer: ReturnType<typeof createNativePlayerMock>

/** The object is sealed because a native player has no setter for `playbackRate`. */
function createNativePlayerMock() {
    const createMethod = (name: string) =>
        jest.fn((...parameters: number[]) => {
            methodCalls.push(`${name}(${parameters.join(', ')})`)
        })
    return Object.seal({
        shouldCorrectPitch: true,
        pause: createMethod('pause'),
        setPlaybackRate: createMethod('setPlaybackRate'),
        seekTo: createMethod('seekTo'),
        play: createMethod('play'),
        release: createMethod('release'),
    })
}

beforeEach(() => {
    methodCalls = []
    nativePlayer = createNativePlayerMock()
    jest.mocked(setAudioModeAsync).mockReset().mockResolvedValue()
    jest.mocked(createAudioPlayer)
        .mockReset()
        .mockReturnValue(nativePlayer as unknown as AudioPlayer)
})

describe('createTonePlayer', () => {
    it('plays in silent mode without interrupting other audio', () => {
        createAudioService().createTonePlayer().release()

        expect(setAudioModeAsync).toHaveBeenCalledWith({
            playsInSilentMode: true,
            interruptionMode: 'mixWithOthers',
            shouldPlayInBackground: false,
        })
    })

    it('keeps the audio session active between tones', async () => {
        await createAudioService().createTonePlayer().playBeep(800)

        expect(createAudioPlayer).toHaveBeenCalledWith(expect.anything(), {
            keepAudioSessionActive: true,
        })
    })

    it('turns pitch correction off', async () => {
        await createAudioService().createTonePlayer().playBeep(800)

        expect(nativePlayer.shouldCorrectPitch).toBe(false)
    })
})

describe('playBeep', () => {
    it.each([
        [400, 0.5],
        [1200, 1.5],
    ])('restarts the tone for %d Hz at rate %d', async (pitchHz, rate) => {
        await createAudioService().createTonePlayer().playBeep(pitchHz)

        expect(methodCalls).toEqual([
            'pause()',
            `setPlaybackRate(${rate})`,
            'seekTo(0, 0, 0)',
            'play()',
        ])
    })

    it('rejects when the audio mode cannot be set', async () => {
        jest.mocked(setAudioModeAsync).mockRejectedValue(
            new Error('no session'),
        )

        await expect(
            createAudioService().createTonePlayer().playBeep(800),
        ).rejects.toThrow('no session')
    })
})

describe('release', () => {
    it('releases each native player', async () => {
        const player = createAudioService().createTonePlayer()
        await player.playCue('warning')

        player.release()

        expect(nativePlayer.release).toHaveBeenCalledTimes(5)
    })

    it('cancels a beep that is still seeking', async () => {
        const player = createAudioService().createTonePlayer()
        nativePlayer.seekTo.mockImplementation(() => {
            player.release()
        })

        await player.playBeep(800)

        expect(nativePlayer.play).not.toHaveBeenCalled()
    })

    it('creates no native player when called during loading', async () => {
        const player = createAudioService().createTonePlayer()

        player.release()
        await player.playBeep(800)

        expect(createAudioPlayer).not.toHaveBeenCalled()
    })
})
