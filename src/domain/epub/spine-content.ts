import { Parser } from 'htmlparser2';
import type { ZipEntry } from '../zip/zip-format';
import { BlockBuilder, type BlockPosition, type TextBlock } from './block-builder';
import { ContentHandler } from './content-handler';
import type { EpubArchive } from './epub-archive';
import type { Navigation, NavigationEntry } from './navigation';
import { XHTML_OPTIONS } from './xml-tree';

export interface SpineFile {
  startBlockIndex: number;
  /** Exclusive. */
  endBlockIndex: number;
  /** Holds only the fragments that the navigation links to. */
  positionsByFragment: ReadonlyMap<string, BlockPosition>;
}

/** The text of the whole book in reading order, before it is divided into sections. */
export interface SpineContent {
  blocks: TextBlock[];
  files: Map<ZipEntry, SpineFile>;
}

export type ProgressListener = (completedCount: number, totalCount: number) => void;

function groupFragmentsByFile(entries: NavigationEntry[]): Map<ZipEntry, Set<string>> {
  const fragmentsByFile = new Map<ZipEntry, Set<string>>();
  for (const { target } of entries) {
    if (target)
      fragmentsByFile.set(
        target.entry,
        (fragmentsByFile.get(target.entry) ?? new Set()).add(target.fragment),
      );
  }
  return fragmentsByFile;
}

/** Parses each spine file once. `onProgress` counts bytes of markup. */
export async function readSpineContent(
  archive: EpubArchive,
  spine: ZipEntry[],
  navigation: Navigation,
  onProgress?: ProgressListener,
): Promise<SpineContent> {
  const sectionIdsByFile = groupFragmentsByFile(navigation.toc);
  const pageIdsByFile = groupFragmentsByFile(navigation.pageList);
  const totalByteCount = spine.reduce((sum, entry) => sum + entry.byteCount, 0);
  let parsedByteCount = 0;
  const builder = new BlockBuilder();
  const files = new Map<ZipEntry, SpineFile>();

  for (const entry of spine) {
    const startBlockIndex = builder.blocks.length;
    const handler = new ContentHandler(builder, {
      sectionIds: sectionIdsByFile.get(entry) ?? new Set(),
      pageIds: pageIdsByFile.get(entry) ?? new Set(),
    });
    await archive.parseEntry(entry, new Parser(handler, XHTML_OPTIONS), (byteCount) => {
      parsedByteCount += byteCount;
      onProgress?.(parsedByteCount, totalByteCount);
    });
    const { positionsByFragment } = handler;
    files.set(entry, { startBlockIndex, endBlockIndex: builder.blocks.length, positionsByFragment });
  }
  return { blocks: builder.blocks, files };
}

/** Returns undefined if the target's file is not in the spine or lacks the fragment. */
export function findTargetPosition(
  { files }: SpineContent,
  { target }: NavigationEntry,
): BlockPosition | undefined {
  const file = target && files.get(target.entry);
  if (!file) return undefined;
  if (target.fragment === '') return { blockIndex: file.startBlockIndex, textOffset: 0 };
  return file.positionsByFragment.get(target.fragment);
}
