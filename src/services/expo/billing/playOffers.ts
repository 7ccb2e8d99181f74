import type { Plan, TrialPeriod } from '../../billing'
import { createTrialPeriod } from './storeAdapter'

interface PricingPhase {
    formattedPrice: string
    priceAmountMicros: number
    /** An ISO 8601 period, such as `P1Y` or `P1W3D`. */
    billingPeriod: string
    recurrenceMode: number
}

interface OfferDetails {
    offerToken: string
    pricingPhases: PricingPhase[]
}

export interface PlayProduct {
    productId: string
    /** The base plan, and the offers for which the user is eligible. */
    offers: OfferDetails[]
}

export interface PlayOffer extends Omit<Plan, 'id'> {
    offerToken: string
}

/** `ProductDetails.RecurrenceMode.INFINITE_RECURRING`: the phase with the regular price. */
const INFINITE_RECURRING = 1

function parseTrialPeriod(billingPeriod: string): TrialPeriod {
    const readCount = (designator: string): number =>
        Number(new RegExp(`(\\d+)${designator}`).exec(billingPeriod)?.[1] ?? 0)

    return createTrialPeriod({
        years: readCount('Y'),
        months: readCount('M'),
        weeks: readCount('W'),
        days: readCount('D'),
    })
}

/** Returns null for terms that the Paywall does not display: prepaid plans and discounted phases. */
function parseOffer({
    offerToken,
    pricingPhases,
}: OfferDetails): PlayOffer | null {
    const trialPhase = pricingPhases.find(
        (phase) => phase.priceAmountMicros === 0,
    )
    const firstPaidPhase = pricingPhases.find(
        (phase) => phase.priceAmountMicros > 0,
    )
    if (firstPaidPhase?.recurrenceMode !== INFINITE_RECURRING) {
        return null
    }

    return {
        offerToken,
        price: firstPaidPhase.formattedPrice,
        trial: trialPhase ? parseTrialPeriod(trialPhase.billingPeriod) : null,
    }
}

/** Returns the offer to sell `product` with: its free trial if there is one, or else its base plan. */
export function selectOffer(product: PlayProduct): PlayOffer | undefined {
    const offers = product.offers
        .map(parseOffer)
        .filter((offer) => offer !== null)
    return offers.find((offer) => offer.trial) ?? offers.at(0)
}
