import { createAction } from '@reduxjs/toolkit'

/** Returns every slice except the entitlement to its initial state. */
export const resetUserState = createAction('app/resetUserState')
