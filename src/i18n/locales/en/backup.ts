export const backup = {
    title: 'Back up and restore',
    localNote: {
        title: 'Only on this phone',
        description:
            'Your phone’s cloud backup leaves your rooms out. To move them to a new phone, use a backup file.',
    },
    privacyNote: {
        title: 'Keep the file private',
        description:
            'It is not encrypted. Anyone who has it can see your notes and photos.',
    },
    totals: { rooms: 'Rooms', points: 'Points', photos: 'Photos' },
    create: {
        title: 'Back up',
        description: 'One zip file with all your rooms, points and photos.',
        empty: 'There is nothing to back up until you have a room.',
        saveHint: 'Saves a backup to a folder that you choose',
        shareHint: 'Sends a backup to another app',
        saved: 'Backup saved',
        cancelled: 'Cancelled. No backup was made.',
    },
    restore: {
        title: 'Restore',
        description:
            'First you see what will be added. Nothing on this phone is deleted.',
        choose: 'Choose backup file',
        sizeLimit: 'Zip files of up to {{gigabytes, number}} GB',
        restored_one: '{{count}} room restored',
        restored_other: '{{count}} rooms restored',
        viewRooms: 'View',
    },
    progress: {
        creating: 'Creating backup',
        checking: 'Checking backup',
        restoring: 'Restoring rooms',
        percent: '{{percent}}%',
        hint: 'Keep Wallgauss open.',
    },
    plan: {
        title: 'Restore this backup?',
        emptyTitle: 'Nothing to restore',
        date: 'Backup from {{date}}',
        confirm: 'Restore',
        add_one: '{{count}} room will be added',
        add_other: '{{count}} rooms will be added',
        update_one: '{{count}} room will be updated',
        update_other: '{{count}} rooms will be updated',
        keepBoth_one: '{{count}} room differs: you keep both versions',
        keepBoth_other: '{{count}} rooms differ: you keep both versions',
        copyHint: 'The older version gets its date after its name.',
        skipOlder_one: '{{count}} room is skipped: newer on this phone',
        skipOlder_other: '{{count}} rooms are skipped: newer on this phone',
        skipUnchanged_one: '{{count}} room is skipped: already here',
        skipUnchanged_other: '{{count}} rooms are skipped: already here',
    },
    errors: {
        create: 'Could not back up',
        restore: 'Could not restore',
        unchanged: 'Your rooms have not been changed.',
        export: 'The backup could not be saved or shared there. Try another folder or app.',
        pick: 'The file could not be opened. If it is in a cloud drive, download it first. Check that the phone’s storage is not full.',
    },
}
