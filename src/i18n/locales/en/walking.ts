export const walking = {}
