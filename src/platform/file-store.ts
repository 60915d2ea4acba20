import type { ByteSource } from '../domain/byte-source';

export interface StoredFile extends ByteSource {
  /** The range as base64, encoded natively where the platform can. */
  readRangeBase64(offset: number, length: number): Promise<string>;
}

export interface FileWriter {
  /** Rejects with `not-enough-space` when the device is full. The caller may reuse `bytes` afterwards. */
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** The app's private files. Paths are relative and separated by "/"; parent directories are created. */
export interface FileStore {
  /** Resolves to null if no file exists at `path`. */
  openFile(path: string): Promise<StoredFile | null>;
  /** Truncates an existing file. Use cases write through `writeTemporaryFile`, which makes this atomic. */
  createWriter(path: string): Promise<FileWriter>;
  /** Replaces an existing file at `targetPath`. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Returns every stored file, at any depth. */
  listFiles(): Promise<{ path: string; byteCount: number }[]>;
  getFreeByteCount(): Promise<number>;
  /** Returns a URI that an Image can display. */
  getImageUri(path: string): Promise<string>;
}
