export const scan = {
    title: 'Scan',
    recalibrate: 'Recalibrate',
    mute: 'Mute',
    unmute: 'Unmute',
    mode: 'Scan mode',
    modes: { metal: 'Metal', wire: 'Wire' },
    bands: { low: 'Low', medium: 'Medium', strong: 'Strong' },
    strength: 'Signal strength',
    strengthValue: '{{strength}} of 100, {{band}}',
    noReading: 'No reading',
    poweredLine: 'possible powered line (estimate)',
    peak: 'Peak {{strength}}',
    live: 'Now {{strength}}',
    dismissPeak: 'Dismiss peak {{strength}}',
    field: 'Field',
    change: 'Change',
    pulsing: 'Pulsing',
    background: 'Background',
    graph: 'Signal over the last 10 seconds',
    graphStart: '10 s ago',
    graphEnd: 'now',
    cameraSpots: 'Camera spots',
    cameraSpotsShort: 'Camera',
    savePoint: 'Save point to room',
    savePointShort: 'Save point',
    premiumHint: 'Needs Premium',
    noMagnetometer: {
        title: 'This device has no magnetometer',
        viewRooms: 'View rooms',
        description:
            'Scanning needs the sensor that a compass uses. You can still view saved rooms on this device.',
    },
    notices: {
        notCalibrated: {
            title: 'Calibrate to start scanning',
            description:
                'It takes 5 seconds to measure the magnetic background.',
        },
        stale: {
            title: 'Recalibrate',
            description:
                'The calibration is over 30 minutes old, so readings may be off.',
        },
        drifted: {
            title: 'Recalibrate',
            description:
                'The magnetic background has changed, so readings may be off.',
        },
        stalled: {
            title: 'The sensor stopped responding',
            description:
                'Nothing is being measured. Move the phone or reopen the app.',
        },
        saturated: {
            title: 'The field is too strong to measure',
            description: 'Move away from magnets and take off a magnetic case.',
        },
        wireIdle: {
            title: 'Switch on a load, such as a kettle',
            description:
                'Try its cable first. A cable without current gives no signal.',
        },
        mayMissMains: {
            title: 'This phone may miss powered lines',
            description:
                'Switch on a load, such as a kettle, and try its cable first.',
        },
        audioFailed: {
            title: 'Sound is not working',
            description:
                'Watch the gauge: silence does not mean that nothing is there.',
        },
    },
}
