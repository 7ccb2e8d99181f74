import { beforeEach, describe, expect, it, jest } from '@jest/globals'
import { createBilling } from '../billing'
import {
    createStoreKitAdapter,
    type StoreKitModule,
    type StoreKitProduct,
    type StoreKitTransaction,
} from './storeKitAdapter'

const YESTERDAY_MS = Date.parse('2027-01-07T12:00Z')

const PRODUCT: StoreKitProduct = {
    productId: 'wallgauss.premium.yearly',
    displayPrice: '19,99 €',
    isEligibleForIntroOffer: true,
}
const TRIAL_OFFER = {
    isFreeTrial: true,
    periodUnit: 'weeks',
    periodValue: 1,
} as const
const TRANSACTION: StoreKitTransaction = {
    productId: 'wallgauss.premium.yearly',
    isFreeTrial: false,
    isUpgraded: false,
    expirationDate: Date.parse('2027-06-01T12:00Z'),
}
const EXPIRED_TRANSACTION = { ...TRANSACTION, expirationDate: YESTERDAY_MS }

const storeKit = {
    getProducts: jest.fn<StoreKitModule['getProducts']>(),
    purchaseProduct: jest.fn<StoreKitModule['purchaseProduct']>(),
    getCurrentEntitlements: jest.fn<StoreKitModule['getCurrentEntitlements']>(),
    getLatestTransactions: jest.fn<StoreKitModule['getLatestTransactions']>(),
    syncPurchases: jest.fn<StoreKitModule['syncPurchases']>(),
    addListener: jest.fn<StoreKitModule['addListener']>(),
}
const billing = createBilling(createStoreKitAdapter(storeKit))

beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2027-01-08T12:00Z') })
    for (const method of Object.values(storeKit)) {
        method.mockReset()
    }
    storeKit.getCurrentEntitlements.mockResolvedValue([])
    storeKit.getLatestTransactions.mockResolvedValue([])
})

describe('getPlans', () => {
    it('returns the known products, longest plan first', async () => {
        storeKit.getProducts.mockResolvedValue([
            { ...PRODUCT, productId: 'wallgauss.premium.weekly' },
            { ...PRODUCT, productId: 'wallgauss.other' },
            PRODUCT,
        ])

        await expect(billing.getPlans()).resolves.toEqual([
            { id: 'yearly', price: '19,99 €', trial: null },
            { id: 'weekly', price: '19,99 €', trial: null },
        ])
    })

    it.each([
        [true, TRIAL_OFFER, { unit: 'days', count: 7 }],
        [
            true,
            { ...TRIAL_OFFER, periodUnit: 'years' },
            { unit: 'months', count: 12 },
        ],
        [true, { ...TRIAL_OFFER, isFreeTrial: false }, null],
        [false, TRIAL_OFFER, null],
    ] as const)(
        'maps eligibility %s and offer %j to trial %j',
        async (isEligibleForIntroOffer, introductoryOffer, trial) => {
            storeKit.getProducts.mockResolvedValue([
                { ...PRODUCT, isEligibleForIntroOffer, introductoryOffer },
            ])

            await expect(billing.getPlans()).resolves.toMatchObject([{ trial }])
        },
    )

    it('rejects as unreachable when the store returns no product', async () => {
        storeKit.getProducts.mockResolvedValue([])

        await expect(billing.getPlans()).rejects.toHaveProperty(
            'code',
            'unreachable',
        )
    })
})

