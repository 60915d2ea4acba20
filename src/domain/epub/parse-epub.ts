import type { ByteSource } from '../byte-source';
import type { Checkpoint } from '../checkpoint';
import { AppError } from '../errors/app-error';
import type { CoverImage, DocumentMetadata, ParsedDocument } from '../parsed-document';
import { buildDocument } from './build-document';
import { readCover } from './cover';
import { checkNotEncrypted } from './encryption';
import { openEpubArchive } from './epub-archive';
import { getEpubMetadata } from './epub-metadata';
import { readNavigation } from './navigation';
import { readPackageDocument } from './package-document';
import { readSpineContent, type ProgressListener } from './spine-content';

export interface ParsedEpub {
  document: ParsedDocument;
  metadata: DocumentMetadata;
  cover: CoverImage | null;
}

/** Parses an EPUB 2 or 3. Rejects with `unsupported-file-type` for another kind of ZIP archive. */
export async function parseEpub(
  source: ByteSource,
  checkpoint: Checkpoint,
  onProgress?: ProgressListener,
): Promise<ParsedEpub> {
  const archive = await openEpubArchive(source, checkpoint);
  const packageDocument = await readPackageDocument(archive);
  const { spine, navEntry, ncxEntry } = packageDocument;
  archive.reserveMarkup(spine);
  await checkNotEncrypted(archive, [...spine, navEntry, ncxEntry]);

  const navigation = await readNavigation(archive, packageDocument);
  const content = await readSpineContent(archive, spine, navigation, onProgress);
  if (content.blocks.length === 0)
    throw new AppError('epub-no-text', `The ${spine.length} spine files have no text`);
  return {
    document: await buildDocument(content, navigation, checkpoint),
    metadata: getEpubMetadata(packageDocument.root),
    cover: await readCover(archive, packageDocument),
  };
}
