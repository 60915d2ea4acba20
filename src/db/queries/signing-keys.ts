import { desc, eq } from 'drizzle-orm';
import type { Database } from '../database';
import { signingKeys, type SigningKey } from '../schema/exports';

/** Newest first. */
export function listSigningKeys(database: Database): SigningKey[] {
  return database.select().from(signingKeys).orderBy(desc(signingKeys.createdAt)).all();
}

export function findSigningKey(database: Database, fingerprint: string): SigningKey | undefined {
  return database.select().from(signingKeys).where(eq(signingKeys.fingerprint, fingerprint)).get();
}

export function saveDeviceKey(database: Database, key: SigningKey): void {
  database
    .insert(signingKeys)
    .values(key)
    .onConflictDoUpdate({ target: signingKeys.fingerprint, set: key })
    .run();
}

/** Records public keys whose private halves are on another phone. Known keys are left as they are. */
export function addImportedKeys(database: Database, keys: readonly Omit<SigningKey, 'origin'>[]): void {
  for (const key of keys) {
    database
      .insert(signingKeys)
      .values({ ...key, origin: 'imported' })
      .onConflictDoNothing()
      .run();
  }
}
