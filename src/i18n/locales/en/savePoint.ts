export const savePoint = {
    title: 'Where is it?',
    editTitle: 'Edit point {{pointNumber}}',
    picker: {
        title: 'Choose a room',
        open: 'Room: {{roomName}}',
    },
    noRoomsDescription:
        'Outline the room first. Your reading is kept, and you come back here.',
    noReading: 'No reading to save',
    pointNotFound: { title: 'Point not found', action: 'Show the room' },
    chooseWall: 'Choose a wall',
    surfaceLabel:
        'Position of the reading with strength {{strength}}: {{surface}}',
    hints: {
        empty: 'Tap the map, or type what you measured.',
        approximate: '≈ Approximate until you type the distance.',
        typed: 'Positioned by your measurement.',
    },
    fields: {
        offset: 'From left corner',
        fromWest: 'From the west',
        fromNorth: 'From the north',
        height: 'Height',
        note: 'Note (optional)',
    },
    errors: {
        outsideRoom: 'Point outside room',
        noPosition: 'Tap the map or choose a wall first',
        noteTooLong: 'Use at most {{maxLength}} characters',
        saveFailed: 'Could not save the point. {{cause}}',
    },
    save: 'Save point',
    saved: 'Point {{pointNumber}} saved to {{roomName}}',
    showMap: 'Show map',
    updated: 'Point {{pointNumber}} updated',
}
