import { listSigningKeys } from '../../db/queries/signing-keys';
import type { SigningKey } from '../../db/schema/exports';
import type { AppContext } from '../app-context';
import { createKeyPair, readKeyPair, type KeyPair } from './signing-key-secret';

export interface SigningKeyState {
  /** Null if this phone had a key and its private half is gone. Only `generateSigningKey` replaces it. */
  currentKey: SigningKey | null;
  /** Every other known public key, newest first. */
  earlierKeys: SigningKey[];
}

/**
 * Returns the signing key pair, creating it if this phone has never had one, or null if it is missing.
 * The caller holds `publishingMutex`.
 */
export async function readOrCreateFirstKeyPair(context: AppContext): Promise<KeyPair | null> {
  const keyPair = await readKeyPair(context);
  if (keyPair) return keyPair;
  const hadKey = listSigningKeys(context.database).some((key) => key.origin === 'device');
  return hadKey ? null : createKeyPair(context);
}

export async function getSigningKeyState(context: AppContext): Promise<SigningKeyState> {
  // Reading first avoids waiting for a running export or backup in the usual case.
  const keyPair =
    (await readKeyPair(context)) ??
    (await context.publishingMutex.runExclusive(() => readOrCreateFirstKeyPair(context)));
  const currentKey = keyPair?.key ?? null;
  return {
    currentKey,
    earlierKeys: listSigningKeys(context.database).filter(
      (key) => key.fingerprint !== currentKey?.fingerprint,
    ),
  };
}

/** Replaces the signing key. The previous private key is destroyed, and its public key is kept. */
export async function generateSigningKey(context: AppContext): Promise<SigningKey> {
  const { key } = await context.publishingMutex.runExclusive(() => createKeyPair(context));
  return key;
}
