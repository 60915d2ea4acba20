import type { Parser } from 'htmlparser2';
import type { ByteSource } from '../byte-source';
import type { Checkpoint } from '../checkpoint';
import { AppError } from '../errors/app-error';
import { MAX_MARKUP_BYTE_COUNT } from '../limits';
import type { ZipEntry } from '../zip/zip-format';
import { openZipArchive, type ZipArchive } from '../zip/zip-reader';
import { resolveHref } from './href';

export const CONTAINER_PATH = 'META-INF/container.xml';

export interface EpubArchive extends ZipArchive {
  /** `path` is relative to the root of the book, as is the `name` of every entry. */
  findEntry(path: string): ZipEntry | undefined;
  /** Counts `entries` against the markup limit, before any of them is inflated. */
  reserveMarkup(entries: readonly ZipEntry[]): void;
  /** Writes the entry's text to `parser` in parts, with a checkpoint after each, and ends it. */
  parseEntry(entry: ZipEntry, parser: Parser, onBytesParsed?: (byteCount: number) => void): Promise<void>;
}

/** Books made on macOS or Windows can spell a name differently in a link and in the archive. */
function foldPath(path: string): string {
  return resolveHref('', path).path.normalize('NFC').toLowerCase();
}

/** A book that was zipped together with its directory has that directory before every name. */
function rebaseEntries(entries: readonly ZipEntry[]): readonly ZipEntry[] {
  const containers = entries.filter((entry) => entry.name.endsWith(CONTAINER_PATH));
  if (containers.length !== 1 || containers[0].name === CONTAINER_PATH) return entries;
  const rootDirectory = containers[0].name.slice(0, -CONTAINER_PATH.length);
  return entries
    .filter((entry) => entry.name.startsWith(rootDirectory))
    .map((entry) => ({ ...entry, name: entry.name.slice(rootDirectory.length) }));
}

function createTextDecoder(entry: ZipEntry): (bytes?: Uint8Array) => string {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  return (bytes) => {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined });
    } catch (error) {
      throw new AppError('epub-encoding', `Entry "${entry.name}" is not valid UTF-8`, { cause: error });
    }
  };
}

export async function openEpubArchive(source: ByteSource, checkpoint: Checkpoint): Promise<EpubArchive> {
  const archive = await openZipArchive(source);
  const entries = rebaseEntries(archive.entries);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  const entriesByFoldedPath = new Map(entries.map((entry) => [foldPath(entry.name), entry]));
  let markupByteCount = 0;

  return {
    ...archive,
    entries,
    readEntry: (entry) => archive.readEntry(entry, checkpoint),
    findEntry: (path) => entriesByName.get(path) ?? entriesByFoldedPath.get(foldPath(path)),

    reserveMarkup(markupEntries) {
      for (const entry of markupEntries) {
        if (entry.isEncrypted) throw new AppError('epub-drm', `Entry "${entry.name}" has a ZIP password`);
        markupByteCount += entry.byteCount;
      }
      if (markupByteCount > MAX_MARKUP_BYTE_COUNT) {
        throw new AppError(
          'epub-too-large',
          `${markupByteCount} bytes of markup exceed ${MAX_MARKUP_BYTE_COUNT}`,
        );
      }
    },

    async parseEntry(entry, parser, onBytesParsed) {
      const decodeText = createTextDecoder(entry);
      await archive.streamEntry(entry, async (bytes) => {
        parser.write(decodeText(bytes));
        onBytesParsed?.(bytes.length);
        await checkpoint();
      });
      parser.end(decodeText());
    },
  };
}
