export const rooms = {
    newRoom: 'New room',
    showAll: 'Show all rooms',
    summary: '{{points}} · Updated {{date}}',
    pointCount_zero: 'No points',
    pointCount_one: '{{count}} point',
    pointCount_other: '{{count}} points',
    empty: {
        title: 'No rooms yet',
        description:
            'Outline a room once, then keep every spot you find on its map.',
    },
    loadFailed: {
        title: 'Could not load your rooms',
        description: 'Nothing has been erased.',
    },
    search: {
        label: 'Search rooms',
        close: 'Close search',
        erase: 'Erase search text',
        emptyTitle: 'No room found',
        emptyDescription: 'No name or note contains “{{query}}”.',
    },
    readOnly: 'Without Premium you can still view and delete your rooms.',
    rename: { action: 'Rename', title: 'Rename room' },
    delete: {
        title: 'Delete “{{name}}”?',
        description:
            'Its outline, points and photos will be removed. This cannot be undone.',
        done: '“{{name}}” deleted',
    },
}
