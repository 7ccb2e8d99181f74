import { describe, expect, it, jest } from '@jest/globals'
import { requireOptionalNativeModule } from 'expo'
import { Platform } from 'react-native'
import { createBilling } from './billing'

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }))

/** Creates the binding in a build whose StoreBilling module is `nativeModule`. */
function createBillingWithModule(nativeModule: object | null) {
    jest.mocked(requireOptionalNativeModule).mockReturnValue(nativeModule)
    return createBilling()
}

describe('createBilling', () => {
    it('loads the module by the name that the native code registers', () => {
        createBillingWithModule(null)

        expect(requireOptionalNativeModule).toHaveBeenCalledWith('StoreBilling')
    })

    it('applies the rules of the store of the platform', async () => {
        const getEmptyList = () => Promise.resolve([])
        const billing = createBillingWithModule({
            getCurrentEntitlements: getEmptyList,
            getLatestTransactions: getEmptyList,
            getPurchases: getEmptyList,
        })

        await expect(billing.getEntitlement()).resolves.toMatchObject({
            isExpiryEstimated: Platform.OS === 'android',
        })
    })

    it('links to the subscription page of the store of the platform', () => {
        expect(createBillingWithModule(null).managementUrl).toBe(
            Platform.select({
                ios: 'https://apps.apple.com/account/subscriptions',
                android: 'https://play.google.com/store/account/subscriptions',
            }),
        )
    })

    it.each(['getPlans', 'purchase', 'restore', 'getEntitlement'] as const)(
        'rejects %s as unreachable without the native module',
        async (method) => {
            await expect(
                createBillingWithModule(null)[method]('yearly'),
            ).rejects.toMatchObject({ code: 'unreachable' })
        },
    )

    it('can unsubscribe without the native module', () => {
        const unsubscribe = createBillingWithModule(null).subscribe(jest.fn())

        expect(unsubscribe).not.toThrow()
    })
})
