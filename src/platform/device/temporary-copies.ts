import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { createDirectory, resolveUri } from './local-files';

function getCopyDirectory(): Directory {
  return new Directory(Paths.cache, 'copies');
}

/** Returns the location for a copy, which `deleteOrphanedCopies` covers. */
export function prepareCopyFile(name: string): File {
  createDirectory(getCopyDirectory());
  return new File(resolveUri(getCopyDirectory(), name));
}

/** iOS copies an "Open in" file to Documents/Inbox, and a picked file to tmp/<bundle id>-Inbox. */
function listInboxDirectories(): Directory[] {
  const temporaryDirectory = new Directory(Paths.dirname(Paths.document), 'tmp');
  const pickerInboxes = temporaryDirectory
    .list()
    .filter((entry) => entry instanceof Directory)
    .filter((directory) => directory.name.endsWith('-Inbox'));
  return [new Directory(Paths.document, 'Inbox'), ...pickerInboxes];
}

/** Deletes the copies that a killed process did not release, except the file at `launchUrl`. */
export function deleteOrphanedCopies(launchUrl: string | null): void {
  // Names are compared, because iOS spells the same directory with and without "/private".
  const launchFileName = launchUrl?.startsWith('file://') ? Paths.basename(launchUrl) : null;
  try {
    const directories = [getCopyDirectory(), ...(Platform.OS === 'ios' ? listInboxDirectories() : [])];
    for (const entry of directories.flatMap((directory) => (directory.exists ? directory.list() : []))) {
      if (entry.name !== launchFileName) entry.delete();
    }
  } catch {
    // An orphaned copy must not keep the library from opening. The next startup tries again.
  }
}
