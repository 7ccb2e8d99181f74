export const camera = {
    addSpot: 'Drop a spot on the photo',
    spotCount_zero: 'No spots',
    spotCount_one: '{{count}} spot',
    spotCount_other: '{{count}} spots',
    reading: {
        live: 'Reading <band>{{strength}}</band>',
        peak: 'Peak <band>{{strength}}</band> held',
        previewHint: 'Take a photo, then scan the wall.',
        liveHint: 'Tap where the phone touches the wall.',
        peakHint: 'Tap the wall where you measured it.',
    },
    hints: {
        framing:
            'Step back and fit the whole wall in the frame, corner to corner, if you can.',
        capturing: 'Hold still…',
        distances:
            'Distances assume that the photo spans the whole wall. If it does not, correct them on the map.',
    },
    takePhoto: 'Take photo',
    retake: {
        action: 'Retake',
        title: 'Discard this photo?',
        description_one: 'Its spot has not been saved.',
        description_other: 'Its {{count}} spots have not been saved.',
    },
    wall: 'Wall in the photo',
    save: 'Save spot to room',
    saved_one: 'Spot saved to {{roomName}}',
    saved_other: '{{count}} spots saved to {{roomName}}',
    noRoomsDescription: 'Outline the room first. Your spots are kept.',
    permission: {
        undetermined: {
            title: 'Mark finds on a photo',
            description:
                'Wallgauss needs the camera to show the wall. Photos stay on this phone.',
            action: 'Continue',
        },
        denied: {
            title: 'Camera access is off',
            description:
                'Wallgauss needs the camera to show the wall that you mark. Allow it in your phone’s settings. Scanning works without it.',
            action: 'Ask again',
        },
    },
    startFailed: {
        title: 'The camera did not start',
        description: 'Close other apps that use it, then try again.',
    },
    errors: {
        captureFailed: 'Could not take the photo. Try again.',
        sideways: 'Hold the phone upright, then try again.',
        noReading: 'There is no reading to mark yet.',
        noSpots: 'Tap the wall to drop a spot first.',
        noWall: 'Choose the wall that the photo shows.',
        saveFailed: 'Could not save. {{cause}}',
    },
}
