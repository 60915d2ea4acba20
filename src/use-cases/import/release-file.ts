import type { ExternalFile } from '../../platform/external-files';

/** Never rejects: a leftover copy in the system's cache must not turn a finished import into a failure. */
export async function releaseFile(file: ExternalFile): Promise<void> {
  await file.release().catch(() => {});
}
