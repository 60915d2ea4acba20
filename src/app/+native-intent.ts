// "Open in" arrives as content:// on Android and as file:// on iOS.
const FILE_URL_PATTERN = /^(content|file):\/\//;

/** Keeps expo-router from treating a file URL as a route. `IncomingFiles` delivers the file. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!FILE_URL_PATTERN.test(path)) return path;
  return initial ? '/' : null;
}
