export const walking = {
    instructions: {
        start: {
            title: 'Start in a corner',
            description:
                'Hold the phone in front of you, pointing the way you walk.',
        },
        mark: {
            title: 'Follow each wall',
            description: 'Take even steps. Stop at every corner and mark it.',
        },
        finish: {
            title: 'Finish where you began',
            description:
                'The lengths are approximate. You can correct them afterwards.',
        },
    },
    stepLength: 'Step length',
    stepLengthHint: 'Measure ten of your steps and divide by ten.',
    start: 'Start walking',
    outline: 'Outline so far. Corners marked: {{cornerCount}}',
    figures: { steps: 'Steps', wall: 'This wall' },
    hints: {
        walk: 'Walk to the next corner and mark it.',
        finish: 'Back at the first corner? Tap Finish.',
        limit: 'A room can have {{maxCornerCount}} corners. Walk the last wall and tap Finish.',
    },
    squareCorners: 'Square corners',
    markCorner: 'Mark corner',
    restart: 'Start over',
    finish: 'Finish',
    stalled:
        'No readings from the sensors. Steps are not being counted. Wait a moment, or type the lengths instead.',
    unavailable: {
        title: 'This device has no motion sensors',
        description:
            'Walking a room needs a compass and a motion sensor. Choose “Type lengths” above instead.',
    },
}
