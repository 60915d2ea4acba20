import { File } from 'expo-file-system';
import { randomUUID } from 'react-native-quick-crypto';
import type { ByteSource } from '../../domain/byte-source';
import { AppError, hasErrorCode } from '../../domain/errors/app-error';
import type { ExternalFile } from '../external-files';
import { getContentUriModule, type ContentDetails } from './content-uri-module';
import { translateWriteError } from './device-file-store';
import { deleteIfPresent, openLocalFile } from './local-files';
import { prepareCopyFile } from './temporary-copies';

const UNKNOWN_FILE_NAME = 'Document';

function toReadError(error: unknown): AppError {
  if (hasErrorCode(error, 'not-enough-space')) return error;
  return new AppError('file-unreadable', 'Cannot read the external file', { cause: error });
}

function createExternalFile(name: string, source: ByteSource, release: () => Promise<void>): ExternalFile {
  return {
    name,
    byteCount: source.byteCount,
    readRange: (offset, length) =>
      source.readRange(offset, length).catch((error: unknown) => Promise.reject(toReadError(error))),
    release,
  };
}

/** Reports `error` on the first read, so that the other files of a selection still import. */
function createUnreadableFile(name: string, error: unknown): ExternalFile {
  // A byteCount of 0 would be reported as an empty file.
  return createExternalFile(name, { byteCount: 1, readRange: () => Promise.reject(error) }, async () => {});
}

/** A content:// stream cannot seek, so it is copied: on the first read, after the caller has checked its size. */
async function openContentUri(uri: string, name: string, reportedByteCount: number): Promise<ExternalFile> {
  const copy = prepareCopyFile(randomUUID());
  let pendingCopy: Promise<ByteSource> | null = null;

  async function copyContent(): Promise<ByteSource> {
    try {
      await getContentUriModule().copyToFile(uri, copy.uri);
      if (reportedByteCount > 0 && copy.size !== reportedByteCount) {
        throw new Error(`Copied ${copy.size} bytes, but the provider reported ${reportedByteCount}`);
      }
      return openLocalFile(copy);
    } catch (error) {
      const writeError = translateWriteError(error, 0);
      deleteIfPresent(copy);
      throw writeError;
    }
  }

  const getCopy = (): Promise<ByteSource> => (pendingCopy ??= copyContent());
  const source: ByteSource = {
    byteCount: reportedByteCount > 0 ? reportedByteCount : (await getCopy()).byteCount,
    readRange: async (offset, length) => (await getCopy()).readRange(offset, length),
  };
  return createExternalFile(name, source, async () => {
    await Promise.allSettled([pendingCopy]);
    deleteIfPresent(copy);
  });
}

/** Opens a file that ships with the app. `release` leaves it in place. */
export function openBundledFile(name: string, file: File): ExternalFile {
  return createExternalFile(name, openLocalFile(file), async () => {});
}

/**
 * Opens a URI from the picker or from "Open in": content:// on Android, and on iOS a file:// copy that the
 * system made for the app, which `release` deletes.
 */
export async function openExternalUri(uri: string): Promise<ExternalFile> {
  let details: ContentDetails = {};
  try {
    if (uri.startsWith('content://')) {
      details = await getContentUriModule().getDetails(uri);
      return await openContentUri(uri, details.name ?? UNKNOWN_FILE_NAME, details.size ?? 0);
    }
    const file = new File(uri);
    details = { name: file.name };
    if (!file.exists) throw new Error('The copy that the system made does not exist');
    return createExternalFile(file.name, openLocalFile(file), async () => deleteIfPresent(file));
  } catch (error) {
    return createUnreadableFile(details.name ?? UNKNOWN_FILE_NAME, error);
  }
}
