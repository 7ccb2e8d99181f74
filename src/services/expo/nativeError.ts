import { z } from 'zod'

const nativeErrorSchema = z.object({ code: z.string() })

/** Returns the `code` with which an Expo module rejected. */
export function getNativeErrorCode(error: unknown): string {
    return nativeErrorSchema.safeParse(error).data?.code ?? 'unknown'
}
