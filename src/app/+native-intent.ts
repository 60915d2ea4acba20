import { isIncomingFileUrl } from '../platform/incoming-url';

/** Keeps expo-router from treating a file URL as a route. `IncomingFiles` delivers the file. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!isIncomingFileUrl(path)) return path;
  return initial ? '/' : null;
}
