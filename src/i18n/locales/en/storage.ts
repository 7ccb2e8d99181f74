export const storage = {
    roomNotFound: 'This room no longer exists.',
    pointNotFound: 'This point no longer exists.',
    roomLimit:
        'Wallgauss holds up to {{maxRoomCount, number}} rooms. Delete rooms that you no longer need, then try again.',
    pointLimit:
        'A room holds up to {{maxPointCount, number}} points. Delete a point or choose another room.',
    snapshotLimit:
        'Wallgauss holds up to {{maxSnapshotCount, number}} photos. Delete camera spots that you no longer need, then try again.',
    snapshotTooLarge:
        'The photo is larger than {{maxSnapshotMegabytes, number}} MB. Take it again.',
    invalidData: 'One of the values cannot be stored. Check what you entered.',
    newerDatabase:
        'Your rooms were saved by a newer version of Wallgauss. Update the app to open them.',
    foreignBackup:
        'This file is not a Wallgauss backup. Look for a zip file whose name starts with “Wallgauss-backup”.',
    truncatedBackup:
        'This file is incomplete: its end is missing. Download or copy it again.',
    corruptBackup:
        'This backup is damaged or has been edited. Try another copy of it.',
    newerBackup:
        'This backup was made by a newer version of Wallgauss. Update the app, then try again.',
    backupTooLarge:
        'This file is too large. A Wallgauss backup holds at most {{maxBackupGigabytes, number}} GB, packed or unpacked.',
    cancelled: 'Cancelled. Nothing was changed.',
    ioFailure:
        'The phone’s storage could not be read or written. Check that it is not full, then try again.',
}
