export const pinpoint = {
    title: 'Pinpoint',
    zero: 'Zero',
    zeroHint: 'Starts again from the field at this spot',
    level: 'Signal level',
    lastPeak: 'Last peak',
    peakCount: 'Peaks',
    phases: {
        zeroing: {
            title: 'Hold still',
            description:
                'Rest the phone flat on the wall for a moment while it zeroes itself.',
        },
        searching: {
            title: 'Searching',
            description:
                'Slide the phone steadily along the wall. It signals when you pass a peak.',
        },
        passed: {
            title: 'Passed a peak',
            description:
                'Move back slowly, to where the bar is full and the beeps are fastest.',
        },
        rising: {
            title: 'Stronger here',
            description:
                'Keep going slowly until the signal fades, then move back.',
        },
        center: {
            title: 'Centre',
            description:
                'Pencil the wall at the arrows. Then look above and below for the next screw.',
        },
    },
    centerWithoutArrows:
        'The signal is strongest under the sensor. Set its position to see where to pencil.',
    centerWhilePulsing:
        'A powered line may run here. Check with a certified tool first.',
    sensorPosition: {
        open: 'Set sensor position',
        title: 'Find your phone’s sensor',
        steps: {
            rest: 'Lay the phone on a wooden table',
            move: 'Move a screw just above the screen',
            drag: 'Drag the target to the strongest spot',
        },
        signal: 'Signal',
        skip: 'Skip',
        save: 'Save position',
        target: 'Sensor position',
        targetValue: '{{x}}% from the left, {{y}}% from the top',
        moves: {
            increment: 'Move up',
            decrement: 'Move down',
            moveLeft: 'Move left',
            moveRight: 'Move right',
        },
    },
}
