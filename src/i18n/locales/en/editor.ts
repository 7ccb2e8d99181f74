export const editor = {
    editTitle: 'Edit room',
    name: 'Name',
    notes: 'Notes (optional)',
    ceilingHeight: 'Ceiling height (optional)',
    method: {
        label: 'How to outline the room',
        type: 'Type lengths',
        walk: 'Walk the room',
    },
    preview: 'Outline of the room',
    presets: {
        rectangle: 'Rectangle',
        lShape: 'L-shape',
        hint: 'Replaces the walls with this shape',
    },
    firstWall: '{{side}} first',
    firstWallHint: 'Turns the room a quarter turn clockwise',
    corner: 'Corner',
    cornerAfter: 'Corner after {{wallName}}',
    angleHint:
        'An ordinary corner is 90°. One that juts into the room is 270°. The last corner is worked out for you.',
    addWall: 'Add wall',
    insertWall: 'Insert a wall after {{wallName}}',
    deleteWall: 'Delete {{wallName}}',
    wallDeleted: 'Wall deleted',
    wallsReplaced: 'Walls replaced',
    approximate:
        'Lengths from steps are approximate. Check them with a tape measure.',
    markMeasured: 'I have measured every wall',
    saveBlocked: 'Not saved. Correct the walls first.',
    saveFailed: 'Could not save the room',
    stopWalk: {
        title: 'Stop walking?',
        description: 'The corners that you have marked will be lost.',
        confirm: 'Stop',
        cancel: 'Keep walking',
    },
    nameErrors: {
        empty: 'Enter a name',
        tooLong: 'Use at most {{maxNameLength}} characters',
    },
    angleErrors: {
        empty: 'Enter an angle',
        malformed: 'Enter a number',
        outOfRange: 'Enter 1° to 359°',
    },
    limits: {
        notes: 'Use at most {{maxNotesLength}} characters',
        wallLength: 'Walls must be {{minWallLength}} to {{maxWallLength}}',
        ceilingHeight: 'Enter {{minCeilingHeight}} to {{maxCeilingHeight}}',
    },
    status: {
        incomplete: {
            title: 'Measure each wall',
            description: 'Face any wall, then go clockwise, to your right.',
            remaining: 'Next: {{wallLabels}}',
        },
        closed: {
            title: 'Walls meet',
            description: '{{area}}\n{{cornerCount}} corners',
        },
        open: {
            title: 'Walls do not meet',
            description: 'Saving adds the dashed wall of {{closingLength}}.',
        },
        wallsCross: {
            title: 'Walls cross, adjust corners',
            description: 'Check {{wallLabels}}.',
        },
        anticlockwise: {
            title: 'Corners turn outwards',
            description: 'Measure angles inside the room. Most are 90°.',
        },
        wallLength: {
            title: 'Gap is too wide',
            description: 'The closing wall can be at most {{maxWallLength}}.',
        },
        tooFewCorners: {
            title: 'Add a wall',
            description: 'At least {{minCornerCount}} corners are needed.',
        },
        tooManyCorners: {
            title: 'Too many corners',
            description: 'A room can have at most {{maxCornerCount}} corners.',
        },
    },
    conflicts: {
        title_one: '1 point no longer fits',
        title_other: '{{count}} points no longer fit',
        wallRemoved_one:
            'Point {{pointNumbers}} is on a wall that you removed.',
        wallRemoved_other:
            'Points {{pointNumbers}} are on walls that you removed.',
        wallTurned_one:
            'Point {{pointNumbers}} is on a wall that is now on another side.',
        wallTurned_other:
            'Points {{pointNumbers}} are on walls that are now on another side.',
        wallTooShort_one: 'Point {{pointNumbers}} is past the end of its wall.',
        wallTooShort_other:
            'Points {{pointNumbers}} are past the end of their wall.',
        outsideRoom_one: 'Point {{pointNumbers}} is outside the room.',
        outsideRoom_other: 'Points {{pointNumbers}} are outside the room.',
        outlineReplaced_one:
            'Point {{pointNumbers}} is on the floor of the old outline.',
        outlineReplaced_other:
            'Points {{pointNumbers}} are on the floor of the old outline.',
        aboveCeiling_one: 'Point {{pointNumbers}} is above the ceiling.',
        aboveCeiling_other: 'Points {{pointNumbers}} are above the ceiling.',
        pulsing_one: 'Point {{pointNumbers}} marks a possible powered line.',
        pulsing_other: 'Points {{pointNumbers}} mark possible powered lines.',
        explanation:
            'A moved point is only the nearest fit. Scan there again before drilling.',
        move_one: 'Move point and save',
        move_other: 'Move points and save',
        delete_one: 'Delete point and save',
        delete_other: 'Delete points and save',
    },
}
