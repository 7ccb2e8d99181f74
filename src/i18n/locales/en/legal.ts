export const legal = {
    linkFailed: 'Could not open the link. Try again.',
    privacy: {
        headline: 'Your walls stay on your phone',
        summary:
            'Wallgauss has no account, no ads, no analytics and no server. It collects nothing about you.',
        storage: {
            title: 'What is stored',
            body: 'Your rooms, points, photos, calibration, settings and subscription status are kept in the app, on this device only.',
        },
        sensors: {
            title: 'Sensors and camera',
            body: 'Magnetic readings, steps and camera pictures are processed on the phone. Only what you save is kept. The microphone and your location are never used.',
        },
        sharing: {
            title: 'What leaves the phone',
            body: 'Only a report, table or backup file that you share or save yourself. Purchases and subscription checks go through your app store, under its privacy policy. Wallgauss never sees your name or payment details.',
        },
        deletion: {
            title: 'Deleting your data',
            body: '“Delete all data” in Settings removes everything except your subscription status. Uninstalling removes that too. Files that you have exported stay where you put them.',
        },
        backup: {
            title: 'No cloud backup',
            body: 'Your data is left out of the phone’s cloud backup and its transfer to a new phone. To keep your rooms if you lose or change your phone, save a backup file.',
        },
    },
    terms: {
        headline: 'An estimate, never a guarantee',
        summary: 'By using Wallgauss you agree to these terms.',
        purpose: {
            title: 'What Wallgauss does',
            body: 'It shows changes in the magnetic field. It is not a certified tester, stud finder, safety device or inspection instrument. It can miss copper, aluminium, plastic pipes and wires, powered or not.',
        },
        responsibility: {
            title: 'Before you drill',
            body: 'A low reading does not mean that nothing is there. Check with a certified tool before drilling, cutting or electrical work. You are responsible for the work that you do.',
        },
        subscription: {
            title: 'Premium subscription',
            body: 'Your app store charges the price shown when you confirm, and again every week, month or year. A free trial becomes a paid subscription when it ends.',
        },
        cancellation: {
            title: 'Cancelling and refunds',
            body: 'Cancel in your store account at least 24 hours before the trial or period ends. Uninstalling does not cancel. Your app store handles refunds. Afterwards you can still view, back up and delete your rooms.',
        },
        liability: {
            title: 'Licence and liability',
            body: 'You may use Wallgauss on your devices under your app store’s standard licence terms. As far as the law allows, we are not liable for damage caused by relying on a reading. Your statutory rights are not affected.',
        },
    },
    licenses: {
        summary:
            'Wallgauss is built with these open-source packages. Each links to its source, with the copyright notice and licence text.',
    },
}
