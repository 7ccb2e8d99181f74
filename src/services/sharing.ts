export interface SharedFile {
    /** A URI from `FileService`, of a file that is named `fileName`. */
    uri: string
    fileName: string
    mimeType: 'application/pdf' | 'application/zip' | 'text/csv'
}

/** The system dialogs through which a file leaves or enters the app. */
export interface SharingService {
    /** Opens the share sheet. Neither platform reports whether the user shared or cancelled. */
    shareFile(file: SharedFile): Promise<void>
    /** Copies `file` to a directory that the user picks, without overwriting a file there. */
    saveFile(file: SharedFile): Promise<'saved' | 'cancelled'>
    /** Resolves to the URI of a temporary copy of the picked file, or to null on cancellation. */
    pickZipFile(): Promise<string | null>
}
