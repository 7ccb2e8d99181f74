export const settings = {
    sections: {
        scanning: 'Scanning',
        general: 'General',
        data: 'Your data',
        about: 'About',
    },
    sound: 'Sound',
    haptics: 'Haptics',
    sensitivity: { title: 'Sensitivity', low: 'Low', med: 'Med', high: 'High' },
    calibration: {
        title: 'Recalibrate',
        calibrated: 'Calibrated {{time}}',
        missing: 'Not calibrated yet',
    },
    sensorPosition: {
        title: 'Sensor position',
        saved: 'Set for Pinpoint',
        missing: 'Not set yet',
    },
    units: 'Units',
    language: {
        title: 'Language',
        auto: 'Automatic',
        en: 'English',
        de: 'Deutsch',
    },
    backup: 'Back up and restore',
    privacy: 'Privacy',
    terms: 'Terms',
    licenses: 'Open-source licences',
    deleteAll: {
        action: 'Delete all data',
        title: 'Delete all data?',
        description:
            'Every room, point and photo, your calibration and your settings will be removed from this phone. This cannot be undone. Your subscription stays.',
        confirm: 'Delete everything',
    },
}
