import { strToU8 } from 'fflate'
import jpeg from './wallPhotoJpeg.json'

/** Returns a 600 x 800 JPEG of a drawn wall with a picture and a socket. */
export function getWallPhoto(): Uint8Array {
    return strToU8(atob(jpeg.base64), true)
}
