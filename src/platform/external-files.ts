import type { ByteSource } from '../domain/byte-source';

/** A file from outside the app's storage. Reads reject with `file-unreadable`. */
export interface ExternalFile extends ByteSource {
  readonly name: string;
  /** Deletes the temporary copy that the system made, never the original. */
  release(): Promise<void>;
}

export interface DocumentPicker {
  /** `filter` "documents" offers PDF and EPUB. Resolves to an empty array if the user cancels. */
  pickFiles(options: { filter: 'documents' | 'any'; allowsMultiple: boolean }): Promise<ExternalFile[]>;
}

/** Files that other apps send through "Open in". */
export interface IncomingFiles {
  /** Also delivers the file that launched the app. Returns the function that removes `listener`. */
  subscribe(listener: (file: ExternalFile) => void): () => void;
}

export interface ShareSheet {
  /** Shares the stored file at `path`. Resolves when the sheet closes, even if the user cancelled. */
  shareFile(path: string, mimeType: string): Promise<void>;
  /** Copies the stored file to a directory that the user picks. Resolves to false if the user cancels. */
  saveToDirectory(path: string, mimeType: string): Promise<boolean>;
}
