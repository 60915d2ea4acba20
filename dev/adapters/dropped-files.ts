import type { IncomingFiles } from '../../src/platform/external-files';
import { createIncomingFileQueue } from '../../src/platform/incoming-file-queue';
import { openExternalBlob } from './blob-files';

/** Dropping a file on the page stands in for "Open in". */
export function createDroppedFiles(): IncomingFiles {
  const queue = createIncomingFileQueue();
  window.addEventListener('dragover', (event) => event.preventDefault());
  window.addEventListener('drop', (event) => {
    event.preventDefault();
    for (const file of event.dataTransfer?.files ?? []) queue.deliverFile(openExternalBlob(file.name, file));
  });
  return queue;
}
