import { hasErrorCode } from '../errors/app-error';
import { BYTES_PER_MEGABYTE } from '../limits';
import type { CoverImage } from '../parsed-document';
import type { EpubArchive } from './epub-archive';
import type { PackageDocument } from './package-document';
import { findElements, hasToken } from './xml-tree';

const MAX_COVER_BYTE_COUNT = 10 * BYTES_PER_MEGABYTE;
/** The formats that an Image displays on both platforms. */
const EXTENSIONS_BY_MEDIA_TYPE = new Map([
  ['image/jpeg', 'jpg'],
  ['image/png', 'png'],
  ['image/gif', 'gif'],
  ['image/webp', 'webp'],
]);

/** Returns null if the book has no displayable cover. A damaged cover does not fail the import. */
export async function readCover(
  archive: EpubArchive,
  { root, manifest }: PackageDocument,
): Promise<CoverImage | null> {
  const images = manifest.flatMap(({ id, properties, mediaType, entry }) => {
    const extension = EXTENSIONS_BY_MEDIA_TYPE.get(mediaType);
    return extension && entry && entry.byteCount <= MAX_COVER_BYTE_COUNT
      ? [{ id, properties, entry, extension }]
      : [];
  });
  const epub2CoverId = findElements(root, 'meta').find((meta) => meta.attributes.name === 'cover')?.attributes
    .content;
  const cover =
    images.find((image) => hasToken(image.properties, 'cover-image')) ??
    images.find((image) => image.id === epub2CoverId) ??
    images.find((image) => /(?:^|\/)cover\.\w+$/i.test(image.entry.name));
  if (!cover) return null;
  try {
    return { bytes: await archive.readEntry(cover.entry), extension: cover.extension };
  } catch (error) {
    if (hasErrorCode(error, 'zip-damaged')) return null;
    throw error;
  }
}
