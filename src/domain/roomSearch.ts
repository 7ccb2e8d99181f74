import type { Room } from './room'

/** Removes the differences of case and diacritics that a user does not mean to search for. */
function normalizeText(text: string): string {
    return text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase()
        .replaceAll('ß', 'ss')
        .replaceAll('’', "'")
}

/** Returns true if the room's name or notes contain every word of `query`. */
export function matchesSearchQuery(
    room: Pick<Room, 'name' | 'notes'>,
    query: string,
): boolean {
    const text = normalizeText(`${room.name} ${room.notes}`)
    return normalizeText(query)
        .split(/\s+/)
        .every((word) => text.includes(word))
}
