export const savePoint = {}
