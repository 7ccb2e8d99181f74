export const calibration = {
    title: 'Calibration',
    start: 'Start calibration',
    startScanning: 'Start scanning',
    progress: 'Calibration progress',
    seconds: '{{seconds}} s',
    interference: 'Interference',
    interferenceLevels: { low: 'Low', medium: 'Medium', strong: 'High' },
    previousKept: 'Your previous calibration is still in use.',
    ready: {
        title: 'Step away from metal',
        description:
            'Take off a magnetic case. Then move the phone slowly in a figure-eight for 5 seconds.',
    },
    running: {
        title: 'Draw a slow figure-eight',
        description:
            'Hold the phone away from metal, such as radiators, tools, keys and your watch.',
    },
    done: {
        title: 'Calibrated',
        description:
            'The magnetic background is measured. Scan shows how much the field differs from it.',
    },
    errors: {
        interference: {
            title: 'Too much interference, move away from metal',
            description:
                'Take off a magnetic case and stand in the middle of the room. If it fails again, hold the phone still.',
        },
        tooFewSamples: {
            title: 'No readings from the sensor',
            description:
                'Wave the phone in a figure-eight for a few seconds to wake its compass, then try again.',
        },
        permissionDenied: {
            title: 'Motion access is off',
            description:
                'Wallgauss needs it to read the magnetic field sensor. The readings stay on this phone.',
        },
        aborted: {
            title: 'Calibration was interrupted',
            description: 'Keep Wallgauss open for the whole 5 seconds.',
        },
    },
}
