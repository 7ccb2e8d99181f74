export const pinpoint = {}
