import { describe, expect, it } from '@jest/globals'
import { buildRoom } from '../../dev/demo/buildRoom'
import {
    chooseRestoreAction,
    createDatedCopy,
    listForeignPointIds,
} from './restorePlan'
import type { Room, RoomDetail } from './room'

const STUDY = {
    ...buildRoom({
        id: 'study',
        updatedAt: new Date(2026, 0, 5, 12).toISOString(),
        points: [{ note: 'Cable' }, { snapshotUri: 'wall.jpg' }],
    }),
    lastPointNumber: 3,
}
const [FIRST_POINT, PHOTO_POINT] = STUDY.points
const ADDED_POINT = { ...FIRST_POINT, id: 'added-point', pointNumber: 4 }

type Changes = Partial<Omit<RoomDetail, 'room'>> & { room?: Partial<Room> }

/** Returns a version of `STUDY` that is newer unless `changes` sets `updatedAt`. */
function createVersion(changes: Changes) {
    const updatedAt = '2026-02-01T00:00:00.000Z'
    return {
        ...STUDY,
        ...changes,
        room: { ...STUDY.room, updatedAt, ...changes.room },
    }
}

describe('chooseRestoreAction', () => {
    it.each<[string, string, Changes]>([
        [
            'skipOlder',
            'an earlier updatedAt',
            { room: { updatedAt: '2025-01-01T00:00:00.000Z' } },
        ],
        ['skipUnchanged', 'no difference', STUDY],
        [
            'skipUnchanged',
            'the same updatedAt and a missing photo',
            {
                room: STUDY.room,
                points: [FIRST_POINT, { ...PHOTO_POINT, snapshotUri: null }],
            },
        ],
        ['update', 'another name', { room: { name: 'Office' } }],
        [
            'update',
            'an added point',
            { points: [...STUDY.points, ADDED_POINT] },
        ],
        [
            'update',
            'a renamed snapshot',
            { points: [FIRST_POINT, { ...PHOTO_POINT, snapshotUri: '1.jpg' }] },
        ],
        ['keepBoth', 'a missing point', { points: [FIRST_POINT] }],
        [
            'keepBoth',
            'a moved point',
            { points: [{ ...FIRST_POINT, xCm: 5 }, PHOTO_POINT] },
        ],
        [
            'keepBoth',
            'a missing photo',
            { points: [FIRST_POINT, { ...PHOTO_POINT, snapshotUri: null }] },
        ],
        ['keepBoth', 'other notes', { room: { notes: 'Drywall' } }],
        [
            'keepBoth',
            'a moved corner',
            { corners: STUDY.corners.with(0, { ...STUDY.corners[0], xCm: 5 }) },
        ],
        [
            'keepBoth',
            'an added corner',
            { corners: [...STUDY.corners, STUDY.corners[0]] },
        ],
        [
            'keepBoth',
            'the same updatedAt and other notes',
            { room: { ...STUDY.room, notes: 'Drywall' } },
        ],
    ])('returns %s for a backup with %s', (action, _title, changes) => {
        expect(chooseRestoreAction(createVersion(changes), STUDY)).toBe(action)
    })
})

describe('listForeignPointIds', () => {
    it.each([
        ['belongs to another point', 2, ['added-point']],
        ['belonged to a deleted point', 3, []],
        ['exceeds lastPointNumber', 4, ['added-point']],
    ])(
        'classifies a point whose number %s',
        (_title, pointNumber, expectedIds) => {
            const backupRoom = createVersion({
                points: [FIRST_POINT, { ...ADDED_POINT, pointNumber }],
            })
            expect(listForeignPointIds(backupRoom, STUDY)).toEqual(expectedIds)
        },
    )
})

describe('createDatedCopy', () => {
    it.each([
        ['appends the date to the name', 'Study', 'Study'],
        ['limits the name to 60 characters', 'x'.repeat(60), 'x'.repeat(47)],
        ['splits no surrogate pair', '🔩'.repeat(30), '🔩'.repeat(23)],
    ])('%s', (_title, name, expectedBaseName) => {
        const storedRoom = { ...STUDY, room: { ...STUDY.room, name } }
        expect(createDatedCopy(storedRoom, 'copy').room.name).toBe(
            `${expectedBaseName} (2026-01-05)`,
        )
    })
})
