export const tips = {
    title: 'Scanning tips',
    magneticCase: {
        title: 'Take off a magnetic case',
        description:
            'Magnets in a case, wallet or mount drown out a screw. Remove them, then calibrate again.',
    },
    zigzag: {
        title: 'Sweep slowly in a zigzag',
        description:
            'Screws sit 25–40 cm (10–16 in) apart along a stud, so a straight line can pass between them. Keep the phone flat on the wall.',
    },
    load: {
        title: 'Switch on a load to find its cable',
        description:
            'A cable only has a field while current flows. Switch on a kettle or heater, and try its own cable first. No signal never means no wire.',
    },
    sounds: {
        title: 'What the sounds mean',
        beep: {
            title: 'Beeps',
            description: 'The faster and higher, the stronger the signal.',
        },
        warning: {
            title: 'Two high tones, alternating',
            description: 'A possible powered line while you scan for metal.',
        },
        fault: {
            title: 'Three low tones, falling',
            description: 'Nothing is being measured. Look at the screen.',
        },
    },
}
