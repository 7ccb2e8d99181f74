import type { walking as english } from '../en/walking'

export const walking: typeof english = {}
