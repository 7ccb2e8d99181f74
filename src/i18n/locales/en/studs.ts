export const studs = {}
