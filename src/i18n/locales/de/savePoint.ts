import type { savePoint as english } from '../en/savePoint'

export const savePoint: typeof english = {}
