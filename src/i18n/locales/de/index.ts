import { backup } from './backup'
import { calibration } from './calibration'
import { camera } from './camera'
import { common } from './common'
import { editor } from './editor'
import { legal } from './legal'
import { map } from './map'
import { measure } from './measure'
import { pinpoint } from './pinpoint'
import { premium } from './premium'
import { report } from './report'
import { rooms } from './rooms'
import { safety } from './safety'
import { savePoint } from './savePoint'
import { scan } from './scan'
import { settings } from './settings'
import { startup } from './startup'
import { storage } from './storage'
import { studs } from './studs'
import { tips } from './tips'
import { walking } from './walking'

export const de = {
    backup,
    calibration,
    camera,
    common,
    editor,
    legal,
    map,
    measure,
    pinpoint,
    premium,
    report,
    rooms,
    safety,
    savePoint,
    scan,
    settings,
    startup,
    storage,
    studs,
    tips,
    walking,
}
