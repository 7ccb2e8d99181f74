export const camera = {
    addSpot: 'Drop a spot on the photo',
    spotCount_zero: 'No spots',
    spotCount_one: '{{count}} spot',
    spotCount_other: '{{count}} spots',
    reading: {
        live: 'Live reading {{strength}}',
        peak: 'Peak {{strength}} held',
        liveHint: 'Tap the wall to mark this reading.',
        peakHint: 'Tap the wall where you measured it.',
    },
    framingHint: 'Fit the whole wall in the frame, corner to corner.',
    retake: 'Retake',
    wall: 'Wall in the photo',
    save: 'Save spot to room',
    saved_one: 'Spot saved to {{roomName}}',
    saved_other: '{{count}} spots saved to {{roomName}}',
    noRooms: {
        title: 'No rooms yet',
        description: 'Outline the room first. Your spots are kept.',
    },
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
                'Camera spots needs the camera to show the wall that you mark. Allow it in your phone’s settings. Scanning works without it.',
        },
    },
    startFailed: {
        title: 'The camera did not start',
        description: 'Close other apps that use it, then try again.',
    },
    errors: {
        captureFailed: 'Could not take the photo. Tap the wall again.',
        sideways: 'Hold the phone upright, then tap the wall again.',
        noReading: 'There is no reading to mark yet.',
        noSpots: 'Tap the wall to drop a spot first.',
        noWall: 'Choose the wall that the photo shows.',
        saveFailed: 'Could not save. {{cause}}',
    },
}
