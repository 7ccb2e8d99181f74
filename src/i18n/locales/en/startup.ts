export const startup = {
    storageError: {
        title: 'Could not open your data',
        description:
            'Nothing has been erased. Make sure that the phone has storage space left and that Wallgauss is up to date, then try again.',
    },
    unexpectedError: {
        title: 'Something went wrong',
        description:
            'Wallgauss ran into an unexpected problem. Your saved rooms are not affected.',
    },
    unknownLink: {
        title: 'This link leads nowhere',
        description:
            'It may be mistyped, or meant for another version of Wallgauss.',
    },
    writeFailed:
        'Could not save your settings. Check the phone’s storage space.',
}
