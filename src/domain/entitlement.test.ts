import { describe, expect, it } from '@jest/globals'
import {
    addBillingPeriod,
    createFreeEntitlement,
    entitlementSchema,
    getSubscriptionStatus,
    hasPremium,
    mergeEntitlement,
    type Entitlement,
} from './entitlement'

const NOW = '2027-01-08T12:00:00.000Z'
const NOW_MS = Date.parse(NOW)

function createEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
    return {
        ...createFreeEntitlement(NOW_MS),
        active: true,
        plan: 'yearly',
        expiresAt: '2028-01-08T12:00:00.000Z',
        ...overrides,
    }
}

describe('entitlementSchema', () => {
    it('accepts the entitlement of a new installation', () => {
        expect(
            entitlementSchema.safeParse(createFreeEntitlement(0)).success,
        ).toBe(true)
    })

    it('rejects an expiresAt that is not an ISO time', () => {
        expect(
            entitlementSchema.safeParse(
                createEntitlement({ expiresAt: 'tomorrow' }),
            ).success,
        ).toBe(false)
    })
})

describe('addBillingPeriod', () => {
    it.each([
        ['weekly', '2027-01-15T12:00:00.000Z'],
        ['monthly', '2027-02-08T12:00:00.000Z'],
        ['yearly', '2028-01-08T12:00:00.000Z'],
    ] as const)('adds one period of the %s plan', (plan, expected) => {
        expect(addBillingPeriod(NOW_MS, plan)).toBe(expected)
    })
})

describe('hasPremium', () => {
    it('returns true 1 ms before expiresAt', () => {
        expect(
            hasPremium(createEntitlement({ expiresAt: NOW }), NOW_MS - 1),
        ).toBe(true)
    })

    it.each([
        [true, '2027-01-07T12:00:00.000Z'],
        [false, '2027-01-07T11:59:59.999Z'],
    ])('returns %s when the clock is set back to %s', (expected, time) => {
        expect(hasPremium(createEntitlement(), Date.parse(time))).toBe(expected)
    })

    it.each([{ expiresAt: NOW }, { expiresAt: null }, { active: false }])(
        'returns false with %j',
        (overrides) => {
            expect(hasPremium(createEntitlement(overrides), NOW_MS)).toBe(false)
        },
    )
})

describe('getSubscriptionStatus', () => {
    it.each([
        ['free', { active: false, plan: null }],
        ['trial', { inTrial: true }],
        ['active', { inTrial: false }],
        ['lapsed', { active: false }],
        ['lapsed', { inTrial: true, expiresAt: NOW }],
    ])('returns %s with %j', (expected, overrides) => {
        expect(
            getSubscriptionStatus(createEntitlement(overrides), NOW_MS),
        ).toBe(expected)
    })
})

describe('mergeEntitlement', () => {
    const trial = createEntitlement({
        inTrial: true,
        expiresAt: '2027-01-10T12:00:00.000Z',
    })
    const estimated = createEntitlement({ isExpiryEstimated: true })

    it('replaces the cache with a response whose expiry is exact', () => {
        expect(mergeEntitlement(trial, createEntitlement())).toEqual(
            createEntitlement(),
        )
    })

    it('keeps a running trial when the expiry is estimated', () => {
        expect(mergeEntitlement(trial, estimated)).toMatchObject({
            inTrial: true,
            expiresAt: '2027-01-10T12:00:00.000Z',
        })
    })

    it('drops a trial that has ended', () => {
        expect(
            mergeEntitlement({ ...trial, expiresAt: NOW }, estimated),
        ).toEqual(estimated)
    })

    it('drops the trial of another plan', () => {
        expect(
            mergeEntitlement({ ...trial, plan: 'weekly' }, estimated),
        ).toEqual(estimated)
    })

    it('keeps the last plan when the store no longer lists it', () => {
        const received = {
            ...createFreeEntitlement(NOW_MS),
            isExpiryEstimated: true,
        }

        expect(mergeEntitlement(trial, received)).toMatchObject({
            active: false,
            plan: 'yearly',
        })
    })
})