describe('getEntitlement', () => {
    it('maps a current transaction', async () => {
        storeKit.getCurrentEntitlements.mockResolvedValue([TRANSACTION])

        await expect(billing.getEntitlement()).resolves.toEqual({
            active: true,
            plan: 'yearly',
            expiresAt: '2027-06-01T12:00:00.000Z',
            inTrial: false,
            lastCheckedAt: '2027-01-08T12:00:00.000Z',
            isExpiryEstimated: false,
        })
    })

    it('stays active until the grace period ends', async () => {
        const gracePeriodExpirationDate = Date.parse('2027-01-23T12:00Z')
        storeKit.getCurrentEntitlements.mockResolvedValue([
            { ...EXPIRED_TRANSACTION, gracePeriodExpirationDate },
        ])

        await expect(billing.getEntitlement()).resolves.toMatchObject({
            active: true,
            expiresAt: '2027-01-23T12:00:00.000Z',
        })
    })

    it('ignores a transaction that an upgrade has replaced', async () => {
        const productId = 'wallgauss.premium.weekly'
        storeKit.getCurrentEntitlements.mockResolvedValue([
            { ...TRANSACTION, productId, isUpgraded: true },
            TRANSACTION,
        ])

        await expect(billing.getEntitlement()).resolves.toMatchObject({
            plan: 'yearly',
        })
    })

    it('rejects as unreachable when a current transaction has expired', async () => {
        storeKit.getCurrentEntitlements.mockResolvedValue([EXPIRED_TRANSACTION])

        await expect(billing.getEntitlement()).rejects.toMatchObject({
            code: 'unreachable',
        })
    })

    it.each([
        ['no purchase', [], null],
        ['an expiry', [EXPIRED_TRANSACTION], 'yearly'],
        [
            'a refund',
            [{ ...TRANSACTION, revocationDate: YESTERDAY_MS }],
            'yearly',
        ],
    ])('is inactive after %s', async (_history, transactions, plan) => {
        storeKit.getLatestTransactions.mockResolvedValue(transactions)

        await expect(billing.getEntitlement()).resolves.toMatchObject({
            active: false,
            plan,
        })
    })

    it('stays inactive when the clock is set back before an expiry', async () => {
        storeKit.getLatestTransactions.mockResolvedValue([EXPIRED_TRANSACTION])
        jest.setSystemTime(YESTERDAY_MS - 1)

        await expect(billing.getEntitlement()).resolves.toMatchObject({
            active: false,
        })
    })

    it('is active for a subscribed transaction that is not yet listed as current', async () => {
        storeKit.getLatestTransactions.mockResolvedValue([
            { ...TRANSACTION, isSubscribed: true },
        ])

        await expect(billing.getEntitlement()).resolves.toMatchObject({
            active: true,
        })
    })

    it('never shows the sign-in sheet', async () => {
        await billing.getEntitlement()

        expect(storeKit.syncPurchases).not.toHaveBeenCalled()
    })
})

describe('purchase', () => {
    beforeEach(() => {
        storeKit.purchaseProduct.mockResolvedValue({
            status: 'success',
            transaction: { ...TRANSACTION, isFreeTrial: true },
        })
    })

    it('requests the product of the plan', async () => {
        await billing.purchase('monthly')

        expect(storeKit.purchaseProduct).toHaveBeenCalledWith(
            'wallgauss.premium.monthly',
        )
    })

    it('returns the entitlement of the new transaction', async () => {
        await expect(billing.purchase('yearly')).resolves.toMatchObject({
            active: true,
            inTrial: true,
        })
    })

    it.each([
        ['unverified', { status: 'unverified' }],
        ['expired', { status: 'success', transaction: EXPIRED_TRANSACTION }],
    ] as const)(
        'returns the current entitlement when the transaction is %s',
        async (_state, result) => {
            storeKit.purchaseProduct.mockResolvedValue(result)
            storeKit.getCurrentEntitlements.mockResolvedValue([TRANSACTION])

            await expect(billing.purchase('yearly')).resolves.toMatchObject({
                active: true,
            })
        },
    )

    it('grants nothing for an unverified transaction alone', async () => {
        storeKit.purchaseProduct.mockResolvedValue({ status: 'unverified' })

        await expect(billing.purchase('yearly')).resolves.toMatchObject({
            active: false,
        })
    })

    it.each([
        ['userCancelled', 'cancelled'],
        ['pending', 'pending'],
        ['unknown', 'refused'],
    ] as const)('rejects status %s as %s', async (status, code) => {
        storeKit.purchaseProduct.mockResolvedValue({ status })

        await expect(billing.purchase('yearly')).rejects.toMatchObject({ code })
    })

    it.each([
        ['userCancelled', 'cancelled'],
        ['purchaseError', 'refused'],
        ['notAvailableInStorefront', 'refused'],
        ['notEntitled', 'refused'],
        ['networkError', 'unreachable'],
        ['unknown', 'unreachable'],
    ])('rejects native error %s as %s', async (nativeCode, code) => {
        storeKit.purchaseProduct.mockRejectedValue({ code: nativeCode })

        await expect(billing.purchase('yearly')).rejects.toMatchObject({ code })
    })
})

describe('restore', () => {
    it('returns the entitlement that synchronising has fetched', async () => {
        storeKit.syncPurchases.mockImplementation(() => {
            storeKit.getCurrentEntitlements.mockResolvedValue([TRANSACTION])
            return Promise.resolve()
        })

        await expect(billing.restore()).resolves.toMatchObject({ active: true })
    })
})

describe('subscribe', () => {
    async function emitPurchasesChanged() {
        storeKit.addListener.mock.lastCall?.[1]()
        await jest.runAllTimersAsync()
    }

    it('reports the entitlement after a transaction update', async () => {
        const listener = jest.fn()
        billing.subscribe(listener)
        storeKit.getCurrentEntitlements.mockResolvedValue([TRANSACTION])

        await emitPurchasesChanged()

        expect(listener.mock.calls).toMatchObject([[{ active: true }]])
    })

    it('reports nothing when the query after an update fails', async () => {
        const listener = jest.fn()
        billing.subscribe(listener)
        storeKit.getCurrentEntitlements.mockRejectedValue({ code: 'unknown' })

        await emitPurchasesChanged()

        expect(listener).not.toHaveBeenCalled()
    })
})
