import type { BackupExport, BackupSource } from './backup-schema';

// A restore looks entries up by these names. It never makes a path from a name that it finds in the archive.

export const MANIFEST_NAME = 'manifest.json';

// An absolute path, a drive letter, a parent segment, a backslash or NUL.
const UNSAFE_NAME = /^\/|^\w:|(?:^|\/)\.\.(?:\/|$)|[\\\0]/;

export function isUnsafeEntryName(name: string): boolean {
  return UNSAFE_NAME.test(name);
}

export function getSourceEntryNames({ id, kind, coverExtension }: BackupSource): {
  original: string;
  cover: string;
  content: string;
} {
  return {
    original: `sources/${id}/original.${kind}`,
    cover: `sources/${id}/cover.${coverExtension}`,
    content: `sources/${id}/content.jsonl`,
  };
}

export function getExportEntryNames({ version }: BackupExport): { bundle: string; sources: string } {
  return { bundle: `exports/${version}/bundle.corpus`, sources: `exports/${version}/sources.jsonl` };
}
