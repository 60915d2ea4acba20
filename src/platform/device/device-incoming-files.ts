import { Linking, Platform } from 'react-native';
import type { IncomingFiles } from '../external-files';
import { createIncomingFileQueue } from '../incoming-file-queue';
import { openExternalUri } from './device-external-file';

/** Any app can send a URL, and `release` deletes a file:// one, so only the Inbox of iOS is accepted. */
function isAcceptedUrl(url: string): boolean {
  return Platform.OS === 'ios'
    ? /^file:\/\/.*\/Documents\/Inbox\/[^/]+$/.test(url)
    : url.startsWith('content://');
}

export function createDeviceIncomingFiles(launchUrl: string | null): IncomingFiles {
  const queue = createIncomingFileQueue();
  // iOS reports the launch URL as an event too.
  const unreleasedUrls = new Set<string>();

  async function receiveUrl(url: string): Promise<void> {
    if (!isAcceptedUrl(url) || unreleasedUrls.has(url)) return;
    unreleasedUrls.add(url);
    const file = await openExternalUri(url);
    queue.deliverFile({
      ...file,
      release() {
        unreleasedUrls.delete(url);
        return file.release();
      },
    });
  }

  if (launchUrl) void receiveUrl(launchUrl);
  Linking.addEventListener('url', ({ url }) => void receiveUrl(url));
  return queue;
}
