import { describe, expect, it } from '@jest/globals'
import { MAX_BACKUP_BYTES, MAX_JSON_ENTRY_BYTES } from './backup'
import {
    MAX_CORNER_COUNT,
    MAX_POINT_COUNT,
    MAX_POINT_NOTE_LENGTH,
    MAX_ROOM_COUNT,
    MAX_ROOM_NAME_LENGTH,
    MAX_ROOM_NOTES_LENGTH,
    MAX_SNAPSHOT_BYTES,
    MAX_SNAPSHOT_COUNT,
    type StoredRoom,
} from './room'

/** Returns a room in which each value has its longest JSON form. */
function createLargestRoom(): StoredRoom {
    const id = 'x'.repeat(64)
    const number = -1.2345678901234567e-6
    const createdAt = new Date(0).toISOString()
    const position = { id, roomId: id, xCm: number, yCm: number }
    // JSON escapes a control character as six bytes.
    const createText = (length: number) => '\x01'.repeat(length)
    return {
        room: {
            id,
            name: createText(MAX_ROOM_NAME_LENGTH),
            notes: createText(MAX_ROOM_NOTES_LENGTH),
            ceilingHeightCm: number,
            isApproximate: false,
            createdAt,
            updatedAt: createdAt,
        },
        corners: Array.from({ length: MAX_CORNER_COUNT }, () => ({
            ...position,
            index: MAX_CORNER_COUNT,
        })),
        points: Array.from({ length: MAX_POINT_COUNT }, () => ({
            ...position,
            pointNumber: 2 ** 31,
            heightCm: number,
            wallLabel: id,
            wallStartCornerId: id,
            positionSource: 'camera',
            strength: 100,
            deltaUt: number,
            mode: 'metal',
            pulsing: false,
            note: createText(MAX_POINT_NOTE_LENGTH),
            snapshotUri: id,
            screenX: number,
            screenY: number,
            createdAt,
        })),
        lastPointNumber: 2 ** 31,
    }
}

describe('backup size limits', () => {
    it('admit the largest room that can be stored', () => {
        expect(JSON.stringify(createLargestRoom()).length).toBeLessThan(
            MAX_JSON_ENTRY_BYTES,
        )
    })

    it('admit the largest number of rooms and photos that can be stored', () => {
        const entryOverheadBytes = 1000
        const jsonBytes =
            (MAX_ROOM_COUNT + 1) * (MAX_JSON_ENTRY_BYTES + entryOverheadBytes)
        const photoBytes =
            MAX_SNAPSHOT_COUNT * (MAX_SNAPSHOT_BYTES + entryOverheadBytes)
        expect(jsonBytes + photoBytes).toBeLessThan(MAX_BACKUP_BYTES)
    })
})
