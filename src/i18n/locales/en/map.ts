export const map = {
    view: 'View',
    views: { plan: 'Plan', walls: 'Walls', points: 'Points' },
    scanRoom: 'Scan this room',
    exportPdf: 'Export PDF',
    menu: {
        open: 'More options',
        editRoom: 'Edit room',
        exportCsv: 'Export CSV',
        deleteRoom: 'Delete room',
    },
    readOnly:
        'You can still view and delete this room. New points, edits and exports need Premium.',
    notFound: {
        title: 'Room not found',
        description: 'It may have been deleted.',
    },
    northLetter: 'N',
    plan: {
        label: 'Plan of {{roomName}}, north at the top. {{walls}}. {{pointCount}}.',
        zoomIn: 'Zoom in',
        zoomOut: 'Show the whole room',
    },
    summary: {
        area: 'Area',
        ceiling: 'Ceiling',
        approximate: 'Wall lengths are estimated from your steps.',
    },
    noPoints: {
        title: 'No points yet',
        description: 'Scan a wall, then tap “Save point to room”.',
    },
    walls: {
        choose: 'Wall',
        caption: '{{wallName}}, {{size}}, seen from inside',
        label: '{{wallName}}, seen from inside. {{pointCount}}.',
        unknownHeight: 'Height not entered',
        emptyTitle: 'No points on this wall',
        emptyDescription:
            'Steel, pipes and cables can be anywhere that is not marked.',
    },
    point: {
        name: 'Point {{pointNumber}}',
        wallPosition: '{{offset}} from the left corner',
        floorPosition: '{{west}} from the west, {{north}} from the north',
        heightValue: '{{height}} high',
        strength: 'Strength',
        mode: 'Mode',
        height: 'Height',
        savedAt: 'Saved {{time}} · {{field}}',
        overlapping: 'Points at this spot',
        edit: 'Edit point',
        editHint: 'Moves the point or changes its height and note',
        deleteConfirm: 'Delete point',
        deleteTitle: 'Delete point {{pointNumber}}?',
        deleteDescription:
            'This cannot be undone. The other points keep their numbers.',
        deleted: 'Point {{pointNumber}} deleted',
    },
    photo: {
        label: 'Photo with the marked spot',
        enlarge: 'Enlarge photo',
        missing: 'Photo not found',
    },
}
