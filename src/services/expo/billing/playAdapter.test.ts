import { beforeEach, describe, expect, it, jest } from '@jest/globals'
import { createBilling } from '../billing'
import {
    createPlayAdapter,
    type PlayModule,
    type PlayPurchase,
} from './playAdapter'

const PRODUCT_ID = 'wallgauss.premium.yearly'
const REGULAR_PHASE = {
    formattedPrice: '19,99 €',
    priceAmountMicros: 19_990_000,
    billingPeriod: 'P1Y',
    recurrenceMode: 1,
}
const BASE_OFFER = { offerToken: 'base', pricingPhases: [REGULAR_PHASE] }
const PURCHASE: PlayPurchase = {
    productId: PRODUCT_ID,
    purchaseToken: 'purchase-1',
    purchaseState: 1,
    isAcknowledged: false,
    isSuspended: false,
}
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: 2 }
const SUSPENDED_PURCHASE = { ...PURCHASE, isSuspended: true }

const play = {
    getProducts: jest.fn<PlayModule['getProducts']>(),
    purchaseProduct: jest.fn<PlayModule['purchaseProduct']>(),
    getPurchases: jest.fn<PlayModule['getPurchases']>(),
    acknowledgePurchase: jest.fn<PlayModule['acknowledgePurchase']>(),
    addListener: jest.fn<PlayModule['addListener']>(),
}
const billing = createBilling(createPlayAdapter(play))

/** Makes the store list an offer with an introductory phase beside the base plan. */
function addIntroductoryOffer(billingPeriod: string, priceAmountMicros = 0) {
    const phase = {
        formattedPrice: 'Introductory price',
        priceAmountMicros,
        billingPeriod,
        recurrenceMode: 2,
    }
    const offer = { offerToken: 'intro', pricingPhases: [phase, REGULAR_PHASE] }
    play.getProducts.mockResolvedValue([
        { productId: PRODUCT_ID, offers: [offer, BASE_OFFER] },
    ])
}

beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2027-01-08T12:00Z') })
    for (const method of Object.values(play)) {
        method.mockReset()
    }
    play.getProducts.mockResolvedValue([
        { productId: PRODUCT_ID, offers: [BASE_OFFER] },
    ])
    play.getPurchases.mockResolvedValue([])
    play.purchaseProduct.mockResolvedValue([PURCHASE])
})

describe('getPlans', () => {
    it('returns the regular price and no trial without an eligible offer', async () => {
        await expect(billing.getPlans()).resolves.toEqual([
            { id: 'yearly', price: '19,99 €', trial: null },
        ])
    })

    it.each([
        ['P3D', { unit: 'days', count: 3 }],
        ['P1W', { unit: 'days', count: 7 }],
        ['P4W2D', { unit: 'days', count: 30 }],
        ['P1M', { unit: 'months', count: 1 }],
    ])('maps a free phase of %s to trial %j', async (billingPeriod, trial) => {
        addIntroductoryOffer(billingPeriod)

        await expect(billing.getPlans()).resolves.toEqual([
            { id: 'yearly', price: '19,99 €', trial },
        ])
    })
})

describe('getEntitlement', () => {
    it('trusts a paid purchase for one billing period', async () => {
        play.getPurchases.mockResolvedValue([PURCHASE])

        await expect(billing.getEntitlement()).resolves.toEqual({
            active: true,
            plan: 'yearly',
            expiresAt: '2028-01-08T12:00:00.000Z',
            inTrial: false,
            lastCheckedAt: '2027-01-08T12:00:00.000Z',
            isExpiryEstimated: true,
        })
    })

    it.each([
        { purchaseState: 2 },
        { isSuspended: true },
        { productId: 'wallgauss.other' },
    ])('is inactive for a purchase with %j', async (overrides) => {
        play.getPurchases.mockResolvedValue([{ ...PURCHASE, ...overrides }])

        await expect(billing.getEntitlement()).resolves.toMatchObject({
            active: false,
        })
    })

    it('rejects when the query fails', async () => {
        play.getPurchases.mockRejectedValue({ code: '2' })

        await expect(billing.getEntitlement()).rejects.toMatchObject({
            code: 'unreachable',
        })
    })
})

