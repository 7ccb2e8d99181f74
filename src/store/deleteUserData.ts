import { getQuarantineKey } from './persistence'
import { resetUserState } from './resetUserState'
import { roomsApi } from './roomsApi'
import type { AppThunk } from './store'

/** Deletes everything that the app stores except the entitlement. */
export function deleteUserData(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        await dispatch(
            roomsApi.endpoints.deleteAllData.initiate(undefined, {
                track: false,
            }),
        ).unwrap()
        for (const key of ['settings', 'calibration']) {
            await services.keyValueStorage.removeItem(getQuarantineKey(key))
        }
        dispatch(resetUserState())
    }
}
