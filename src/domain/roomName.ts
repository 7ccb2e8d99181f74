import { roomNameSchema } from './roomSchema'

/** Returns why `name` cannot be stored, or null if it can. */
export function validateRoomName(name: string): 'empty' | 'tooLong' | null {
    const { error } = roomNameSchema.safeParse(name)
    if (!error) {
        return null
    }
    return error.issues[0].code === 'too_big' ? 'tooLong' : 'empty'
}
