import { strToU8 } from 'fflate'
import jpeg from './wallPhotoJpeg.json'

/** A JPEG of a drawn wall with a picture and a socket. */
export const WALL_PHOTO = {
    uri: `data:image/jpeg;base64,${jpeg.base64}`,
    width: 600,
    height: 800,
}

export function getWallPhoto(): Uint8Array {
    return strToU8(atob(jpeg.base64), true)
}
