/** Returns NaN if `values` is empty. */
export function computeMean(values: readonly number[]): number {
    return values.reduce((sum, value) => sum + value, 0) / values.length
}

/** Returns the population variance, or NaN if `values` is empty. */
export function computeVariance(values: readonly number[]): number {
    const mean = computeMean(values)
    return computeMean(values.map((value) => (value - mean) * (value - mean)))
}
