export const report = {
    preview: {
        title: 'Report',
        creating: 'Creating the report…',
        saved: 'Report saved',
        saveFailed: 'Could not save the report. Try another folder.',
        shareFailed: 'Could not share the report. Try again.',
        failedTitle: 'Could not create report',
        failedDescription:
            'Your room and its points are unchanged. If it fails again, check that your phone has storage space left.',
        unavailableTitle: 'Your report is ready',
        unavailableDescription:
            'This phone cannot show the pages here. Share or save the report to open it in another app.',
        pagesLabel:
            'Pictures of the report’s pages. Share or save the report to have its text read aloud in another app.',
    },
    documentTitle: 'Wall scan report',
    pageNumber: 'Page {{pageNumber}} of {{pageCount}}',
    disclaimer:
        'Estimate only. Not a certified tester, stud finder, safety device or inspection instrument.\nCheck with certified tools before drilling, cutting or electrical work.',
    poweredLine: 'Possible powered line (estimate)',
    cameraPosition:
        'Distance derived from a photo. It is wrong unless the photo spans the whole wall.',
    mergedPoints: 'More points here',
    walkedRoom: 'Wall lengths were counted in steps and are approximate.',
    unlabelledWalls: 'Not labelled in the plan – {{walls}}',
    notes: 'Notes',
    points: 'Points',
    noPoints: 'No points have been saved in this room.',
    pointsCaption:
        'Left corner as seen from inside the room · height above the floor · ≈ approximate',
    columns: {
        number: 'No.',
        wall: 'Wall',
        offset: 'From left corner',
        height: 'Height',
        strength: 'Strength',
        change: 'Change',
        mode: 'Mode',
        time: 'Time',
    },
    wallCaption: '{{size}}, seen from inside · unit: {{unit}}',
    photos: 'Photos',
    missingPhoto: 'Photo unavailable',
    methodTitle: 'Method and limits',
    unmarkedAreas:
        'An unmarked area is not known to be free of metal, pipes or cables.',
    method: 'The points were found with a phone’s magnetometer, which reads changes in the magnetic field (in µT). Iron and steel change it, and a cable may make it pulse while current flows. Copper, aluminium, plastic pipes and unpowered wires may not be detected, and only the places that the phone passed were measured, so an unmarked area is not known to be free. Strength runs from 0 to 100 and gives neither depth nor size. Studs and cable routes are inferred from the points. Positions without ≈ were typed in by the person who scanned.',
    csv: {
        failed: 'Could not export the points. Try again.',
        position: 'Position',
        positions: {
            typed: 'Measured',
            tapped: 'Approximate',
            camera: 'Derived from a photo',
        },
        planX: 'Plan, from west',
        planY: 'Plan, from north',
        band: 'Signal',
        yes: 'Yes',
        note: 'Note',
    },
}
