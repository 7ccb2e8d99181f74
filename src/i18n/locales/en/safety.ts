export const safety = {
    title: 'Safety notice',
    heading: 'Before you scan',
    introduction:
        'Wallgauss reads changes in the magnetic field. It does not see through walls.',
    metal: {
        title: 'Reacts to iron and steel',
        description: 'Screws, nails, steel studs and rebar.',
    },
    pipes: {
        title: 'Can miss pipes and wires',
        description:
            'Copper, aluminium, plastic and unpowered wires may not show.',
    },
    wires: {
        title: 'Powered lines are an estimate',
        description: 'No signal never means no wire.',
    },
    certification: {
        title: 'Not a certified tester',
        description:
            'Nor a stud finder, safety device or inspection instrument. Check with a certified tool before drilling, cutting or electrical work.',
    },
    acknowledge: 'I understand',
}
