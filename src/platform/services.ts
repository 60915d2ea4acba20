import type { ComponentType } from 'react';
import type { SqliteClient } from '../db/sqlite-client';
import type { Embedder } from '../domain/embedding/embedder';
import type { VectorScorer } from '../domain/search/vector-scorer';
import type { CryptoProvider } from './crypto-provider';
import type { DocumentPicker, ExternalFile, IncomingFiles, ShareSheet } from './external-files';
import type { FileStore } from './file-store';
import type { PdfEngine } from './pdf-engine';

export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export type HapticIntent = 'boundary-edit' | 'step' | 'success';

export interface Haptics {
  playHaptic(intent: HapticIntent): void;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
}

export interface AppStateMonitor {
  isForeground(): boolean;
  /** Returns the function that removes `listener`. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}

/** The adapters that an entry point hands to the app. */
export interface Services {
  sqliteClient: SqliteClient;
  fileStore: FileStore;
  documentPicker: DocumentPicker;
  incomingFiles: IncomingFiles;
  shareSheet: ShareSheet;
  crypto: CryptoProvider;
  secretStore: SecretStore;
  clipboard: Clipboard;
  haptics: Haptics;
  keepAwake: KeepAwake;
  appState: AppStateMonitor;
  pdfEngine: PdfEngine;
  /** The hidden view that `pdfEngine` runs in. The root layout mounts it. */
  PdfEngineHost: ComponentType;
  embedder: Embedder;
  vectorScorer: VectorScorer;
  /** Opens the bundled EPUB that "Try a sample" imports. */
  openSampleDocument(): Promise<ExternalFile>;
}