describe('restore', () => {
    it.each([
        ['pending', PENDING_PURCHASE],
        ['suspended', SUSPENDED_PURCHASE],
    ])(
        'rejects as %s instead of reporting no purchase',
        async (code, purchase) => {
            play.getPurchases.mockResolvedValue([purchase])

            await expect(billing.restore()).rejects.toMatchObject({ code })
        },
    )
})

describe('acknowledgement', () => {
    it('follows a purchase', async () => {
        await billing.purchase('yearly')

        expect(play.acknowledgePurchase).toHaveBeenCalledWith('purchase-1')
    })

    it('does not withhold premium when it fails', async () => {
        play.acknowledgePurchase.mockRejectedValue({ code: '12' })

        await expect(billing.purchase('yearly')).resolves.toMatchObject({
            active: true,
        })
    })

    it('is repeated by each query that finds the purchase unacknowledged', async () => {
        play.getPurchases.mockResolvedValue([PURCHASE])

        await billing.getEntitlement()
        await billing.restore()

        expect(play.acknowledgePurchase).toHaveBeenCalledTimes(2)
    })

    it.each([{ purchaseState: 2 }, { isAcknowledged: true }])(
        'is skipped for a purchase with %j',
        async (overrides) => {
            play.getPurchases.mockResolvedValue([{ ...PURCHASE, ...overrides }])

            await billing.getEntitlement()

            expect(play.acknowledgePurchase).not.toHaveBeenCalled()
        },
    )
})

describe('purchase', () => {
    it('buys the trial offer when there is one', async () => {
        addIntroductoryOffer('P1W')

        await billing.purchase('yearly')

        expect(play.purchaseProduct).toHaveBeenCalledWith(PRODUCT_ID, 'intro')
    })

    it('buys the base plan rather than a discount that the Paywall does not show', async () => {
        addIntroductoryOffer('P1Y', 9_990_000)

        await billing.purchase('yearly')

        expect(play.purchaseProduct).toHaveBeenCalledWith(PRODUCT_ID, 'base')
    })

    it('sets expiresAt to the end of the trial', async () => {
        addIntroductoryOffer('P1W')

        await expect(billing.purchase('yearly')).resolves.toMatchObject({
            inTrial: true,
            expiresAt: '2027-01-15T12:00:00.000Z',
        })
    })

    it.each([
        ['active', PURCHASE],
        ['pending', PENDING_PURCHASE],
        ['suspended', SUSPENDED_PURCHASE],
    ])('buys no second plan while one is %s', async (_state, purchase) => {
        play.getPurchases.mockResolvedValue([purchase])

        await Promise.allSettled([billing.purchase('weekly')])

        expect(play.purchaseProduct).not.toHaveBeenCalled()
    })

    it('rejects as suspended while a subscription is paused or on hold', async () => {
        play.getPurchases.mockResolvedValue([SUSPENDED_PURCHASE])

        await expect(billing.purchase('yearly')).rejects.toMatchObject({
            code: 'suspended',
        })
    })

    it('rejects a pending payment as pending', async () => {
        play.purchaseProduct.mockResolvedValue([PENDING_PURCHASE])

        await expect(billing.purchase('yearly')).rejects.toMatchObject({
            code: 'pending',
        })
    })

    it('rejects as refused when the product is not on sale', async () => {
        play.getProducts.mockResolvedValue([])

        await expect(billing.purchase('yearly')).rejects.toMatchObject({
            code: 'refused',
        })
    })

    it('queries the purchases again after ITEM_ALREADY_OWNED', async () => {
        play.getPurchases
            .mockResolvedValueOnce([])
            .mockResolvedValueOnce([PURCHASE])
        play.purchaseProduct.mockRejectedValue({ code: '7' })

        await expect(billing.purchase('yearly')).resolves.toMatchObject({
            active: true,
        })
    })

    it.each([
        ['1', 'cancelled'],
        ['-2', 'refused'],
        ['3', 'refused'],
        ['4', 'refused'],
        ['5', 'refused'],
        ['-1', 'unreachable'],
        ['2', 'unreachable'],
        ['6', 'unreachable'],
        ['12', 'unreachable'],
    ])('rejects response code %s as %s', async (responseCode, code) => {
        play.purchaseProduct.mockRejectedValue({ code: responseCode })

        await expect(billing.purchase('yearly')).rejects.toMatchObject({ code })
    })
})
