import type { ExternalFile, IncomingFiles } from './external-files';

export interface IncomingFileQueue extends IncomingFiles {
  /** Hands `file` to the listeners, or keeps it for the first one that subscribes. */
  deliverFile(file: ExternalFile): void;
}

export function createIncomingFileQueue(): IncomingFileQueue {
  const listeners = new Set<(file: ExternalFile) => void>();
  const undeliveredFiles: ExternalFile[] = [];
  return {
    deliverFile(file) {
      if (listeners.size === 0) undeliveredFiles.push(file);
      for (const listener of listeners) listener(file);
    },
    subscribe(listener) {
      listeners.add(listener);
      for (const file of undeliveredFiles.splice(0)) listener(file);
      return () => void listeners.delete(listener);
    },
  };
}
