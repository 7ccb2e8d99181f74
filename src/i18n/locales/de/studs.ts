import type { studs as english } from '../en/studs'

export const studs: typeof english = {}
