// https://www.w3.org/TR/epub-33/#sec-package-doc
import { AppError } from '../errors/app-error';
import type { ZipEntry } from '../zip/zip-format';
import { CONTAINER_PATH, type EpubArchive } from './epub-archive';
import { resolveHref } from './href';
import { findElements, hasToken, readXmlTree, type XmlElement } from './xml-tree';

const NCX_MEDIA_TYPE = 'application/x-dtbncx+xml';
const BINARY_MEDIA_TYPE = /^(?:image\/(?!svg)|audio\/|video\/|application\/pdf)/;

interface ManifestItem {
  id: string;
  mediaType: string;
  properties: string | undefined;
  /** Undefined if the archive lacks the file. */
  entry: ZipEntry | undefined;
}

export interface PackageDocument {
  root: XmlElement;
  manifest: ManifestItem[];
  /** The markup files in reading order, each once. */
  spine: ZipEntry[];
  navEntry: ZipEntry | undefined;
  ncxEntry: ZipEntry | undefined;
}

async function findPackageEntry(archive: EpubArchive): Promise<ZipEntry> {
  const containerEntry = archive.findEntry(CONTAINER_PATH);
  if (!containerEntry) {
    // An EPUB that lost its container still has a package document.
    const hasPackageDocument = archive.entries.some((entry) => entry.name.endsWith('.opf'));
    throw new AppError(
      hasPackageDocument ? 'epub-damaged' : 'unsupported-file-type',
      `The archive has no ${CONTAINER_PATH}`,
    );
  }
  for (const { attributes } of findElements(await readXmlTree(archive, containerEntry, 'xml'), 'rootfile')) {
    const entry = archive.findEntry(attributes['full-path'] ?? '');
    if (entry) return entry;
  }
  throw new AppError('epub-damaged', `${CONTAINER_PATH} names no package document that is in the archive`);
}

function listSpineEntries(root: XmlElement, manifest: ManifestItem[]): ZipEntry[] {
  const itemsById = new Map(manifest.map((item) => [item.id, item]));
  const entries = new Set<ZipEntry>();
  for (const { attributes } of findElements(root, 'itemref')) {
    const item = itemsById.get(attributes.idref ?? '');
    // A reference that the manifest does not define names no file, so no text is missing.
    if (!item || BINARY_MEDIA_TYPE.test(item.mediaType)) continue;
    if (!item.entry)
      throw new AppError('epub-missing-content', `Spine item "${item.id}" is not in the archive`);
    entries.add(item.entry);
  }
  return [...entries];
}

export async function readPackageDocument(archive: EpubArchive): Promise<PackageDocument> {
  const packageEntry = await findPackageEntry(archive);
  const root = await readXmlTree(archive, packageEntry, 'xml');
  if (findElements(root, 'itemref').length === 0) {
    throw new AppError('epub-damaged', `Package document "${packageEntry.name}" has no spine`);
  }
  const manifest = findElements(root, 'item').map(({ attributes }) => ({
    id: attributes.id ?? '',
    mediaType: attributes['media-type'] ?? '',
    properties: attributes.properties,
    entry: attributes.href
      ? archive.findEntry(resolveHref(packageEntry.name, attributes.href).path)
      : undefined,
  }));
  return {
    root,
    manifest,
    spine: listSpineEntries(root, manifest),
    navEntry: manifest.find((item) => hasToken(item.properties, 'nav'))?.entry,
    ncxEntry: manifest.find((item) => item.mediaType === NCX_MEDIA_TYPE || item.entry?.name.endsWith('.ncx'))
      ?.entry,
  };
}
