import type { TFunction } from 'i18next'
import type { TrialPeriod } from '../../services/billing'

export function formatTrialPeriod(
    { unit, count }: TrialPeriod,
    t: TFunction,
): string {
    return t(`premium.duration.${unit}`, { count })
}
