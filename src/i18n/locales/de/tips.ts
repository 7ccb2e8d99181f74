import type { tips as english } from '../en/tips'

export const tips: typeof english = {}
