export const premium = {}
