// https://www.w3.org/TR/epub-33/#sec-container-metainf-encryption.xml
import { AppError } from '../errors/app-error';
import type { ZipEntry } from '../zip/zip-format';
import type { EpubArchive } from './epub-archive';
import { findElements, readXmlTree } from './xml-tree';

/** Throws `epub-drm` if one of `contentEntries` is encrypted. Obfuscated fonts are never read, so they pass. */
export async function checkNotEncrypted(
  archive: EpubArchive,
  contentEntries: readonly (ZipEntry | undefined)[],
): Promise<void> {
  const encryptionEntry = archive.findEntry('META-INF/encryption.xml');
  if (!encryptionEntry) return;
  const references = findElements(await readXmlTree(archive, encryptionEntry, 'xml'), 'cipherreference');
  const encryptedEntries = new Set(
    references.map(({ attributes }) => archive.findEntry(attributes.uri ?? '')),
  );
  const entry = contentEntries.find((candidate) => candidate && encryptedEntries.has(candidate));
  if (entry) throw new AppError('epub-drm', `encryption.xml lists the content document "${entry.name}"`);
}
