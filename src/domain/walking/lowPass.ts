/** Returns a first-order low-pass filter for values at increasing, possibly uneven timestamps. */
export function createLowPassFilter(
    timeConstantMs: number,
): (value: number, timestampMs: number) => number {
    let weightedSum = 0
    let totalWeight = 0
    let previousMs = -Infinity

    // Dividing by the total weight keeps the first value from dominating the early output.
    return (value, timestampMs) => {
        const decay = Math.exp(
            -Math.abs(timestampMs - previousMs) / timeConstantMs,
        )
        previousMs = timestampMs
        weightedSum = weightedSum * decay + value
        totalWeight = totalWeight * decay + 1
        return weightedSum / totalWeight
    }
}
