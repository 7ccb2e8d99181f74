import type { RoomDetail } from '../../src/domain/room'

const GERMAN_TEXTS = new Map([
    ['Living room', 'Wohnzimmer'],
    ['Study', 'Büro'],
    [
        'The TV bracket goes on the north wall.',
        'Die TV-Halterung kommt an die Nordwand.',
    ],
    [
        'Screw behind the TV bracket, top left hole.',
        'Schraube hinter der TV-Halterung, Loch oben links.',
    ],
    [
        'Above the socket, with the kettle on.',
        'Über der Steckdose, bei laufendem Wasserkocher.',
    ],
])

/** Translates the texts of the demo rooms that the German store listing shows. */
export function translateRooms(rooms: RoomDetail[]) {
    return JSON.parse(
        JSON.stringify(rooms),
        (_key, value: string) => GERMAN_TEXTS.get(value) ?? value,
    ) as RoomDetail[]
}
