import type { SigningKey } from '../../db/schema/exports';
import type { AppContext } from '../app-context';
import { TEMPORARY_DIRECTORY } from '../files/storage-paths';
import { writeFile } from '../files/write-file';

/** Shares a JSON file with the members that identify the signer in a bundle's `signature`. */
export async function sharePublicKey(context: AppContext, key: SigningKey): Promise<void> {
  const { publicKey, fingerprint } = key;
  const json = `${JSON.stringify({ alg: 'Ed25519', publicKey, fingerprint }, null, 2)}\n`;
  // Startup deletes it. An Android app may still be reading it after the share sheet has closed.
  const path = `${TEMPORARY_DIRECTORY}/public-key-${fingerprint.slice(0, 16)}.json`;
  await writeFile(context, path, (write) => write(new TextEncoder().encode(json)));
  await context.shareSheet.shareFile(path, 'application/json');
}
